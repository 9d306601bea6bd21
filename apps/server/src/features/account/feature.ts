import { accountApi } from '@puzzle-swap/domain/account';
import { HOUR } from '@puzzle-swap/domain/core';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import { type Feature, on } from '../../kernel/feature.ts';
import { itemListed } from '../items/events.ts';
import { assertConfirmed } from '../members/standing.ts';
import { archiveLink, openArchive } from './archive.ts';
import { closeAccount, closeUnreachableAccounts } from './close-account.ts';
import { eraseClosedAccounts } from './erase.ts';

export const account: Feature = {
  routes: [
    command(accountApi.remove, {
      access: 'account',
      run: (write, { member }) => closeAccount(write, member),
    }),

    route(accountApi.archiveLink, {
      access: 'account',
      rateLimit: { max: 10, per: HOUR },
      handle: (context, { member }) => ({ url: archiveLink(context, member) }),
    }),

    route(accountApi.archive, {
      access: 'guest',
      rateLimit: { max: 30, per: HOUR },
      async handle(context, { params, query, response }) {
        const archive = await openArchive(context, params.id, query);
        response.type('application/zip').headers({
          'content-disposition': 'attachment; filename="puzzle-swap.zip"',
        });
        return archive;
      },
    }),
  ],
  listeners: [on(itemListed, (write, { item }) => assertConfirmed(write, item.ownerId))],
  jobs: { closeUnreachableAccounts, eraseClosedAccounts },
};
