import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, test } from 'vitest';
import { moveToPostgres } from '../backup/move-to-postgres.ts';
import { withDatabase } from '../db/open.ts';
import { startCommunity } from '../testing/community.ts';
import { startWriting } from '../testing/load.ts';
import { freshSettings, runCommand, temporaryFolder } from '../testing/process.ts';
import { communityWith, freshDatabaseUrl } from '../testing/test.ts';
import { ACCESS_TABLE } from './access-table.ts';
import { attempt } from './attempt.ts';
import { expectConsistent } from './invariants.ts';
import { setScene } from './scene.ts';

const SUCCESS = expect.objectContaining({ status: 0 });

const settingsOf = ({ context: { config } }) => ({
  DATA_DIR: config.DATA_DIR,
  DATABASE_URL: config.DATABASE_URL,
});

/** Every read of the access table, less the time of asking and the order of an archive's lines. */
async function answersAt(url: string, scene) {
  const answers = [];
  for (const { route, input } of ACCESS_TABLE.filter((line) => /^(GET|WS) /.test(line.route))) {
    for (const caller of [scene.owner, scene.callers.blocked, scene.callers.moderator]) {
      const { status, text } = await attempt(url, route, input(scene, caller), caller.token());
      const lines = text
        .replace(/expires=\d+&signature=[\w-]+|"exportedAt": ?"[^"]+"/g, '')
        .split(/,?\n/);
      answers.push([route, status, lines.sort()]);
    }
  }
  return answers;
}

test('a backup taken under load restores to the same answers, on either database', async () => {
  const community = await communityWith();
  const scene = await setScene(community);
  const load = await startWriting(community, { pairs: 1 });
  await load.progress();
  const [file, before] = [join(temporaryFolder(), 'saved.tar.gz'), [...load.acknowledged]];
  expect(await runCommand(['backup', file], settingsOf(community))).toEqual(SUCCESS);
  await load.stop();
  expect(load.acknowledged.length).toBeGreaterThan(before.length);
  expect([...load.failures]).toEqual([]);
  expect(statSync(file).mode & 0o777).toBe(0o600);

  const answers = await answersAt(community.url, scene);
  for (const DATABASE_URL of new Set([undefined, await freshDatabaseUrl()])) {
    const settings = await freshSettings({ DATABASE_URL });
    expect(await runCommand(['restore', file], settings)).toEqual(SUCCESS);
    const { url, context } = await communityWith({ ...settings, PORT: '0' });
    expect(await answersAt(url, scene)).toEqual(answers);
    await load.expectKept(url, before);
    await expectConsistent(context.db);
  }
});

test.runIf(inject('postgresUrl'))(
  'copy-db gives the same answers, and fills only an empty database',
  async () => {
    const [DATA_DIR, DATABASE_URL] = [temporaryFolder(), await freshDatabaseUrl()];
    const community = await startCommunity({ DATA_DIR });
    const scene = await setScene(community);
    const answers = await answersAt(community.url, scene);
    const copy = () => runCommand(['copy-db', DATABASE_URL], { DATA_DIR });
    expect(await copy()).toEqual({ status: 1, output: expect.stringContaining('Stop it first') });
    await community.close();
    expect(await copy()).toEqual(SUCCESS);

    const { url, context } = await communityWith({ DATA_DIR, DATABASE_URL });
    expect(await answersAt(url, scene)).toEqual(answers);
    const orphan = { id: 's_1', userId: 'u_nobody', createdAt: 0 };
    await expect(context.db.insertInto('sessions').values(orphan).execute()).rejects.toThrow(
      'foreign key',
    );
    await expect(moveToPostgres(context.config, () => {})).rejects.toThrow('already holds');

    // The copy skips a table that only one of the two has, so there must be none.
    const tablesOf = async (db) =>
      (await db.introspection.getTables()).map(({ name }) => name).sort();
    expect(await tablesOf(context.db)).toEqual(await withDatabase({ DATA_DIR }, tablesOf));
  },
);
