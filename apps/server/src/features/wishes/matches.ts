import { PAGE_SIZE, type Page } from '@puzzle-swap/domain/core';
import { distanceBand } from '@puzzle-swap/domain/places';
import type { Match } from '@puzzle-swap/domain/wishes';
import { readCursor } from '../../db/paging.ts';
import type { Read, Write } from '../../kernel/context.ts';
import { loadUsers, type User } from '../members/queries.ts';
import { memberCard } from '../members/views.ts';
import { findLoops } from './find-loops.ts';
import { loadCards } from './views.ts';

export function legView(itemId: string, from: User, to: User) {
  return {
    itemId,
    fromUserId: from.id,
    toUserId: to.id,
    from: memberCard(from),
    to: memberCard(to),
    distanceBand: distanceBand(from, to),
  };
}

export async function matchPage(read: Read, member: User, cursor?: string): Promise<Page<Match>> {
  const start = cursor ? Number(readCursor(cursor, /^(\d{1,4})$/)[0]) : 0;
  const end = start + PAGE_SIZE;
  const all = await findLoops(read, member.id, end + 1);
  const loops = all.slice(start, end);
  if (loops.length === 0) return { items: [], nextCursor: null };

  const edges = loops.flatMap((loop) => loop.edges);
  const user = await loadUsers(
    read.db,
    edges.map((edge) => edge.ownerId),
  );
  const cards = await loadCards(
    read,
    member,
    edges.map((edge) => edge.itemId),
  );
  const items = loops.flatMap(({ id, edges }) => {
    const legs = edges.toReversed().flatMap(({ itemId, ownerId, userId }) => {
      const item = cards.get(itemId);
      return item?.status === 'swappable'
        ? { ...legView(itemId, user(ownerId), user(userId)), item }
        : [];
    });
    // An item can leave the table between the search and this look at it.
    return legs.length === edges.length ? { id, legs } : [];
  });
  return { items, nextCursor: all.length > end ? String(end) : null };
}

export async function dismissMatch(
  { db, now }: Write,
  userId: string,
  matchId: string,
): Promise<void> {
  await db
    .insertInto('dismissedMatches')
    .values({ userId, matchId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
