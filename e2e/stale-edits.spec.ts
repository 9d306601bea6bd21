import { errors, MINUTE } from '@puzzle-swap/domain/core';
import { itemsApi } from '@puzzle-swap/domain/items';
import { setOffline } from './support/network.ts';
import { choosePhoto, field, onDevice, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

const SERVER_ERROR = { status: 500, json: errors.server_error().toJSON() };
const DIRECT = { serviceWorkers: 'block' };

const stored = (member, { id }) => member.call(itemsApi.get, { params: { id } });
const editElsewhere = (member, { id }, body) =>
  member.call(itemsApi.update, { params: { id }, body });

/** Answers the item's next saves in turn: with a reply, or with a lost connection given null. */
function answerSaves(page, answers) {
  return page.context().route('**/items/it_*', (route) => {
    if (route.request().method() !== 'PATCH' || answers.length === 0) return route.continue();
    const answer = answers.shift();
    return answer ? route.fulfill(answer) : route.abort();
  });
}

async function edit(page, { id }, values) {
  await page.goto(`items/${id}/edit`);
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await press(page, 'Save');
}

async function editAndBeRefused(page, item, values) {
  await answerSaves(page, [{ status: 403, json: errors.forbidden().toJSON() }]);
  await edit(page, item, values);
  await expect.poll(() => onDevice(page)).toContain('refusal');
}

test.describe('edits that cross', { tag: '@offline' }, () => {
  test('the editor takes in a newer state of its item, but not over what was typed', async ({
    community,
    open,
  }) => {
    const camille = await community.join('Camille');
    const item = await camille.addItem();
    const page = await open(camille, `items/${item.id}/edit`, DIRECT);
    await field(page, 'Title').fill('Typed here');
    await setOffline(page, true);
    await editElsewhere(camille, item, { title: 'Typed there', description: 'With its poster' });
    await setOffline(page, false);
    await expect(field(page, 'Description')).toHaveValue('With its poster');
    await press(page, 'Save');
    await expect
      .poll(() => stored(camille, item))
      .toMatchObject({ title: 'Typed here', description: 'With its poster' });
  });

  test('replacing a photo offline keeps one that another device has added', async ({
    community,
    open,
  }) => {
    const camille = await community.join('Camille');
    const item = await camille.addItem();
    const page = await open(camille, `items/${item.id}/edit`, DIRECT);
    await expect(field(page, 'Title')).toHaveValue(item.title);
    await setOffline(page, true);
    await press(page, 'Remove photo');
    await choosePhoto(page, 'Library');
    await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
    await press(page, 'Save');
    await expect.poll(() => onDevice(page)).toContain('/outbox/');
    const [removed, added] = [item.photos[0], await camille.upload()];
    await editElsewhere(camille, item, { photos: [removed, added] });

    await setOffline(page, false);
    await expect.poll(() => onDevice(page)).not.toContain('/outbox/');
    const ids = (await stored(camille, item)).photos.map(({ publicId }) => publicId);
    expect(ids).toEqual([expect.not.stringMatching(removed.publicId), added.publicId]);
  });

  test('Retry on a refused edit does not undo a later one', async ({ community, open }) => {
    const camille = await community.join('Camille');
    const item = await camille.addItem();
    const page = await open(camille, 'box', DIRECT);
    await editAndBeRefused(page, item, { Title: 'First try', Description: 'With its poster' });
    await edit(page, item, { Title: 'Second try' });
    await expect.poll(() => onDevice(page)).not.toContain('First try');
    await page.goto('box');
    await press(page, 'Retry');
    await expect
      .poll(() => stored(camille, item))
      .toMatchObject({ title: 'Second try', description: 'With its poster' });
  });

  test('what one tab has discarded, another cannot retry', async ({ community, open }) => {
    const camille = await community.join('Camille');
    const item = await camille.addItem();
    const first = await open(camille, 'box', DIRECT);
    await editAndBeRefused(first, item, { Title: 'Thought better of' });
    const second = await first.context().newPage();
    for (const tab of [first, second]) {
      await tab.goto('box');
      await expect(shown(tab, 'Not saved yet')).toBeVisible();
    }
    await press(first, 'Discard');
    await press(first.getByRole('dialog'), 'Discard');
    await expect.poll(() => onDevice(first)).not.toContain('/outbox/');
    await expect.poll(() => onDevice(second)).not.toContain('/outbox/');
    await press(second, 'Retry');
    await expect(second.getByText('Not saved yet')).toHaveCount(0);
    expect((await stored(camille, item)).title).toBe(item.title);
  });

  test('lost connections do not use up the tries that follow a server error', async ({
    community,
    open,
  }) => {
    const camille = await community.join('Camille');
    const item = await camille.addItem();
    const page = await open(camille, 'box', DIRECT);
    await answerSaves(page, [null, null, SERVER_ERROR]);
    await edit(page, item, { Title: 'Night train' });
    await expect
      .poll(() => stored(camille, item), { timeout: MINUTE / 2 })
      .toMatchObject({ title: 'Night train' });
  });

  test('a read that hangs is given up, and the app goes offline', async ({ community, open }) => {
    const camille = await community.join('Camille');
    const page = await open(camille, 'box', DIRECT);
    await expect(page.getByRole('button', { name: 'Add an item' })).toBeVisible();
    await page.route('**/health', (route) => route.abort());
    await page.route('**/matches*', () => {});
    await page.getByRole('tab', { name: 'Wishes' }).click();
    await expect(shown(page, /^Offline/)).toBeVisible({ timeout: 0.75 * MINUTE });
  });
});
