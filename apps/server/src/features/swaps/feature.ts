import { MINUTE } from '@puzzle-swap/domain/core';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { actOnSwap } from './act.ts';
import { enforceDeadlines } from './deadlines.ts';
import { badgesOf, itemsInOpenSwaps, swapPage } from './inbox.ts';
import { itemListeners } from './item-listeners.ts';
import { requestSwap } from './request.ts';
import { swapView } from './views.ts';

export const swaps: Feature = {
  routes: [
    command(swapsApi.request, {
      access: 'member',
      rateLimit: { max: 30, per: MINUTE },
      run: (write, { member, body }) => requestSwap(write, member, body),
      reply: (context, { member }, id) => swapView(context, member.id, id),
    }),

    command(swapsApi.act, {
      access: 'member',
      run: (write, { member, params, body }) => actOnSwap(write, member, params.id, body),
      reply: (context, { member, params }) => swapView(context, member.id, params.id),
    }),

    route(swapsApi.list, {
      access: 'member',
      handle: (context, { member, query }) => swapPage(context, member.id, query),
    }),

    route(swapsApi.get, {
      access: 'member',
      handle: (context, { member, params }) => swapView(context, member.id, params.id),
    }),

    route(swapsApi.openItems, {
      access: 'member',
      handle: async (context, { member }) => ({
        items: await itemsInOpenSwaps(context, member.id),
        nextCursor: null,
      }),
    }),

    route(swapsApi.badges, {
      access: 'member',
      handle: ({ db }, { member }) => badgesOf(db, member.id),
    }),
  ],
  listeners: itemListeners,
  jobs: { enforceDeadlines },
};
