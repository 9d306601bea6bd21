import { field, press } from './support/steps.ts';
import { expect, test } from './support/test.ts';

async function tabTo(page, control) {
  await control.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    await page.keyboard.press('Tab');
    if (await control.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
}

test('Space works radios and switches, once a press', async ({ community, open }) => {
  const page = await open(await community.join('Camille'), 'items/new');
  const radio = page.getByRole('radio', { name: 'Like new' });
  await tabTo(page, radio);
  await page.keyboard.press('Space');
  await expect(radio).toBeChecked();

  const toggle = page.getByRole('switch', { name: 'Available to swap' });
  await tabTo(page, toggle);
  await expect(toggle).toBeChecked();
  await page.keyboard.press('Space');
  await expect(toggle).not.toBeChecked();
  await page.keyboard.press('Enter');
  await expect(toggle).toBeChecked();
});

test('a sheet is worked by keyboard, and gives the focus back', async ({ community, open }) => {
  const page = await open(await community.join('Camille'));
  const opener = page.getByRole('button', { name: 'Filters' });
  await tabTo(page, opener);
  await page.keyboard.press('Enter');
  const checkbox = page.getByRole('dialog').getByRole('checkbox', { name: 'Board game' });
  await tabTo(page, checkbox);
  await page.keyboard.press('Space');
  await expect(checkbox).toBeChecked();
  await tabTo(page, page.getByRole('button', { name: 'Show results' }));
  await page.keyboard.press('Space');
  await expect(page.getByRole('button', { name: 'Filters · 1' })).toBeFocused();
});

test('Escape asks before dropping what was typed in a sheet', async ({ community, open }) => {
  const page = await open(await community.join('Camille'), 'wishes');
  await press(page, 'Add a wish');
  await page.getByRole('dialog').waitFor();
  await field(page, 'Words').fill('lighthouse');
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await expect(field(page, 'Words')).toHaveValue('lighthouse');
  await press(page, 'Close');
  await press(page, 'Discard');
  await expect(field(page, 'Words')).toHaveCount(0);
});
