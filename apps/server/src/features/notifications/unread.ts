import { DAY, toTimestamp } from '@puzzle-swap/domain/core';
import type { Notification } from '@puzzle-swap/domain/notifications';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import type { Job } from '../../kernel/feature.ts';

const SHOWN_UNREAD = 20;
const KEPT_FOR = 90 * DAY;

export function notificationView(
  row: Omit<Row<'notifications'>, 'readAt' | 'mailedAt'>,
): Notification {
  const { id, code, swapId } = row;
  return {
    id,
    code,
    swapId,
    values: JSON.parse(row.valuesJson),
    createdAt: toTimestamp(row.createdAt),
  };
}

export function unreadOf(db: Db, userId: string) {
  return db.selectFrom('notifications').where('userId', '=', userId).where('readAt', 'is', null);
}

export async function unreadNotifications(db: Db, userId: string): Promise<Notification[]> {
  const rows = await unreadOf(db, userId)
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(SHOWN_UNREAD)
    .execute();
  return rows.map(notificationView);
}

export async function markNotificationsRead(
  { db, now }: Write,
  userId: string,
  which: { swapId: string } | { code: string },
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where((eb) => eb.and(which))
    .execute();
}

export const forgetOldNotifications: Job = (context) =>
  context.write(({ db, now }) =>
    db
      .deleteFrom('notifications')
      .where('createdAt', '<', now - KEPT_FOR)
      .execute(),
  );
