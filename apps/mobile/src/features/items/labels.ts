import { CATEGORIES, CONDITIONS, GAME_LANGUAGES, type ItemCard } from '@puzzle-swap/domain/items';
import type { TFunction } from 'i18next';
import { distanceText } from '@/features/places/labels';

export const categoryOptions = (t: TFunction) =>
  CATEGORIES.map((value) => ({ value, label: t(`items.categories.${value}`) }));

export const conditionOptions = (t: TFunction) =>
  CONDITIONS.map((value) => ({ value, label: t(`items.conditions.${value}`) }));

/** The category, then the piece count if there is one. */
export function kindOf(
  t: TFunction,
  { category, pieceCount }: Pick<ItemCard, 'category' | 'pieceCount'>,
): string[] {
  const name = t(`items.categories.${category}`);
  return pieceCount === null ? [name] : [name, t('items.pieces', { count: pieceCount })];
}

export function whereIs(
  t: TFunction,
  { city, distanceBand }: Pick<ItemCard, 'city' | 'distanceBand'>,
): string {
  return `${city}\u00a0· ${distanceText(t, distanceBand)}`;
}

export const gameLanguageOptions = (t: TFunction) =>
  GAME_LANGUAGES.map((value) => ({ value, label: t(`imports.details.languages.${value}`) }));
