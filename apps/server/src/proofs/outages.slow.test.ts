import { spawnSync } from 'node:child_process';
import { openSync } from 'node:fs';
import { chatApi } from '@puzzle-swap/domain/chat';
import { membersApi } from '@puzzle-swap/domain/members';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { startPostgres, unprivilegedUser } from '../../../../scripts/postgres.ts';
import { withDatabase } from '../db/open.ts';
import { swapBetween } from '../testing/community.ts';
import { startWriting } from '../testing/load.ts';
import { freshSettings, serve } from '../testing/process.ts';
import { canMountDisk, diskOf, spareDisk, withSmallDisk } from '../testing/small-disk.ts';
import { listen } from '../testing/socket.ts';
import { refusal } from '../testing/test.ts';
import { expectConsistent } from './invariants.ts';

const ROUNDS = 2 + inject('effort');
const UNAVAILABLE = { status: 503, code: 'unavailable' };
const onPostgres = Boolean(inject('postgresUrl'));

async function ownPostgres() {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  return postgres;
}

/** Members must be told `unavailable` and nothing else, then get through once it is mended. */
async function survive(server, { begin, during = async () => {}, end }) {
  const load = await startWriting(server);
  for (let round = 0; round < ROUNDS; round++) {
    await load.progress();
    load.failures.clear();
    begin();
    await load.until(() => load.failures.has('unavailable'));
    await during();
    end();
  }
  await load.progress();
  await load.stop();
  expect(server.child.exitCode).toBeNull();
  await load.expectKept(server.url);
}

test.runIf(onPostgres)('the server outlives crashes of PostgreSQL', async () => {
  const postgres = await ownPostgres();
  const settings = await freshSettings({ DATABASE_URL: postgres.url });
  const server = await serve(settings);
  const [camille, noe] = [await server.join(), await server.join()];
  const { swap } = await swapBetween(camille, noe);
  const health = async () => (await fetch(`${server.url}/health`)).status;

  await survive(server, {
    begin: postgres.crash,
    async during() {
      expect(await health()).toBe(503);
      expect(await refusal(noe.call(membersApi.me))).toEqual(UNAVAILABLE);
      const refused = await listen(server.url, '/me/stream', { token: noe.token() });
      expect(await refused.closed).toBe(4503);
    },
    end: postgres.start,
  });
  expect(await health()).toBe(200);
  await withDatabase(settings, expectConsistent);

  const other = await serve({ ...settings, PORT: '0' });
  const thread = await listen(server.url, `/swaps/${swap.id}/stream`, { token: noe.token() });
  await other.guest.call(
    chatApi.send,
    { params: { id: swap.id }, body: { body: 'Still there?' } },
    { headers: { authorization: `Bearer ${camille.token()}` } },
  );
  await expect
    .poll(() => thread.frames.at(-1).message?.body, { timeout: 20_000 })
    .toBe('Still there?');
});

test.runIf(canMountDisk())("with the data folder's disk full, members can still read", async () => {
  const settings = await freshSettings();
  const server = await serve(settings, { wrapper: withSmallDisk(settings.DATA_DIR) });
  const disk = diskOf(server.child.pid, settings.DATA_DIR);
  const local = { ...server, join: () => server.join(undefined, disk.path) };
  const member = await local.join();
  const photo = await member.upload();

  await survive(local, {
    begin: disk.fill,
    async during() {
      expect(await member.call(membersApi.me)).toMatchObject({ id: member.id });
      expect((await fetch(server.url + photo.url)).status).toBe(200);
    },
    end: disk.free,
  });
});

test.runIf(!onPostgres && canMountDisk())(
  'a write that SQLite has no room for is refused whole',
  async () => {
    const settings = await freshSettings();
    const server = await serve(settings, { wrapper: withSmallDisk(settings.DATA_DIR) });
    const disk = diskOf(server.child.pid, settings.DATA_DIR);
    const [camille, noe] = [
      await server.join(undefined, disk.path),
      await server.join(undefined, disk.path),
    ];
    const params = { id: (await swapBetween(camille, noe)).swap.id };
    const say = () => noe.call(chatApi.send, { params, body: { body: 'piece '.repeat(300) } });

    let last = await say();
    disk.fill();
    const untilFull = async () => {
      for (;;) last = await say();
    };
    expect(await refusal(untilFull())).toEqual(UNAVAILABLE);
    disk.free();
    expect((await say()).seq).toBe(last.seq + 1);
  },
);

test.runIf(onPostgres && canMountDisk(unprivilegedUser()))(
  "with PostgreSQL's disk full, writes wait for room",
  async () => {
    const disk = await spareDisk(unprivilegedUser());
    const postgres = await ownPostgres();
    await withDatabase({ DATABASE_URL: postgres.url }, async (db) => {
      await sql`create tablespace small location ${sql.lit(disk.path)}`.execute(db);
      await sql`create database community tablespace small`.execute(db);
    });
    const settings = await freshSettings({ DATABASE_URL: new URL('community', postgres.url).href });
    await survive(await serve(settings), { begin: disk.fill, end: disk.free });
    await withDatabase(settings, expectConsistent);
  },
);

test.runIf(!onPostgres && process.platform === 'linux')('a log with no room ends nothing', () => {
  const script = `
    const log = (await import('${new URL('../platform/log.ts', import.meta.url)}')).createLog({ LOG_LEVEL: 'info' });
    for (let line = 0; line < 2000; line++) log.info('x'.repeat(1000));`;
  const { status, stderr } = spawnSync(process.execPath, ['--input-type=module', '-e', script], {
    stdio: ['ignore', openSync('/dev/full', 'w'), 'pipe'],
  });
  expect({ status, stderr: String(stderr) }).toEqual({ status: 0, stderr: '' });
});
