import { join } from 'node:path';
import type { Config } from '../config.ts';
import type { Database } from './database.ts';
import { openPostgres } from './postgres.ts';
import { openSqlite } from './sqlite.ts';

export const SQLITE_FILE = 'community.db';

/** Opens the database as it is, without migrating it. */
export function openDatabase(
  { DATABASE_URL, DATA_DIR }: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>,
  onConnectionLost: (error: Error) => void = () => {},
): Database {
  return DATABASE_URL
    ? openPostgres(DATABASE_URL, onConnectionLost)
    : openSqlite(join(DATA_DIR, SQLITE_FILE));
}
