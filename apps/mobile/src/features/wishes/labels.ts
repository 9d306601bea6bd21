import type { TableFilters } from '@puzzle-swap/domain/items';
import type { TFunction } from 'i18next';

function pieceRange(
  t: TFunction,
  { minPieces: min, maxPieces: max }: TableFilters,
): string | undefined {
  if (min && max)
    return min === max
      ? t('items.pieces', { count: min })
      : t('wishes.piecesBetween', { min, max });
  if (min) return t('wishes.piecesFrom', { min });
  return max ? t('wishes.piecesUpTo', { max }) : undefined;
}

/** Everything but the words, in the order one would say it. */
export function describeFilters(t: TFunction, filters: TableFilters): string[] {
  const {
    brand,
    setNumber,
    barcode,
    category = [],
    condition = [],
    gameLanguage = [],
    delivery,
  } = filters;
  return [
    brand,
    setNumber,
    barcode,
    ...category.map((value) => t(`items.categories.${value}`)),
    pieceRange(t, filters),
    ...condition.map((value) => t(`items.conditions.${value}`)),
    ...gameLanguage.map((value) => t(`imports.details.languages.${value}`)),
    filters.smokeFree && t('imports.details.smokeFree'),
    filters.petFree && t('imports.details.petFree'),
    delivery && t(`imports.details.deliveries.${delivery}`),
    t(`items.scopes.${filters.scope ?? 'world'}`),
  ].filter((part) => typeof part === 'string');
}
