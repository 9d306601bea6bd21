import { sql, type TableMetadata } from 'kysely';
import { appliedMigrations, migrate } from '../db/migrate.ts';
import { isPostgres } from '../db/migrations/schema.ts';
import type { Db } from '../db/tables/index.ts';
import type { Progress } from './progress.ts';

const BATCH = 250;

type AnyRow = Record<string, unknown>;

async function tablesOf(db: Db): Promise<TableMetadata[]> {
  const tables = (await db.introspection.getTables()).filter(({ isView }) => !isView);
  if (!isPostgres(db)) return tables;
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  return tables.filter(({ schema }) => schema === rows[0]?.name);
}

/** Holds one view of the database, whatever is written meanwhile, and keeps no writer waiting. */
export function inSnapshot<T>(db: Db, read: (snapshot: Db) => Promise<T>): Promise<T> {
  return db.connection().execute(async (connection) => {
    const begin = isPostgres(db) ? 'begin isolation level repeatable read read only' : 'begin';
    await sql.raw(begin).execute(connection);
    return read(connection).finally(() => sql`rollback`.execute(connection));
  });
}

async function* batchesOf(snapshot: Db, table: string): AsyncGenerator<AnyRow[]> {
  const all = snapshot.selectFrom(sql.id(table).as('source')).selectAll();
  if (isPostgres(snapshot)) {
    await sql`declare source cursor for ${all}`.execute(snapshot);
    for (;;) {
      const { rows } = await sql<AnyRow>`fetch ${sql.lit(BATCH)} from source`.execute(snapshot);
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close source`.execute(snapshot);
    return;
  }
  const batch: AnyRow[] = [];
  for await (const row of all.stream()) if (batch.push(row) === BATCH) yield batch.splice(0);
  if (batch.length > 0) yield batch;
}

/** PostgreSQL cannot be told to wait, so its foreign keys are dropped, then added and checked. */
async function checkingKeysAfter(transaction: Db, work: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ table: string; name: string; definition: string }>`
    select conrelid::regclass::text as table, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint join (select oid as namespace, nspname from pg_namespace) as schemas
      on namespace = connamespace
    where contype = 'f' and nspname = current_schema()`.execute(transaction);
  for (const { table, name } of keys) {
    await sql`alter table ${sql.raw(table)} drop constraint ${sql.id(name)}`.execute(transaction);
  }
  await work();
  for (const { table, name, definition } of keys) {
    await sql`alter table ${sql.raw(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
      transaction,
    );
  }
}

/** One transaction, in which tables can be filled in any order. */
async function filling(target: Db, work: (transaction: Db) => Promise<void>): Promise<void> {
  if (isPostgres(target)) {
    await target
      .transaction()
      .execute((transaction) => checkingKeysAfter(transaction, () => work(transaction)));
    await sql`analyze`.execute(target);
    return;
  }
  // Not merely deferred: SQLite would then search for orphans at each new row.
  await sql`pragma foreign_keys = off`.execute(target);
  await target
    .transaction()
    .execute(work)
    .finally(() => sql`pragma foreign_keys = on`.execute(target));
}

async function countRows(db: Db, tables: TableMetadata[]): Promise<number> {
  const counts = tables.map(({ name }) => sql`(select count(*) from ${sql.id(name)})`);
  const { rows } = await sql<{ total: number }>`
    select ${sql.join(counts, sql` + `)} as total`.execute(db);
  return rows[0]?.total ?? 0;
}

/**
 * Makes `target` hold exactly the rows of `source`, or leaves its rows as they were. The tables are
 * read from the databases themselves, so a new one needs no code here.
 */
export function copyDatabase(source: Db, target: Db, progress: Progress): Promise<void> {
  return inSnapshot(source, async (snapshot) => {
    await migrate(target, { upTo: (await appliedMigrations(snapshot)).at(-1) });
    // A host may keep tables of their own, or an extension's, in the same PostgreSQL database.
    const [sqlite, postgres] = isPostgres(target) ? [snapshot, target] : [target, snapshot];
    const shared = new Set((await tablesOf(postgres)).map(({ name }) => name));
    const tables = (await tablesOf(sqlite)).filter(({ name }) => shared.has(name));
    const total = await countRows(snapshot, tables);
    let copied = 0;

    await filling(target, async (transaction) => {
      const empty = sql.raw(isPostgres(target) ? 'truncate' : 'delete from');
      for (const { name } of tables) await sql`${empty} ${sql.id(name)}`.execute(transaction);
      for (const { name } of tables) {
        for await (const rows of batchesOf(snapshot, name)) {
          await transaction
            .$extendTables<Record<string, AnyRow>>()
            .insertInto(name)
            .values(rows)
            .execute();
          copied += rows.length;
          progress('Copying rows', copied, total);
        }
      }
    });
  });
}
