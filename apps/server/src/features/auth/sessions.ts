import { hash } from 'node:crypto';
import { DAY, MINUTE } from '@puzzle-swap/domain/core';
import type { Db } from '../../db/tables/index.ts';
import { accessChanged } from '../../http/authenticate.ts';
import type { Write } from '../../kernel/context.ts';
import { newId, randomText } from '../../platform/ids.ts';

export const REFRESH_LIFETIME = 90 * DAY;
/** Phones lose replies, so a token outlives the first use of its successor by this much. */
const ROTATION_GRACE = 2 * MINUTE;

export interface SignIn {
  userId: string;
  sessionId: string;
  refreshToken: string;
}

const hashToken = (token: string) => hash('sha256', token, 'base64url');

async function issueRefreshToken(
  { db, now }: Write,
  sessionId: string,
  generation: number,
): Promise<string> {
  const token = randomText(52);
  await db
    .insertInto('refreshTokens')
    .values({ hash: hashToken(token), sessionId, generation, expiresAt: now + REFRESH_LIFETIME })
    .execute();
  return token;
}

export function findRefreshToken(db: Db, token: string) {
  return db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['userId', 'sessionId', 'generation', 'expiresAt', 'supersededAt'])
    .where('hash', '=', hashToken(token))
    .executeTakeFirst();
}

export async function startSession(write: Write, userId: string): Promise<SignIn> {
  const sessionId = newId('s');
  await write.db
    .insertInto('sessions')
    .values({ id: sessionId, userId, createdAt: write.now })
    .execute();
  return { userId, sessionId, refreshToken: await issueRefreshToken(write, sessionId, 0) };
}

/** Ends all of a member's sign-ins, or only one, or all but one. */
export async function endSessions(
  write: Write,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  const sessions = write.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '<>', except ?? '');
  await (only ? sessions.where('id', '=', only) : sessions).execute();
  write.publish(accessChanged, userId, null);
}

/** Returns nothing rather than throwing, so that ending a replayed sign-in is committed. */
export async function rotateSession(
  write: Write,
  refreshToken: string,
): Promise<SignIn | undefined> {
  const token = await findRefreshToken(write.db, refreshToken);
  if (!token || token.expiresAt <= write.now) return undefined;
  const { userId, sessionId, generation, supersededAt } = token;
  if (supersededAt !== null && write.now > supersededAt + ROTATION_GRACE) {
    await endSessions(write, userId, { only: sessionId });
    return undefined;
  }
  await write.db
    .updateTable('refreshTokens')
    .set({ supersededAt: write.now })
    .where('sessionId', '=', sessionId)
    .where('supersededAt', 'is', null)
    .where('generation', '<', generation)
    .execute();
  return {
    userId,
    sessionId,
    refreshToken: await issueRefreshToken(write, sessionId, generation + 1),
  };
}
