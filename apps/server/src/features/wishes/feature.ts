import { wishesApi } from '@puzzle-swap/domain/wishes';
import { command } from '../../http/command.ts';
import { READ_LIMIT } from '../../http/rate-limit.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { clearWishBacklog } from './backlog.ts';
import { createWish } from './edit.ts';
import { wishListeners } from './listeners.ts';
import { dismissMatch, matchPage } from './matches.ts';
import { wantedInReturn, wishPage, wishView } from './views.ts';

export const wishes: Feature = {
  routes: [
    route(wishesApi.list, {
      access: 'member',
      handle: (context, { member, query }) => wishPage(context, member, query),
    }),

    command(wishesApi.create, {
      access: 'member',
      rateLimit: READ_LIMIT,
      run: (write, { member, body }) => createWish(write, member, body),
      reply: (context, { member }, id) => wishView(context, member, id),
    }),

    command(wishesApi.remove, {
      access: 'member',
      run: ({ db }, { member, params }) =>
        db
          .deleteFrom('wishes')
          .where('id', '=', params.id)
          .where('userId', '=', member.id)
          .execute(),
    }),

    route(wishesApi.wantedInReturn, {
      access: 'member',
      handle: (context, { member, params }) => wantedInReturn(context, member, params.id),
    }),

    route(wishesApi.matches, {
      access: 'member',
      handle: (context, { member, query }) => matchPage(context, member, query.cursor),
    }),

    command(wishesApi.dismiss, {
      access: 'member',
      run: (write, { member, params }) => dismissMatch(write, member.id, params.id),
    }),
  ],
  listeners: wishListeners,
  jobs: { clearWishBacklog },
};
