import { setImmediate } from 'node:timers/promises';
import {
  mustShip,
  REMINDER_NOTICE,
  REQUEST_LIFETIME,
  silenceDeadline,
} from '@puzzle-swap/domain/swaps';
import type { Context, Write } from '../../kernel/context.ts';
import { openDispute } from './disputes.ts';
import { type LoadedSwap, linkedSwaps, linkedTo, stillOpen } from './queries.ts';
import { announceInEach } from './thread.ts';
import { type Closing, closeSwap } from './transitions.ts';

const BATCH = 50;

/** A circle's legs share one deadline. */
async function setDeadline(
  { db }: Write,
  swap: LoadedSwap,
  columns: { deadlineAt: number; remindedFor?: number },
): Promise<void> {
  await db
    .updateTable('swaps')
    .set(columns)
    .where((eb) => eb.and(linkedTo(swap)))
    .where('closedAt', 'is', null)
    .execute();
}

/** A request's 14 days start again when its owner replies, and an accepted swap's when anyone does. */
export async function postponeAfterReply(
  write: Write,
  swap: LoadedSwap,
  memberId: string,
): Promise<void> {
  const { now } = write;
  if (swap.deadlineAt === null || swap.disputedAt) return;
  const ownerReplied = memberId === swap.ownerId && !swap.circleId;
  const deadlineAt = swap.markedAt
    ? silenceDeadline(swap.state, swap.markedAt, now)
    : ownerReplied && now + REQUEST_LIFETIME;
  if (deadlineAt && deadlineAt > swap.deadlineAt) await setDeadline(write, swap, { deadlineAt });
}

/** After downtime the reminder is late, so an accepted swap's deadline moves to follow it. */
async function remind(write: Write, swap: LoadedSwap, due: number): Promise<void> {
  const deadlineAt =
    swap.state !== 'pending' && due <= write.now ? write.now + REMINDER_NOTICE : due;
  await setDeadline(write, swap, { deadlineAt, remindedFor: deadlineAt });
  await announceInEach(write, await linkedSwaps(write, swap), 'reminder');
}

function outcomeOfSilence(swap: LoadedSwap): Closing {
  if (swap.disputedAt) return { state: 'cancelled', reason: 'unresolved' };
  if (swap.state === 'accepted') return { state: 'cancelled', reason: 'abandoned' };
  const wentWell = swap.parties.every(({ userId, marked }) => marked && !mustShip(swap, userId));
  return wentWell
    ? { state: 'completed', reason: 'presumed_complete' }
    : { state: 'cancelled', reason: 'lapsed' };
}

async function enforceDeadline(write: Write, swap: LoadedSwap): Promise<void> {
  const { deadlineAt: due, disputedAt } = swap;
  if (due === null) return closeSwap(write, swap, { state: 'expired', reason: 'expired' });
  if (due > write.now + REMINDER_NOTICE) return;
  if (!disputedAt && swap.remindedFor !== due) return remind(write, swap, due);
  if (due > write.now) return;
  // Others in a circle have already given, so nobody is left to lose out unheard.
  if (swap.circleId && swap.state === 'shipped_partial' && !disputedAt)
    return openDispute(write, swap);
  return closeSwap(write, swap, outcomeOfSilence(swap));
}

async function enforceBatch(write: Write): Promise<number> {
  const due = await write.db
    .selectFrom('swaps')
    .select('id')
    .where('deadlineAt', '<=', write.now + REMINDER_NOTICE)
    .where((eb) =>
      eb.or([
        eb('deadlineAt', '<=', write.now),
        eb('remindedFor', 'is distinct from', eb.ref('deadlineAt')).and('disputedAt', 'is', null),
      ]),
    )
    .limit(BATCH)
    .execute();
  for await (const swap of stillOpen(write, due)) await enforceDeadline(write, swap);
  return due.length;
}

/** Sends reminders, expires requests and closes silent swaps. */
export async function enforceDeadlines(context: Context): Promise<void> {
  while ((await context.write(enforceBatch)) === BATCH) await setImmediate();
}
