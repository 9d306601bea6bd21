import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { migrate } from '../db/migrate.ts';
import { openDatabase } from '../db/open.ts';
import { communityWith, freshDatabaseUrl } from './test.ts';

/** A database as an earlier version left it. Fill `db`, then `upgrade` starts today's server on it. */
export async function databaseAt(migration: string) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'puzzle-swap-test-'));
  const settings = { DATA_DIR, DATABASE_URL: await freshDatabaseUrl() };
  const { db } = await openDatabase(settings);
  onTestFinished(async () => {
    await db.destroy();
    rmSync(DATA_DIR, { recursive: true, force: true });
  });
  await migrate(db, { upTo: migration });
  return {
    db,
    settings,
    upgrade: async (more = {}) => ({
      ...(await communityWith({ ...settings, ...more })),
      dataDir: DATA_DIR,
    }),
  };
}
