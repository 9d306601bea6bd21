import { swapBetween } from '../apps/server/src/testing/community.ts';
import { PASSWORD } from '../apps/server/src/testing/member.ts';
import { field, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

async function submitSignIn(page, { email }) {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
}

async function signIn(page, member) {
  await press(page, 'Sign in');
  await submitSignIn(page, member);
}

test('a link to an item opens after signing in, and Back leads to the Table', async ({
  community,
  open,
}) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const item = await noe.addItem();
  const page = await open(null, `items/${item.id}`);
  await signIn(page, camille);
  await expect(page.getByRole('heading', { name: 'Alpine lake' })).toBeVisible();
  await expect(page).toHaveURL(`items/${item.id}`);
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'The table' })).toBeVisible();
});

test('a link to a thread outlasts an expired sign-in', async ({ community, open }) => {
  const camille = await community.join('Camille');
  const { swap } = await swapBetween(camille, await community.join('Noé'));
  const page = await open(camille, '../health');
  await page.context().clearCookies();
  await page.goto(`swaps/${swap.id}`);
  await signIn(page, camille);
  await expect(field(page, 'Message')).toBeVisible();
  await expect(page).toHaveURL(`swaps/${swap.id}`);
});

test('the link to account deletion holds through a sign-in', async ({ community, open }) => {
  const camille = await community.join('Camille');
  const page = await open(null, 'delete-account');
  await submitSignIn(page, camille);
  await expect(page.getByRole('textbox', { name: /DELETE/ })).toBeVisible();
  await expect(page).toHaveURL('delete-account');
});

test('a link is followed once, not again for the next member', async ({ community, open }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const page = await open(null, 'profile');
  await signIn(page, camille);
  await press(page, /Sign out/);
  await signIn(page, noe);
  await expect(page.getByRole('tab', { name: 'Table' })).toHaveAttribute('aria-selected', 'true');
});

test('a guest keeps the language of the last member on this device', async ({
  community,
  open,
}) => {
  const page = await open(await community.join('Camille', { language: 'fr' }), 'profile');
  await expect(shown(page, 'Se déconnecter')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().clearCookies();
  await page.reload();
  await expect(page).toHaveURL('welcome');
  await page.reload();
  await expect(shown(page, 'Se connecter')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('with no share sheet, Share copies the item’s link', async ({ community, open }) => {
  const item = await (await community.join('Noé')).addItem();
  const page = await open(await community.join('Camille'), `items/${item.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.evaluate(() => delete Navigator.prototype.share);
  await press(page, 'Share');
  await expect(page.getByRole('status')).toHaveText('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
});
