import type { SwapEvent, SwapState } from '@puzzle-swap/domain/swaps';
import type { Event } from '../../kernel/context.ts';
import type { LoadedSwap } from './queries.ts';

/** `swap` is as it was just before. */
export const swapClosed: Event<{ swap: LoadedSwap; state: SwapState; reason: SwapEvent }> = {
  name: 'swapClosed',
};

/** The swap now waits for a moderator. */
export const disputeOpened: Event<{ swapId: string }> = { name: 'disputeOpened' };

/** It no longer does, having closed or gone back to its members. */
export const disputeEnded: Event<{ swapId: string }> = { name: 'disputeEnded' };
