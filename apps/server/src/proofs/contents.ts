import { cpSync, globSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { isPostgres } from '../db/migrations/schema.ts';
import type { Community } from '../testing/community.ts';
import { temporaryFolder } from '../testing/process.ts';

/** Refused guesses are counted, by design. */
const COUNTS_REFUSALS = 'rateLimits';

/** Returns the function that reads every row, and the name of every file, of a community. */
async function contentsReader({ context, dataDir }: Community) {
  const { db } = context;
  const tables = (await db.introspection.getTables()).filter(
    ({ name }) => name !== COUNTS_REFUSALS,
  );
  const selects = tables.map(({ name, columns }) => {
    const pairs = sql.join(
      columns.map((column) => sql`${sql.lit(column.name)}, ${sql.id(column.name)}`),
    );
    const row = isPostgres(db)
      ? sql`json_build_object(${pairs})::text`
      : sql`json_object(${pairs})`;
    return sql`select ${sql.lit(name)} as name, ${row} as json from ${sql.id(name)}`;
  });
  const query = sql.join(selects, sql` union all `).compile(db);

  return async (): Promise<Record<string, string[]>> => {
    await context.settle();
    const contents = Object.fromEntries(tables.map(({ name }) => [name, []]));
    for (const { name, json } of (await db.executeQuery(query)).rows) contents[name].push(json);
    contents.files = globSync('items/*/*', { cwd: dataDir });
    for (const list of Object.values(contents)) list.sort();
    return contents;
  };
}

const differences = (before, after) =>
  Object.keys(before).filter((name) => !isDeepStrictEqual(before[name], after[name]));

/** Remembers a community as it is now, so that each attempt starts from the same place. */
export async function remember(community: Community) {
  const { db } = community.context;
  const read = await contentsReader(community);
  const saved = await read();
  const [photos, savedPhotos] = [join(community.dataDir, 'items'), temporaryFolder()];
  cpSync(photos, savedPhotos, { recursive: true });

  const checkKeys = (connection, on) =>
    sql
      .raw(
        isPostgres(db)
          ? `set session_replication_role = ${on ? 'origin' : 'replica'}`
          : `pragma foreign_keys = ${on}`,
      )
      .execute(connection);

  /** Puts everything back, and returns the tables (or `files`) that had changed. */
  return async function rewind(): Promise<string[]> {
    const changed = differences(saved, await read());
    if (changed.length === 0) return changed;
    rmSync(photos, { recursive: true });
    cpSync(savedPhotos, photos, { recursive: true });
    await db.connection().execute(async (connection) => {
      await checkKeys(connection, false);
      for (const table of changed.filter((name) => name !== 'files')) {
        await connection.deleteFrom(table).execute();
        const rows = saved[table].map((json) => JSON.parse(json));
        if (rows.length > 0) await connection.insertInto(table).values(rows).execute();
      }
      await checkKeys(connection, true);
    });
    return changed;
  };
}
