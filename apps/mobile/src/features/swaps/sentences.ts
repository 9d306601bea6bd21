import type { Message } from '@puzzle-swap/domain/chat';
import type { SentenceValues } from '@puzzle-swap/domain/core';
import { isTurnOf, mustShip, SWAP_EVENTS, type Swap } from '@puzzle-swap/domain/swaps';
import type { TFunction } from 'i18next';
import { nameOf } from '@/features/members/labels';

export function eventText(
  t: TFunction,
  code: string,
  values: SentenceValues,
  isOwn = false,
): string {
  const event = SWAP_EVENTS.find((known) => known === code);
  const blanks = { name: String(values.name), title: String(values.title) };
  if (!event) return t('chat.newMessage', blanks);
  const hasAuthor =
    event !== 'closed' && event !== 'completed' && event !== 'expired' && event !== 'item_taken';
  return isOwn && hasAuthor
    ? t(`swaps.ownEvents.${event}`, blanks)
    : t(`swaps.events.${event}`, blanks);
}

export function messageText(t: TFunction, message: Message, swap: Swap): string {
  if (message.kind !== 'system') return message.body || t('photos.photo');
  const isOwn = message.senderId !== null && message.senderId !== swap.partner.id;
  return eventText(t, message.body, { ...message.values, name: nameOf(t, swap.partner) }, isOwn);
}

/** What happens next, and whose move it is. */
export function nextStep(t: TFunction, swap: Swap, memberId: string): string {
  const name = nameOf(t, swap.partner);
  const yours = isTurnOf(swap, memberId);
  if (swap.state === 'pending')
    return t(yours ? 'swaps.next.answer' : 'swaps.next.awaitAnswer', { name });
  if (swap.closedAt)
    return swap.canReview ? t('reviews.title', { name }) : t(`swaps.states.${swap.state}`);
  if (mustShip(swap, memberId)) return t('swaps.next.ship');
  return t(yours ? 'swaps.next.receive' : 'swaps.next.awaitPartner', { name });
}

export function sidesOf(swap: Swap, memberId: string) {
  const { requestedItems, offeredItems } = swap;
  return memberId === swap.ownerId
    ? { give: requestedItems, get: offeredItems }
    : { give: offeredItems, get: requestedItems };
}
