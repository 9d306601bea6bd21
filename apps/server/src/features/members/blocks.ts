import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { oneOf } from '../../db/one-of.ts';
import type { Db } from '../../db/tables/index.ts';

/** Holds when neither the viewer nor the member in `column` has blocked the other. */
export function notBlocked(viewerId: string, column: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} not in (
    select "blockedId" from blocks where "blockerId" = ${viewerId}
    union all select "blockerId" from blocks where "blockedId" = ${viewerId}
  )`;
}

/** The members whom this one has blocked. */
export async function blockedBy(db: Db, blockerId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', blockerId)
    .execute();
  return rows.map((row) => row.blockedId);
}

export async function hasBlocked(db: Db, blockerId: string, blockedId: string): Promise<boolean> {
  const block = db
    .selectFrom('blocks')
    .select('createdAt')
    .where((eb) => eb.and({ blockerId, blockedId }));
  return (await block.executeTakeFirst()) !== undefined;
}

/** Loads the blocks among some members, and returns the test for any group of them. */
export async function loadBlocks(
  db: Db,
  memberIds: string[],
): Promise<(group: string[]) => boolean> {
  const rows = await db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where(oneOf(db, 'blockerId', memberIds))
    .execute();
  const blocksBy = Map.groupBy(rows, (row) => row.blockerId);
  return (group) =>
    group.some((id) => blocksBy.get(id)?.some(({ blockedId }) => group.includes(blockedId)));
}
