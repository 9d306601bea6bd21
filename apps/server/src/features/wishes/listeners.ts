import { on } from '../../kernel/feature.ts';
import { itemChanged, itemListed, itemWithdrawn } from '../items/events.ts';
import { memberPresenceChanged, memberUnblocked } from '../members/events.ts';
import { swapClosed } from '../swaps/events.ts';
import { itemIdsOf } from '../swaps/queries.ts';
import { dropHits, queueListings, queueWishesOf } from './backlog.ts';

export const wishListeners = [
  on(itemListed, (write, { item }) => queueListings(write, { id: item.id })),
  on(itemChanged, (write, { item }) => queueListings(write, { id: item.id })),

  on(memberPresenceChanged, async (write, { memberId }) => {
    const absent = await write.db
      .selectFrom('items')
      .select('id')
      .where('ownerId', '=', memberId)
      .where('status', '=', 'swappable')
      .where('ownerAbsent', '=', 1)
      .execute();
    await dropHits(
      write,
      absent.map((item) => item.id),
    );
    await queueListings(write, { ownerId: memberId });
    await queueWishesOf(write, memberId);
  }),

  on(memberUnblocked, async (write, { blockerId, blockedId }) => {
    for (const memberId of [blockerId, blockedId]) await queueWishesOf(write, memberId);
  }),

  on(itemWithdrawn, (write, { item }) => dropHits(write, [item.id])),

  on(swapClosed, async (write, { swap, state }) => {
    if (swap.state !== 'shipped_partial' && state !== 'completed') return;
    await dropHits(write, itemIdsOf(swap));
    if (state !== 'completed') return;
    // A heart has come true.
    await write.db
      .deleteFrom('wishes')
      .where('userId', 'in', [swap.ownerId, swap.requesterId])
      .where('key', 'in', itemIdsOf(swap))
      .execute();
  }),
];
