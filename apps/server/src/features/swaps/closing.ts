import { setImmediate } from 'node:timers/promises';
import type { Context, Write } from '../../kernel/context.ts';
import { type LoadedSwap, loadSwaps } from './queries.ts';
import { closeSwap } from './transitions.ts';

const BATCH = 100;

/** Gives no cause and names nobody, so that a block is never announced. */
export async function closeQuietly(write: Write, swaps: LoadedSwap[]): Promise<void> {
  for (const swap of swaps.filter(({ state }) => state === 'pending')) {
    await closeSwap(write, swap, { state: 'cancelled', reason: 'closed', actorId: null });
  }
}

async function expireBatch(write: Write): Promise<number> {
  const lapsed = await write.db
    .selectFrom('swaps')
    .selectAll()
    .where('state', '=', 'pending')
    .where('deadlineAt', '<=', write.now)
    .limit(BATCH)
    .execute();
  for (const swap of await loadSwaps(write, lapsed)) {
    await closeSwap(write, swap, { state: 'expired', reason: 'expired', actorId: null });
  }
  return lapsed.length;
}

export async function expireRequests(context: Context): Promise<void> {
  while ((await context.write(expireBatch)) === BATCH) await setImmediate();
}
