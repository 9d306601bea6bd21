import { authApi } from '@puzzle-swap/domain/auth';
import { DAY, HOUR, MINUTE } from '@puzzle-swap/domain/core';
import { membersApi } from '@puzzle-swap/domain/members';
import { expect } from 'vitest';
import { communityWithMail } from '../../testing/mailing.ts';
import { PASSWORD } from '../../testing/member.ts';
import { refusal, test } from '../../testing/test.ts';

const askForCode = ({ guest }, email, purpose = 'sign_in') =>
  guest.call(authApi.sendCode, { body: { email, purpose } });
const signIn = ({ guest }, body) => guest.call(authApi.signIn, { body });

test('a new member confirms their address before listing or requesting', async () => {
  const { community, codeFor, joinConfirmed } = await communityWithMail();
  const item = await (await joinConfirmed()).addItem();
  const member = await community.join();
  expect((await refusal(member.addItem())).code).toBe('email_unconfirmed');
  expect((await refusal(member.request([item]))).code).toBe('email_unconfirmed');
  expect((await member.addItem({ status: 'kept' })).status).toBe('kept');

  const code = (await codeFor(member.email)).replace(/..../, '$& ');
  expect(await member.call(authApi.confirmEmail, { body: { code } })).toMatchObject({
    emailConfirmed: true,
    mustConfirmEmail: false,
  });
  expect((await member.request([item])).state).toBe('pending');
});

test('a code works once, for ten minutes, within five tries', async () => {
  const { community, codeFor, joinConfirmed } = await communityWithMail();
  const { id, email } = await joinConfirmed();
  const fresh = () => askForCode(community, email).then(() => codeFor(email));
  const refused = async (code) => (await refusal(signIn(community, { email, code }))).code;

  const used = await fresh();
  for (let count = 0; count < 4; count++) await refused('wrong');
  expect((await signIn(community, { email, code: used })).user.id).toBe(id);
  expect(await refused(used)).toBe('wrong_code');

  const guessedAt = await fresh();
  for (let count = 0; count < 5; count++) await refused('wrong');
  expect(await refused(guessedAt)).toBe('wrong_code');

  const old = await fresh();
  community.advance(10 * MINUTE);
  expect(await refused(old)).toBe('wrong_code');
});

test('an address gets five codes an hour, and an unknown one the same reply and no mail', async () => {
  const { community, newMail, joinConfirmed } = await communityWithMail();
  const { email } = await joinConfirmed();
  community.advance(HOUR);
  for (let count = 0; count < 7; count++) await askForCode(community, email);
  await askForCode(community, 'nobody@example.org');
  expect((await newMail()).map(({ to }) => to)).toEqual(Array(5).fill(email));
});

test('a reset changes the password and signs out every device', async () => {
  const { community, codeFor, newMail, joinConfirmed } = await communityWithMail();
  const member = await joinConfirmed('Noé', { language: 'fr' });
  const { email } = member;
  await askForCode(community, email, 'reset');
  const code = await codeFor(email);
  expect((await refusal(signIn(community, { email, code }))).code).toBe('wrong_code');
  await community.guest.call(authApi.resetPassword, {
    body: { email, code, password: 'edges come next' },
  });

  expect((await refusal(member.call(membersApi.me))).status).toBe(401);
  expect((await refusal(signIn(community, { email, password: PASSWORD }))).status).toBe(401);
  expect((await signIn(community, { email, password: 'edges come next' })).user.id).toBe(member.id);
  expect((await newMail()).at(-1).subject).toBe('Votre mot de passe Puzzle Swap a été modifié');
});

test('the real owner of a mistyped address gets a fresh account, never the old one', async () => {
  const { community, codeFor, newMail } = await communityWithMail();
  const typist = await community.join('Typist');
  const { email } = typist;
  await newMail();
  await askForCode(community, email, 'reset');
  expect(await newMail()).toEqual([]);

  await askForCode(community, email);
  const { user } = await signIn(community, { email, code: await codeFor(email) });
  expect(user).toMatchObject({ email, emailConfirmed: true, displayName: '' });
  expect((await refusal(signIn(community, { email, password: PASSWORD }))).status).toBe(401);
  await community.runJobs();
  expect(await typist.call(membersApi.me)).toMatchObject({ email: '', displayName: 'Typist' });

  community.advance(91 * DAY);
  await community.runJobs();
  expect((await refusal(typist.call(membersApi.me))).status).toBe(401);
});

test('an address changes only once the new one is confirmed, and the old one is told', async () => {
  const { codeFor, newMail, joinConfirmed } = await communityWithMail();
  const [member, other] = [await joinConfirmed(), await joinConfirmed()];
  const change = (email, password = PASSWORD) =>
    member.call(authApi.changeEmail, { body: { email, password } });
  expect((await refusal(change('new@example.org', 'guess'))).code).toBe('wrong_password');
  expect((await refusal(change(other.email))).code).toBe('email_taken');
  expect((await change('new@example.org')).email).toBe(member.email);

  const code = await codeFor('new@example.org');
  expect((await member.call(authApi.confirmEmail, { body: { code } })).email).toBe(
    'new@example.org',
  );
  expect((await newMail()).at(-1).to).toBe(member.email);
});

test('without mail nothing needs confirming, and codes are not offered', async ({ community }) => {
  const member = await community.join();
  expect((await community.guest.call(authApi.community)).sendsMail).toBe(false);
  expect((await refusal(askForCode(community, member.email))).code).toBe('no_mail');
  const body = { email: 'new@example.org', password: PASSWORD };
  expect((await member.call(authApi.changeEmail, { body })).email).toBe(body.email);
});

test('changing the password keeps this device signed in, and no other', async ({ community }) => {
  const member = await community.join();
  const { refreshToken } = await signIn(community, { email: member.email, password: PASSWORD });
  await member.call(authApi.changePassword, {
    body: { currentPassword: PASSWORD, password: 'edges come next' },
  });
  expect((await member.call(membersApi.me)).id).toBe(member.id);
  expect(
    (await refusal(community.guest.call(authApi.refresh, { body: { refreshToken } }))).status,
  ).toBe(401);
});

test('suspending someone who never confirmed an address does not cost its owner', async () => {
  const { community, codeFor, joinConfirmed } = await communityWithMail();
  const [squatter, reporter, moderator] = [
    await community.join(),
    await joinConfirmed(),
    await community.moderator(),
  ];
  const { email } = squatter;
  await moderator.decide(await reporter.report('user', squatter), 'suspend_user');
  await askForCode(community, email);
  expect((await signIn(community, { email, code: await codeFor(email) })).user.status).toBe(
    'active',
  );
});
