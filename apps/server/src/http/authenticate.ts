import { errors } from '@puzzle-swap/domain/core';
import { memberErrors } from '@puzzle-swap/domain/members';
import DataLoader from 'dataloader';
import type { FastifyRequest } from 'fastify';
import { oneOf } from '../db/one-of.ts';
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

async function findCallers(db: Db, sessionIds: readonly string[]) {
  const callers = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.id as sessionId')
    .where(oneOf(db, 'sessions.id', sessionIds))
    .execute();
  const bySession = new Map(callers.map((caller) => [caller.sessionId, caller]));
  return sessionIds.map((id) => bySession.get(id));
}

function admit(caller: Caller | undefined, access: Access): Caller {
  if (!caller || caller.status === 'deleting') throw errors.unauthenticated();
  if (access === 'account') return caller;
  if (caller.status === 'suspended') throw memberErrors.suspended();
  if (access === 'newcomer') return caller;
  if (!hasCompleteProfile(caller)) throw memberErrors.profile_incomplete();
  if (access === 'moderator' && !caller.isModerator) throw errors.forbidden();
  return caller;
}

/** Reads the sign-in afresh, so that sign-out, suspension and deletion bite on the next call. */
export async function authorize(db: Db, sessionId: string, access: Access): Promise<Caller> {
  const [caller] = await findCallers(db, [sessionId]);
  return admit(caller, access);
}

const lookUps = new WeakMap<Db, DataLoader<string, Caller | undefined>>();

/** Calls that arrive together share one query. Nothing is remembered from one to the next. */
function lookUpWithOthers(db: Db, sessionId: string): Promise<Caller | undefined> {
  let lookUp = lookUps.get(db);
  if (!lookUp) {
    lookUp = new DataLoader((ids) => findCallers(db, ids), {
      cache: false,
      batchScheduleFn: setImmediate,
    });
    lookUps.set(db, lookUp);
  }
  return lookUp.load(sessionId);
}

export async function authenticate(
  context: Context,
  token: string,
  access: Access,
): Promise<Caller> {
  const claims = context.accessTokens.read(token);
  if (!claims) throw errors.unauthenticated();
  return admit(await lookUpWithOthers(context.db, claims.sid), access);
}
