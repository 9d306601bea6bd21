import { DAY, MINUTE } from '@puzzle-swap/domain/core';
import { type Notification, screenOf, topicOf } from '@puzzle-swap/domain/notifications';
import { oneOf } from '../../db/one-of.ts';
import type { Context, Read } from '../../kernel/context.ts';
import { canSendMail, type Mail, publicUrl } from '../../platform/mailer.ts';
import { getUser, type User } from '../members/queries.ts';
import { isInApp } from './live.ts';
import { NOTICE_TEXTS } from './notice-texts.ts';
import { settingsOf } from './settings.ts';
import { notificationView, unreadOf } from './unread.ts';

/** A member who seems to be in the app gets this long to read the news there. */
const PATIENCE = 10 * MINUTE;
/** Older news is not worth a mail, such as when mail has only just been set up. */
const FRESH_FOR = 3 * DAY;

export const UNSUBSCRIBE = 'unsubscribe';

function compose({ config, secret }: Read, user: User, to: string, news: Notification[]): Mail {
  const { other, several, sentences, unsubscribe } = NOTICE_TEXTS[user.language];
  const lines = news.map((notice) => sentences[notice.code]?.(notice.values) ?? other);
  const unsubscribeUrl = publicUrl(
    config,
    `/unsubscribe/${user.id}/${secret.sign(UNSUBSCRIBE, user.id)}`,
  );
  const paragraphs = news.map(
    (notice, index) => `${lines[index]}\n${publicUrl(config, `/app${screenOf(notice)}`)}`,
  );
  return {
    to,
    subject: (news.length === 1 && lines[0]) || several,
    text: [...paragraphs, `${unsubscribe}\n${unsubscribeUrl}`].join('\n\n'),
    unsubscribeUrl,
  };
}

/**
 * Takes the member's unmailed news, so that no other server sends it too. One line per screen.
 * It is one statement, not a transaction, which would conflict with members' writes and slow them.
 */
async function claimNews({ db, clock }: Context, userId: string): Promise<Notification[]> {
  const now = clock.now();
  const unread = await unreadOf(db, userId).selectAll().orderBy('createdAt').execute();
  const claims = await db
    .updateTable('notifications')
    .set({ mailedAt: now })
    .where(
      oneOf(
        db,
        'id',
        unread.map((row) => row.id),
      ),
    )
    .where('mailedAt', 'is', null)
    .returning('id')
    .execute();
  const claimed = new Set(claims.map((row) => row.id));

  const told = new Set(unread.filter((row) => !claimed.has(row.id)).map(screenOf));
  const fresh = unread.filter((row) => claimed.has(row.id) && row.createdAt > now - FRESH_FOR);
  const news = new Map<string, Notification>();
  for (const row of fresh) {
    const screen = screenOf(row);
    // More of the same waits until the last mail about it has been acted on.
    const isMoreOfTheSame = topicOf(row.code) !== 'swaps' && (told.has(screen) || news.has(screen));
    if (!isMoreOfTheSame) news.set(screen, notificationView(row));
  }
  return [...news.values()];
}

async function mailNews(context: Context, userId: string): Promise<void> {
  const news = await claimNews(context, userId);
  if (news.length === 0) return;
  const user = await getUser(context.db, userId);
  if (
    !user.email ||
    user.emailState !== 'confirmed' ||
    !(await settingsOf(context.db, userId)).mail
  )
    return;
  await context.sendMail(compose(context, user, user.email, news));
}

export async function mailIfAbsent(context: Context, userId: string): Promise<void> {
  if (isInApp(context, userId)) return;
  // Their socket may be on another server, or blocked.
  const readLately = await context.db
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .where('readAt', '>', context.clock.now() - PATIENCE)
    .limit(1)
    .executeTakeFirst();
  if (!readLately) await mailNews(context, userId);
}

/** Covers members who seemed to be in the app, but left the news unread. */
export async function mailUnreadNews(context: Context): Promise<void> {
  if (!canSendMail(context.config)) return;
  const now = context.clock.now();
  const waiting = await context.db
    .selectFrom('notifications')
    .select('userId')
    .distinct()
    .where('readAt', 'is', null)
    .where('mailedAt', 'is', null)
    .where('createdAt', '>', now - FRESH_FOR)
    .where('createdAt', '<', now - PATIENCE)
    .execute();
  for (const { userId } of waiting) {
    await mailNews(context, userId).catch((error) =>
      context.log.warn({ code: error.code }, 'notice dropped'),
    );
  }
}
