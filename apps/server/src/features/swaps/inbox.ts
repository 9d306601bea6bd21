import type { Page } from '@puzzle-swap/domain/core';
import {
  type Badges,
  type ItemInSwap,
  isOpen,
  isTurnOf,
  partnerOf,
  type Swap,
  type SwapList,
} from '@puzzle-swap/domain/swaps';
import { sql } from 'kysely';
import { newestFirst, toPage } from '../../db/paging.ts';
import type { Db } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import { loadUsers } from '../members/queries.ts';
import { memberCard } from '../members/views.ts';
import { unreadNotifications } from '../notifications/unread.ts';
import { loadSwaps } from './queries.ts';
import { swapViews } from './views.ts';

export function swapsOf(db: Db, memberId: string) {
  return db
    .selectFrom('swapParties')
    .innerJoin('swaps', 'swaps.id', 'swapParties.swapId')
    .where('swapParties.userId', '=', memberId);
}

export async function swapPage(
  read: Read,
  memberId: string,
  { list, cursor }: { list?: SwapList; cursor?: string },
): Promise<Page<Swap>> {
  const all = swapsOf(read.db, memberId).selectAll('swaps').select('activityAt');
  const rows = await newestFirst(
    list ? all.where('list', '=', list) : all,
    ['activityAt', 'swapId'],
    cursor,
  ).execute();
  const { items, nextCursor } = toPage(rows, (row) => [row.activityAt, row.id]);
  return { items: await swapViews(read, memberId, await loadSwaps(read, items)), nextCursor };
}

export async function openSwapsOf(read: Read, memberId: string) {
  const rows = await swapsOf(read.db, memberId)
    .selectAll('swaps')
    .where('list', 'in', ['incoming', 'outgoing'])
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return (await loadSwaps(read, rows)).filter((swap) => isOpen(swap.state));
}

export async function itemsInOpenSwaps(read: Read, memberId: string): Promise<ItemInSwap[]> {
  const swaps = await openSwapsOf(read, memberId);
  const user = await loadUsers(
    read.db,
    swaps.map((swap) => partnerOf(swap, memberId)),
  );
  return swaps.flatMap((swap) =>
    swap.items.map(({ itemId, side }) => ({
      itemId,
      side,
      swapId: swap.id,
      state: swap.state,
      partnerName: memberCard(user(partnerOf(swap, memberId))).displayName,
      yourTurn: isTurnOf(swap, memberId, user(partnerOf(swap, memberId))),
    })),
  );
}

export async function badgesOf(db: Db, memberId: string): Promise<Badges> {
  const unread = await db
    .selectFrom('swapParties')
    .select(['list', 'unreadCount'])
    .where('userId', '=', memberId)
    .where('unreadCount', '>', sql.lit(0))
    .execute();
  const badges = { incoming: 0, outgoing: 0, past: 0, unreadMessages: 0 };
  for (const { list, unreadCount } of unread) {
    badges[list] += 1;
    badges.unreadMessages += unreadCount;
  }
  return { ...badges, notifications: await unreadNotifications(db, memberId) };
}
