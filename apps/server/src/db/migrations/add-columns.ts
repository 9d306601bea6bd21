import { type Kysely, sql } from 'kysely';
import { isPostgres } from './schema.ts';

export async function addColumns(
  db: Kysely<unknown>,
  table: string,
  columns: Record<string, string>,
): Promise<void> {
  const text = isPostgres(db) ? 'text collate "C"' : 'text';
  for (const [name, type] of Object.entries(columns)) {
    await sql`alter table ${sql.id(table)} add column ${sql.id(name)} ${sql.raw(type.replace(/^text\b/, text))}`.execute(
      db,
    );
  }
}
