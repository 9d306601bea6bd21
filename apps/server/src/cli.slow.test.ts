import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { authApi } from '@puzzle-swap/domain/auth';
import { chatApi } from '@puzzle-swap/domain/chat';
import { itemsApi } from '@puzzle-swap/domain/items';
import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { freePort } from '../../../scripts/postgres.ts';
import { SETTINGS } from './config.ts';
import { migrations } from './db/migrations/index.ts';
import { withDatabase } from './db/open.ts';
import { swapBetween } from './testing/community.ts';
import { PASSWORD } from './testing/member.ts';
import {
  freshSettings,
  runCommand,
  serve,
  startCommand,
  temporaryFolder,
} from './testing/process.ts';
import { listen } from './testing/socket.ts';
import { databaseAt } from './testing/upgrade.ts';

const testOnce = test.skipIf(inject('postgresUrl'));

const logLines = (output: string) =>
  output.split('\n').flatMap((line) => (line.startsWith('{') ? JSON.parse(line) : []));

testOnce('the help and the hosting page cover every command and setting', async () => {
  const { status, output } = await runCommand(['--help']);
  expect(status).toBe(0);
  const page = readFileSync('docs/hosting.md', 'utf8');
  const commands = output.match(/(?<=^ {2})(?!help)[a-z][\w-]+/gm);
  expect(commands).toEqual(expect.arrayContaining(['serve', 'backup', 'restore', 'copy-db']));
  for (const name of commands) expect(page).toContain(`puzzle-swap ${name}`);
  for (const name of SETTINGS.keys()) {
    expect(output).toContain(name);
    expect(page).toContain(`\`${name}\``);
  }
});

testOnce('a setting that cannot be used is named, without a stack or a password', async () => {
  const settings = await freshSettings();
  const running = await serve(settings);
  const file = join(settings.DATA_DIR, 'a-file');
  writeFileSync(file, '');
  const nobodyThere = `postgres://host:hunter2@127.0.0.1:${await freePort()}/swap`;
  const cases = [
    ['PORT', { PORT: new URL(running.url).port }],
    ['PORT', { PORT: 'eighty' }],
    ['DATA_DIR', { DATA_DIR: file }],
    ['DATABASE_URL', { DATABASE_URL: nobodyThere }],
  ];
  for (const [name, wrong] of cases) {
    const { status, output } = await runCommand(['serve'], { ...settings, ...wrong });
    expect(status).toBe(1);
    expect(output).toContain(name);
    expect(output).not.toMatch(/hunter2|^\s+at /m);
  }
});

test('servers that start together migrate once', async () => {
  const settings = await freshSettings({ PORT: '0' });
  const servers = await Promise.all([serve(settings), serve(settings), serve(settings)]);
  const migrated = servers.flatMap(({ output }) =>
    logLines(output()).flatMap((line) => line.migration ?? []),
  );
  expect(migrated).toEqual(Object.keys(migrations));
});

test('a database from a newer version is refused, untouched', async () => {
  const { db, settings } = await databaseAt('004-swaps');
  await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(db);
  const tables = await db.introspection.getTables();

  const { status, output } = await runCommand(['serve'], { ...settings, PORT: '0' });
  expect(status).toBe(1);
  expect(output).toMatch(/^This database comes from a newer version/);
  expect(await db.introspection.getTables()).toEqual(tables);
});

test('start-up says how to make a moderator until there is one', async () => {
  const settings = await freshSettings();
  const first = await serve(settings);
  await first.join();
  await first.stop();
  expect(first.output()).toContain('puzzle-swap moderator add EMAIL');

  await withDatabase(settings, (db) => db.updateTable('users').set({ isModerator: 1 }).execute());
  const second = await serve(settings);
  await second.stop();
  expect(second.output()).not.toContain('moderator');
});

test('the log holds no token, address or text, even about a failed write', async () => {
  const settings = await freshSettings({ LOG_LEVEL: 'debug', TRUST_PROXY: 'loopback' });
  const server = await serve(settings);
  const [camille, noe] = [await server.join('Camille'), await server.join('Noé')];
  const { swap } = await swapBetween(camille, noe);
  const message = { params: { id: swap.id }, body: { body: 'Meet me at the fountain' } };
  await noe.call(chatApi.send, message, { headers: { 'x-forwarded-for': '203.0.113.9' } });
  await noe.call(itemsApi.table, { query: { q: 'lighthouse' } });
  await listen(server.url, '/me/stream', { token: noe.token() });
  await fetch(`${server.url}/nowhere/${noe.refreshToken}?to=${noe.email}`);

  // PostgreSQL's error about this repeats the whole row.
  await withDatabase(settings, (db) =>
    sql`create unique index spoiler on messages (body) where kind = 'text'`.execute(db),
  );
  await expect(noe.call(chatApi.send, message)).rejects.toThrow();
  await server.stop();

  const lines = logLines(server.output());
  expect(lines).toContainEqual(
    expect.objectContaining({ method: 'POST', route: '/swaps/:id/messages', status: 201 }),
  );
  expect(lines).toContainEqual(expect.objectContaining({ level: 'error' }));
  for (const secret of [
    'fountain',
    'lighthouse',
    '203.0.113',
    'eyJ',
    '@example.org',
    PASSWORD,
    noe.refreshToken,
  ]) {
    expect(server.output()).not.toContain(secret);
  }
});

test('a stop finishes the request in flight, and tells sockets to come back', async () => {
  const server = await serve(await freshSettings());
  const member = await server.join();
  const live = await listen(server.url, '/me/stream', { token: member.token() });
  const signIn = request(server.url + authApi.signIn.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(signIn, 'continue');

  const stopped = server.stop();
  expect(await live.closed).toBe(1012);
  signIn.end(JSON.stringify({ email: member.email, password: PASSWORD }));
  const [reply] = await once(signIn, 'response');
  expect(reply.statusCode).toBe(200);
  expect(await stopped).toBe(0);
});

test('with the wrong folder, a command makes no community and prints no link', async () => {
  const settings = await freshSettings();
  for (const args of [['invite'], ['moderator', 'add', 'ada@example.org'], ['backup']]) {
    const refused = { status: 1, output: expect.stringContaining('holds no community') };
    expect(await runCommand(args, settings)).toEqual(refused);
  }
  expect(readdirSync(settings.DATA_DIR)).toEqual([]);

  await (await serve(settings)).stop();
  expect((await runCommand(['invite'], settings)).status).toBe(0);
  writeFileSync(join(settings.DATA_DIR, 'secret'), 'x'.repeat(64));
  expect((await runCommand(['invite'], settings)).output).toMatch(
    /^DATA_DIR does not hold the secret/,
  );
});

testOnce(
  'a backup into a folder leaves a dated file, or nothing if it is interrupted',
  async () => {
    const [settings, folder] = [await freshSettings(), temporaryFolder()];
    await (await serve(settings)).stop();
    expect((await runCommand(['backup', folder], settings)).status).toBe(0);
    const saved = readdirSync(folder);
    expect(saved).toEqual([expect.stringMatching(/^puzzle-swap-\d{4}-.+\.tar\.gz$/)]);

    // A hole that takes no room, and minutes to pack.
    const photo = join(settings.DATA_DIR, 'items/u_1/large.jpg');
    mkdirSync(dirname(photo), { recursive: true });
    writeFileSync(photo, '');
    truncateSync(photo, 2 ** 36);
    const backup = startCommand(['backup', join(folder, 'next')], settings);
    await expect.poll(backup.output, { timeout: 60_000 }).toContain('Packing');
    expect(await backup.stop('SIGINT')).toBe(130);
    expect(readdirSync(folder)).toEqual(saved);
  },
);
