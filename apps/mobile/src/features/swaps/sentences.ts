import type { Message } from '@puzzle-swap/domain/chat';
import type { SentenceValues } from '@puzzle-swap/domain/core';
import {
  isTurnOf,
  MEMBER_EVENTS,
  mustShip,
  SWAP_EVENTS,
  type Swap,
  type SwapState,
} from '@puzzle-swap/domain/swaps';
import type { TFunction } from 'i18next';
import { nameOf } from '@/features/members/labels';

export function eventText(
  t: TFunction,
  code: string,
  values: SentenceValues,
  isOwn = false,
): string {
  const blanks = {
    name: String(values.name),
    title: String(values.title),
    reason: String(values.reason),
  };
  const own = isOwn && MEMBER_EVENTS.find((known) => known === code);
  if (own) return t(`swaps.ownEvents.${own}`, blanks);
  return t(`swaps.events.${SWAP_EVENTS.find((known) => known === code) ?? 'unknown'}`, blanks);
}

export function messageText(t: TFunction, message: Message, swap: Swap): string {
  if (message.removed) return t('moderation.removed');
  if (message.kind !== 'system') return message.body || t('photos.photo');
  const isOwn = message.senderId !== null && message.senderId !== swap.partner.id;
  return eventText(t, message.body, { ...message.values, name: nameOf(t, swap.partner) }, isOwn);
}

/** What happens next, and whose move it is. */
export function nextStep(t: TFunction, swap: Swap, memberId: string): string {
  const name = nameOf(t, swap.partner);
  const yours = isTurnOf(swap, memberId, swap.partner);
  if (swap.disputed) return t('swaps.next.awaitRuling');
  if (swap.state === 'pending' && swap.circleId) return t('swaps.next.awaitCircle');
  if (swap.state === 'pending')
    return t(yours ? 'swaps.next.answer' : 'swaps.next.awaitAnswer', { name });
  if (swap.closedAt)
    return swap.canReview ? t('reviews.title', { name }) : t(`swaps.states.${swap.state}`);
  if (mustShip(swap, memberId)) return t('swaps.next.ship');
  return t(yours ? 'swaps.next.receive' : 'swaps.next.awaitPartner', { name });
}

/** What becomes of the swap, and when, if nobody does anything. */
export function deadlineText(
  t: TFunction,
  swap: Pick<Swap, 'state' | 'deadlineAt' | 'disputed' | 'circleId'>,
): string | undefined {
  if (!swap.deadlineAt) return undefined;
  const date = new Date(swap.deadlineAt);
  if (swap.disputed) return t('swaps.deadlines.disputed', { date });
  if (swap.state !== 'shipped_partial')
    return t(swap.state === 'pending' ? 'swaps.deadlines.pending' : 'swaps.deadlines.accepted', {
      date,
    });
  return t(swap.circleId ? 'swaps.deadlines.circle' : 'swaps.deadlines.shipped', { date });
}

export function sidesOf(swap: Swap, memberId: string) {
  const { requestedItems, offeredItems } = swap;
  return memberId === swap.ownerId
    ? { give: requestedItems, get: offeredItems }
    : { give: offeredItems, get: requestedItems };
}

/** A circle's legs all count as shipped from its first parcel, but each shows how far it really is. */
export function stateOf({ state, shipped }: { state: SwapState; shipped: boolean }): SwapState {
  return state === 'shipped_partial' && !shipped ? 'accepted' : state;
}
