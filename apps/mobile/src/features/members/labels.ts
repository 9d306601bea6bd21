import { averageRating, type MemberCard } from '@puzzle-swap/domain/members';
import type { TFunction } from 'i18next';

export const LANGUAGE_OPTIONS = [
  { value: 'en' as const, label: 'English' },
  { value: 'fr' as const, label: 'Français' },
];

export function standingOf(t: TFunction, member: MemberCard): string {
  if (member.status === 'suspended') return t('members.suspended');
  const average = averageRating(member);
  const rating = average === null ? t('members.new') : t('members.rating', { average });
  return [rating, t('members.swaps', { count: member.completedSwaps }), member.city]
    .filter(Boolean)
    .join(' · ');
}

export function nameOf(t: TFunction, member: MemberCard): string {
  return member.status === 'deleting' ? t('account.deletedUser') : member.displayName;
}
