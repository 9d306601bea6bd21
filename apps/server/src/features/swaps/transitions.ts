import type { SentenceValues } from '@puzzle-swap/domain/core';
import type { ItemStatus } from '@puzzle-swap/domain/items';
import { type SwapEvent, type SwapState, silenceDeadline } from '@puzzle-swap/domain/swaps';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { setItemStatus } from '../items/status.ts';
import { disputeEnded, swapClosed } from './events.ts';
import { itemIdsOf, type LoadedSwap, pendingSwapsWith, stillOpen } from './queries.ts';
import { announce } from './thread.ts';

/** Every change raises the version, so that nobody acts on what they have not seen. */
export async function updateSwap(
  write: Write,
  id: string,
  changes: Updateable<Tables['swaps']>,
): Promise<void> {
  await write.db
    .updateTable('swaps')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1), updatedAt: write.now }))
    .where('id', '=', id)
    .execute();
}

/** A hidden item stays hidden, and takes the status if that is undone. */
async function releaseItems(write: Write, ids: string[], status: ItemStatus): Promise<void> {
  if (ids.length === 0) return;
  const hidden = await write.db
    .updateTable('hiddenItems')
    .set({ status })
    .where('itemId', 'in', ids)
    .returning('itemId')
    .execute();
  await setItemStatus(
    write,
    ids.filter((id) => !hidden.some(({ itemId }) => itemId === id)),
    status,
  );
}

async function settleItems(write: Write, swap: LoadedSwap, outcome: SwapState): Promise<void> {
  if (outcome === 'completed') return releaseItems(write, itemIdsOf(swap), 'swapped');
  if (swap.state === 'accepted') return releaseItems(write, itemIdsOf(swap), 'swappable');
  if (swap.state !== 'shipped_partial') return;
  const sides = [
    [swap.ownerId, swap.requestedItemIds],
    [swap.requesterId, swap.offeredItemIds],
  ] as const;
  for (const [giverId, ids] of sides) {
    await releaseItems(write, ids, swap.shippedBy.includes(giverId) ? 'swapped' : 'kept');
  }
}

async function countCompletion({ db }: Write, swap: LoadedSwap): Promise<void> {
  await db
    .updateTable('users')
    .set((eb) => ({ completedSwaps: eb('completedSwaps', '+', 1) }))
    // Each member of a circle receives in exactly one of its legs.
    .where('id', 'in', swap.circleId ? [swap.requesterId] : [swap.ownerId, swap.requesterId])
    .execute();
}

export interface Closing {
  state: SwapState;
  reason: SwapEvent;
  actorId?: string;
  values?: SentenceValues;
}

/** Records the end of a swap and what becomes of its items, and tells nobody. */
export async function endSwap(
  write: Write,
  swap: LoadedSwap,
  { state, reason }: Closing,
): Promise<void> {
  await updateSwap(write, swap.id, {
    state,
    closeReason: reason,
    closedAt: swap.closedAt ?? write.now,
    deadlineAt: null,
    disputedAt: null,
  });
  await write.db
    .updateTable('swapParties')
    .set({ list: 'past' })
    .where('swapId', '=', swap.id)
    .execute();
  await settleItems(write, swap, state);
  if (state === 'completed') await countCompletion(write, swap);
  if (swap.disputedAt) await write.emit(disputeEnded, { swapId: swap.id });
}

export async function closeSwap(write: Write, swap: LoadedSwap, closing: Closing): Promise<void> {
  await endSwap(write, swap, closing);
  await announce(write, swap, closing.reason, closing.actorId ?? null, closing.values);
  await write.emit(swapClosed, { swap, state: closing.state, reason: closing.reason });
}

/** Gives no cause and names nobody, so that a block is never announced. What has shipped stays open. */
export async function closeQuietly(write: Write, swaps: LoadedSwap[]): Promise<void> {
  for await (const swap of stillOpen(write, swaps)) {
    if (swap.state !== 'shipped_partial')
      await closeSwap(write, swap, { state: 'cancelled', reason: 'closed' });
  }
}

/** Reserves the items of a swap, or of all of a circle's legs, and declines every rival request. */
export async function acceptSwaps(write: Write, swaps: LoadedSwap[]): Promise<void> {
  const { now } = write;
  const itemIds = swaps.flatMap(itemIdsOf);
  // Items first: a rival then waits here holding nothing, rather than in a deadlock.
  await setItemStatus(write, itemIds, 'in_swap');
  for (const { id } of swaps) {
    await updateSwap(write, id, {
      state: 'accepted',
      markedAt: now,
      deadlineAt: silenceDeadline('accepted', now, now),
    });
  }
  for await (const rival of stillOpen(write, await pendingSwapsWith(write, itemIds))) {
    const title = rival.items.find((item) => itemIds.includes(item.itemId))?.title ?? '';
    await closeSwap(write, rival, { state: 'declined', reason: 'item_taken', values: { title } });
  }
}
