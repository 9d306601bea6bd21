import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { isPostgres } from './migrations/schema.ts';
import type { Db } from './tables/index.ts';

/** `column in (…)` with one parameter, so that lists of every length share a prepared statement. */
export function oneOf(
  db: Db,
  column: string | RawBuilder<unknown>,
  values: readonly string[],
): RawBuilder<SqlBool> {
  const left = typeof column === 'string' ? sql.ref(column) : column;
  // A list whose length PostgreSQL can see has it plan the statement again on every call.
  return isPostgres(db)
    ? sql`${left} = any((select ${values}::text[])::text[])`
    : sql`${left} in (select value from json_each(${JSON.stringify(values)}))`;
}
