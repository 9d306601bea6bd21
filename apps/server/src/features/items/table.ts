import type { Page } from '@puzzle-swap/domain/core';
import type { ItemCard, TableFilters } from '@puzzle-swap/domain/items';
import { cellCentre, nearTiles } from '@puzzle-swap/domain/places';
import { sql } from 'kysely';
import { mapPage, newestFirst, toPage } from '../../db/paging.ts';
import type { Db } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import { getVisibleUser, type User } from '../members/queries.ts';
import { matchingItems, type Viewer } from './matching.ts';
import { CARD_COLUMNS, itemCard } from './views.ts';
import { visibleTo } from './visibility.ts';

type ItemQuery = ReturnType<typeof matchingItems>;

/** Takes a page from each tile's index, so the cost does not grow with the number of neighbours. */
function nearby(
  db: Db,
  candidates: ItemQuery,
  viewer: User,
  cursor: string | undefined,
): ItemQuery {
  const pages = nearTiles(cellCentre(viewer.geohash5)).map((tile) => {
    const inTile = candidates.select(['listedAt', 'id']).where('tile', '=', tile);
    return sql`select * from ${newestFirst(inTile, ['listedAt', 'id'], cursor).as('page')}`;
  });
  const merged = sql<{ listedAt: number; id: string }>`(${sql.join(pages, sql` union all `)})`;
  const newest = newestFirst(
    db.selectFrom(merged.as('pages')).select('id'),
    ['listedAt', 'id'],
    undefined,
  );
  return db.selectFrom('items').where('id', 'in', newest);
}

async function cardPage(
  read: Read,
  viewer: User,
  query: ItemQuery,
  cursor?: string,
): Promise<Page<ItemCard>> {
  const rows = await newestFirst(
    query.select([...CARD_COLUMNS, 'listedAt']),
    ['listedAt', 'id'],
    cursor,
  ).execute();
  return mapPage(
    toPage(rows, (row) => [row.listedAt, row.id]),
    (row) => itemCard(read, row, viewer),
  );
}

export function tablePage(read: Read, viewer: User, query: TableFilters & { cursor?: string }) {
  const candidates = matchingItems(read.db, viewer, query);
  return query.scope === 'near'
    ? cardPage(read, viewer, nearby(read.db, candidates, viewer, query.cursor))
    : cardPage(read, viewer, candidates, query.cursor);
}

/** The newest listings that `matchingItems` accepts. */
export function newestMatches(db: Db, viewer: Viewer, filters: TableFilters, limit: number) {
  return matchingItems(db, viewer, filters)
    .select(['id', 'ownerId'])
    .orderBy('listedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export async function listedByMember(read: Read, viewer: User, ownerId: string, cursor?: string) {
  await getVisibleUser(read.db, viewer.id, ownerId);
  const listed = read.db
    .selectFrom('items')
    .where(visibleTo(viewer.id))
    .where('ownerId', '=', ownerId);
  return cardPage(read, viewer, listed, cursor);
}
