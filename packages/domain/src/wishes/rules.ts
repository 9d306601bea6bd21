import { z } from 'zod';
import { foldedWords, idSchema, rule } from '../core/index.ts';
import { type TableFilters, tableFiltersSchema } from '../items/index.ts';

export const WISH_LIMITS = {
  perMember: 2000,
  /** A loose wish follows this many of its newest listings. */
  hits: 50,
};

const { q: words, ...filterFields } = tableFiltersSchema.shape;
const looseWishSchema = z.object({ words, ...filterFields });
export type LooseWish = z.output<typeof looseWishSchema>;

/** Drops what asks for nothing, so that two spellings of one wish are equal. */
export function filtersOf({ words, ...others }: LooseWish): TableFilters {
  const asked = Object.entries({ q: words, ...others })
    .filter(([name, value]) =>
      Array.isArray(value) ? value.length > 0 : value && !(name === 'scope' && value === 'world'),
    )
    .filter(
      ([name, value]) =>
        (name !== 'q' && name !== 'brand') || foldedWords(String(value)).length > 0,
    )
    .map(([name, value]) => [name, Array.isArray(value) ? [...new Set(value)].sort() : value]);
  return Object.fromEntries(asked);
}

export function looseWishOf({ q, ...others }: TableFilters): LooseWish {
  return { words: q, ...others };
}

/** A distance alone is not a wish. */
export function isSpecific(filters: TableFilters): boolean {
  return Object.keys(filtersOf(looseWishOf(filters))).some((name) => name !== 'scope');
}

/** A heart on one listing, or words and the Table's filters. */
export const wishInputSchema = looseWishSchema
  .extend({ itemId: idSchema.optional() })
  .refine(
    ({ itemId, ...loose }) => itemId ?? isSpecific(filtersOf(loose)),
    rule('wish_too_vague', 'words'),
  )
  .refine(
    ({ minPieces = 0, maxPieces = Infinity }) => minPieces <= maxPieces,
    rule('min_above_max', 'minPieces'),
  );
export type WishInput = z.output<typeof wishInputSchema>;
