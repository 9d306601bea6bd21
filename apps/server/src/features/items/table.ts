import { PAGE_SIZE, type Page } from '@puzzle-swap/domain/core';
import type { ItemCard, TableFilters } from '@puzzle-swap/domain/items';
import { newestFirst, readPosition, toPage } from '../../db/paging.ts';
import type { Json } from '../../http/json.ts';
import type { Read } from '../../kernel/context.ts';
import { getVisibleUser, type User } from '../members/queries.ts';
import { cardsAsJson } from './cards.ts';
import { type Listing, newestMatches } from './newest.ts';
import { visibleTo } from './visibility.ts';

async function cardPage(
  read: Read,
  viewer: User,
  listings: Listing[],
): Promise<Json<Page<ItemCard>>> {
  const { items, nextCursor } = toPage(listings, ({ listedAt, id }) => [listedAt, id]);
  const cards = await cardsAsJson(read, viewer, items);
  return { text: `{"items":${cards},"nextCursor":${JSON.stringify(nextCursor)}}` };
}

export async function tablePage(
  read: Read,
  viewer: User,
  { cursor, ...filters }: TableFilters & { cursor?: string },
) {
  const after = cursor ? readPosition(cursor) : undefined;
  return cardPage(
    read,
    viewer,
    await newestMatches(read.db, viewer, filters, PAGE_SIZE + 1, after),
  );
}

export async function listedByMember(read: Read, viewer: User, ownerId: string, cursor?: string) {
  await getVisibleUser(read.db, viewer.id, ownerId);
  const listed = read.db
    .selectFrom('items')
    .select(['id', 'listedAt', 'revision'])
    .where(visibleTo(viewer.id))
    .where('ownerId', '=', ownerId);
  return cardPage(read, viewer, await newestFirst(listed, ['listedAt', 'id'], cursor).execute());
}
