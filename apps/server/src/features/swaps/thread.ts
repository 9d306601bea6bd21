import type { SentenceValues } from '@puzzle-swap/domain/core';
import type { SwapEvent } from '@puzzle-swap/domain/swaps';
import type { Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import type { Channel } from '../../platform/hub.ts';
import { newId } from '../../platform/ids.ts';
import { blockedBy } from '../members/blocks.ts';
import { getUser } from '../members/queries.ts';
import { memberCard } from '../members/views.ts';
import { memberChannel, notify } from '../notifications/notifier.ts';

export type ThreadSignal = { type: 'message' } | { type: 'read'; memberId: string; seq: number };

/** Keyed by swap. */
export const threadChannel: Channel<ThreadSignal> = { name: 'thread' };

type Thread = Pick<Row<'swaps'>, 'id' | 'ownerId' | 'requesterId'>;

interface NewMessage extends Pick<Row<'messages'>, 'senderId' | 'kind' | 'body'> {
  values?: SentenceValues;
  photoId?: string;
  /** It comes with another message, whose notification is enough. */
  quiet?: boolean;
}

/** Adds a message to a thread, and tells everyone in it who did not cause it. */
export async function postMessage(
  write: Write,
  swap: Thread,
  message: NewMessage,
): Promise<string> {
  const { db, now } = write;
  const { senderId, kind, body, values, photoId } = message;
  const [id, swapId] = [newId('m'), swap.id];
  const { lastSeq: seq } = await db
    .updateTable('swaps')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1), lastMessageAt: now }))
    .where('id', '=', swapId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('messages')
    .values({
      id,
      swapId,
      seq,
      senderId,
      kind,
      body,
      photoId,
      valuesJson: values && JSON.stringify(values),
      createdAt: now,
    })
    .execute();

  const name = senderId ? memberCard(await getUser(db, senderId)).displayName : '';
  for (const userId of [swap.ownerId, swap.requesterId]) {
    const isMuted = kind !== 'system' && (await blockedBy(db, userId)).includes(senderId ?? '');
    const isNews = userId !== senderId && !isMuted;
    await db
      .updateTable('swapParties')
      .set((eb) => ({ activityAt: now, unreadCount: eb('unreadCount', '+', isNews ? 1 : 0) }))
      .where('swapId', '=', swapId)
      .where('userId', '=', userId)
      .execute();
    if (isNews && !message.quiet) {
      await notify(write, userId, kind === 'system' ? body : 'message', {
        swapId,
        values: { ...values, name },
      });
    }
    write.publish(memberChannel, userId, { type: 'swap', swapId });
  }
  write.publish(threadChannel, swapId, { type: 'message' });
  return id;
}

export async function announce(
  write: Write,
  swap: Thread,
  event: SwapEvent,
  actorId: string | null,
  values?: SentenceValues,
): Promise<void> {
  await postMessage(write, swap, { kind: 'system', body: event, senderId: actorId, values });
}
