import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import { errors, MINUTE, SECOND } from '@puzzle-swap/domain/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../kernel/context.ts';
import type { Access, Job } from '../kernel/feature.ts';
import { bearerToken } from './authenticate.ts';

export interface RateLimit {
  max: number;
  per: number;
  /** Guards against guessing, so it is counted across all of a community's servers. */
  shared?: true;
}

export const READ_LIMIT: RateLimit = { max: 600, per: MINUTE };
export const WRITE_LIMIT: RateLimit = { max: 120, per: MINUTE };

/** Only a refusal says how much of the allowance is left. */
export const RATE_LIMIT_PLUGIN = {
  global: false,
  addHeadersOnExceeding: {
    'x-ratelimit-limit': false,
    'x-ratelimit-remaining': false,
    'x-ratelimit-reset': false,
  },
};

const allowance = ({ config }: Context, { max }: RateLimit) =>
  Math.ceil(max * config.RATE_LIMIT_FACTOR);

/** The member, or for a guest the address: in IPv6 the whole /64, which one home can fill. */
function callerOf(context: Context, access: Access, request: FastifyRequest): string {
  const claims = access === 'guest' ? undefined : context.accessTokens.read(bearerToken(request));
  return claims?.sub ?? normalizeIP(request.ip ?? '');
}

/** Counts in this process, per route and caller. */
export function rateLimitOptions(
  context: Context,
  access: Access,
  limit: RateLimit,
): RateLimitOptions {
  return {
    max: allowance(context, limit),
    timeWindow: limit.per,
    errorResponseBuilder: () => errors.rate_limited(),
    keyGenerator: (request) => callerOf(context, access, request),
  };
}

/** Counts again in PostgreSQL. The process's own count comes first, and keeps a flood from it. */
export function sharedLimitHooks(context: Context, access: Access, limit: RateLimit) {
  const { config, db, clock, secret } = context;

  async function count(request: FastifyRequest, response: FastifyReply): Promise<void> {
    const now = clock.now();
    const route = `${request.method} ${request.routeOptions.url}`;
    const key = secret.sign('rate-limit', `${route} ${callerOf(context, access, request)}`);
    const isOver = sql`"rateLimits"."resetsAt" <= ${now}`;
    const { count, resetsAt } = await db
      .insertInto('rateLimits')
      .values({ key, count: 1, resetsAt: now + limit.per })
      .onConflict((row) =>
        row.column('key').doUpdateSet({
          count: sql`case when ${isOver} then 1 else "rateLimits".count + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded."resetsAt" else "rateLimits"."resetsAt" end`,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (count <= allowance(context, limit)) return;
    response.header('retry-after', Math.ceil((resetsAt - now) / SECOND));
    throw errors.rate_limited();
  }

  return limit.shared && config.DATABASE_URL ? [count] : [];
}

export const forgetOldRateCounts: Job = ({ db, clock }) =>
  db.deleteFrom('rateLimits').where('resetsAt', '<', clock.now()).execute();
