import type { SentenceValues } from '@puzzle-swap/domain/core';
import type { SwapEvent, SwapState } from '@puzzle-swap/domain/swaps';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { setItemStatus } from '../items/status.ts';
import { itemIdsOf, type LoadedSwap, pendingSwapsWith } from './queries.ts';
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

interface Closing {
  state: SwapState;
  reason: SwapEvent;
  actorId: string | null;
  values?: SentenceValues;
}

export async function closeSwap(
  write: Write,
  swap: LoadedSwap,
  { state, reason, actorId, values }: Closing,
) {
  await updateSwap(write, swap.id, {
    state,
    closeReason: reason,
    closedAt: swap.closedAt ?? write.now,
    deadlineAt: null,
  });
  await write.db
    .updateTable('swapParties')
    .set({ list: 'past' })
    .where('swapId', '=', swap.id)
    .execute();
  await announce(write, swap, reason, actorId, values);
}

/** Reserves the items, and declines every other request that counted on one of them. */
export async function acceptSwap(write: Write, swap: LoadedSwap, actorId: string): Promise<void> {
  const itemIds = itemIdsOf(swap);
  // Items first: a rival then waits here holding nothing, rather than in a deadlock.
  await setItemStatus(write, itemIds, 'in_swap');
  await updateSwap(write, swap.id, { state: 'accepted', deadlineAt: null });
  await announce(write, swap, 'accepted', actorId);

  for (const rival of await pendingSwapsWith(write, itemIds)) {
    const title = rival.items.find((item) => itemIds.includes(item.itemId))?.title ?? '';
    await closeSwap(write, rival, {
      state: 'declined',
      reason: 'item_taken',
      actorId: null,
      values: { title },
    });
  }
}

export async function cancelSwap(write: Write, swap: LoadedSwap, actorId: string): Promise<void> {
  await closeSwap(write, swap, { state: 'cancelled', reason: 'cancelled', actorId });
  if (swap.state === 'accepted') await setItemStatus(write, itemIdsOf(swap), 'swappable');
}

export async function completeSwap(write: Write, swap: LoadedSwap): Promise<void> {
  await closeSwap(write, swap, { state: 'completed', reason: 'completed', actorId: null });
  await setItemStatus(write, itemIdsOf(swap), 'swapped');
  await write.db
    .updateTable('users')
    .set((eb) => ({ completedSwaps: eb('completedSwaps', '+', 1) }))
    .where('id', 'in', [swap.ownerId, swap.requesterId])
    .execute();
}
