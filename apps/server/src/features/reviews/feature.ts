import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { createReview } from './create-review.ts';
import { swapHistory } from './history.ts';
import { ownReview, reviewPage } from './views.ts';

export const reviews: Feature = {
  routes: [
    command(reviewsApi.create, {
      access: 'member',
      run: (write, { member, body }) => createReview(write, member.id, body),
      reply: ({ db }, { member }, id) => ownReview(db, member, id),
    }),

    route(reviewsApi.ofMember, {
      access: 'member',
      handle: ({ db }, { member, params, query }) =>
        reviewPage(db, member.id, params.id, query.cursor),
    }),

    route(reviewsApi.history, {
      access: 'member',
      handle: (context, { member, params, query }) =>
        swapHistory(context, member.id, params.id, query.cursor),
    }),
  ],
};
