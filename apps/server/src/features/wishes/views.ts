import { errors, type Page, toTimestamp } from '@puzzle-swap/domain/core';
import type { ItemCard } from '@puzzle-swap/domain/items';
import type { Wish } from '@puzzle-swap/domain/wishes';
import { oneOf } from '../../db/one-of.ts';
import { newestFirst, toPage } from '../../db/paging.ts';
import type { Row } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import { CARD_COLUMNS, itemCard } from '../items/views.ts';
import { visibleTo } from '../items/visibility.ts';
import type { User } from '../members/queries.ts';
import { NEW_FOR } from './alerts.ts';
import { storedFilters } from './hits.ts';

const SHOWN_IN_REQUEST = 20;

export async function loadCards(
  read: Read,
  viewer: User,
  ids: string[],
): Promise<Map<string, ItemCard>> {
  const rows = await read.db
    .selectFrom('items')
    .select(CARD_COLUMNS)
    .where(oneOf(read.db, 'id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, itemCard(read, row, viewer)]));
}

async function wishViews(read: Read, member: User, wishes: Row<'wishes'>[]): Promise<Wish[]> {
  const { db, clock } = read;
  const hits = await db
    .selectFrom('wishHits')
    .innerJoin('items', 'items.id', 'wishHits.itemId')
    .leftJoin('wishAlerts', (join) =>
      join.onRef('wishAlerts.itemId', '=', 'items.id').on('wishAlerts.userId', '=', member.id),
    )
    .select(['wishId', 'items.id', 'wishAlerts.createdAt as alertedAt'])
    .where(
      oneOf(
        db,
        'wishId',
        wishes.map((wish) => wish.id),
      ),
    )
    .where(visibleTo(member.id))
    .orderBy('listedAt', 'desc')
    .execute();
  const hitsOf = Map.groupBy(hits, (hit) => hit.wishId);
  const cards = await loadCards(
    read,
    member,
    [...hitsOf.values()].flatMap(([newest]) => newest?.id ?? []),
  );
  return wishes.map((wish) => {
    const own = hitsOf.get(wish.id) ?? [];
    return {
      id: wish.id,
      itemId: wish.itemId,
      filters: wish.itemId ? null : storedFilters(wish),
      title: wish.title,
      listing: cards.get(own[0]?.id ?? '') ?? null,
      listingCount: own.length,
      newCount: wish.itemId
        ? 0
        : own.filter((hit) => (hit.alertedAt ?? 0) > clock.now() - NEW_FOR).length,
      createdAt: toTimestamp(wish.createdAt),
    };
  });
}

export async function wishView(read: Read, member: User, id: string): Promise<Wish> {
  const [view] = await wishViews(
    read,
    member,
    await read.db.selectFrom('wishes').selectAll().where('id', '=', id).execute(),
  );
  if (!view) throw errors.not_found();
  return view;
}

export async function wishPage(
  read: Read,
  member: User,
  { itemId, cursor }: { itemId?: string; cursor?: string },
): Promise<Page<Wish>> {
  const own = read.db.selectFrom('wishes').selectAll().where('userId', '=', member.id);
  const rows = await (itemId
    ? own.where('key', '=', itemId)
    : newestFirst(own, ['createdAt', 'id'], cursor)
  ).execute();
  const { items, nextCursor } = toPage(rows, (row) => [row.createdAt, row.id]);
  return { items: await wishViews(read, member, items), nextCursor };
}

export async function wantedInReturn(
  read: Read,
  member: User,
  itemId: string,
): Promise<Page<ItemCard>> {
  const { db } = read;
  const { ownerId } = await db
    .selectFrom('items')
    .select('ownerId')
    .where('id', '=', itemId)
    .where(visibleTo(member.id))
    .executeTakeFirstOrThrow(() => errors.not_found());
  const wanted = db
    .selectFrom('wishHits')
    .select('itemId')
    .where('userId', '=', ownerId)
    .where('ownerId', '=', member.id);
  const rows = await db
    .selectFrom('items')
    .select(CARD_COLUMNS)
    .where('id', 'in', wanted)
    .where(visibleTo(ownerId))
    .limit(SHOWN_IN_REQUEST)
    .execute();
  return { items: rows.map((row) => itemCard(read, row, member)), nextCursor: null };
}
