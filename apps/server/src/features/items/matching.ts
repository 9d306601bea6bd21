import { queryWords, setNumberSpellings, type TableFilters } from '@puzzle-swap/domain/items';
import { closenessAt, NEAR_KM } from '@puzzle-swap/domain/places';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Db } from '../../db/tables/index.ts';
import type { User } from '../members/queries.ts';
import { IS_LISTED, ownerVisibleTo } from './visibility.ts';
import { hasWordStarting } from './words.ts';

export type Viewer = Pick<User, 'id' | 'geohash5' | 'country' | 'x' | 'y' | 'z'>;
export type Condition = RawBuilder<SqlBool>;

export function allOf(...conditions: (Condition | undefined)[]): Condition {
  const given = conditions.filter((condition) => condition !== undefined);
  return given.length > 0 ? sql`${sql.join(given, sql` and `)}` : sql`true`;
}

export function among(column: string, values: readonly string[] = []): Condition | undefined {
  if (values.length === 0) return undefined;
  return sql`${sql.ref(`items.${column}`)} in (${sql.join(values)})`;
}

const only = (isAsked: unknown, condition: () => Condition) => (isAsked ? condition() : undefined);

/** A brand's words are among the item's, so asking for one narrows a search too. */
export function searchedWords({ q = '', brand }: TableFilters): string[] {
  return [...queryWords(q), ...queryWords(brand ?? '')];
}

/** What each filter asks of an item, or undefined where it asks nothing. */
export function filterConditions(filters: TableFilters, country: string) {
  const { scope, minPieces, maxPieces, delivery, barcode, setNumber, brand } = filters;
  const withWords = (column: string, words: string[]) =>
    only(words.length, () => allOf(...words.map((word) => hasWordStarting(column, word))));
  return {
    category: among('category', filters.category),
    condition: among('condition', filters.condition),
    minPieces: only(minPieces, () => sql`items."pieceCount" >= ${minPieces}`),
    maxPieces: only(maxPieces, () => sql`items."pieceCount" <= ${maxPieces}`),
    country: among('country', scope === 'country' ? [country] : []),
    gameLanguage: among('gameLanguage', filters.gameLanguage),
    delivery: among('delivery', delivery && [delivery, 'both']),
    smokeFree: only(filters.smokeFree, () => sql`items."smokeFree" = 1`),
    petFree: only(filters.petFree, () => sql`items."petFree" = 1`),
    barcode: among('barcode', barcode ? [barcode] : []),
    setNumber: among('setNumber', setNumber ? setNumberSpellings(setNumber) : []),
    words: withWords('items.words', searchedWords(filters)),
    brand: withWords('items.brandWords', queryWords(brand ?? '')),
  };
}

export function meetsFilters(filters: TableFilters, country: string): Condition {
  return allOf(...Object.values(filterConditions(filters, country)));
}

/** What depends on who is looking, and from where. */
export function suitsViewer({ id, x, y, z }: Viewer, { scope }: TableFilters): Condition {
  const closeness = sql`items.x * ${x} + items.y * ${y} + items.z * ${z}`;
  return allOf(
    only(scope === 'near', () => sql`${closeness} > ${sql.lit(closenessAt(NEAR_KM))}`),
    sql`items."ownerId" <> ${id}`,
    ownerVisibleTo(id),
  );
}

/**
 * The one definition of "matches": other members' listings that the viewer may see and that meet
 * the filters. Every condition reads only the item's own row, so testing one item is cheap.
 */
export function matchingItems(db: Db, viewer: Viewer, filters: TableFilters) {
  return db
    .selectFrom('items')
    .where(allOf(IS_LISTED, meetsFilters(filters, viewer.country), suitsViewer(viewer, filters)));
}
