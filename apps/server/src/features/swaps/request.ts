import { REQUEST_LIFETIME, SWAP_LIMITS, swapErrors } from '@puzzle-swap/domain/swaps';
import type { Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import { pendingSwaps } from './queries.ts';
import { assertNotYetRequested, loadTerms, saveTerms, type TermIds } from './terms.ts';
import { announce, postMessage } from './thread.ts';

async function assertRoomForRequest({ db, now }: Write, requesterId: string): Promise<void> {
  const pending = await pendingSwaps(db, now)
    .select('id')
    .where('requesterId', '=', requesterId)
    .execute();
  if (pending.length >= SWAP_LIMITS.pendingRequests) throw swapErrors.too_many_requests();
}

export async function requestSwap(
  write: Write,
  requesterId: string,
  request: TermIds & { message: string },
): Promise<string> {
  const { db, now } = write;
  const terms = await loadTerms(db, requesterId, request);
  await assertNotYetRequested(write, requesterId, request.requestedItemIds);
  await assertRoomForRequest(write, requesterId);

  const swap = { id: newId('sw'), requesterId, ownerId: terms.ownerId };
  await db
    .insertInto('swaps')
    .values({
      ...swap,
      state: 'pending',
      version: 1,
      termsBy: requesterId,
      lastSeq: 0,
      lastMessageAt: now,
      deadlineAt: now + REQUEST_LIFETIME,
      createdAt: now,
      updatedAt: now,
    })
    .execute();
  await db
    .insertInto('swapParties')
    .values([
      { swapId: swap.id, userId: swap.ownerId, list: 'incoming', activityAt: now },
      { swapId: swap.id, userId: requesterId, list: 'outgoing', activityAt: now },
    ])
    .execute();
  await saveTerms(write, swap.id, terms);

  await announce(write, swap, 'requested', requesterId, { title: terms.requested[0]?.title ?? '' });
  if (request.message) {
    await postMessage(write, swap, {
      kind: 'text',
      body: request.message,
      senderId: requesterId,
      quiet: true,
    });
  }
  return swap.id;
}
