import { toTimestamp } from '@puzzle-swap/domain/core';
import type { PastSwap } from '@puzzle-swap/domain/reviews';
import { partnerOf } from '@puzzle-swap/domain/swaps';
import { newestFirst, toPage } from '../../db/paging.ts';
import type { Read } from '../../kernel/context.ts';
import { getVisibleUser } from '../members/queries.ts';
import { swapsOf } from '../swaps/inbox.ts';
import { type LoadedSwap, loadSwaps } from '../swaps/queries.ts';

/** Titles and a month: enough to trust someone, too little to follow them around. */
function pastSwapView(swap: LoadedSwap, memberId: string): PastSwap {
  const ownSide = memberId === swap.ownerId ? 'requested' : 'offered';
  const titles = (own: boolean) =>
    swap.items.filter((item) => (item.side === ownSide) === own).map((item) => item.title);
  return {
    id: swap.id,
    gave: titles(true),
    got: titles(false),
    month: toTimestamp(swap.closedAt ?? 0).slice(0, 7),
  };
}

export async function swapHistory(read: Read, viewerId: string, memberId: string, cursor?: string) {
  await getVisibleUser(read.db, viewerId, memberId);
  const completed = swapsOf(read.db, memberId)
    .where('list', '=', 'past')
    .where('state', '=', 'completed');
  const pairs = await completed.select(['ownerId', 'requesterId']).distinct().execute();
  const rows = await newestFirst(
    completed.selectAll('swaps'),
    ['closedAt', 'id'],
    cursor,
  ).execute();
  const { items, nextCursor } = toPage(rows, (row) => [row.closedAt, row.id]);
  return {
    items: (await loadSwaps(read, items)).map((swap) => pastSwapView(swap, memberId)),
    nextCursor,
    partnerCount: new Set(pairs.map((pair) => partnerOf(pair, memberId))).size,
  };
}
