import { type Kysely, PostgresAdapter, sql } from 'kysely';

export const TEXT = 'text not null';
export const TIME = 'bigint not null';
export const INTEGER = 'integer not null';
export const COUNTER = 'integer not null default 0';
export const FLAG = 'smallint not null default 0';
export const USER = 'text not null references users (id)';

export const PLACE = {
  geohash5: TEXT,
  city: TEXT,
  country: TEXT,
  tile: INTEGER,
  x: 'double precision not null',
  y: 'double precision not null',
  z: 'double precision not null',
};

export function isPostgres<T>(db: Kysely<T>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

const identifiers = (names: string[]) => sql.join(names.map((name) => sql.id(name)));

export async function createTable(
  db: Kysely<unknown>,
  table: string,
  primaryKey: string[],
  columns: Record<string, string>,
): Promise<void> {
  // Byte order in PostgreSQL too, so that both databases sort and compare text alike.
  const text = isPostgres(db) ? 'text collate "C"' : 'text';
  const definitions = Object.entries(columns).map(
    ([name, type]) => sql`${sql.id(name)} ${sql.raw(type.replace(/^text\b/, text))}`,
  );
  await sql`create table ${sql.id(table)} (
    ${sql.join(definitions)}, primary key (${identifiers(primaryKey)})
  )`.execute(db);
}

export async function createIndex(
  db: Kysely<unknown>,
  table: string,
  name: string,
  columns: string[],
  { unique = false, where }: { unique?: boolean; where?: string } = {},
): Promise<void> {
  await sql`create ${sql.raw(unique ? 'unique' : '')} index ${sql.id(`${table}_${name}`)}
    on ${sql.id(table)} (${identifiers(columns)}) ${sql.raw(where ? `where ${where}` : '')}`.execute(
    db,
  );
}
