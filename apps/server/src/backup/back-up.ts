import { existsSync } from 'node:fs';
import { glob, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Config } from '../config.ts';
import { appliedMigrations } from '../db/migrate.ts';
import { SQLITE_FILE, withDatabase } from '../db/open.ts';
import { assertKnownSecret } from '../kernel/known-secret.ts';
import { syncPath } from '../platform/file-store.ts';
import { HostError } from '../platform/host-error.ts';
import { openSecret, SECRET_FILE } from '../platform/secret.ts';
import { PHOTOS_FOLDER, pack } from './archive.ts';
import { copyDatabase } from './copy-database.ts';
import { isDamage, isSound, requireCommunity } from './inspect.ts';
import type { Progress } from './progress.ts';
import { withScratchFolder } from './scratch-folder.ts';

const PAGES_PER_STEP = 4000;

const damaged = () =>
  new HostError('The database is damaged or empty, so no backup was made. Keep your earlier ones.');

async function snapshotSqlite(dataDir: string, folder: string, progress: Progress): Promise<void> {
  const live = new Sqlite(join(dataDir, SQLITE_FILE));
  try {
    // Without a read transaction, each write by the server would start the copy again.
    live.exec('begin; select count(*) from sqlite_schema');
    await live.backup(join(folder, SQLITE_FILE), {
      progress({ totalPages, remainingPages }) {
        progress('Copying the database', totalPages - remainingPages, totalPages);
        return PAGES_PER_STEP;
      },
    });
  } catch (error) {
    throw isDamage(error) ? damaged() : error;
  } finally {
    live.close();
  }
}

function snapshotPostgres(config: Config, folder: string, progress: Progress): Promise<void> {
  return withDatabase(config, async (live) => {
    if ((await appliedMigrations(live)).length === 0) {
      throw new HostError('DATABASE_URL holds no community.');
    }
    await withDatabase({ DATA_DIR: folder }, (copy) => copyDatabase(live, copy, progress));
  });
}

/** Changes nothing in the community, and `file` appears only once it is whole. */
export async function backUp(
  config: Config,
  file: string,
  { force, progress }: { force?: boolean; progress: Progress },
): Promise<void> {
  if (existsSync(file) && !force) {
    throw new HostError(`${file} already exists. Choose another name, or add --force.`);
  }
  if (!existsSync(dirname(file)))
    throw new HostError(`The folder ${dirname(file)} does not exist.`);
  const { DATA_DIR } = config;
  requireCommunity(config);
  await withScratchFolder(dirname(file), async (folder) => {
    if (config.DATABASE_URL) await snapshotPostgres(config, folder, progress);
    else await snapshotSqlite(DATA_DIR, folder, progress);
    if (!(await isSound(folder))) throw damaged();
    // With another folder's secret, the photos would be the wrong ones too.
    const secret = await openSecret(DATA_DIR);
    await withDatabase({ DATA_DIR: folder }, (copy) => assertKnownSecret(copy, secret));

    // Listed after the snapshot: a photo is on disk before its row is written.
    const photos = await Array.fromAsync(glob(`${PHOTOS_FOLDER}/*/*`, { cwd: DATA_DIR }));
    const entries = [
      { name: SECRET_FILE, source: join(DATA_DIR, SECRET_FILE) },
      { name: SQLITE_FILE, source: join(folder, SQLITE_FILE) },
      ...photos.map((name) => ({ name, source: join(DATA_DIR, name) })),
    ];
    const draft = join(folder, 'archive');
    await pack(entries, draft, progress);
    await rename(draft, file);
    await syncPath(dirname(file));
  });
}
