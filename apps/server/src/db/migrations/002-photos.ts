import type { Kysely } from 'kysely';
import { createIndex, createTable, FLAG, INTEGER, TEXT, TIME, USER } from './schema.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'uploads', ['publicId'], {
    publicId: TEXT,
    ownerId: USER,
    bytes: INTEGER,
    isPublic: FLAG,
    unattachedAt: 'bigint',
    createdAt: TIME,
  });
  await createIndex(db, 'uploads', 'owner', ['ownerId', 'bytes']);
  await createIndex(db, 'uploads', 'unattached', ['unattachedAt'], {
    where: '"unattachedAt" is not null',
  });

  await createTable(db, 'attachments', ['holderId', 'publicId'], {
    holderId: TEXT,
    publicId: 'text not null references uploads ("publicId") on delete cascade',
    position: INTEGER,
    isPublic: FLAG,
  });
  await createIndex(db, 'attachments', 'photo', ['publicId']);
}
