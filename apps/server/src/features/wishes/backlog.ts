import { setImmediate, setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { oneOf } from '../../db/one-of.ts';
import type { Context, Write } from '../../kernel/context.ts';
import { randomText } from '../../platform/ids.ts';
import { getUser } from '../members/queries.ts';
import { compareWithWishes } from './compare.ts';
import { searchForWish } from './hits.ts';

/*
 * A listing can meet thousands of wishes, and an import can make thousands. Either only leaves a
 * note in its transaction. The work follows the commit, and the job finishes what a crash left.
 */
const BATCH = { listings: 50, wishes: 5 };
/** Below the 50 that are kept, so that a popular wish is not searched for at every departure. */
const REFILL_BELOW = 40;
/** Lets a run of listings share one pass. */
const GATHERING = 200;

async function compareQueued(context: Context): Promise<number> {
  const queued = await context.db
    .selectFrom('wishQueue')
    .selectAll()
    .limit(BATCH.listings)
    .execute();
  if (queued.length === 0) return 0;
  const ids = queued.map((row) => row.itemId);
  const items = await context.db
    .selectFrom('items')
    .selectAll()
    .where(oneOf(context.db, 'id', ids))
    .execute();
  for (const item of items) {
    if (item.status === 'swappable' && !item.ownerAbsent) await compareWithWishes(context, item);
  }
  await context.write(({ db }) =>
    db
      .deleteFrom('wishQueue')
      .where(oneOf(db, 'itemId', ids))
      .where(
        oneOf(
          db,
          'ticket',
          queued.map((row) => row.ticket),
        ),
      )
      .execute(),
  );
  return queued.length;
}

async function searchForStale(context: Context): Promise<number> {
  const stale = await context.db
    .selectFrom('wishes')
    .selectAll()
    .where('stale', '=', sql.lit(1))
    .limit(BATCH.wishes)
    .execute();
  if (stale.length === 0) return 0;
  await context.write(async (write) => {
    for (const wish of stale)
      await searchForWish(write, wish, await getUser(write.db, wish.userId));
  });
  return stale.length;
}

export async function clearWishBacklog(context: Context): Promise<void> {
  while ((await searchForStale(context)) + (await compareQueued(context)) > 0) await setImmediate();
}

const passes = new WeakMap<Context, { last: Promise<unknown>; waiting: boolean }>();

/** One pass runs at a time, and at most one more waits behind it. */
function schedulePass(context: Context): Promise<unknown> | undefined {
  const state = passes.get(context) ?? { last: Promise.resolve(), waiting: false };
  passes.set(context, state);
  if (state.waiting) return undefined;
  state.waiting = true;
  state.last = Promise.allSettled([state.last, setTimeout(GATHERING)]).then(() => {
    state.waiting = false;
    return clearWishBacklog(context);
  });
  return state.last;
}

export async function queueListings(
  write: Write,
  which: { id: string } | { ownerId: string },
): Promise<void> {
  const ticket = randomText(10);
  const listings = write.db
    .selectFrom('items')
    .select(['id', sql.val(ticket).as('ticket')])
    .where((eb) => eb.and(which))
    .where('status', '=', 'swappable');
  await write.db
    .insertInto('wishQueue')
    .columns(['itemId', 'ticket'])
    .expression(listings)
    .onConflict((conflict) => conflict.column('itemId').doUpdateSet({ ticket }))
    .execute();
  write.afterCommit(schedulePass);
}

export function searchSoon(write: Write): void {
  write.afterCommit(schedulePass);
}

export async function queueWishesOf(write: Write, userId: string): Promise<void> {
  await write.db
    .updateTable('wishes')
    .set({ stale: 1 })
    .where('userId', '=', userId)
    .where('itemId', 'is', null)
    .execute();
  searchSoon(write);
}

/** For items that have left the table. A full wish that this leaves short is searched for again. */
export async function dropHits(write: Write, itemIds: string[]): Promise<void> {
  const { db } = write;
  const dropped = await db
    .deleteFrom('wishHits')
    .where(oneOf(db, 'wishHits.itemId', itemIds))
    .where(sql<boolean>`(select wishes."itemId" from wishes where wishes.id = "wishId") is null`)
    .returning('wishId')
    .execute();
  if (dropped.length === 0) return;
  const droppedFrom = Map.groupBy(dropped, (hit) => hit.wishId);
  const left = await db
    .selectFrom('wishHits')
    .select((eb) => ['wishId', eb.fn.countAll<number>().as('count')])
    .where(oneOf(db, 'wishId', [...droppedFrom.keys()]))
    .groupBy('wishId')
    .execute();
  const leftOf = new Map(left.map((row) => [row.wishId, row.count]));
  const short = [...droppedFrom].flatMap(([id, lost]) => {
    const count = leftOf.get(id) ?? 0;
    return count < REFILL_BELOW && count + lost.length >= REFILL_BELOW ? id : [];
  });
  await db
    .updateTable('wishes')
    .set({ stale: 1 })
    .where(oneOf(db, 'id', short))
    .execute();
  searchSoon(write);
}
