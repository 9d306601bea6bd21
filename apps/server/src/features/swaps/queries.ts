import { errors } from '@puzzle-swap/domain/core';
import type { SwapFacts } from '@puzzle-swap/domain/swaps';
import { oneOf } from '../../db/one-of.ts';
import type { Db, Row } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';

/** A swap with its two parties and its terms. */
export interface LoadedSwap extends Row<'swaps'>, SwapFacts {
  requestedItemIds: string[];
  parties: Row<'swapParties'>[];
  items: Row<'swapItems'>[];
}

export const itemIdsOf = (swap: LoadedSwap) => swap.items.map((item) => item.itemId);

/** A request is over the moment it lapses, whether or not the job has recorded that yet. */
function withLapse(row: Row<'swaps'>, now: number): Row<'swaps'> {
  if (row.state !== 'pending' || row.deadlineAt === null || row.deadlineAt > now) return row;
  return {
    ...row,
    state: 'expired',
    closeReason: 'expired',
    closedAt: row.deadlineAt,
    deadlineAt: null,
  };
}

/** Completes any number of swaps with two queries. */
export async function loadSwaps({ db, clock }: Read, rows: Row<'swaps'>[]): Promise<LoadedSwap[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const allParties = await db
    .selectFrom('swapParties')
    .selectAll()
    .where(oneOf(db, 'swapId', ids))
    .orderBy('userId')
    .execute();
  const allItems = await db
    .selectFrom('swapItems')
    .selectAll()
    .where(oneOf(db, 'swapId', ids))
    .orderBy('position')
    .orderBy('side', 'desc')
    .execute();
  const partiesOf = Map.groupBy(allParties, (party) => party.swapId);
  const itemsOf = Map.groupBy(allItems, (item) => item.swapId);

  return rows.map((row) => {
    const [parties = [], items = []] = [partiesOf.get(row.id), itemsOf.get(row.id)];
    const side = (name: string) =>
      items.filter((item) => item.side === name).map((item) => item.itemId);
    const whoHas = (mark: 'shipped' | 'received') =>
      parties.filter((party) => party[mark]).map((party) => party.userId);
    return {
      ...withLapse(row, clock.now()),
      parties,
      items,
      requestedItemIds: side('requested'),
      offeredItemIds: side('offered'),
      shippedBy: whoHas('shipped'),
      receivedBy: whoHas('received'),
    };
  });
}

/** To anyone who is not in it, a swap does not exist. */
export async function getOwnSwap(read: Read, memberId: string, id: string): Promise<LoadedSwap> {
  const swap = await getSwap(read, id);
  partyOf(swap, memberId);
  return swap;
}

export function partyOf(swap: LoadedSwap, memberId: string): Row<'swapParties'> {
  const party = swap.parties.find(({ userId }) => userId === memberId);
  if (!party) throw errors.not_found();
  return party;
}

export function pendingSwaps(db: Db, now: number) {
  return db.selectFrom('swaps').where('state', '=', 'pending').where('deadlineAt', '>', now);
}

/** The pending requests that ask for, or offer, any of these items. */
export async function pendingSwapsWith(read: Read, itemIds: string[]): Promise<LoadedSwap[]> {
  const withItems = read.db.selectFrom('swapItems').select('swapId').where('itemId', 'in', itemIds);
  const rows = await pendingSwaps(read.db, read.clock.now())
    .selectAll()
    .where('id', 'in', withItems)
    .execute();
  return loadSwaps(read, rows);
}

export async function getSwap(read: Read, id: string): Promise<LoadedSwap> {
  const [swap] = await loadSwaps(
    read,
    await read.db.selectFrom('swaps').selectAll().where('id', '=', id).execute(),
  );
  if (!swap) throw errors.not_found();
  return swap;
}

/** Those not yet recorded as closed, as they now stand. */
export async function openSwaps(
  read: Read,
  which: { id: string } | { circleId: string },
): Promise<LoadedSwap[]> {
  const rows = await read.db
    .selectFrom('swaps')
    .selectAll()
    .where((eb) => eb.and(which))
    .where('closedAt', 'is', null)
    .orderBy('id')
    .execute();
  return loadSwaps(read, rows);
}

/** Selects a swap and, in a circle, its other legs. */
export const linkedTo = ({ id, circleId }: LoadedSwap) => (circleId ? { circleId } : { id });

export const linkedSwaps = (read: Read, swap: LoadedSwap) => openSwaps(read, linkedTo(swap));

/** Closing one leg of a circle closes the others, so each is read again when its turn comes. */
export async function* stillOpen(read: Read, swaps: { id: string }[]): AsyncGenerator<LoadedSwap> {
  for (const { id } of swaps) yield* await openSwaps(read, { id });
}
