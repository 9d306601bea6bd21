import { HOUR } from '@puzzle-swap/domain/core';
import { moderationApi } from '@puzzle-swap/domain/moderation';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { reportsFor } from './access.ts';
import { caseById, queuePage, reportView, sanctionPage } from './cases.ts';
import { decide, undoDecision } from './decide.ts';
import { disputeListeners, fileReport, forgetOldEvidence } from './reports.ts';

export const moderation: Feature = {
  routes: [
    command(moderationApi.report, {
      access: 'member',
      rateLimit: { max: 30, per: HOUR },
      run: (write, { member, body }) => fileReport(write, member.id, body),
      reply: ({ db }, _, id) =>
        db
          .selectFrom('reports')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirstOrThrow()
          .then(reportView),
    }),

    route(moderationApi.sanctions, {
      access: 'account',
      handle: ({ db }, { member, query }) => sanctionPage(db, member.id, query.cursor),
    }),

    route(moderationApi.queue, {
      access: 'moderator',
      handle: (context, { member, query }) => queuePage(context, member.id, query),
    }),

    route(moderationApi.openCount, {
      access: 'moderator',
      handle: ({ db }, { member }) =>
        reportsFor(db, member.id)
          .select((eb) => eb.fn.countAll<number>().as('open'))
          .where('state', '=', 'open')
          .executeTakeFirstOrThrow(),
    }),

    command(moderationApi.decide, {
      access: 'moderator',
      run: (write, { member, params, body }) => decide(write, member.id, params.id, body),
      reply: (context, { member, params }) => caseById(context, member.id, params.id),
    }),

    command(moderationApi.undo, {
      access: 'moderator',
      run: (write, { member, params, body }) =>
        undoDecision(write, member.id, params.id, body.reason),
      reply: (context, { member }, id) => caseById(context, member.id, id),
    }),
  ],
  listeners: disputeListeners,
  jobs: { forgetOldEvidence },
};
