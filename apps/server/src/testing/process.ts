import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { membersApi } from '@puzzle-swap/domain/members';
import { onTestFailed, onTestFinished } from 'vitest';
import { freePort } from '../../../../scripts/postgres.ts';
import { createAccessTokens } from '../platform/access-tokens.ts';
import { systemClock } from '../platform/clock.ts';
import { randomText } from '../platform/ids.ts';
import { openSecret } from '../platform/secret.ts';
import { LYON } from './community.ts';
import { checkedClient, type Member, signUpMember } from './member.ts';
import { freshDatabaseUrl } from './test.ts';

const CLI = [process.execPath, fileURLToPath(new URL('../cli.ts', import.meta.url))];

export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'puzzle-swap-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of a new community, on this suite's database. The port lasts across restarts. */
export async function freshSettings(more = {}) {
  return {
    PORT: String(await freePort()),
    DATA_DIR: temporaryFolder(),
    DATABASE_URL: await freshDatabaseUrl(),
    RATE_LIMIT_FACTOR: '1000',
    ...more,
  };
}

export function startCommand(
  args: string[],
  settings,
  { cli = CLI, wrapper = [], cwd = undefined } = {},
) {
  const [program, ...rest] = [...wrapper, ...cli, ...args];
  const child = spawn(program, rest, { cwd, env: { PATH: process.env.PATH, ...settings } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([status]) => status);
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  onTestFinished(() => stop('SIGKILL'));
  onTestFailed(() =>
    console.error(
      output
        .match(/^(?!{"level":"info").+/gm)
        ?.slice(-5)
        .join('\n'),
    ),
  );
  return { child, exited, stop, output: () => output };
}

/** Runs a `puzzle-swap` command to its end. */
export async function runCommand(args: string[], settings = {}, options = {}) {
  const { exited, output } = startCommand(args, settings, options);
  return { status: await exited, output: output() };
}

/** `puzzle-swap serve` in a process of its own. */
export async function serve(settings, { args = [], ...options } = {}) {
  const server = startCommand(['serve', ...args], settings, options);
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const [, address] = /is at (\S+)\/app\//.exec(server.output()) ?? [];
      if (address) resolve(address);
    });
    server.exited.then(() => reject(new Error(server.output())), reject);
  });
  return {
    ...server,
    url,
    guest: checkedClient(url),

    async join(name = `Member ${randomText(6)}`, dataDir = settings.DATA_DIR): Promise<Member> {
      const accessTokens = createAccessTokens(await openSecret(dataDir), systemClock);
      const email = `${randomText(10)}@example.org`;
      const member = await signUpMember({ url, context: { accessTokens } }, email);
      const body = { displayName: name, area: { geohash5: LYON } };
      await member.call(membersApi.updateMe, { body });
      return { ...member, name };
    },
  };
}
