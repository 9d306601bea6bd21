import { DAY } from '@puzzle-swap/domain/core';
import { TOPIC_CODES } from '@puzzle-swap/domain/notifications';
import type { Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { notify } from '../notifications/notifier.ts';
import { unreadOf } from '../notifications/unread.ts';

export const NEW_FOR = 7 * DAY;

/** Once per member and item. While one alert is unread, it stands for those that follow. */
export async function alertOf(write: Write, userId: string, item: Row<'items'>): Promise<void> {
  const { db, now } = write;
  if ((item.listedAt ?? 0) < now - NEW_FOR) return;
  const isFirst = await db
    .insertInto('wishAlerts')
    .values({ userId, itemId: item.id, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('itemId')
    .executeTakeFirst();
  const code = TOPIC_CODES.wishes;
  if (
    !isFirst ||
    (await unreadOf(db, userId).select('id').where('code', '=', code).executeTakeFirst())
  )
    return;
  await notify(write, userId, code, { values: { title: item.title } });
}
