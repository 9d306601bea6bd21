import { HOUR } from '@puzzle-swap/domain/core';
import type { Job } from '../../kernel/feature.ts';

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
