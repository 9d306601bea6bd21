import { type SentenceValues, toTimestamp } from '@puzzle-swap/domain/core';
import type { MemberFrame, Notification } from '@puzzle-swap/domain/notifications';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import type { Channel } from '../../platform/hub.ts';
import { newId } from '../../platform/ids.ts';

const SHOWN_UNREAD = 20;

/** Keyed by member. */
export const memberChannel: Channel<MemberFrame> = { name: 'member' };

export interface NotificationData {
  swapId?: string;
  values?: SentenceValues;
}

export interface Notifier {
  /** `title` is a code, translated where it is shown. */
  send(userId: string, title: string, data: NotificationData): Promise<void>;
}

function notificationView(row: Row<'notifications'>): Notification {
  const { id, code, swapId } = row;
  return {
    id,
    code,
    swapId,
    values: JSON.parse(row.valuesJson),
    createdAt: toTimestamp(row.createdAt),
  };
}

/** Writes a row in the caller's transaction, which the app shows as a banner and a badge. */
function inAppNotifier(write: Write): Notifier {
  return {
    async send(userId, code, { swapId = null, values = {} }) {
      const valuesJson = JSON.stringify(values);
      const row = {
        id: newId('n'),
        userId,
        code,
        valuesJson,
        swapId,
        createdAt: write.now,
        readAt: null,
      };
      await write.db.insertInto('notifications').values(row).execute();
      write.publish(memberChannel, userId, {
        type: 'notification',
        notification: notificationView(row),
      });
    },
  };
}

export function notify(
  write: Write,
  userId: string,
  code: string,
  data: NotificationData,
): Promise<void> {
  return inAppNotifier(write).send(userId, code, data);
}

export async function unreadNotifications(db: Db, userId: string): Promise<Notification[]> {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(SHOWN_UNREAD)
    .execute();
  return rows.map(notificationView);
}

export async function markSwapNotificationsRead(
  { db, now }: Write,
  userId: string,
  swapId: string,
) {
  await db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('swapId', '=', swapId)
    .execute();
}
