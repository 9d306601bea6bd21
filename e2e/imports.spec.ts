import { readFileSync } from 'node:fs';
import { itemsApi } from '@puzzle-swap/domain/items';
import { swapBetween } from '../apps/server/src/testing/community.ts';
import { field, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

const HEIC = 'apps/server/src/features/photos/red-and-green-p3.heic';

const boxOf = async (member) => (await member.call(itemsApi.box)).items;

async function chooseFile(page, button, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

test('a file is corrected and imported, a draft is finished and found, and the rest undone', async ({
  community,
  open,
}) => {
  const camille = await community.join('Camille');
  const page = await open(camille, 'box');
  await press(page, 'Import');
  const sheet =
    'Mes puzzles\nBoîte;Marque;Pièces\nCœur de Lyon;Educa;1 000\n;Educa;500\nDunes;Trefl;?5';
  await chooseFile(page, 'Choose a file', 'shelf.csv', sheet);
  await expect(shown(page, 'Choose the column that holds the title.')).toBeVisible();
  await press(page, /^Boîte/);
  await page.getByRole('radio', { name: 'Title' }).click();
  await expect(shown(page, 'It has no title.')).toBeVisible();
  await expect(shown(page, 'Piece count: “?5” was not understood.')).toBeVisible();
  await press(page, 'Add 2 items to my box');
  await press(page, 'Open my box');

  await press(page, /Finish 2 drafts/);
  await chooseFile(page, 'Library', 'IMG_0001.HEIC', readFileSync(HEIC));
  await page.getByRole('radio', { name: 'Like new' }).click();
  await page.getByRole('switch', { name: 'Available to swap' }).click();
  await press(page, 'Save and next');
  await expect.poll(async () => (await boxOf(camille))[0].status).toBe('swappable');
  const seeker = await open(await community.join('Noé'));
  await field(seeker, 'Search').fill('coeur edu');
  await expect(shown(seeker, 'Cœur de Lyon')).toBeVisible();

  await page.goto('import');
  await press(page, 'Undo');
  await press(page, 'Remove the drafts');
  await expect(shown(page, '1 draft removed')).toBeVisible();
  expect(await boxOf(camille)).toMatchObject([{ title: 'Cœur de Lyon' }]);
});

test('a refused file says why, in French', async ({ community, open }) => {
  const page = await open(await community.join('Camille', { language: 'fr' }), 'import');
  await chooseFile(page, 'Choisir un fichier', 'a.csv', 'Titre;Pièces\nLac;500\n"Big Ben;500');
  await expect(page.getByRole('alert')).toContainText('Un guillemet est mal placé à la ligne 3.');
});

/** Stands in for the camera with a picture of an EAN-8. */
function filmBarcode(digits) {
  const LEFT = [13, 25, 19, 61, 35, 49, 47, 59, 55, 11];
  const half = (part, mask) =>
    [...part].map((digit) => (LEFT[digit] ^ mask).toString(2).padStart(7, '0')).join('');
  const bars = `101${half(digits.slice(0, 4), 0)}01010${half(digits.slice(4), 127)}101`;
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const pen = canvas.getContext('2d');
    setInterval(() => {
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, 640, 480);
      pen.fillStyle = 'black';
      for (const [at, bar] of [...bars].entries())
        if (bar === '1') pen.fillRect(120 + at * 6, 120, 6, 240);
    }, 100);
    return canvas.captureStream();
  };
}

test('the camera reads a barcode with nothing fetched from elsewhere', async ({
  community,
  open,
}) => {
  const barcode = '96385074';
  await (await community.join('Noé')).addItem({ title: 'Tuscan hills', barcode });
  const page = await open(await community.join('Camille'), 'items/new');
  const elsewhere = [];
  await page.route(
    (url) => url.origin !== community.url,
    (route) => {
      elsewhere.push(route.request().url());
      return route.abort();
    },
  );
  await page.evaluate(filmBarcode, barcode);
  await press(page, 'Scan');
  await press(page, 'Scan with the camera');
  await press(page, 'Use these details');
  await expect(field(page, 'Title')).toHaveValue('Tuscan hills');
  expect(elsewhere).toEqual([]);
});

test('what was received goes into the box in one tap', async ({ community, open }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const { swap } = await swapBetween(camille, noe, 'completed');
  const page = await open(noe, `swaps/${swap.id}`);
  await press(page, 'Add to my box');
  await expect(page.getByRole('button', { name: 'Add to my box' })).toHaveCount(0);
  const [copy] = await boxOf(noe);
  await page.goto(`items/${copy.id}`);
  await expect(shown(page, '2 homes so far · found complete once')).toBeVisible();
});
