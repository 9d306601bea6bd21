import {
  existsSync,
  globSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { readConfig } from '../config.ts';
import { withDatabase } from '../db/open.ts';
import { emptyLog } from '../db/sqlite.ts';
import { openSecret } from '../platform/secret.ts';
import { freshSettings, temporaryFolder } from '../testing/process.ts';
import { communityWith } from '../testing/test.ts';
import { databaseAt } from '../testing/upgrade.ts';
import { pack } from './archive.ts';
import { backUp } from './back-up.ts';
import { inSnapshot } from './copy-database.ts';
import { restore } from './restore.ts';

const onPostgres = Boolean(inject('postgresUrl'));
const quiet = { progress() {} };
const newFile = () => join(temporaryFolder(), 'saved.tar.gz');

function packUnchecked(dataDir: string, file: string) {
  const entries = ['secret', 'community.db'].map((name) => ({ name, source: join(dataDir, name) }));
  return pack(entries, file, quiet.progress);
}

async function savedCommunity() {
  const community = await communityWith();
  await (await community.join()).addItem();
  const file = newFile();
  await backUp(community.context.config, file, quiet);
  return { community, file };
}

test('nothing is overwritten by accident, or under a running server', async () => {
  const { community, file } = await savedCommunity();
  const { config } = community.context;
  await expect(backUp(config, file, quiet)).rejects.toThrow('already exists');
  await expect.poll(() => restore(config, file, quiet).catch(String)).toContain('Stop it first');
  await expect(restore(config, file, { ...quiet, force: true })).rejects.toThrow('Stop it first');

  const other = readConfig(await freshSettings());
  await expect(backUp(other, newFile(), quiet)).rejects.toThrow('holds no community');
  await restore(other, file, quiet);
  const names = (db) => db.selectFrom('users').select('displayName').execute();
  const saved = await withDatabase(other, names);
  await withDatabase(other, (db) =>
    db.updateTable('users').set({ displayName: 'Later' }).execute(),
  );
  await expect(restore(other, file, quiet)).rejects.toThrow('add --force');
  if (onPostgres) {
    await expect(restore({ ...other, DATA_DIR: temporaryFolder() }, file, quiet)).rejects.toThrow(
      'add --force',
    );
  }
  expect(await withDatabase(other, names)).toEqual([{ displayName: 'Later' }]);

  const setAside = await restore(other, file, { ...quiet, force: true });
  expect(await withDatabase(other, names)).toEqual(saved);
  expect(readdirSync(setAside)).toEqual(expect.arrayContaining(['items', 'secret']));
});

test('a damaged backup, or one from a newer version, changes nothing', async () => {
  const { community, file } = await savedCommunity();
  const whole = readFileSync(file);
  const flipped = Buffer.from(whole);
  flipped[whole.length - 100] ^= 1;
  const target = readConfig(await freshSettings());
  for (const content of [
    whole.subarray(0, -4),
    whole.subarray(0, whole.length / 2),
    flipped,
    'text',
    '',
  ]) {
    writeFileSync(file, content);
    await expect(restore(target, file, quiet)).rejects.toThrow('is damaged');
  }
  if (!onPostgres) {
    await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(
      community.context.db,
    );
    await emptyLog(community.context.db);
    await packUnchecked(community.dataDir, file);
    await expect(restore(target, file, quiet)).rejects.toThrow('newer version');
  }
  expect(readdirSync(target.DATA_DIR)).toEqual([]);
});

test('a photo erased in the middle of a backup is left out', async () => {
  const { community, file } = await savedCommunity();
  const { config } = community.context;
  const photos = globSync('items/*/*', { cwd: config.DATA_DIR });
  const erasePhoto = (step) =>
    step === 'Packing the database' && rmSync(join(config.DATA_DIR, photos[0]), { force: true });
  await backUp(config, file, { force: true, progress: erasePhoto });

  const target = readConfig(await freshSettings());
  await restore(target, file, quiet);
  expect(photos.map((name) => existsSync(join(target.DATA_DIR, name)))).toEqual([false, true]);
});

test('a backup leaves an older database as it is, and restores to today', async () => {
  const { db, settings } = await databaseAt('004-swaps');
  const place = { geohash5: '', city: '', country: '', tile: 0, x: 0, y: 0, z: 0 };
  await db
    .insertInto('users')
    .values({ id: 'u_1', language: 'fr', ...place, createdAt: 1 })
    .execute();
  await openSecret(settings.DATA_DIR);
  const [file, tables] = [newFile(), await db.introspection.getTables()];
  await backUp(readConfig(settings), file, quiet);
  expect(await db.introspection.getTables()).toEqual(tables);

  const target = await freshSettings();
  await restore(readConfig(target), file, quiet);
  const { context } = await communityWith(target);
  expect(await context.db.selectFrom('users').selectAll().execute()).toMatchObject([
    { id: 'u_1', language: 'fr' },
  ]);
});

test.skipIf(onPostgres)('upkeep does not wait for a backup that is reading', async () => {
  const community = await communityWith();
  const member = await community.join();
  await withDatabase(community.context.config, (db) =>
    inSnapshot(db, async (snapshot) => {
      await snapshot.selectFrom('users').select('id').execute();
      await member.addItem();
      // If each waited for the lock, together they would outlast the test.
      for (let run = 0; run < 20; run++) await community.runJobs();
      expect(await snapshot.selectFrom('items').select('id').execute()).toEqual([]);
    }),
  );
});

test.skipIf(onPostgres)('a damaged or empty database is neither saved nor restored', async () => {
  const config = readConfig(await freshSettings());
  await restore(config, (await savedCommunity()).file, quiet);
  const source = join(config.DATA_DIR, 'community.db');
  const { rootpage } = await withDatabase(config, (db) =>
    db
      .selectFrom('sqlite_schema')
      .select('rootpage')
      .where('name', '=', 'messages')
      .executeTakeFirst(),
  );
  const sound = readFileSync(source);
  const withoutPage = (page) => Buffer.from(sound).fill(0xff, (page - 1) * 4096, page * 4096);

  for (const content of [withoutPage(rootpage), withoutPage(1), '']) {
    writeFileSync(source, content);
    const file = newFile();
    await expect(backUp(config, file, quiet)).rejects.toThrow('damaged or empty');
    expect(readdirSync(dirname(file))).toEqual([]);

    await packUnchecked(config.DATA_DIR, file);
    await expect(restore(readConfig(await freshSettings()), file, quiet)).rejects.toThrow(
      'is damaged',
    );
  }
});

test('a backup is not made with a secret that the database does not know', async () => {
  const { config } = (await communityWith()).context;
  writeFileSync(join(config.DATA_DIR, 'secret'), 'x'.repeat(64));
  await expect(backUp(config, newFile(), quiet)).rejects.toThrow('does not hold the secret');
});

test("a killed backup's folder goes at a later backup, once it cannot be a running one's", async () => {
  const { community, file } = await savedCommunity();
  const [old, recent] = ['aaaaaa', 'bbbbbb'].map((end) =>
    join(dirname(file), `puzzle-swap-unfinished-${end}`),
  );
  for (const folder of [old, recent]) mkdirSync(folder);
  utimesSync(old, 0, 0);
  await backUp(community.context.config, file, { ...quiet, force: true });
  expect([old, recent].map(existsSync)).toEqual([false, true]);
});
