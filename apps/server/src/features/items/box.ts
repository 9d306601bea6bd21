import { PAGE_SIZE, type Page } from '@puzzle-swap/domain/core';
import { ITEM_STATUSES, type ItemCard, type ItemStatus } from '@puzzle-swap/domain/items';
import { mapPage, newestFirst, readCursor, toPage } from '../../db/paging.ts';
import type { Db } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import type { User } from '../members/queries.ts';
import { CARD_COLUMNS, itemCard } from './views.ts';

const CURSOR = new RegExp(`^(${ITEM_STATUSES.join('|')})\\.(.+)$`);

/** Walks the groups in order, from the one where the last page stopped, until the page is full. */
export async function boxPage(
  read: Read,
  owner: User,
  query: { status?: ItemStatus; cursor?: string },
): Promise<Page<ItemCard>> {
  const [resumeIn, position] = query.cursor ? readCursor(query.cursor, CURSOR) : [];
  const groups = query.status ? [query.status] : ITEM_STATUSES;
  const rows = [];
  for (const status of groups.slice(Math.max(0, groups.indexOf(resumeIn as ItemStatus)))) {
    const group = read.db
      .selectFrom('items')
      .select([...CARD_COLUMNS, 'createdAt'])
      .where('ownerId', '=', owner.id)
      .where('status', '=', status);
    rows.push(
      ...(await newestFirst(
        group,
        ['createdAt', 'id'],
        status === resumeIn ? position : undefined,
      ).execute()),
    );
    if (rows.length > PAGE_SIZE) break;
  }
  return mapPage(
    toPage(rows, (row) => [row.status, row.createdAt, row.id]),
    (row) => itemCard(read, row, owner),
  );
}

export async function boxCounts(db: Db, ownerId: string): Promise<Record<ItemStatus, number>> {
  const rows = await db
    .selectFrom('items')
    .select((eb) => ['status', eb.fn.countAll<number>().as('count')])
    .where('ownerId', '=', ownerId)
    .groupBy('status')
    .execute();
  const counts = { swappable: 0, kept: 0, in_swap: 0, swapped: 0, hidden: 0 };
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}
