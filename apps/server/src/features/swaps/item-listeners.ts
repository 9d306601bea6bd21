import { on } from '../../kernel/feature.ts';
import { itemChanged, itemWithdrawn } from '../items/events.ts';
import { pendingSwapsWith, stillOpen } from './queries.ts';
import { holdSnapshotPhotos, signTerms, snapshotOf } from './terms.ts';
import { announce } from './thread.ts';
import { closeSwap } from './transitions.ts';

export const itemListeners = [
  // Editing an item counts as proposing new terms, so nobody accepts what they have not seen.
  on(itemChanged, async (write, { item }) => {
    for (const swap of await pendingSwapsWith(write, [item.id])) {
      await write.db
        .updateTable('swapItems')
        .set(snapshotOf(item))
        .where('swapId', '=', swap.id)
        .where('itemId', '=', item.id)
        .execute();
      await holdSnapshotPhotos(write, swap.id);
      // A circle's terms stay its starter's, and it asks the receiver to agree again.
      await signTerms(write, swap, swap.circleId ? swap.termsBy : item.ownerId);
      await announce(write, swap, 'item_changed', item.ownerId, { title: item.title });
    }
  }),

  on(itemWithdrawn, async (write, { item }) => {
    for await (const swap of stillOpen(write, await pendingSwapsWith(write, [item.id]))) {
      await closeSwap(write, swap, {
        state: item.ownerId === swap.ownerId ? 'declined' : 'cancelled',
        reason: 'item_withdrawn',
        actorId: item.ownerId,
        // The snapshot's title: the item may have been renamed in the edit that made it private.
        values: { title: swap.items.find(({ itemId }) => itemId === item.id)?.title ?? '' },
      });
    }
  }),
];
