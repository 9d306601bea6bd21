import { DAY } from '../core/index.ts';
import type { SwapState } from './state-machine.ts';

/** How long a request waits, from when it was made or from the owner's latest reply. */
export const REQUEST_LIFETIME = 14 * DAY;
export const CLOSED_THREAD_WRITABLE_FOR = 30 * DAY;
export const REVIEW_WINDOW = 30 * DAY;
export const DISPUTE_LIFETIME = 60 * DAY;

/** A reminder goes out this long before a deadline, and an accepted swap never closes sooner after one. */
export const REMINDER_NOTICE = 3 * DAY;

const LONGEST_POSTPONEMENT = 90 * DAY;

/**
 * When an accepted swap closes if nothing more is said. `markedAt` is its last real step:
 * talk alone postpones the deadline, but not for ever.
 */
export function silenceDeadline(state: SwapState, markedAt: number, now: number): number {
  const silence = (state === 'accepted' ? 30 : 45) * DAY;
  return Math.min(now, markedAt + LONGEST_POSTPONEMENT) + silence;
}
