import { join } from 'node:path';
import type { Config } from '../config.ts';
import type { Database } from './database.ts';
import { migrate } from './migrate.ts';
import { openPostgres } from './postgres.ts';
import { openSqlite } from './sqlite.ts';

export async function openDatabase(
  config: Config,
  onIdleError: (error: Error) => void,
): Promise<Database> {
  const database = config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL, onIdleError)
    : openSqlite(join(config.DATA_DIR, 'community.db'));
  await migrate(database.db);
  return database;
}
