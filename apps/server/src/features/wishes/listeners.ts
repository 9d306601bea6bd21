import { on } from '../../kernel/feature.ts';
import { wishesImported } from '../imports/events.ts';
import { itemChanged, itemListed } from '../items/events.ts';
import { memberPresenceChanged, memberUnblocked } from '../members/events.ts';
import { swapClosed } from '../swaps/events.ts';
import { itemIdsOf } from '../swaps/queries.ts';
import { queueListings, queueWishesOf } from './backlog.ts';
import { importWishes } from './edit.ts';

export const wishListeners = [
  on(itemListed, (write, { item }) => queueListings(write, { id: item.id })),
  on(itemChanged, (write, { item }) => queueListings(write, { id: item.id })),
  on(wishesImported, importWishes),

  on(memberPresenceChanged, async (write, { memberId }) => {
    await queueListings(write, { ownerId: memberId });
    await queueWishesOf(write, memberId);
  }),

  on(memberUnblocked, async (write, { blockerId, blockedId }) => {
    for (const memberId of [blockerId, blockedId]) await queueWishesOf(write, memberId);
  }),

  // A heart has come true.
  on(swapClosed, async ({ db }, { swap, reason }) => {
    if (reason !== 'completed') return;
    await db
      .deleteFrom('wishes')
      .where('userId', 'in', [swap.ownerId, swap.requesterId])
      .where('key', 'in', itemIdsOf(swap))
      .execute();
    await db.deleteFrom('wishHits').where('itemId', 'in', itemIdsOf(swap)).execute();
  }),
];
