import { setImmediate } from 'node:timers/promises';
import { PAGE_SIZE, type Page } from '@puzzle-swap/domain/core';
import { ITEM_STATUSES, type Item, type ItemStatus, queryWords } from '@puzzle-swap/domain/items';
import { sql } from 'kysely';
import { newestFirst, readCursor, toPage } from '../../db/paging.ts';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import type { User } from '../members/queries.ts';
import { isDraft } from './drafts.ts';
import { itemViews } from './views.ts';
import { hasWordStarting } from './words.ts';

const CURSOR = new RegExp(`^(${ITEM_STATUSES.join('|')})\\.(.+)$`);
const BATCH = 250;

/** A member's own items, or those that answer a search. An import shows only once it is whole. */
export function boxOf(db: Db, ownerId: string, search = '') {
  const own = db
    .selectFrom('items')
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`coalesce("importId", '') not in (
      select id from imports where imports."ownerId" = ${ownerId} and state = 'writing'
    )`);
  return queryWords(search).reduce((box, word) => box.where(hasWordStarting('words', word)), own);
}

/** Every item in the Box's order, a batch at a time, letting other calls through in between. */
export async function* wholeBox<Column extends keyof Row<'items'>>(
  db: Db,
  ownerId: string,
  columns: readonly Column[],
): AsyncGenerator<Pick<Row<'items'>, Column>[]> {
  for (const status of ITEM_STATUSES) {
    const group = boxOf(db, ownerId)
      .select(['createdAt', 'id'])
      .select(columns as readonly 'id'[])
      .where('status', '=', status);
    let cursor: string | undefined;
    do {
      const rows = await newestFirst(group, ['createdAt', 'id'], cursor, BATCH).execute();
      const { items, nextCursor } = toPage(rows, (row) => [row.createdAt, row.id], BATCH);
      if (items.length > 0) yield items as Row<'items'>[];
      cursor = nextCursor ?? undefined;
      await setImmediate();
    } while (cursor);
  }
}

/** Walks the groups in order, from the one where the last page stopped, until the page is full. */
export async function boxPage(
  read: Read,
  owner: User,
  query: { status?: ItemStatus; q?: string; cursor?: string; limit?: number },
): Promise<Page<Item>> {
  const { limit = PAGE_SIZE } = query;
  const [resumeIn, position] = query.cursor ? readCursor(query.cursor, CURSOR) : [];
  const groups = query.status ? [query.status] : ITEM_STATUSES;
  const box = boxOf(read.db, owner.id, query.q).selectAll();
  const rows = [];
  for (const status of groups.slice(Math.max(0, groups.indexOf(resumeIn as ItemStatus)))) {
    const group = box.where('status', '=', status);
    const after = status === resumeIn ? position : undefined;
    rows.push(...(await newestFirst(group, ['createdAt', 'id'], after, limit).execute()));
    if (rows.length > limit) break;
  }
  const { items, nextCursor } = toPage(rows, (row) => [row.status, row.createdAt, row.id], limit);
  return { items: await itemViews(read, owner, owner, items), nextCursor };
}

export async function draftPage(read: Read, owner: User, cursor: string | undefined) {
  const drafts = boxOf(read.db, owner.id).where('status', '=', 'kept').where(isDraft);
  const rows = await newestFirst(drafts.selectAll(), ['createdAt', 'id'], cursor).execute();
  const { total } = await drafts
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const { items, nextCursor } = toPage(rows, (row) => [row.createdAt, row.id]);
  return { items: await itemViews(read, owner, owner, items), nextCursor, total };
}

export async function boxCounts(
  db: Db,
  ownerId: string,
  search?: string,
): Promise<Record<ItemStatus, number>> {
  const rows = await boxOf(db, ownerId, search)
    .select((eb) => ['status', eb.fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  const counts = { swappable: 0, kept: 0, in_swap: 0, swapped: 0, hidden: 0 };
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}
