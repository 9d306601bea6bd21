import { toTimestamp } from '@puzzle-swap/domain/core';
import type { PastSwap } from '@puzzle-swap/domain/reviews';
import { partnerOf } from '@puzzle-swap/domain/swaps';
import { oneOf } from '../../db/one-of.ts';
import { newestFirst, toPage } from '../../db/paging.ts';
import type { Read } from '../../kernel/context.ts';
import { getVisibleUser } from '../members/queries.ts';
import { swapsOf } from '../swaps/inbox.ts';
import { itemIdsOf, type LoadedSwap, loadSwaps } from '../swaps/queries.ts';

/** Titles and a month: enough to trust someone, too little to follow them around. */
function pastSwapView(
  swap: LoadedSwap,
  memberId: string,
  givenInCircles: LoadedSwap[],
  hiddenIds: string[],
): PastSwap {
  const given = givenInCircles.find(({ circleId }) => circleId === swap.circleId);
  const ownSide = memberId === swap.ownerId ? 'requested' : 'offered';
  const side = (own: boolean) => swap.items.filter((item) => (item.side === ownSide) === own);
  const titles = (items: LoadedSwap['items']) =>
    items.filter((item) => !hiddenIds.includes(item.itemId)).map((item) => item.title);
  return {
    id: swap.id,
    gave: titles(given?.items ?? side(true)),
    got: titles(side(false)),
    month: toTimestamp(swap.closedAt ?? 0).slice(0, 7),
  };
}

export async function swapHistory(read: Read, viewerId: string, memberId: string, cursor?: string) {
  const { db } = read;
  await getVisibleUser(db, viewerId, memberId);
  const completed = swapsOf(db, memberId)
    .where('list', '=', 'past')
    .where('state', '=', 'completed');
  const pairs = await completed.select(['ownerId', 'requesterId']).distinct().execute();
  const failed = await db
    .selectFrom('swaps')
    .select('id')
    .where('blamedId', '=', memberId)
    .execute();

  // A circle is one entry: the leg received, joined by the leg given.
  const entries = completed
    .selectAll('swaps')
    .where((eb) => eb('circleId', 'is', null).or('requesterId', '=', memberId));
  const rows = await newestFirst(entries, ['closedAt', 'id'], cursor).execute();
  const { items, nextCursor } = toPage(rows, (row) => [row.closedAt, row.id]);
  const circleIds = items.flatMap((row) => row.circleId ?? []);
  const given =
    circleIds.length > 0
      ? await completed
          .selectAll('swaps')
          .where('circleId', 'in', circleIds)
          .where('ownerId', '=', memberId)
          .execute()
      : [];
  const givenInCircles = await loadSwaps(read, given);
  const swaps = await loadSwaps(read, items);
  const hidden = await db
    .selectFrom('hiddenItems')
    .select('itemId')
    .where(oneOf(db, 'itemId', [...swaps, ...givenInCircles].flatMap(itemIdsOf)))
    .execute();
  const hiddenIds = hidden.map((row) => row.itemId);
  return {
    items: swaps.map((swap) => pastSwapView(swap, memberId, givenInCircles, hiddenIds)),
    nextCursor,
    partnerCount: new Set(pairs.map((pair) => partnerOf(pair, memberId))).size,
    failedCount: failed.length,
  };
}
