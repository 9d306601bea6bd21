import type { Circle } from '@puzzle-swap/domain/circles';
import type { TFunction } from 'i18next';
import { eventText } from '@/features/swaps/sentences';

export function circleStatus(
  t: TFunction,
  { state, allowedActions, agreedBy, legs, disputed, closeReason }: Circle,
): string {
  // Any other reason is about one leg, and is told in its thread.
  if (closeReason)
    return closeReason.startsWith('circle_')
      ? eventText(t, closeReason, {})
      : t(`wishes.circle.${state === 'completed' ? 'completed' : 'over'}`);
  if (disputed) return t('swaps.next.awaitRuling');
  if (allowedActions.includes('agree')) return t('wishes.circle.yourTurn');
  if (state === 'pending')
    return t('wishes.circle.waiting', { count: legs.length - agreedBy.length });
  return t('wishes.circle.underway');
}
