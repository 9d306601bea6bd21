import type { Kysely } from 'kysely';
import { COUNTER, createIndex, createTable, FLAG, INTEGER, TEXT, TIME, USER } from './schema.ts';

const SWAP = 'text not null references swaps (id)';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'swaps', ['id'], {
    id: TEXT,
    requesterId: USER,
    ownerId: USER,
    state: TEXT,
    version: INTEGER,
    termsBy: USER,
    lastSeq: INTEGER,
    lastMessageAt: TIME,
    deadlineAt: 'bigint',
    closeReason: 'text',
    closedAt: 'bigint',
    createdAt: TIME,
    updatedAt: TIME,
  });
  await createIndex(db, 'swaps', 'requester', ['requesterId', 'state']);

  await createTable(db, 'swapParties', ['swapId', 'userId'], {
    swapId: SWAP,
    userId: USER,
    list: TEXT,
    activityAt: TIME,
    shipped: FLAG,
    received: FLAG,
    reviewed: FLAG,
    readSeq: COUNTER,
    unreadCount: COUNTER,
  });
  await createIndex(db, 'swapParties', 'list', ['userId', 'list', 'activityAt', 'swapId']);
  await createIndex(db, 'swapParties', 'unread', ['userId'], { where: '"unreadCount" > 0' });

  await createTable(db, 'swapItems', ['swapId', 'itemId'], {
    swapId: SWAP,
    itemId: TEXT,
    side: TEXT,
    position: INTEGER,
    title: TEXT,
    category: TEXT,
    pieceCount: 'integer',
    condition: 'text',
    coverId: 'text',
  });
  await createIndex(db, 'swapItems', 'item', ['itemId']);

  await createTable(db, 'messages', ['swapId', 'seq'], {
    swapId: SWAP,
    seq: INTEGER,
    id: 'text not null unique',
    senderId: 'text references users (id)',
    kind: TEXT,
    body: TEXT,
    valuesJson: 'text',
    photoId: 'text',
    createdAt: TIME,
  });

  await createTable(db, 'reviews', ['id'], {
    id: TEXT,
    swapId: SWAP,
    authorId: USER,
    subjectId: USER,
    stars: INTEGER,
    comment: TEXT,
    createdAt: TIME,
  });
  await createIndex(db, 'reviews', 'once', ['swapId', 'authorId'], { unique: true });
  await createIndex(db, 'reviews', 'subject', ['subjectId', 'createdAt', 'id']);
}
