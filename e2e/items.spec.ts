import { readFileSync } from 'node:fs';
import { itemsApi } from '@puzzle-swap/domain/items';
import sharp from 'sharp';
import { jpeg } from '../apps/server/src/testing/pictures.ts';
import { setOffline } from './support/network.ts';
import { choosePhoto, field, openTab, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

test('Check 2: Missing-pieces validation', async ({ community, open }) => {
  const camille = await community.join('Camille');
  const page = await open(camille, 'box');
  await press(page, 'Add an item');
  await choosePhoto(page, 'Library');
  await field(page, 'Title').fill('Alpine lake');
  await field(page, 'Piece count').fill('1000');
  await page.getByRole('radio', { name: 'Missing pieces' }).click();
  await press(page, 'Save');
  await expect(shown(page, 'Say which pieces are missing.')).toBeVisible();
  expect((await camille.call(itemsApi.box)).items).toEqual([]);
  await field(page, 'What is missing?').fill('One corner');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await press(page, 'Save');
  await expect(shown(page, 'Swappable · 1')).toBeVisible();

  await press(page, 'Add an item');
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toHaveCount(0);
});

test('Check 3: Kept items stay private', async ({ community, open }) => {
  const camille = await community.join('Camille', { geohash5: 'gcpvj' });
  await camille.addItem({ title: 'Alpine lake' });
  await camille.addItem({ title: 'Family heirloom', status: 'kept' });
  const page = await open(await community.join('Noé'));
  await expect(shown(page, 'No items match — widen filters or go worldwide.')).toBeVisible();
  await openTab(page, 'Worldwide');
  await expect(shown(page, 'Alpine lake')).toBeVisible();
  await expect(page.getByText('Family heirloom')).toHaveCount(0);
});

test('Check 4: Filters', async ({ community, open }) => {
  const camille = await community.join('Camille');
  const photos = [await camille.upload()];
  for (let index = 0; index < 25; index++) {
    await camille.addItem({
      photos,
      title: `Match ${index}.`,
      category: 'board_game',
      condition: 'like_new',
    });
    await camille.addItem({
      photos,
      title: `Other ${index}`,
      ...(index % 2 ? { category: 'board_game' } : { condition: 'like_new' }),
    });
  }
  const page = await open(await community.join('Noé'));
  await press(page, 'Filters');
  for (const name of ['Board game', 'Like new']) await page.getByRole('checkbox', { name }).click();
  await field(page, 'Fewest pieces').fill('2000');
  await field(page, 'Most pieces').fill('1000');
  await press(page, 'Show results');
  await expect(shown(page, 'The minimum is above the maximum.')).toBeVisible();
  await field(page, 'Fewest pieces').fill('');
  await press(page, 'Show results');
  await expect(shown(page, 'Filters · 3')).toBeVisible();

  const seen = new Set();
  await page.mouse.move(200, 400);
  await expect(async () => {
    for (const title of await page.getByText(/^(Match|Other) /).allTextContents()) seen.add(title);
    await page.mouse.wheel(0, 400);
    expect(seen).toContain('Match 0.');
  }).toPass({ intervals: [150], timeout: 30_000 });
  expect([...seen].filter((title) => title.startsWith('Other'))).toEqual([]);
});

test('the editor explains bad input, retries an upload, and loses nothing', async ({
  community,
  open,
}) => {
  const page = await open(await community.join('Camille'), 'items/new');
  await field(page, 'Title').fill('Lake\u0000');
  await choosePhoto(page, 'Library', Buffer.from('not a photo'));
  await expect(shown(page, 'This file is not a readable photo.')).toBeVisible();
  await press(page, 'Save');
  await expect(shown(page, 'Remove the photo that cannot be used.')).toBeVisible();
  await press(page, 'Remove photo');
  await choosePhoto(page, 'Library', Buffer.alloc(16 * 1024 * 1024));
  await expect(shown(page, 'at most 15 MB')).toBeVisible();
  await press(page, 'Remove photo');
  await press(page, 'Save');
  await expect(shown(page, 'Remove the invisible or special characters.')).toBeVisible();
  await field(page, 'Title').fill('Alpine lake');

  await page.route('**/uploads', (route) => route.abort(), { times: 1 });
  await choosePhoto(page, 'Library');
  await press(page, 'Retry');
  await expect(page.getByText(/Uploading|Not uploaded/)).toHaveCount(0);
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Alpine lake');
  await expect(page.getByRole('img', { name: 'Cover photo' })).toHaveJSProperty('complete', true);
});

test('an item is edited, asks before dropping changes, then is deleted', async ({
  community,
  open,
}) => {
  const camille = await community.join('Camille');
  const page = await open(camille, `items/${(await camille.addItem()).id}`);
  await press(page, 'Edit');
  await field(page, 'Title').fill('Frozen lake');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Frozen lake' })).toBeVisible();
  await press(page, 'Edit');
  await field(page, 'Title').fill('Second thoughts');
  await press(page, 'Back');
  await press(page, 'Discard');
  await press(page, 'Edit');
  await expect(field(page, 'Title')).toHaveValue('Frozen lake');
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(shown(page, 'Your box is empty')).toBeVisible();
});

test('offline, the Table shows what it had under a banner and requests are off', async ({
  community,
  open,
}) => {
  await (await community.join('Camille')).addItem();
  const page = await open(await community.join('Noé'));
  await press(page, /Alpine lake/);
  await expect(shown(page, 'Request swap')).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByRole('button', { name: 'This needs a connection.' })).toBeDisabled();
  await press(page, 'Back');
  await expect(shown(page, 'Offline: showing what was last loaded')).toBeVisible();
  await expect(page.getByRole('button', { name: /Alpine lake/ })).toBeVisible();
});

test("a phone's photo is shrunk and set upright before it leaves the browser", async ({
  community,
  open,
}) => {
  const page = await open(await community.join('Camille'), 'items/new');
  await page.route('**/uploads', (route) => route.abort());
  const sideways = sharp(await jpeg({ width: 4000, height: 3000 })).withMetadata({
    orientation: 6,
  });
  await choosePhoto(page, 'Library', await sideways.toBuffer());
  const size = () =>
    page
      .locator('img[src^="blob:"]')
      .evaluate((image) => [image.naturalWidth, image.naturalHeight]);
  await expect.poll(size).toEqual([1200, 1600]);
});

test("an item's photos open full screen, one after the other", async ({ community, open }) => {
  const camille = await community.join('Camille');
  const photos = [await camille.upload(), await camille.upload()];
  const page = await open(camille, `items/${(await camille.addItem({ photos })).id}`);
  await press(page, 'Enlarge the photo');
  const imageOf = ({ url }) => page.getByRole('dialog').locator(`img[src$="${url}"]`);
  expect(await imageOf(photos[0]).boundingBox()).toMatchObject(page.viewportSize());
  await press(page, 'Next photo');
  await expect(shown(page, '2 of 2')).toBeVisible();
  await expect(imageOf(photos[1])).toBeInViewport({ ratio: 0.99 });
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a HEIC photo, which this browser cannot draw, shows once it is uploaded', async ({
  community,
  open,
}) => {
  const page = await open(await community.join('Camille'), 'items/new');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Library')]);
  const buffer = readFileSync('apps/server/src/features/photos/red-and-green-p3.heic');
  await chooser.setFiles({ name: 'IMG_1.HEIC', mimeType: 'application/octet-stream', buffer });
  const image = page.locator('img[src*="/photos/"]');
  await expect.poll(() => image.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);
});

test('a covered Table loads nothing more, and is found where it was left', async ({
  community,
  open,
}) => {
  const camille = await community.join('Camille');
  const photos = [await camille.upload()];
  for (let number = 1; number <= 70; number++)
    await camille.addItem({ photos, title: `No. ${number}.` });
  const page = await open(await community.join('Noé'), '', { serviceWorkers: 'block' });
  const cursors = [];
  page.on('request', (request) => request.url().includes('cursor=') && cursors.push(request.url()));
  await page.getByText('No. 70.').hover();
  await page.mouse.wheel(0, 800);
  const card = page.getByRole('button', { name: /No\. 62\./ });
  await expect(card).toBeInViewport({ ratio: 1 });
  const place = await card.boundingBox();

  await card.click();
  await expect(shown(page, 'Request swap')).toBeVisible();
  // Something that must not happen has no event to wait for.
  await page.waitForTimeout(1500);
  expect(await page.locator('img').count()).toBeLessThan(25);
  await press(page, 'Back');
  await expect.poll(() => card.boundingBox()).toEqual(place);
  await openTab(page, 'Box');
  await openTab(page, 'Table');
  await expect.poll(() => card.boundingBox()).toEqual(place);
  expect(cursors).toEqual([]);

  await card.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByText('No. 45.')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('a covered list may shrink', async ({ community, open }) => {
  const camille = await community.join('Camille');
  await camille.addItem({ title: 'Night train', status: 'kept' });
  await camille.addItem();
  const page = await open(camille, 'box');
  await press(page, /Night train/);
  await press(page, 'Edit');
  await page.getByRole('switch', { name: 'Available to swap' }).click();
  await Promise.all([page.waitForResponse(/items\/counts/), press(page, 'Save')]);
  await press(page, 'Back');
  await expect(shown(page, 'Swappable · 2')).toBeVisible();
});
