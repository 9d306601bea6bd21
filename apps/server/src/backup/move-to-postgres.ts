import type { Config } from '../config.ts';
import { migrate } from '../db/migrate.ts';
import { withDatabase } from '../db/open.ts';
import { HostError } from '../platform/host-error.ts';
import { copyDatabase } from './copy-database.ts';
import { hasMembers, isSqliteInUse, requireCommunity } from './inspect.ts';
import type { Progress } from './progress.ts';

/** The SQLite file stays, to go back to. Photos and the secret stay where they are. */
export async function moveToPostgres(config: Config, progress: Progress): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = config;
  if (!DATABASE_URL) throw new HostError('Give a postgres:// address, or set DATABASE_URL.');
  requireCommunity({ DATA_DIR });
  if (isSqliteInUse(DATA_DIR)) {
    throw new HostError(
      'A server is using this community, and the copy would miss its later writes. Stop it first.',
    );
  }
  await withDatabase(config, async (target) => {
    if (await hasMembers(target)) {
      throw new HostError('That PostgreSQL database already holds a community. Use an empty one.');
    }
    await withDatabase({ DATA_DIR }, async (source) => {
      await migrate(source);
      await copyDatabase(source, target, progress);
    });
  });
}
