import type { SentenceValues } from '@puzzle-swap/domain/core';
import { topicOf } from '@puzzle-swap/domain/notifications';
import type { Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import { canSendMail } from '../../platform/mailer.ts';
import { memberChannel } from './live.ts';
import { mailIfAbsent } from './mail-notices.ts';
import { isWanted, settingsOf } from './settings.ts';
import { notificationView } from './unread.ts';

interface NotificationData {
  swapId?: string;
  values?: SentenceValues;
}

interface Notifier {
  /** `title` is a code, translated where it is shown. */
  send(userId: string, title: string, data: NotificationData): Promise<void>;
}

/** Writes a row in the caller's transaction, which the app shows as a banner and a badge. */
function inAppNotifier(write: Write): Notifier {
  return {
    async send(userId, code, { swapId = null, values = {} }) {
      const row = {
        id: newId('n'),
        userId,
        code,
        swapId,
        valuesJson: JSON.stringify(values),
        createdAt: write.now,
      };
      await write.db.insertInto('notifications').values(row).execute();
      write.publish(memberChannel, userId, {
        type: 'notification',
        notification: notificationView(row),
      });
    },
  };
}

/** Starts after the commit and is not awaited, so mail can neither fail nor slow the action. */
function mailNotifier(write: Write): Notifier {
  return { send: async (userId) => write.afterCommit((context) => mailIfAbsent(context, userId)) };
}

export async function notify(
  write: Write,
  userId: string,
  code: string,
  data: NotificationData = {},
): Promise<void> {
  const settings = await settingsOf(write.db, userId);
  if (!isWanted(settings, topicOf(code))) return;
  await inAppNotifier(write).send(userId, code, data);
  if (settings.mail && canSendMail(write.config))
    await mailNotifier(write).send(userId, code, data);
}
