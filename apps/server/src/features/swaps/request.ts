import { REQUEST_LIFETIME, SWAP_LIMITS, swapErrors } from '@puzzle-swap/domain/swaps';
import type { Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import type { User } from '../members/queries.ts';
import { assertConfirmed } from '../members/standing.ts';
import { pendingSwaps } from './queries.ts';
import { assertNotYetRequested, loadTerms, saveTerms, type TermIds, type Terms } from './terms.ts';
import { announce, postMessage } from './thread.ts';

export async function assertMayRequest(write: Write, requester: User): Promise<void> {
  await assertConfirmed(write, requester.id);
  if (requester.away) throw swapErrors.you_are_away();
  const pending = await pendingSwaps(write.db, write.now)
    .select('id')
    .where('requesterId', '=', requester.id)
    // A circle counts once, and only for the member who started it.
    .where((eb) => eb('circleId', 'is', null).or('termsBy', '=', requester.id))
    .execute();
  if (pending.length >= SWAP_LIMITS.pendingRequests) throw swapErrors.too_many_requests();
}

export async function createSwap(
  write: Write,
  origin: Pick<Row<'swaps'>, 'requesterId' | 'termsBy' | 'circleId'>,
  terms: Terms,
) {
  const { db, now } = write;
  const swap = { id: newId('sw'), ...origin, ownerId: terms.ownerId };
  await db
    .insertInto('swaps')
    .values({
      ...swap,
      state: 'pending',
      version: 1,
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
      { swapId: swap.id, userId: swap.requesterId, list: 'outgoing', activityAt: now },
    ])
    .execute();
  await saveTerms(write, swap.id, terms);
  return swap;
}

export async function requestSwap(
  write: Write,
  requester: User,
  request: TermIds & { message: string },
): Promise<string> {
  const requesterId = requester.id;
  await assertMayRequest(write, requester);
  const terms = await loadTerms(write.db, requesterId, request);
  await assertNotYetRequested(write, requesterId, request.requestedItemIds);

  const swap = await createSwap(
    write,
    { requesterId, termsBy: requesterId, circleId: null },
    terms,
  );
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
