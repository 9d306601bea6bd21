import { accountApi } from '@puzzle-swap/domain/account';
import { command } from '../../http/command.ts';
import type { Feature } from '../../kernel/feature.ts';
import { closeAccount } from './close-account.ts';
import { eraseClosedAccounts } from './erase.ts';

export const account: Feature = {
  routes: [
    command(accountApi.remove, {
      access: 'account',
      run: (write, { member }) => closeAccount(write, member.id),
    }),
  ],
  jobs: { eraseClosedAccounts },
};
