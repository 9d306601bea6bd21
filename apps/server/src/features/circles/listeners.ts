import type { SwapEvent } from '@puzzle-swap/domain/swaps';
import { on } from '../../kernel/feature.ts';
import { itemChanged } from '../items/events.ts';
import { memberBlocked } from '../members/events.ts';
import { swapClosed } from '../swaps/events.ts';
import { pendingSwapsWith } from '../swaps/queries.ts';
import type { Closing } from '../swaps/transitions.ts';
import { callOff, refreshScreens } from './act.ts';
import { circleView, openCircleIds } from './views.ts';

const CALLED_OFF: Closing = { state: 'cancelled', reason: 'circle_cancelled' };
const ITEM_LOST: Closing = { state: 'cancelled', reason: 'circle_item_lost' };

/** How the other legs end, given why one did. */
const KNOCK_ON: Partial<Record<SwapEvent, Closing>> = {
  expired: { state: 'expired', reason: 'expired' },
  abandoned: { state: 'cancelled', reason: 'abandoned' },
  item_taken: ITEM_LOST,
  item_withdrawn: ITEM_LOST,
};

export const circleListeners = [
  on(swapClosed, async (write, { swap, reason }) => {
    if (!swap.circleId) return;
    if (swap.state === 'shipped_partial' || reason === 'completed')
      return refreshScreens(write, swap.circleId);
    await callOff(write, swap.circleId, {
      ...(KNOCK_ON[reason] ?? CALLED_OFF),
      actorId: swap.requesterId,
    });
  }),

  on(memberBlocked, async (write, { blockerId, blockedId }) => {
    for (const id of await openCircleIds(write, blockerId)) {
      const { legs, state } = await circleView(write, blockerId, id);
      if (state !== 'shipped_partial' && legs.some((leg) => leg.fromUserId === blockedId))
        await callOff(write, id, CALLED_OFF);
    }
  }),

  // Nobody is held to an item that they have not seen as it now is.
  on(itemChanged, async (write, { item }) => {
    for (const { circleId, requesterId } of await pendingSwapsWith(write, [item.id])) {
      if (!circleId) continue;
      await write.db
        .updateTable('circleMembers')
        .set({ agreed: 0 })
        .where('circleId', '=', circleId)
        .where('userId', '=', requesterId)
        .execute();
      await write.db
        .updateTable('circles')
        .set((eb) => ({ version: eb('version', '+', 1) }))
        .where('id', '=', circleId)
        .execute();
    }
  }),
];
