import { closenessAt, NEAR_KM } from '@puzzle-swap/domain/places';
import { type SqlBool, sql } from 'kysely';
import { oneOf } from '../../db/one-of.ts';
import type { Db } from '../../db/tables/index.ts';

/** One member wants another's item, and could be given it. */
export interface Edge {
  userId: string;
  ownerId: string;
  itemId: string;
  /** Of the two members: the higher, the nearer. */
  closeness: number;
}

const CLOSENESS = sql<number>`items.x * users.x + items.y * users.y + items.z * users.z`;

/** Written so that neither database can use it for an index look-up, one per pair of members. */
const asFilter = (column: string) => sql`(${sql.ref(column)} || '')`;

/**
 * Hits whose item is listed and whose owner posts or is near, nearest first. Blocks are left to
 * the caller, since they count between any two members of a loop.
 */
export function edgesBetween(
  db: Db,
  { userIds, ownerIds }: { userIds?: string[]; ownerIds?: string[] },
  limit: number,
): Promise<Edge[]> {
  let edges = db
    .selectFrom('wishHits')
    .crossJoin('items')
    .crossJoin('users')
    .select(['wishHits.userId', 'wishHits.ownerId', 'wishHits.itemId', CLOSENESS.as('closeness')])
    .whereRef('items.id', '=', 'wishHits.itemId')
    .whereRef('users.id', '=', 'wishHits.userId')
    .where(sql<SqlBool>`${asFilter('items.status')} = 'swappable' and items."ownerAbsent" = 0`)
    .where(
      sql<SqlBool>`(items.delivery is distinct from 'meet' or ${CLOSENESS} > ${closenessAt(NEAR_KM)})`,
    );
  if (userIds) edges = edges.where(oneOf(db, 'wishHits.userId', userIds));
  if (ownerIds)
    edges = edges.where(
      oneOf(db, userIds ? asFilter('wishHits.ownerId') : 'wishHits.ownerId', ownerIds),
    );
  return edges
    .orderBy('closeness', 'desc')
    .orderBy('items.listedAt', 'desc')
    .orderBy('wishHits.itemId')
    .limit(limit)
    .execute();
}

/** Members from whom one of `givers` wants something, and who want something of one of `takers`. */
export async function membersBetween(
  db: Db,
  givers: string[],
  takers: string[],
  limit: number,
): Promise<string[]> {
  const hits = db.selectFrom('wishHits');
  const rows = await hits
    .select('ownerId as id')
    .where(oneOf(db, 'userId', givers))
    .intersect(hits.select('userId as id').where(oneOf(db, 'ownerId', takers)))
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => row.id);
}
