import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { authApi } from '@puzzle-swap/domain/auth';
import { membersApi } from '@puzzle-swap/domain/members';
import { expect } from 'vitest';
import { communityWithMail } from '../testing/mailing.ts';
import { PASSWORD } from '../testing/member.ts';
import { communityWith, refusal, test } from '../testing/test.ts';

async function run({ context: { config } }, ...args) {
  const env = { DATA_DIR: config.DATA_DIR, DATABASE_URL: config.DATABASE_URL };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['apps/server/src/cli.ts', ...args],
    { env },
  );
  return stdout.trim();
}

const paramsOf = (link) => Object.fromEntries(new URL(link).searchParams);

test('the host makes and unmakes a moderator while the server runs', async ({ community }) => {
  const member = await community.join();
  for (const change of ['add', 'remove']) {
    await run(community, 'moderator', change, member.email.toUpperCase());
    expect((await member.call(membersApi.me)).isModerator).toBe(change === 'add');
  }
  await expect(run(community, 'moderator', 'add', 'nobody@example.org')).rejects.toThrow(
    'No member has the address',
  );
});

test("the host's reset link works once, without mail", async ({ community }) => {
  const { id, email } = await community.join();
  const body = {
    ...paramsOf(await run(community, 'reset-link', email)),
    password: 'edges come next',
  };
  expect((await community.guest.call(authApi.resetPassword, { body })).user.id).toBe(id);
  expect((await refusal(community.guest.call(authApi.resetPassword, { body }))).code).toBe(
    'wrong_code',
  );
});

test('an invitation admits as many people as it was made for', async () => {
  const community = await communityWith({ REGISTRATION: 'invitation' });
  const { invitation } = paramsOf(await run(community, 'invite', '--uses', '2'));
  const signUp = (name, invitation?) =>
    community.guest.call(authApi.signUp, {
      body: { email: `${name}@example.org`, password: PASSWORD, invitation },
    });
  expect((await refusal(signUp('a'))).code).toBe('invitation_needed');
  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c'].map((name) => signUp(name, invitation)),
  );
  expect(outcomes.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'fulfilled',
    'rejected',
  ]);
});

test('an address that awaits confirming is not made a moderator, and running jobs does not waive it', async () => {
  const { community } = await communityWithMail();
  const member = await community.join();
  await run(community, 'jobs');
  await expect(run(community, 'moderator', 'add', member.email)).rejects.toThrow(
    'must be confirmed first',
  );
  expect(await member.call(membersApi.me)).toMatchObject({
    mustConfirmEmail: true,
    isModerator: false,
  });
});
