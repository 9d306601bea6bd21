import { HOUR } from '@puzzle-swap/domain/core';
import type { Job } from '../../kernel/feature.ts';
import { canSendMail } from '../../platform/mailer.ts';

export const forgetExpiredCredentials: Job = (context) =>
  context.write(async ({ db, now }) => {
    // An hour late, because spent codes still count towards the hour's allowance.
    for (const table of ['codes', 'invitations', 'barredAddresses', 'refreshTokens'] as const) {
      await db
        .deleteFrom(table)
        .where('expiresAt', '<', now - HOUR)
        .execute();
    }
  });

/** Members who could not confirm because mail was turned off keep their address if it comes back. */
export const waiveConfirmations: Job = async (context) =>
  canSendMail(context.config) ||
  context.write(({ db }) =>
    db
      .updateTable('users')
      .set({ emailState: 'unconfirmed' })
      .where('emailState', '=', 'awaited')
      .execute(),
  );
