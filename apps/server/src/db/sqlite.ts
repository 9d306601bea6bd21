import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
  sql,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from './database.ts';
import type { Db, Tables } from './tables/index.ts';

// Lets a command write while the server runs.
const BUSY_TIMEOUT = 10_000;

class Driver extends SqliteDriver {
  readonly #file: Sqlite.Database;

  constructor(config: SqliteDialectConfig, file: Sqlite.Database) {
    super(config);
    this.#file = file;
  }

  /** Takes the write lock up front: a transaction that upgrades later can fail without waiting. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** A commit that finds the disk full rolls itself back, and a second try would hide its error. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.#file.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** SQLite can roll back a schema change. Told so, Kysely migrates inside a transaction. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Of two servers that start together on a new file, SQLite refuses one instead of making it wait. */
async function switchToWal(file: Sqlite.Database, attemptsLeft = 50): Promise<void> {
  try {
    file.pragma('journal_mode = WAL');
  } catch (error) {
    const isBusy = error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
    if (!isBusy || attemptsLeft === 0) throw error;
    await setTimeout(20);
    await switchToWal(file, attemptsLeft - 1);
  }
}

export async function openSqlite(path: string): Promise<Database> {
  const file = new Sqlite(path, { timeout: BUSY_TIMEOUT });
  await switchToWal(file);
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  file.pragma('secure_delete = ON');
  file.pragma(`mmap_size = ${2 ** 32}`);
  // In KB. Reads go through the mapping, so the cache holds little but recent writes.
  file.pragma('cache_size = -4000');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => file.prepare(text),
  });
  const config = {
    database: { prepare: (text: string) => statements.memo(text), close: () => file.close() },
  };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new Driver(config, file);
  dialect.createAdapter = () => new TransactionalAdapter();

  const db = new Kysely<Tables>({ dialect });
  return { db, transaction: (work) => db.transaction().execute(work) };
}

/**
 * Empties the write-ahead log, which holds old copies of deleted rows. While a backup is reading it
 * leaves that to the next call: waiting would stall every request.
 */
export function emptyLog(db: Db): Promise<void> {
  return db.connection().execute(async (connection) => {
    const waitFor = (ms: number) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(connection);
    await waitFor(0);
    await sql`pragma wal_checkpoint(truncate)`
      .execute(connection)
      .finally(() => waitFor(BUSY_TIMEOUT));
  });
}
