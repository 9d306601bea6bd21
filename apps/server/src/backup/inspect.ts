import { existsSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { appliedMigrations } from '../db/migrate.ts';
import { SQLITE_FILE } from '../db/open.ts';
import { LISTENER_NAME } from '../db/relay.ts';
import type { Db } from '../db/tables/index.ts';
import { HostError } from '../platform/host-error.ts';

export function requireFile(dataDir: string, name: string): string {
  const path = join(dataDir, name);
  if (!existsSync(path)) throw new HostError(`DATA_DIR holds no community: ${path} is missing.`);
  return path;
}

export async function hasMembers(db: Db): Promise<boolean> {
  if ((await appliedMigrations(db)).length === 0) return false;
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

/** An exclusive lock is refused while any other connection is open. */
export function isSqliteInUse(dataDir: string): boolean {
  const path = join(dataDir, SQLITE_FILE);
  if (!existsSync(path)) return false;
  const file = new Sqlite(path, { timeout: 0 });
  try {
    file.exec('pragma locking_mode = exclusive; begin exclusive; rollback');
    return false;
  } catch (error) {
    // Any other failure is a damaged file, which is the usual reason to restore.
    return error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
  } finally {
    file.close();
  }
}

export async function isPostgresInUse(db: Db): Promise<boolean> {
  const { rows } = await sql`select from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_NAME}`.execute(db);
  return rows.length > 0;
}
