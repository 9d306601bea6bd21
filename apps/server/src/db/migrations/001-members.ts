import type { Kysely } from 'kysely';
import {
  COUNTER,
  createIndex,
  createTable,
  FLAG,
  INTEGER,
  PLACE,
  TEXT,
  TIME,
  USER,
} from './schema.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'users', ['id'], {
    id: TEXT,
    email: 'text unique',
    displayName: "text not null default ''",
    nameKey: 'text unique',
    avatarId: 'text',
    language: TEXT,
    ...PLACE,
    ratingSum: COUNTER,
    ratingCount: COUNTER,
    completedSwaps: COUNTER,
    isModerator: FLAG,
    status: "text not null default 'active'",
    away: FLAG,
    createdAt: TIME,
  });

  await createTable(db, 'blocks', ['blockerId', 'blockedId'], {
    blockerId: USER,
    blockedId: USER,
    createdAt: TIME,
  });
  await createIndex(db, 'blocks', 'blocked', ['blockedId', 'blockerId']);

  await createTable(db, 'credentials', ['userId'], { userId: USER, passwordHash: TEXT });

  await createTable(db, 'sessions', ['id'], { id: TEXT, userId: USER, createdAt: TIME });
  await createIndex(db, 'sessions', 'user', ['userId']);

  await createTable(db, 'refreshTokens', ['hash'], {
    hash: TEXT,
    sessionId: 'text not null references sessions (id) on delete cascade',
    generation: INTEGER,
    expiresAt: TIME,
    supersededAt: 'bigint',
  });
  await createIndex(db, 'refreshTokens', 'session', ['sessionId', 'supersededAt']);

  await createTable(db, 'idempotencyKeys', ['userId', 'key'], {
    userId: USER,
    key: TEXT,
    requestHash: TEXT,
    resultId: TEXT,
    createdAt: TIME,
  });

  await createTable(db, 'notifications', ['id'], {
    id: TEXT,
    userId: USER,
    code: TEXT,
    valuesJson: TEXT,
    swapId: 'text',
    createdAt: TIME,
    readAt: 'bigint',
  });
  await createIndex(db, 'notifications', 'user', ['userId', 'readAt', 'createdAt']);
}
