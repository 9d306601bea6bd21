import type { Kysely } from 'kysely';
import { createIndex, createTable, FLAG, INTEGER, TEXT, TIME, USER } from './schema.ts';

const ITEM = 'text not null references items (id) on delete cascade';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'wishes', ['id'], {
    id: TEXT,
    userId: USER,
    key: TEXT,
    itemId: 'text references items (id) on delete cascade',
    filtersJson: 'text',
    title: TEXT,
    term: 'text',
    area: 'text',
    stale: FLAG,
    createdAt: TIME,
  });
  await createIndex(db, 'wishes', 'once', ['userId', 'key'], { unique: true });
  await createIndex(db, 'wishes', 'list', ['userId', 'createdAt', 'id']);
  await createIndex(db, 'wishes', 'item', ['itemId'], { where: '"itemId" is not null' });
  await createIndex(db, 'wishes', 'anchor', ['term', 'area'], { where: 'term is not null' });
  await createIndex(db, 'wishes', 'stale', ['id'], { where: 'stale = 1' });

  await createTable(db, 'wishHits', ['wishId', 'itemId'], {
    wishId: 'text not null references wishes (id) on delete cascade',
    itemId: ITEM,
    userId: TEXT,
    ownerId: TEXT,
  });
  await createIndex(db, 'wishHits', 'wants', ['userId', 'ownerId', 'itemId']);
  await createIndex(db, 'wishHits', 'wanted', ['ownerId', 'userId', 'itemId']);
  await createIndex(db, 'wishHits', 'item', ['itemId']);

  await createTable(db, 'wishQueue', ['itemId'], { itemId: ITEM, ticket: TEXT });
  await createTable(db, 'wishAlerts', ['userId', 'itemId'], {
    userId: USER,
    itemId: ITEM,
    createdAt: TIME,
  });
  await createIndex(db, 'wishAlerts', 'item', ['itemId']);
  await createTable(db, 'dismissedMatches', ['userId', 'matchId'], {
    userId: USER,
    matchId: TEXT,
    createdAt: TIME,
  });

  await createTable(db, 'circles', ['id'], {
    id: TEXT,
    starterId: USER,
    version: INTEGER,
    createdAt: TIME,
  });
  await createTable(db, 'circleMembers', ['circleId', 'userId'], {
    circleId: 'text not null references circles (id)',
    userId: USER,
    agreed: FLAG,
  });
  await createIndex(db, 'circleMembers', 'user', ['userId']);
}
