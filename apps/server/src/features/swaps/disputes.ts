import { DISPUTE_LIFETIME, silenceDeadline } from '@puzzle-swap/domain/swaps';
import type { Write } from '../../kernel/context.ts';
import { disputeEnded, disputeOpened } from './events.ts';
import { type LoadedSwap, linkedSwaps } from './queries.ts';
import { announceInEach } from './thread.ts';
import { updateSwap } from './transitions.ts';

/** Stops the clock of a shipped swap, or of its whole circle. Its members can still finish it. */
export async function openDispute(write: Write, swap: LoadedSwap): Promise<void> {
  const linked = await linkedSwaps(write, swap);
  const swaps = linked.filter(
    ({ state, disputedAt }) => state === 'shipped_partial' && !disputedAt,
  );
  for (const { id } of swaps) {
    await updateSwap(write, id, {
      disputedAt: write.now,
      deadlineAt: write.now + DISPUTE_LIFETIME,
    });
  }
  await announceInEach(write, swaps, 'disputed');
  for (const { id } of swaps) await write.emit(disputeOpened, { swapId: id });
}

/** Hands the swap back to its members, with a fresh deadline. */
export async function dismissDispute(
  write: Write,
  swap: LoadedSwap,
  reason: string,
): Promise<void> {
  const { now } = write;
  const swaps = (await linkedSwaps(write, swap)).filter(({ disputedAt }) => disputedAt);
  for (const { id, state } of swaps) {
    await updateSwap(write, id, {
      disputedAt: null,
      markedAt: now,
      deadlineAt: silenceDeadline(state, now, now),
    });
    await write.emit(disputeEnded, { swapId: id });
  }
  await announceInEach(write, swaps, 'dispute_dismissed', { values: { reason } });
}
