import { errors } from '@puzzle-swap/domain/core';
import { memberErrors } from '@puzzle-swap/domain/members';
import type { FastifyRequest } from 'fastify';
import { compiledOnce } from '../db/compiled-once.ts';
import type { Db, Row } from '../db/tables/index.ts';
import type { Context } from '../kernel/context.ts';
import type { Access } from '../kernel/feature.ts';
import type { Channel } from '../platform/hub.ts';

/** The signed-in member behind a call. */
export type Caller = Row<'users'> & { sessionId: string };

/** Keyed by member. Their open sockets check again that they are still allowed. */
export const accessChanged: Channel<null> = { name: 'access', afterGap: null };

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function hasCompleteProfile(user: Pick<Row<'users'>, 'displayName' | 'geohash5'>): boolean {
  return user.displayName !== '' && user.geohash5 !== '';
}

function callerQuery(db: Db, { sessionId }: { sessionId: string }) {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.id as sessionId')
    .where('sessions.id', '=', sessionId);
}

const findCallers = compiledOnce(callerQuery);

/** Reads the sign-in afresh, so that sign-out, suspension and deletion bite on the next call. */
export async function authorize(db: Db, sessionId: string, access: Access): Promise<Caller> {
  const [caller] = await findCallers(db, { sessionId });
  if (!caller || caller.status === 'deleting') throw errors.unauthenticated();
  if (access === 'account') return caller;
  if (caller.status === 'suspended') throw memberErrors.suspended();
  if (access === 'newcomer') return caller;
  if (!hasCompleteProfile(caller)) throw memberErrors.profile_incomplete();
  if (access === 'moderator' && !caller.isModerator) throw errors.forbidden();
  return caller;
}

export async function authenticate(
  context: Context,
  token: string,
  access: Access,
): Promise<Caller> {
  const claims = context.accessTokens.read(token);
  if (!claims) throw errors.unauthenticated();
  return authorize(context.db, claims.sid, access);
}
