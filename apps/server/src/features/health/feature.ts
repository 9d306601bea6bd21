import { endpoint } from '@puzzle-swap/domain/core';
import { sql } from 'kysely';
import { z } from 'zod';
import { forgetOldIdempotencyKeys } from '../../http/idempotency.ts';
import { forgetOldRateCounts } from '../../http/rate-limit.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';

const healthCheck = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database',
  reply: z.object({ status: z.literal('ok') }),
});

export const health: Feature = {
  routes: [
    route(healthCheck, {
      access: 'guest',
      async handle({ db }) {
        await sql`select 1`.execute(db);
        return { status: 'ok' as const };
      },
    }),
  ],
  jobs: { forgetOldIdempotencyKeys, forgetOldRateCounts },
};
