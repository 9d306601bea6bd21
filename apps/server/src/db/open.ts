import { join } from 'node:path';
import { sql } from 'kysely';
import type { Config } from '../config.ts';
import { usingSetting } from '../platform/host-error.ts';
import type { Database } from './database.ts';
import { openPostgres } from './postgres.ts';
import { openSqlite } from './sqlite.ts';
import type { Db } from './tables/index.ts';

export const SQLITE_FILE = 'community.db';

export type Location = Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>;

/** Opens the database as it is, without migrating it. */
export function openDatabase(
  { DATABASE_URL, DATA_DIR }: Location,
  onConnectionLost: (error: Error) => void = () => {},
): Promise<Database> {
  if (!DATABASE_URL) return usingSetting('DATA_DIR', () => openSqlite(join(DATA_DIR, SQLITE_FILE)));
  return usingSetting('DATABASE_URL', async () => {
    const database = openPostgres(DATABASE_URL, onConnectionLost);
    await sql`select 1`.execute(database.db);
    return database;
  });
}

export async function withDatabase<T>(location: Location, use: (db: Db) => Promise<T>): Promise<T> {
  const { db } = await openDatabase(location);
  return use(db).finally(() => db.destroy());
}
