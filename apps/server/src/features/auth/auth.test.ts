import { authApi } from '@puzzle-swap/domain/auth';
import { MINUTE } from '@puzzle-swap/domain/core';
import { membersApi } from '@puzzle-swap/domain/members';
import { expect } from 'vitest';
import { checkedClient, PASSWORD } from '../../testing/member.ts';
import { listen } from '../../testing/socket.ts';
import { communityWith, refusal, test } from '../../testing/test.ts';

test('a refresh token outlives its successor by two minutes, and a later replay ends the sign-in', async ({
  community,
}) => {
  const refresh = async (refreshToken) =>
    (await community.guest.call(authApi.refresh, { body: { refreshToken } })).refreshToken;
  const first = (await community.join()).refreshToken;
  const third = await refresh(await refresh(first));
  await refresh(first);
  community.advance(3 * MINUTE);
  expect((await refusal(refresh(first))).status).toBe(401);
  expect((await refusal(refresh(third))).status).toBe(401);
});

test('an access token names the member and lasts 15 minutes', async ({ community }) => {
  const { id, email } = await community.join();
  const { accessToken } = await community.guest.call(authApi.signIn, {
    body: { email: ` ${email.toUpperCase()} `, password: PASSWORD },
  });
  expect(JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url')).sub).toBe(id);
  community.advance(15 * MINUTE);
  expect(
    (await refusal(checkedClient(community.url, () => accessToken).call(membersApi.me))).status,
  ).toBe(401);
});

test('signing out bites on the next call and closes sockets', async ({ community }) => {
  const member = await community.join();
  const { closed } = await listen(community.url, '/me/stream', { token: member.token() });
  await member.call(authApi.signOut);
  expect((await refusal(member.call(membersApi.me))).status).toBe(401);
  expect(await closed).toBe(4401);
});

test('guessing passwords meets the default rate limit', async () => {
  const { guest } = await communityWith({ RATE_LIMIT_FACTOR: undefined });
  const guess = () =>
    refusal(guest.call(authApi.signIn, { body: { email: 'a@example.org', password: 'guess' } }));
  for (let count = 0; count < 30; count++) expect((await guess()).code).toBe('wrong_credentials');
  expect(await guess()).toEqual({ status: 429, code: 'rate_limited' });
});
