import type { Write } from '../../kernel/context.ts';
import { memberChannel } from '../notifications/live.ts';
import { markNotificationsRead } from '../notifications/unread.ts';
import { getOwnSwap, partyOf } from '../swaps/queries.ts';
import { threadChannel } from '../swaps/thread.ts';

export async function markRead(
  write: Write,
  memberId: string,
  swapId: string,
  upTo: number,
): Promise<void> {
  const swap = await getOwnSwap(write, memberId, swapId);
  const seq = Math.min(upTo, swap.lastSeq);
  const party = partyOf(swap, memberId);
  if (seq <= party.readSeq) return;

  const { later } = await write.db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('later'))
    .where('swapId', '=', swapId)
    .where('seq', '>', seq)
    .where('senderId', 'is distinct from', memberId)
    .executeTakeFirstOrThrow();
  // Some of those never counted, such as a blocked member's.
  const unreadCount = Math.min(later, party.unreadCount);
  await write.db
    .updateTable('swapParties')
    .set({ readSeq: seq, unreadCount })
    .where('swapId', '=', swapId)
    .where('userId', '=', memberId)
    .execute();
  if (unreadCount === 0) await markNotificationsRead(write, memberId, { swapId });

  write.publish(threadChannel, swapId, { type: 'read', memberId, seq });
  write.publish(memberChannel, memberId, { type: 'swap', swapId });
}
