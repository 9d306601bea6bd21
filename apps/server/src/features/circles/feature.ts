import { circlesApi } from '@puzzle-swap/domain/circles';
import { MINUTE } from '@puzzle-swap/domain/core';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { actOnCircle } from './act.ts';
import { circleListeners } from './listeners.ts';
import { startCircle } from './start.ts';
import { circleView, openCircleIds } from './views.ts';

export const circles: Feature = {
  routes: [
    command(circlesApi.start, {
      access: 'member',
      rateLimit: { max: 30, per: MINUTE },
      run: (write, { member, body }) => startCircle(write, member, body.itemIds),
      reply: (context, { member }, id) => circleView(context, member.id, id),
    }),

    command(circlesApi.act, {
      access: 'member',
      run: (write, { member, params, body }) => actOnCircle(write, member, params.id, body),
      reply: (context, { member, params }) => circleView(context, member.id, params.id),
    }),

    route(circlesApi.get, {
      access: 'member',
      handle: (context, { member, params }) => circleView(context, member.id, params.id),
    }),

    route(circlesApi.open, {
      access: 'member',
      async handle(context, { member }) {
        const ids = await openCircleIds(context, member.id);
        return {
          items: await Promise.all(ids.map((id) => circleView(context, member.id, id))),
          nextCursor: null,
        };
      },
    }),
  ],
  listeners: circleListeners,
};
