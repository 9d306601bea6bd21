import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { authApi } from '@puzzle-swap/domain/auth';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD } from '../testing/member.ts';
import { startMailServer } from '../testing/smtp.ts';
import { communityWith, refusal } from '../testing/test.ts';

/** A mail server behind a line that can be cut. */
async function unreliableMail() {
  const smtp = await startMailServer();
  const line = { isCut: false };
  const relay = createServer((near) => {
    if (line.isCut) return near.destroy();
    const far = connect(Number(new URL(smtp.settings.SMTP_URL).port), '127.0.0.1');
    for (const end of [near, far]) end.on('error', () => {});
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  onTestFinished(smtp.close);
  const SMTP_URL = `smtp://127.0.0.1:${relay.address().port}`;
  return { smtp, line, settings: { ...smtp.settings, SMTP_URL, LOG_LEVEL: 'silent' } };
}

test('with mail down, members who ask for a code are told, and get one once it is back', async () => {
  const { smtp, line, settings } = await unreliableMail();
  const community = await communityWith(settings);
  line.isCut = true;
  const member = await community.join();
  await member.addItem({ status: 'kept' });

  const askAsGuest = (email) =>
    refusal(community.guest.call(authApi.sendCode, { body: { email } }));
  expect(await askAsGuest(member.email)).toMatchObject({ status: 503 });
  expect(await askAsGuest('nobody@example.org')).toEqual(await askAsGuest(member.email));
  const body = { email: 'moved@example.org', password: PASSWORD };
  expect(await refusal(member.call(authApi.changeEmail, { body }))).toMatchObject({ status: 503 });
  // More often than an address may be sent a code in an hour.
  for (let asked = 0; asked < 6; asked++) {
    expect(await refusal(member.call(authApi.sendConfirmation))).toMatchObject({ status: 503 });
  }

  await community.context.settle();
  line.isCut = false;
  await member.call(authApi.sendConfirmation);
  await community.context.settle();
  const confirmed = await member.call(authApi.confirmEmail, {
    body: { code: smtp.codeFor(member.email) },
  });
  expect(confirmed.emailConfirmed).toBe(true);
});
