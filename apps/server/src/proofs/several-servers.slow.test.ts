import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { authApi } from '@puzzle-swap/domain/auth';
import { chatApi } from '@puzzle-swap/domain/chat';
import { sql } from 'kysely';
import { describe, expect, inject, test } from 'vitest';
import { withDatabase } from '../db/open.ts';
import { LISTENER_NAME } from '../db/relay.ts';
import { swapBetween } from '../testing/community.ts';
import { freshSettings, runCommand, serve, temporaryFolder } from '../testing/process.ts';
import { listen } from '../testing/socket.ts';
import { refusal } from '../testing/test.ts';

const PATIENTLY = { timeout: 20_000 };

async function twoServers(more = {}) {
  const settings = await freshSettings({ PORT: '0', ...more });
  const [first, second] = await Promise.all([serve(settings), serve(settings)]);
  return { settings, first, second };
}

/** Camille writes through the first server, while Noé's sockets are on the second. */
async function conversation() {
  const { settings, first, second } = await twoServers();
  const [camille, noe] = [await first.join('Camille'), await first.join('Noé')];
  const { swap, wanted } = await swapBetween(camille, noe);
  const hello = { token: noe.token() };
  const thread = await listen(second.url, `/swaps/${swap.id}/stream`, hello);
  return {
    settings,
    photoOnSecond: second.url + wanted.photos[0].url,
    thread,
    inbox: await listen(second.url, '/me/stream', hello),
    say: (body) => camille.call(chatApi.send, { params: { id: swap.id }, body: { body } }),
    heard: () => thread.frames.flatMap((frame) => frame.message?.body ?? []),
    signOut: () => noe.call(authApi.signOut, { body: {} }),
  };
}

/** Cuts the listening connections, and lets no new one in until `work` is done. */
function whileNotListening({ DATABASE_URL }, work) {
  const name = new URL(DATABASE_URL).pathname.slice(1);
  return withDatabase({ DATABASE_URL: inject('postgresUrl') }, async (db) => {
    const allow = (yes) =>
      sql`alter database ${sql.id(name)} allow_connections ${sql.lit(yes)}`.execute(db);
    await allow(false);
    const { rows } = await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = ${name} and application_name = ${LISTENER_NAME}`.execute(db);
    expect(rows).toHaveLength(2);
    await work();
    await allow(true);
  });
}

describe.runIf(inject('postgresUrl'))('two servers on one PostgreSQL', () => {
  test('share photos, live chat, notifications and sign-outs', async () => {
    const { photoOnSecond, thread, inbox, say, heard, signOut } = await conversation();
    expect((await fetch(photoOnSecond)).status).toBe(200);

    await say('🧩'.repeat(2000));
    await expect.poll(heard, PATIENTLY).toEqual(['🧩'.repeat(2000)]);
    await expect
      .poll(() => inbox.frames.map(({ type }) => type), PATIENTLY)
      .toContain('notification');

    await signOut();
    expect([await thread.closed, await inbox.closed]).toEqual([4401, 4401]);
  });

  test('catch up on what happened while they could not hear each other', async () => {
    const { settings, thread, inbox, say, heard, signOut } = await conversation();
    await whileNotListening(settings, async () => {
      await say('During the gap');
      expect(heard()).toEqual([]);
    });
    await expect.poll(heard, PATIENTLY).toEqual(['During the gap']);
    await expect
      .poll(() => inbox.frames, PATIENTLY)
      .toEqual([{ type: 'ready' }, { type: 'ready' }]);
    await say('After it');
    await expect.poll(heard, PATIENTLY).toEqual(['During the gap', 'After it']);

    const listeners = () =>
      withDatabase(settings, (db) =>
        sql`select from pg_stat_activity
          where datname = current_database() and application_name = ${LISTENER_NAME}`.execute(db),
      );
    await expect.poll(async () => (await listeners()).rows, PATIENTLY).toHaveLength(2);
    await whileNotListening(settings, signOut);
    expect([await thread.closed, await inbox.closed]).toEqual([4401, 4401]);
  });

  test('allow no more sign-in attempts together than one does alone', async () => {
    const body = { email: 'nobody@example.org', password: 'a wrong guess' };
    async function guessesAllowed(servers) {
      for (let made = 0; ; made++) {
        const { guest } = servers[made % servers.length];
        if ((await refusal(guest.call(authApi.signIn, { body }))).status === 429) return made;
      }
    }
    const limited = { RATE_LIMIT_FACTOR: '0.2' };
    const alone = await guessesAllowed([await serve(await freshSettings(limited))]);
    const { first, second } = await twoServers(limited);
    expect(alone).toBeGreaterThan(0);
    expect(await guessesAllowed([first, second])).toBe(alone);
  });

  test('must share a data folder', async () => {
    const settings = await freshSettings();
    await (await serve(settings)).stop();
    const refused = await runCommand(['serve'], { ...settings, DATA_DIR: temporaryFolder() });
    expect(refused).toEqual({ status: 1, output: expect.stringContaining('share one DATA_DIR') });

    rmSync(join(settings.DATA_DIR, 'secret'));
    await (await serve(settings, { args: ['--new-secret'] })).stop();
    await serve(settings);
  });
});
