import { PAGE_SIZE, type Page } from '@puzzle-swap/domain/core';
import {
  ITEM_STATUSES,
  type ItemCard,
  type ItemStatus,
  queryWords,
} from '@puzzle-swap/domain/items';
import { mapPage, newestFirst, readCursor, toPage } from '../../db/paging.ts';
import type { Db } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import type { User } from '../members/queries.ts';
import { isDraft } from './drafts.ts';
import { CARD_COLUMNS, itemCard } from './views.ts';
import { hasWordStarting } from './words.ts';

const CURSOR = new RegExp(`^(${ITEM_STATUSES.join('|')})\\.(.+)$`);

/** A member's own items, or those that answer a search. */
export function boxOf(db: Db, ownerId: string, search = '') {
  return queryWords(search).reduce(
    (query, word) => query.where(hasWordStarting('words', word)),
    db.selectFrom('items').where('ownerId', '=', ownerId),
  );
}

/** Walks the groups in order, from the one where the last page stopped, until the page is full. */
export async function boxPage(
  read: Read,
  owner: User,
  query: { status?: ItemStatus; q?: string; cursor?: string },
): Promise<Page<ItemCard>> {
  const [resumeIn, position] = query.cursor ? readCursor(query.cursor, CURSOR) : [];
  const groups = query.status ? [query.status] : ITEM_STATUSES;
  const rows = [];
  for (const status of groups.slice(Math.max(0, groups.indexOf(resumeIn as ItemStatus)))) {
    const group = boxOf(read.db, owner.id, query.q)
      .select([...CARD_COLUMNS, 'createdAt'])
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

export async function draftPage(read: Read, owner: User, cursor: string | undefined) {
  const drafts = boxOf(read.db, owner.id).where('status', '=', 'kept').where(isDraft);
  const cards = drafts.select([...CARD_COLUMNS, 'createdAt']);
  const rows = await newestFirst(cards, ['createdAt', 'id'], cursor).execute();
  const { total } = await drafts
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const page = toPage(rows, (row) => [row.createdAt, row.id]);
  return { ...mapPage(page, (row) => itemCard(read, row, owner)), total };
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
