import { createHash } from 'node:crypto';
import { DAY, errors, invalidInput } from '@puzzle-swap/domain/core';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/tables/index.ts';
import type { Write } from '../kernel/context.ts';
import type { Job } from '../kernel/feature.ts';

const KEPT_FOR = 90 * DAY;

export interface Attempt {
  userId: string;
  key: string;
  requestHash: string;
}

export function readAttempt(
  request: FastifyRequest,
  userId: string,
  file?: Buffer,
): Attempt | undefined {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return undefined;
  if (typeof key !== 'string' || !/^[ -~]{1,200}$/.test(key)) {
    throw invalidInput({ idempotencyKey: { code: 'invalid' } });
  }
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.method, request.url, request.body]))
    .update(file ?? '')
    .digest('base64url');
  return { userId, key, requestHash };
}

/** The id that this request produced when it was first made, if it has been. */
export async function earlierResult(
  db: Db,
  attempt: Attempt | undefined,
): Promise<string | undefined> {
  if (!attempt) return undefined;
  const earlier = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'resultId'])
    .where('userId', '=', attempt.userId)
    .where('key', '=', attempt.key)
    .executeTakeFirst();
  if (earlier && earlier.requestHash !== attempt.requestHash) throw errors.idempotency_key_reused();
  return earlier?.resultId;
}

export async function recordResult(
  write: Write,
  attempt: Attempt,
  resultId: string,
): Promise<void> {
  await write.db
    .insertInto('idempotencyKeys')
    .values({ ...attempt, resultId, createdAt: write.now })
    .execute();
}

export const forgetOldIdempotencyKeys: Job = (context) =>
  context.write(({ db, now }) =>
    db
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', now - KEPT_FOR)
      .execute(),
  );
