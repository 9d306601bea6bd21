import {
  afterMarking,
  allowedActions,
  partnerOf,
  type SwapAction,
  silenceDeadline,
  swapErrors,
} from '@puzzle-swap/domain/swaps';
import { flag } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { getUser, type User } from '../members/queries.ts';
import { getOwnSwap, itemIdsOf, type LoadedSwap, linkedSwaps } from './queries.ts';
import { assertNotYetRequested, loadTerms, saveTerms, signTerms, type TermIds } from './terms.ts';
import { announce, announceInEach } from './thread.ts';
import { acceptSwaps, closeSwap, updateSwap } from './transitions.ts';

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

/** The first shipment commits a whole circle: from then on none of its legs can be cancelled. */
async function moveOn(write: Write, swap: LoadedSwap, memberId: string): Promise<void> {
  const { now } = write;
  const state = 'shipped_partial';
  const linked = await linkedSwaps(write, swap);
  for (const { id, disputedAt } of linked) {
    await updateSwap(write, id, {
      state,
      markedAt: now,
      ...(!disputedAt && { deadlineAt: silenceDeadline(state, now, now) }),
    });
  }
  if (swap.state !== 'accepted') return;
  await announceInEach(
    write,
    linked.filter(({ id }) => id !== swap.id),
    'circle_underway',
    { causedBy: memberId },
  );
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
        ...(userId === memberId && { marked: 1 }),
        shipped: flag(shippedBy.includes(userId)),
        received: flag(receivedBy.includes(userId)),
      })
      .where('swapId', '=', swap.id)
      .where('userId', '=', userId)
      .execute();
  }
  await announce(write, swap, MARK_EVENTS[action], memberId);
  await moveOn(write, swap, memberId);
  if (state === 'completed') await closeSwap(write, swap, { state, reason: 'completed' });
}

export async function actOnSwap(
  write: Write,
  member: User,
  id: string,
  request: ActionRequest,
): Promise<void> {
  const memberId = member.id;
  const swap = await getOwnSwap(write, memberId, id);
  const partner = await getUser(write.db, partnerOf(swap, memberId));
  const { action, version } = request;
  if (version !== swap.version) throw swapErrors.stale_version();
  if (!allowedActions(swap, memberId, partner).includes(action))
    throw swapErrors.action_not_allowed();
  if (action === 'accept' || action === 'propose') {
    if (member.away) throw swapErrors.you_are_away();
    if (partner.away) throw swapErrors.partner_away();
  }

  switch (action) {
    case 'accept':
      await loadTerms(write.db, swap.requesterId, swap);
      await acceptSwaps(write, [swap]);
      return announce(write, swap, 'accepted', memberId);
    case 'decline':
      return closeSwap(write, swap, { state: 'declined', reason: 'declined', actorId: memberId });
    case 'cancel':
      return closeSwap(write, swap, { state: 'cancelled', reason: 'cancelled', actorId: memberId });
    case 'propose':
      return propose(write, swap, memberId, request);
    case 'ship':
    case 'receive':
    case 'hand_over':
      return mark(write, swap, memberId, action);
  }
}
