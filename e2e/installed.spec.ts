import { setOffline } from './support/network.ts';
import { untilInstalled } from './support/service-worker.ts';
import { openTab, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

test('the browser finds the web app installable', async ({ open }) => {
  const page = await open(null);
  const devtools = await page.context().newCDPSession(page);
  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest.display).toBe('kStandalone');
  expect(manifest.startUrl).toMatch(/\/app\/$/);
  expect(manifest.icons.map(({ sizes }) => sizes)).toContain('512x512');
  for (const { url } of manifest.icons) await expect(await page.request.get(url)).toBeOK();
});

test('any screen opens with no network', { tag: '@offline' }, async ({ community, open }) => {
  const page = await open(await community.join('Camille'));
  await untilInstalled(page);
  await setOffline(page, true);
  await page.goto('profile');
  await expect(page.getByRole('tab', { name: 'Profile' })).toHaveAttribute('aria-selected', 'true');
  await openTab(page, 'Box');
  await expect(shown(page, 'My box')).toBeVisible();
  expect(await page.evaluate(() => document.fonts.load('16px Figtree'))).toHaveLength(1);
});

test('a photo is kept whatever its signature', { tag: '@offline' }, async ({ community, open }) => {
  const camille = await community.join('Camille');
  const [photo] = (await camille.addItem()).photos;
  const page = await open(camille);
  await untilInstalled(page);
  const status = (url) => page.evaluate(async (address) => (await fetch(address)).status, url);
  expect(await status(`${photo.url}?expires=1&signature=a`)).toBe(200);
  await expect
    .poll(() => page.evaluate(async (url) => Boolean(await caches.match(url)), photo.url))
    .toBe(true);
  await setOffline(page, true);
  expect(await status(`${photo.url}?expires=2&signature=b`)).toBe(200);
});

test('a new version is offered, not forced', async ({ open }) => {
  const page = await open(null);
  await untilInstalled(page);
  const offer = page.getByRole('button', { name: /A new version is ready/ });
  await expect(offer).toBeHidden();

  // To a browser, a worker at another address is a new version.
  await page.evaluate(() => navigator.serviceWorker.register('/app/service-worker.js?next'));
  await Promise.all([page.waitForEvent('load'), press(page, /A new version is ready/)]);
});

test('when the members’ script cannot be had, the app says so and recovers', async ({
  community,
  open,
}) => {
  const page = await open(await community.join('Camille'), '../health', {
    serviceWorkers: 'block',
  });
  await page.route('**/signed-in-screens-*', (route) => route.abort());
  await page.goto('box');
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(shown(page, 'My box')).toBeVisible();
});

test('the theme follows the device while the app is open', async ({ open }) => {
  const page = await open(null);
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(251, 247, 240)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(25, 22, 18)');
});
