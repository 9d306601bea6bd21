import { existsSync, mkdtempSync, renameSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config.ts';
import { migrate } from '../db/migrate.ts';
import { SQLITE_FILE, withDatabase } from '../db/open.ts';
import { syncPath } from '../platform/file-store.ts';
import { HostError } from '../platform/host-error.ts';
import { SECRET_FILE } from '../platform/secret.ts';
import { CONTENTS, PHOTOS_FOLDER, unpack } from './archive.ts';
import { copyDatabase } from './copy-database.ts';
import { hasMembers, isPostgresInUse, isSound, isSqliteInUse } from './inspect.ts';
import type { Progress } from './progress.ts';
import { withScratchFolder } from './scratch-folder.ts';

// A log left beside the restored database would be replayed into it.
const REPLACED = [`${SQLITE_FILE}-wal`, `${SQLITE_FILE}-shm`, ...CONTENTS.toReversed()];

const present = (folder: string, names: string[]) =>
  names.filter((name) => existsSync(join(folder, name)));

async function assertReplaceable(config: Config, force: boolean): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = config;
  if (DATABASE_URL ? await withDatabase(config, isPostgresInUse) : isSqliteInUse(DATA_DIR)) {
    throw new HostError('A server is using this community. Stop it first.');
  }
  if (force) return;
  const advice = 'already holds a community. To replace it, add --force.';
  if (present(DATA_DIR, [SQLITE_FILE, PHOTOS_FOLDER]).length > 0) {
    throw new HostError(`DATA_DIR (${DATA_DIR}) ${advice}`);
  }
  if (DATABASE_URL && (await withDatabase(config, hasMembers))) {
    throw new HostError(`DATABASE_URL ${advice}`);
  }
}

async function unpackWhole(file: string, folder: string, progress: Progress): Promise<void> {
  const damaged = new HostError(
    `${file} is damaged, or is not a .tar.gz made by "backup". Nothing was changed.`,
  );
  await unpack(file, folder, progress).catch((error) => {
    throw 'syscall' in error ? error : damaged;
  });
  if (present(folder, [SECRET_FILE, SQLITE_FILE]).length < 2 || !(await isSound(folder)))
    throw damaged;
  const names = await readdir(folder, { recursive: true });
  for (const [index, name] of names.entries()) {
    await syncPath(join(folder, name));
    progress('Syncing to disk', index, names.length);
  }
}

/** Sets aside the files that are there rather than deleting them, and returns where. */
async function moveIn(folder: string, dataDir: string): Promise<string | undefined> {
  const old = present(dataDir, REPLACED);
  // Without a pause, so that Ctrl-C cannot stop it half-way.
  const aside = old.length > 0 ? mkdtempSync(join(dataDir, 'replaced-')) : '';
  for (const name of old) renameSync(join(dataDir, name), join(aside, name));
  for (const name of present(folder, CONTENTS)) renameSync(join(folder, name), join(dataDir, name));
  await syncPath(dataDir);
  return aside || undefined;
}

/** Reads and checks the whole backup before it changes anything. */
export async function restore(
  config: Config,
  file: string,
  { force = false, progress }: { force?: boolean; progress: Progress },
): Promise<string | undefined> {
  await assertReplaceable(config, force);
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  return withScratchFolder(config.DATA_DIR, async (folder) => {
    await unpackWhole(file, folder, progress);
    if (config.DATABASE_URL) {
      await withDatabase({ DATA_DIR: folder }, async (saved) => {
        // The target may already have today's tables.
        await migrate(saved);
        await withDatabase(config, (target) => copyDatabase(saved, target, progress));
      });
      await rm(join(folder, SQLITE_FILE));
    }
    return moveIn(folder, config.DATA_DIR);
  });
}
