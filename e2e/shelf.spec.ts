import { itemsApi } from '@puzzle-swap/domain/items';
import { choosePhoto, field, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

const BARCODE = '4005556170883';

const choose = (page, role, name) => page.getByRole(role, { name, exact: true }).click();
const boxOf = async (member) => (await member.call(itemsApi.box)).items;
const cards = (page, name) => page.getByRole('button', { name });

test('the Table is searched as one types, and filtered by details and country', async ({
  community,
  open,
}) => {
  const [camille, ada] = [
    await community.join('Camille', { geohash5: 'u09tv' }),
    await community.join('Ada', { geohash5: 'gcpvj' }),
  ];
  await camille.addItem({ title: 'Cœur d’été', brand: 'Djeco', smokeFree: true, delivery: 'both' });
  await camille.addItem({ title: 'Winter market', brand: 'Djeco' });
  await ada.addItem({ title: 'Summer heart', brand: 'Gibsons', smokeFree: true, delivery: 'post' });
  const page = await open(await community.join('Noé'));
  const all = cards(page, /Cœur|Winter|Summer/);
  await field(page, 'Search').pressSequentially('coeur ete');
  await press(page, 'Search everywhere');
  await expect(all).toHaveText([/Cœur/]);
  await field(page, 'Search').fill('gibs');
  await expect(all).toHaveText([/Summer/]);
  await field(page, 'Search').fill('zebra');
  await expect(shown(page, 'Nothing matches “zebra”')).toBeVisible();
  await press(page, 'Clear the search');
  await expect(all).toHaveCount(3);

  await press(page, 'Filters');
  await choose(page, 'radio', 'My country');
  await choose(page, 'checkbox', 'Smoke-free home');
  await choose(page, 'checkbox', 'Will post');
  await press(page, 'Show results');
  await page.reload();
  await expect(shown(page, 'Filters · 3')).toBeVisible();
  await expect(all).toHaveText([/Cœur/]);
});

test("Save and add another keeps the habits, and never shows the last item's photo", async ({
  community,
  open,
}) => {
  const camille = await community.join('Camille');
  const page = await open(camille, 'box', { serviceWorkers: 'block' });
  // The first upload ends only once the second form is open.
  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route('**/uploads', (route) => released.then(() => route.continue()));
  await press(page, 'Add an item');
  await choosePhoto(page, 'Library');
  await field(page, 'Title').fill('Island traders');
  await choose(page, 'radio', 'Board game');
  await choose(page, 'radio', 'Like new');
  await press(page, 'Add more details');
  await field(page, 'Brand').fill('Kosmos');
  await choose(page, 'radio', 'French');
  await choose(page, 'switch', 'Pet-free home');
  await press(page, 'Save and add another');

  await expect(field(page, 'Title')).toHaveValue('');
  release();
  await expect
    .poll(() => boxOf(camille))
    .toMatchObject([
      { title: 'Island traders', brand: 'Kosmos', gameLanguage: 'fr', petFree: true },
    ]);
  await expect(page.getByRole('radio', { name: 'Board game' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Pet-free home' })).toBeChecked();
  await expect(field(page, 'Brand')).toHaveValue('');
  await expect(cards(page, 'Remove photo')).toHaveCount(0);
  await page.reload();
  await field(page, 'Title').fill('Harbour lights');
  await expect(cards(page, 'Remove photo')).toHaveCount(0);
  await choose(page, 'radio', 'Board game');
  await choose(page, 'radio', 'Like new');
  await choosePhoto(page, 'Library');
  await press(page, 'Save');
  await expect(shown(page, 'Swappable · 2')).toBeVisible();
  const photos = (await boxOf(camille)).flatMap((item) => item.photos);
  expect(new Set(photos.map(({ publicId }) => publicId)).size).toBe(2);
});

test('a code fills the editor, and warns of a copy already in the box', async ({
  community,
  open,
}) => {
  const product = { title: 'Tuscan hills', brand: 'Ravensburger', barcode: BARCODE };
  await (await community.join('Noé')).addItem({ ...product, pieceCount: 1500 });
  const camille = await community.join('Camille');
  await camille.addItem({ title: 'My Tuscany', barcode: BARCODE, status: 'kept' });
  const page = await open(camille, 'items/new');
  await press(page, 'Scan');
  await page.getByRole('dialog').getByRole('textbox').fill(BARCODE);
  await page.keyboard.press('Enter');
  await expect(shown(page, /already in your box/i)).toBeVisible();
  await press(page, /^Use/);
  await expect(field(page, 'Title')).toHaveValue('Tuscan hills');
  await expect(field(page, 'Piece count')).toHaveValue('1500');
  await expect(field(page, 'Brand')).toHaveValue('Ravensburger');
  await expect(field(page, 'Barcode')).toHaveValue(BARCODE);
});

test('an imported draft is finished, and another member finds it by search', async ({
  community,
  open,
}) => {
  const camille = await community.join('Camille');
  const page = await open(camille, 'box');
  await press(page, 'Import');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, /^Choose/)]);
  const buffer = Buffer.from('Titre;Pièces\nÉté à Lyon;1000\nÉté à Nice;500\nÉté à Metz;750\n');
  await chooser.setFiles({ name: 'puzzles.csv', mimeType: 'text/csv', buffer });
  await press(page, /^(Add|Import) 3/);
  await expect.poll(() => boxOf(camille)).toHaveLength(3);

  await page.goto('box');
  await press(page, /Finish 3 drafts/);
  await press(page, 'Skip');
  await expect(shown(page, '2 drafts to go')).toBeVisible();
  const title = await page.getByRole('heading', { name: /^Été/ }).textContent();
  await press(page, 'Save and next');
  await expect(shown(page, 'Add at least one photo.')).toBeVisible();
  await choosePhoto(page, 'Library');
  await choose(page, 'radio', 'Like new');
  await choose(page, 'switch', 'Available to swap');
  await press(page, 'Save and next');
  await expect(shown(page, 'Last draft')).toBeVisible();
  await expect(cards(page, 'Remove photo')).toHaveCount(0);
  await press(page, 'Skip');
  await press(page, 'Back to my box');
  await expect(shown(page, 'Finish 2 drafts')).toBeVisible();

  const seeker = await open(await community.join('Noé'));
  await field(seeker, 'Search').fill('ete');
  await expect(cards(seeker, /Été/)).toHaveText([new RegExp(title)]);
});

test('the Box is searched and exported, and many items are marked or deleted at once', async ({
  community,
  open,
}) => {
  const camille = await community.join('Camille');
  const photos = [await camille.upload()];
  await camille.addItem({ photos, title: 'Night train' });
  // More than one page of the Box, and more than one call can take.
  for (let number = 1; number <= 105; number++) {
    await camille.addItem({ photos, title: `Lighthouse ${number}`, status: 'kept' });
  }
  const page = await open(camille, 'box');
  await expect(field(page, 'Search')).toHaveAttribute('placeholder', 'Search 106 items');
  await press(page, 'More actions');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, /^Export/)]);
  expect(download.suggestedFilename()).toMatch(/\.csv$/);
  await press(page, /Select items/);
  await choose(page, 'checkbox', 'Lighthouse 105');
  await choose(page, 'checkbox', 'Lighthouse 104');
  await press(page, 'Offer');
  await expect(shown(page, 'Swappable · 3')).toBeVisible();

  await field(page, 'Search').fill('light');
  await expect(shown(page, 'Swappable · 2')).toBeVisible();
  await press(page, 'More actions');
  await press(page, /Select items/);
  await press(page, 'Select all');
  await expect(shown(page, '105 selected')).toBeVisible();
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(shown(page, '105 items deleted.')).toBeVisible();
  expect(await boxOf(camille)).toMatchObject([{ title: 'Night train' }]);
});
