import type { Kysely } from 'kysely';
import { createIndex, createTable, FLAG, PLACE, TEXT, TIME, USER } from './schema.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'items', ['id'], {
    id: TEXT,
    ownerId: USER,
    title: TEXT,
    category: TEXT,
    pieceCount: 'integer',
    condition: 'text',
    missingNote: 'text',
    description: TEXT,
    coverId: 'text',
    status: TEXT,
    ownerAbsent: FLAG,
    ...PLACE,
    listedAt: 'bigint',
    createdAt: TIME,
    updatedAt: TIME,
  });
  await createIndex(db, 'items', 'box', ['ownerId', 'status', 'createdAt', 'id']);

  // These hold every column that the Table filters on, so a row is read only to be shown.
  const listed = { where: `status = 'swappable' and "ownerAbsent" = 0` };
  const filtered = ['listedAt', 'id', 'ownerId', 'category', 'condition', 'pieceCount'];
  await createIndex(db, 'items', 'world', filtered, listed);
  await createIndex(db, 'items', 'near', ['tile', ...filtered, 'x', 'y', 'z'], listed);
  await createIndex(db, 'items', 'profile', ['ownerId', 'listedAt', 'id'], listed);
}
