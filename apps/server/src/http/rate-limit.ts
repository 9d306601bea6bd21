import type { RateLimitOptions } from '@fastify/rate-limit';
import { errors, MINUTE } from '@puzzle-swap/domain/core';
import type { Context } from '../kernel/context.ts';
import type { Access } from '../kernel/feature.ts';
import { bearerToken } from './authenticate.ts';

export interface RateLimit {
  max: number;
  per: number;
  /** Guards against guessing, so it is counted across all of a community's servers. */
  shared?: true;
}

export const READ_LIMIT: RateLimit = { max: 600, per: MINUTE };
export const WRITE_LIMIT: RateLimit = { max: 120, per: MINUTE };

/** Counts per route and member, or per address for those who are not signed in. */
export function rateLimitOptions(
  context: Context,
  access: Access,
  { max, per }: RateLimit,
): RateLimitOptions {
  return {
    max: Math.ceil(max * context.config.RATE_LIMIT_FACTOR),
    timeWindow: per,
    errorResponseBuilder: () => errors.rate_limited(),
    ...(access !== 'guest' && {
      keyGenerator: (request) => context.accessTokens.read(bearerToken(request))?.sub ?? request.ip,
    }),
  };
}
