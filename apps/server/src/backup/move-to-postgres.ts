import type { Config } from '../config.ts';
import { migrate } from '../db/migrate.ts';
import { SQLITE_FILE, withDatabase } from '../db/open.ts';
import { HostError } from '../platform/host-error.ts';
import { copyDatabase } from './copy-database.ts';
import { hasMembers, isSqliteInUse, requireFile } from './inspect.ts';
import type { Progress } from './progress.ts';

/** The SQLite file stays, to go back to. Photos and the secret stay where they are. */
export async function moveToPostgres(config: Config, progress: Progress) {
  const { DATA_DIR, DATABASE_URL } = config;
  if (!DATABASE_URL) throw new HostError('Give a postgres:// address, or set DATABASE_URL.');
  requireFile(DATA_DIR, SQLITE_FILE);
  await withDatabase(config, async (target) => {
    if (await hasMembers(target)) {
      throw new HostError('That PostgreSQL database already holds a community. Use an empty one.');
    }
    await withDatabase({ DATA_DIR }, async (source) => {
      await migrate(source);
      await copyDatabase(source, target, progress);
    });
  });
  return { isStillServed: isSqliteInUse(DATA_DIR) };
}
