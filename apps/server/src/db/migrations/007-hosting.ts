import type { Kysely } from 'kysely';
import { createIndex, createTable, INTEGER, TEXT, TIME } from './schema.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'rateLimits', ['key'], { key: TEXT, count: INTEGER, resetsAt: TIME });
  await createTable(db, 'installation', ['name'], { name: TEXT, value: TEXT });
  await createIndex(db, 'idempotencyKeys', 'age', ['createdAt']);
}
