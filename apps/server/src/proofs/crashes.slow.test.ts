import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, test } from 'vitest';
import { findStrace } from '../../../../scripts/programs.ts';
import { withDatabase } from '../db/open.ts';
import { startWriting } from '../testing/load.ts';
import { freshSettings, serve, temporaryFolder } from '../testing/process.ts';
import { expectConsistent } from './invariants.ts';

const KILLS = Math.max(50, 10 * inject('effort'));

test(`${KILLS} kills under load lose no acknowledged write, and repeat none`, async () => {
  const settings = await freshSettings({ LOG_LEVEL: 'error' });
  let server = await serve(settings);
  const load = await startWriting(server);
  for (let kill = 0; kill < KILLS; kill++) {
    // Four members are writing, so three are part-way through when one is acknowledged.
    await load.progress(1 + ((inject('seed') + kill * 7) % 20));
    await server.stop('SIGKILL');
    server = await serve(settings);
  }
  await load.stop();
  expect([...load.failures]).toEqual(['network']);
  await load.expectKept(server.url);
  await withDatabase(settings, expectConsistent);
});

// A kill spares what the system has cached, so only the order of calls tells about a power cut.
test.runIf(findStrace())('a photo and its row reach the disk before the reply leaves', async () => {
  const settings = await freshSettings({ LOG_LEVEL: 'error' });
  const trace = join(temporaryFolder(), 'trace');
  const calls = 'trace=fsync,fdatasync,read,write,writev';
  const wrapper = [
    'strace',
    '-D',
    '-f',
    '-y',
    '-s',
    '40',
    '--successful-only',
    '-e',
    calls,
    '-o',
    trace,
  ];
  const server = await serve(settings, { wrapper });
  const member = await server.join();
  const { publicId } = await member.upload();
  await server.stop();

  const [, upload] = /POST \/uploads(.*?)HTTP\/1.1 201/s.exec(readFileSync(trace, 'utf8'));
  const synced = (name) => new RegExp(`sync\\(\\d+<[^>]*/${name}>\\)`);
  // PostgreSQL syncs before it confirms a commit.
  const committed = settings.DATABASE_URL ? /read\(.*COMMIT/ : synced('community.db-wal');
  expect(upload).toMatch(committed);
  const beforeCommit = upload.slice(0, upload.search(committed));
  for (const name of [`${publicId}.jpg`, `${publicId}.webp`, member.id, 'items']) {
    expect(beforeCommit).toMatch(synced(name));
  }
});
