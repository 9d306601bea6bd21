import { receivedApi } from '@puzzle-swap/domain/items';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import { type Feature, on } from '../../kernel/feature.ts';
import { boxOf } from '../items/box.ts';
import { itemHandedOver } from '../items/events.ts';
import { CARD_COLUMNS, itemCard } from '../items/views.ts';
import { addToBox, recordHandover, waitingItems } from './received.ts';

export const catalogue: Feature = {
  routes: [
    route(receivedApi.waiting, {
      access: 'member',
      handle: async (context, { member, params }) => ({
        itemIds: (await waitingItems(context, member.id, params.id)).map((item) => item.itemId),
      }),
    }),

    command(receivedApi.addToBox, {
      access: 'member',
      run: async (write, { member, params }) => (await addToBox(write, member, params.id)).join(),
      async reply(context, { member }, ids) {
        const copies = await boxOf(context.db, member.id)
          .select(CARD_COLUMNS)
          .where('id', 'in', ids.split(','))
          .execute();
        return { items: copies.map((copy) => itemCard(context, copy, member)) };
      },
    }),
  ],
  listeners: [on(itemHandedOver, recordHandover)],
};
