import { DAY } from '@puzzle-swap/domain/core';
import { type Kysely, sql } from 'kysely';
import { addColumns } from './add-columns.ts';
import { createIndex, createTable, FLAG, INTEGER, TEXT, TIME, USER } from './schema.ts';

async function addMail(db: Kysely<unknown>): Promise<void> {
  await addColumns(db, 'users', { emailState: "text not null default 'unconfirmed'" });
  await createIndex(db, 'users', 'moderators', ['id'], { where: '"isModerator" = 1' });
  await createIndex(db, 'refreshTokens', 'expiry', ['expiresAt']);

  await createTable(db, 'codes', ['id'], {
    id: TEXT,
    userId: USER,
    email: TEXT,
    purpose: TEXT,
    hash: TEXT,
    triesLeft: INTEGER,
    expiresAt: TIME,
    createdAt: TIME,
  });
  await createIndex(db, 'codes', 'email', ['email']);
  await createIndex(db, 'codes', 'user', ['userId']);
  await createTable(db, 'invitations', ['hash'], {
    hash: TEXT,
    usesLeft: INTEGER,
    expiresAt: TIME,
  });
  await createTable(db, 'barredAddresses', ['hash'], { hash: TEXT, userId: USER, expiresAt: TIME });

  await createTable(db, 'notificationSettings', ['userId'], {
    userId: USER,
    swaps: FLAG,
    messages: FLAG,
    wishes: FLAG,
    mail: FLAG,
  });
  await addColumns(db, 'notifications', { mailedAt: 'bigint' });
  await createIndex(db, 'notifications', 'age', ['createdAt']);
  await createIndex(db, 'notifications', 'unmailed', ['createdAt'], {
    where: '"readAt" is null and "mailedAt" is null',
  });
}

async function addDeadlines(db: Kysely<unknown>): Promise<void> {
  await addColumns(db, 'swaps', {
    markedAt: 'bigint',
    remindedFor: 'bigint',
    disputedAt: 'bigint',
    blamedId: 'text',
    circleId: 'text',
  });
  await createIndex(db, 'swaps', 'deadline', ['deadlineAt'], { where: '"deadlineAt" is not null' });
  await createIndex(db, 'swaps', 'blamed', ['blamedId'], { where: '"blamedId" is not null' });
  await createIndex(db, 'swaps', 'circle', ['circleId'], { where: '"circleId" is not null' });
  await addColumns(db, 'swapParties', { marked: FLAG });

  for (const [state, days] of [
    ['accepted', 30],
    ['shipped_partial', 45],
  ] as const) {
    await sql`update swaps set "markedAt" = "updatedAt", "deadlineAt" = "lastMessageAt" + ${days * DAY}
      where state = ${state}`.execute(db);
  }
  await sql`update "swapParties" set marked = 1 where exists (
    select 1 from messages where messages."swapId" = "swapParties"."swapId" and "senderId" = "userId"
      and kind = 'system' and body in ('shipped', 'received', 'handed_over'))`.execute(db);
}

async function addModeration(db: Kysely<unknown>): Promise<void> {
  await addColumns(db, 'messages', { removed: FLAG });
  await addColumns(db, 'reviews', { removed: FLAG });
  await createTable(db, 'hiddenItems', ['itemId'], {
    itemId: 'text not null references items (id) on delete cascade',
    status: TEXT,
  });

  await createTable(db, 'reports', ['id'], {
    id: TEXT,
    reporterId: 'text references users (id)',
    targetType: TEXT,
    targetId: TEXT,
    subjectId: USER,
    partnerId: 'text references users (id)',
    reason: TEXT,
    note: TEXT,
    state: TEXT,
    evidenceJson: 'text',
    createdAt: TIME,
    closedAt: 'bigint',
  });
  await createIndex(db, 'reports', 'queue', ['state', 'createdAt', 'id']);
  await createIndex(db, 'reports', 'target', ['targetId']);
  await createIndex(db, 'reports', 'subject', ['subjectId', 'createdAt']);
  await createIndex(db, 'reports', 'reporter', ['reporterId']);

  await createTable(db, 'decisions', ['id'], {
    id: TEXT,
    reportId: 'text not null references reports (id)',
    moderatorId: USER,
    subjectId: 'text references users (id)',
    action: TEXT,
    title: TEXT,
    reason: TEXT,
    undoneBy: 'text references users (id)',
    undoReason: 'text',
    createdAt: TIME,
  });
  await createIndex(db, 'decisions', 'report', ['reportId']);
  await createIndex(db, 'decisions', 'subject', ['subjectId', 'createdAt', 'id']);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await addMail(db);
  await addDeadlines(db);
  await addModeration(db);
}
