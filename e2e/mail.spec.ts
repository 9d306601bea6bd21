import { authApi } from '@puzzle-swap/domain/auth';
import { notificationsApi } from '@puzzle-swap/domain/notifications';
import { swapBetween } from '../apps/server/src/testing/community.ts';
import { startMailServer } from '../apps/server/src/testing/smtp.ts';
import { field, press, shown } from './support/steps.ts';
import { test as base, expect } from './support/test.ts';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads the pattern to find a fixture's needs.
  async smtp({}, use) {
    const smtp = await startMailServer();
    await use(smtp);
    await smtp.close();
  },
  settings: ({ smtp }, use) => use(smtp.settings),
  codeFor: ({ community, smtp }, use) =>
    use(({ email }) => community.context.settle().then(() => smtp.codeFor(email))),
  joinConfirmed: ({ community, codeFor }, use) =>
    use(async (name) => {
      const member = await community.join(name);
      await member.call(authApi.confirmEmail, { body: { code: await codeFor(member) } });
      return member;
    }),
});

test('a newcomer is led to confirm their address', async ({ community, open, codeFor }) => {
  const camille = await community.join('Camille');
  const page = await open(camille);
  await press(page, 'Confirm your e-mail address');
  await press(page, 'I already have a code');
  await field(page, 'Code').fill(await codeFor(camille));
  await press(page, 'Confirm');
  await expect(shown(page, 'Your address is confirmed.')).toBeVisible();
  expect((await camille.addItem()).status).toBe('swappable');
});

test('a forgotten password is reset by code', async ({
  community,
  open,
  codeFor,
  joinConfirmed,
}) => {
  const camille = await joinConfirmed('Camille');
  const page = await open(null, 'sign-in');
  await field(page, 'E-mail address').fill(camille.email);
  await press(page, 'Forgot your password?');
  await press(page, 'Send me a code');
  await field(page, 'Code').fill('00000000');
  await field(page, 'New password').fill('edges come next');
  await press(page, 'Change password');
  await expect(shown(page, 'This code is wrong')).toBeVisible();
  await field(page, 'Code').fill(await codeFor(camille));
  await press(page, 'Change password');
  await expect(shown(page, 'The table')).toBeVisible();
  const { user } = await community.guest.call(authApi.signIn, {
    body: { email: camille.email, password: 'edges come next' },
  });
  expect(user.id).toBe(camille.id);
});

test('a member signs in by code', async ({ open, codeFor, joinConfirmed }) => {
  const camille = await joinConfirmed('Camille');
  const page = await open(null, 'sign-in');
  await field(page, 'E-mail address').fill(camille.email);
  await press(page, 'Sign in with a code');
  await press(page, 'Send me a code');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await codeFor(camille));
  await press(page, 'Sign in');
  await expect(shown(page, 'The table')).toBeVisible();
});

test("a notice's link unsubscribes, and the settings turn mail back on", async ({
  community,
  open,
  smtp,
  joinConfirmed,
}) => {
  const camille = await joinConfirmed('Camille');
  await swapBetween(camille, await joinConfirmed('Noé'));
  await community.context.settle();
  const guest = await open(null, smtp.mails.at(-1).text.match(/\/unsubscribe\S+/)[0]);
  await expect(shown(guest, 'no more notices by mail')).toBeVisible();

  const page = await open(camille, 'notification-settings');
  const byMail = page.getByRole('switch', { name: 'Also by mail' });
  await expect(byMail).not.toBeChecked();
  await byMail.click();
  await expect.poll(async () => (await camille.call(notificationsApi.settings)).mail).toBe(true);
});

base.describe('without mail', () => {
  base.use({ settings: { HOST_CONTACT: 'The club, Tuesdays at 7' } });

  base('a forgotten password points to the host, and sign-up to the rules', async ({ open }) => {
    const page = await open(null, 'sign-in');
    await press(page, 'Forgot your password?');
    await expect(shown(page, 'The club, Tuesdays at 7')).toBeVisible();
    await page.goto('sign-up');
    await press(page, 'Community rules');
    await expect(shown(page, 'Swap or give, never sell')).toBeVisible();
  });

  base(
    'news raises a system notification while the page is out of sight',
    async ({ community, open }) => {
      const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
      const page = await open(camille, 'swaps');
      await expect(shown(page, 'No requests yet')).toBeVisible();
      // A headless browser has no desktop to show one on, and its page is always in front.
      await page.evaluate(() => {
        document.hasFocus = () => false;
        window.raised = [];
        window.Notification = class {
          static permission = 'granted';
          constructor(text) {
            window.raised.push(text);
          }
        };
      });
      await expect(async () => {
        await swapBetween(camille, noe);
        await expect
          .poll(() => page.evaluate(() => window.raised[0]), { timeout: 2000 })
          .toBe('Noé requested “Alpine lake”');
      }).toPass();
    },
  );
});
