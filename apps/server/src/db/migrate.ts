import { sql } from 'kysely';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely/migration';
import { HostError } from '../platform/host-error.ts';
import { migrations } from './migrations/index.ts';
import type { Db } from './tables/index.ts';

/** The migrations that a database has had, oldest first. Refuses one from a newer version. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.id(DEFAULT_MIGRATION_TABLE)} order by name`.execute(db);
  const applied = rows.map(({ name }) => name);
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown) {
    throw new HostError(
      `This database comes from a newer version of Puzzle Swap (it has the migration ${unknown}), and was left untouched. Install that version or a later one.`,
    );
  }
  return applied;
}

interface MigrateOptions {
  /** The last migration to run. */
  upTo?: string;
  onStart?(migration: string): void;
}

/** All in one transaction and behind a lock, so a crash or a second server finds no half-way state. */
export async function migrate(db: Db, { upTo, onStart }: MigrateOptions = {}): Promise<void> {
  const applied = await appliedMigrations(db);
  const wanted = Object.entries(migrations).filter(([name]) => !upTo || name <= upTo);
  if (applied.length >= wanted.length) return;

  const announced = wanted.map(([name, migration]) => {
    const up: typeof migration.up = (transaction) => {
      onStart?.(name);
      return migration.up(transaction);
    };
    return [name, { up }];
  });
  const provider = { getMigrations: async () => Object.fromEntries(announced) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
