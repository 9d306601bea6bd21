import { existsSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { appliedMigrations } from '../db/migrate.ts';
import { type Location, SQLITE_FILE, withDatabase } from '../db/open.ts';
import { LISTENER_NAME } from '../db/relay.ts';
import type { Db } from '../db/tables/index.ts';
import { HostError } from '../platform/host-error.ts';
import { SECRET_FILE } from '../platform/secret.ts';

/** Run with the wrong settings, a command would otherwise start a community of its own. */
export function requireCommunity({ DATA_DIR, DATABASE_URL }: Location): void {
  const paths = [SECRET_FILE, ...(DATABASE_URL ? [] : [SQLITE_FILE])].map((name) =>
    join(DATA_DIR, name),
  );
  const missing = paths.find((path) => !existsSync(path));
  if (!missing) return;
  throw new HostError(
    `DATA_DIR holds no community: ${missing} is missing. Use the server's settings, once it has started.`,
  );
}

export function isDamage(error: unknown): boolean {
  const { code = '', cause } = error as NodeJS.ErrnoException;
  return /^SQLITE_(CORRUPT|NOTADB)/.test(code) || (cause !== undefined && isDamage(cause));
}

/** Whether the SQLite file in this folder is a community's, with every page readable. */
export function isSound(folder: string): Promise<boolean> {
  return withDatabase({ DATA_DIR: folder }, async (db) => {
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db);
    return rows[0]?.quick_check === 'ok' && (await appliedMigrations(db)).length > 0;
  }).catch((error) => {
    if (isDamage(error)) return false;
    throw error;
  });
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
