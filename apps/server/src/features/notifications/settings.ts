import type { NotificationSettings, Topic } from '@puzzle-swap/domain/notifications';
import { type Db, flag } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';

/** Everything is on until the member says otherwise. */
export async function settingsOf(db: Db, userId: string): Promise<NotificationSettings> {
  const row = await db
    .selectFrom('notificationSettings')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    swaps: row?.swaps !== 0,
    messages: row?.messages !== 0,
    wishes: row?.wishes !== 0,
    mail: row?.mail !== 0,
  };
}

export function isWanted(settings: NotificationSettings, topic: Topic): boolean {
  return topic === 'reports' || topic === 'decisions' || settings[topic];
}

export async function updateSettings(
  { db }: Write,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  const { swaps, messages, wishes, mail } = { ...(await settingsOf(db, userId)), ...changes };
  const columns = {
    swaps: flag(swaps),
    messages: flag(messages),
    wishes: flag(wishes),
    mail: flag(mail),
  };
  await db
    .insertInto('notificationSettings')
    .values({ userId, ...columns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
}
