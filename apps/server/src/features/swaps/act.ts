import {
  afterMarking,
  allowedActions,
  type SwapAction,
  swapErrors,
} from '@puzzle-swap/domain/swaps';
import { flag } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { getOwnSwap, itemIdsOf, type LoadedSwap } from './queries.ts';
import { assertNotYetRequested, loadTerms, saveTerms, signTerms, type TermIds } from './terms.ts';
import { announce } from './thread.ts';
import { acceptSwap, cancelSwap, closeSwap, completeSwap, updateSwap } from './transitions.ts';

interface ActionRequest extends Partial<TermIds> {
  action: SwapAction;
  version: number;
}

const MARK_EVENTS = { ship: 'shipped', receive: 'received', hand_over: 'handed_over' } as const;

async function propose(
  write: Write,
  swap: LoadedSwap,
  memberId: string,
  changes: Partial<TermIds>,
): Promise<void> {
  const { requestedItemIds = swap.requestedItemIds, offeredItemIds = swap.offeredItemIds } =
    changes;
  const terms = await loadTerms(write.db, swap.requesterId, { requestedItemIds, offeredItemIds });
  if (terms.ownerId !== swap.ownerId) throw swapErrors.several_owners('requestedItemIds');
  const proposed = new Set([...requestedItemIds, ...offeredItemIds]);
  if (proposed.symmetricDifference(new Set(itemIdsOf(swap))).size === 0)
    throw swapErrors.terms_unchanged();
  await assertNotYetRequested(write, swap.requesterId, requestedItemIds, swap.id);

  await saveTerms(write, swap.id, terms);
  await signTerms(write, swap, memberId);
  await announce(write, swap, 'proposed', memberId);
}

async function mark(
  write: Write,
  swap: LoadedSwap,
  memberId: string,
  action: keyof typeof MARK_EVENTS,
): Promise<void> {
  const { state, shippedBy, receivedBy } = afterMarking(swap, memberId, action);
  for (const { userId } of swap.parties) {
    await write.db
      .updateTable('swapParties')
      .set({
        shipped: flag(shippedBy.includes(userId)),
        received: flag(receivedBy.includes(userId)),
      })
      .where('swapId', '=', swap.id)
      .where('userId', '=', userId)
      .execute();
  }
  await announce(write, swap, MARK_EVENTS[action], memberId);
  await (state === 'completed' ? completeSwap(write, swap) : updateSwap(write, swap.id, { state }));
}

export async function actOnSwap(
  write: Write,
  memberId: string,
  id: string,
  request: ActionRequest,
): Promise<void> {
  const swap = await getOwnSwap(write, memberId, id);
  const { action, version } = request;
  if (version !== swap.version) throw swapErrors.stale_version();
  if (!allowedActions(swap, memberId).includes(action)) throw swapErrors.action_not_allowed();

  switch (action) {
    case 'accept':
      await loadTerms(write.db, swap.requesterId, swap);
      return acceptSwap(write, swap, memberId);
    case 'decline':
      return closeSwap(write, swap, { state: 'declined', reason: 'declined', actorId: memberId });
    case 'cancel':
      return cancelSwap(write, swap, memberId);
    case 'propose':
      return propose(write, swap, memberId, request);
    case 'ship':
    case 'receive':
    case 'hand_over':
      return mark(write, swap, memberId, action);
  }
}
