import type { TableFilters } from '@puzzle-swap/domain/items';
import { WISH_LIMITS } from '@puzzle-swap/domain/wishes';
import { sql } from 'kysely';
import { oneOf } from '../../db/one-of.ts';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { newestMatches } from '../items/newest.ts';
import type { User } from '../members/queries.ts';
import { anchorOf } from './anchors.ts';

export function storedFilters({ filtersJson }: Pick<Row<'wishes'>, 'filtersJson'>): TableFilters {
  return JSON.parse(filtersJson ?? '{}');
}

/** Pairs each wish with each item, skipping any that has gone meanwhile. Returns the new pairs. */
export function addHits(db: Db, wishIds: string[], itemIds: string[]) {
  const pairs = db
    .selectFrom(['wishes', 'items'])
    .select(['wishes.id as wishId', 'items.id as itemId', 'wishes.userId', 'items.ownerId'])
    .where(oneOf(db, 'wishes.id', wishIds))
    .where(oneOf(db, 'items.id', itemIds));
  return db
    .insertInto('wishHits')
    .columns(['wishId', 'itemId', 'userId', 'ownerId'])
    .expression(pairs)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
}

/** Keeps a wish's newest hits, letting those that have left the table go first. */
export async function trimHits(db: Db, wishId: string): Promise<void> {
  const kept = db
    .selectFrom('wishHits')
    .innerJoin('items', 'items.id', 'wishHits.itemId')
    .select('itemId')
    .where('wishId', '=', wishId)
    .orderBy(sql`items.status = 'swappable'`, 'desc')
    .orderBy('listedAt', 'desc')
    .limit(WISH_LIMITS.hits);
  await db
    .deleteFrom('wishHits')
    .where('wishId', '=', wishId)
    .where('itemId', 'not in', kept)
    .execute();
}

/** Finds a loose wish's hits afresh, from where its member now is. */
export async function searchForWish(
  { db }: Write,
  wish: Pick<Row<'wishes'>, 'id' | 'filtersJson'>,
  member: User,
): Promise<void> {
  const filters = storedFilters(wish);
  const found = await newestMatches(db, member, filters, WISH_LIMITS.hits);
  await db
    .updateTable('wishes')
    .set({ ...anchorOf(filters, member), stale: 0 })
    .where('id', '=', wish.id)
    .execute();
  await db.deleteFrom('wishHits').where('wishId', '=', wish.id).execute();
  await addHits(
    db,
    [wish.id],
    found.map((item) => item.id),
  );
}
