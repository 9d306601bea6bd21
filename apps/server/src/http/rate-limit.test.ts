import { authApi } from '@puzzle-swap/domain/auth';
import { expect, test } from 'vitest';
import { communityWith, refusal } from '../testing/test.ts';

/** The statuses of one wrong sign-in from each address, where a caller is allowed only one. */
async function signInsFrom(addresses: string[], settings = {}) {
  const { guest } = await communityWith({ RATE_LIMIT_FACTOR: '0.001', ...settings });
  const body = { email: 'nobody@example.org', password: 'a wrong guess' };
  const statuses = [];
  for (const address of addresses) {
    const headers = { 'x-forwarded-for': address };
    statuses.push((await refusal(guest.call(authApi.signIn, { body }, { headers }))).status);
  }
  return statuses;
}

test('a forwarded address counts only when it comes from a trusted proxy', async () => {
  const addresses = ['203.0.113.1', '203.0.113.2'];
  expect(await signInsFrom(addresses)).toEqual([401, 429]);
  expect(await signInsFrom(addresses, { TRUST_PROXY: '10.0.0.0/8' })).toEqual([401, 429]);
  expect(await signInsFrom(addresses, { TRUST_PROXY: 'loopback' })).toEqual([401, 401]);
});

test('a caller gains nothing by claiming an address, or by moving within a /64', async () => {
  const addresses = ['203.0.113.1', '198.51.100.7, 203.0.113.1', '2001:db8::1', '2001:db8::2'];
  expect(await signInsFrom(addresses, { TRUST_PROXY: 'loopback' })).toEqual([401, 429, 401, 429]);
});
