import type { SentenceValues } from '@puzzle-swap/domain/core';
import type { SwapEvent } from '@puzzle-swap/domain/swaps';
import type { Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import type { Channel } from '../../platform/hub.ts';
import { newId } from '../../platform/ids.ts';
import { hasBlocked } from '../members/blocks.ts';
import { getUser } from '../members/queries.ts';
import { memberCard } from '../members/views.ts';
import { memberChannel } from '../notifications/live.ts';
import { notify } from '../notifications/notifier.ts';

export type ThreadSignal = { type: 'message' } | { type: 'read'; memberId: string; seq: number };

/** Keyed by swap. */
export const threadChannel: Channel<ThreadSignal> = {
  name: 'thread',
  afterGap: { type: 'message' },
};

type Thread = Pick<Row<'swaps'>, 'id' | 'ownerId' | 'requesterId' | 'circleId'>;

interface NewMessage extends Pick<Row<'messages'>, 'senderId' | 'kind' | 'body'> {
  values?: SentenceValues;
  photoId?: string;
  /** It comes with another message, whose notification is enough. */
  quiet?: boolean;
  /** It is old news to these members, who caused it or hear of it in another thread. */
  knownTo?: string[];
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
    const isNews =
      userId !== senderId &&
      !message.knownTo?.includes(userId) &&
      (kind === 'system' || !(await hasBlocked(db, userId, senderId ?? '')));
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

/**
 * For what happens to a whole circle, or to a swap on its own. A circle's member is in two of its
 * threads, and is notified only of the one where they receive.
 */
export async function announceInEach(
  write: Write,
  swaps: Thread[],
  event: SwapEvent,
  { causedBy = '', values }: { causedBy?: string; values?: SentenceValues } = {},
): Promise<void> {
  const receivers = swaps.map((swap) => swap.requesterId);
  for (const swap of swaps) {
    const knownTo = [causedBy, ...receivers.filter((id) => id !== swap.requesterId)];
    await postMessage(write, swap, {
      kind: 'system',
      body: event,
      senderId: null,
      values,
      knownTo,
    });
  }
}
