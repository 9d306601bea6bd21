import { queryWords, setNumberSpellings, type TableFilters } from '@puzzle-swap/domain/items';
import { closenessAt, NEAR_KM, type Point } from '@puzzle-swap/domain/places';
import { type SqlBool, sql } from 'kysely';
import type { Db } from '../../db/tables/index.ts';
import type { User } from '../members/queries.ts';
import { visibleTo } from './visibility.ts';
import { hasWordStarting } from './words.ts';

export type Viewer = Pick<User, 'id' | 'geohash5' | 'country' | 'x' | 'y' | 'z'>;

function isNear({ x, y, z }: Point) {
  return sql<SqlBool>`items.x * ${x} + items.y * ${y} + items.z * ${z} > ${closenessAt(NEAR_KM)}`;
}

/**
 * The one definition of "matches": other members' listings that the viewer may see and that meet
 * the filters. Every condition reads only the item's own row, so testing one item is cheap.
 */
export function matchingItems(db: Db, viewer: Viewer, filters: TableFilters) {
  const { scope, category, condition, minPieces, maxPieces, gameLanguage, delivery } = filters;
  let query = db
    .selectFrom('items')
    .where(visibleTo(viewer.id))
    .where('items.ownerId', '<>', viewer.id);
  if (scope === 'near') query = query.where(isNear(viewer));
  if (scope === 'country') query = query.where('items.country', '=', viewer.country);
  if (category?.length) query = query.where('items.category', 'in', category);
  if (condition?.length) query = query.where('items.condition', 'in', condition);
  if (minPieces) query = query.where('items.pieceCount', '>=', minPieces);
  if (maxPieces) query = query.where('items.pieceCount', '<=', maxPieces);
  if (gameLanguage?.length) query = query.where('items.gameLanguage', 'in', gameLanguage);
  if (delivery) query = query.where('items.delivery', 'in', [delivery, 'both']);
  if (filters.smokeFree) query = query.where('items.smokeFree', '=', 1);
  if (filters.petFree) query = query.where('items.petFree', '=', 1);
  if (filters.barcode) query = query.where('items.barcode', '=', filters.barcode);
  if (filters.setNumber)
    query = query.where('items.setNumber', 'in', setNumberSpellings(filters.setNumber));
  for (const word of queryWords(filters.q ?? ''))
    query = query.where(hasWordStarting('words', word));
  for (const word of queryWords(filters.brand ?? ''))
    query = query.where(hasWordStarting('brandWords', word));
  return query;
}
