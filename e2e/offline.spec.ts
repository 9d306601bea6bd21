import { chatApi } from '@puzzle-swap/domain/chat';
import { DAY, MINUTE } from '@puzzle-swap/domain/core';
import { importsApi } from '@puzzle-swap/domain/imports';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { swapBetween } from '../apps/server/src/testing/community.ts';
import { PASSWORD } from '../apps/server/src/testing/member.ts';
import { setOffline } from './support/network.ts';
import { untilInstalled } from './support/service-worker.ts';
import { choosePhoto, field, onDevice, openTab, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

const BANNER = 'Offline: showing what was last loaded';

/** Camille has asked Noé for an item, so the two have a thread. */
async function pair(community) {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const { swap } = await swapBetween(noe, camille);
  const params = { id: swap.id };
  return {
    camille,
    noe,
    swap,
    thread: `swaps/${swap.id}`,
    reply: (body, photo?) => noe.call(chatApi.send, { params, body: { body, photo } }),
    said: async () =>
      (await noe.call(chatApi.messages, { params, query: {} })).items
        .filter(({ kind }) => kind !== 'system')
        .map(({ body }) => body),
  };
}

const photosOnDevice = (page) =>
  page.evaluate(async () => (await (await caches.open('photos')).keys()).length);
const titlesOf = async (member) =>
  (await member.call(itemsApi.box)).items.map(({ title }) => title);

async function openInstalled(open, member, path = '') {
  const page = await open(member, path);
  await untilInstalled(page);
  await page.reload();
  return page;
}

async function goOffline(page, ...stored) {
  for (const text of stored) await expect.poll(() => onDevice(page)).toContain(text);
  await setOffline(page, true);
  await expect(shown(page, BANNER)).toBeVisible();
}

async function say(page, text) {
  await field(page, 'Message').fill(text);
  await press(page, 'Send');
  await expect(field(page, 'Message')).toHaveValue('');
}

async function expectPhoto(page, source) {
  const image = page.locator(`img[src*="${source}"]`).filter({ visible: true }).first();
  await expect.poll(() => image.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);
}

async function fillItem(page, title) {
  await choosePhoto(page, 'Library');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await field(page, 'Title').fill(title);
  await field(page, 'Piece count').fill('500');
  await page.getByRole('radio', { name: 'Like new' }).click();
}

async function signIn(page, { email }) {
  await press(page, 'Sign in');
  await field(page, 'E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Box' })).toBeVisible();
}

test.describe('on a bad connection', { tag: '@offline' }, () => {
  test('after a reload offline, the Table, the Box and a thread can be read with their photos', async ({
    community,
    open,
  }) => {
    const { camille, swap, thread, reply, noe } = await pair(community);
    const kept = await camille.addItem({ title: 'Night train', description: 'Poster included' });
    const photo = await noe.upload();
    await reply('Here it is', photo);
    const page = await openInstalled(open, camille);
    const cover = swap.requestedItems[0].photo.publicId;
    await expectPhoto(page, cover);
    await openTab(page, 'Box');
    await expectPhoto(page, kept.photos[0].publicId);
    await expect.poll(() => onDevice(page)).toContain('Night train');
    await page.goto(thread);
    await expectPhoto(page, photo.publicId);
    await goOffline(page, '"body\\":\\"Here it is', `/swaps/:id/messages`);

    await page.reload();
    await expect(shown(page, 'Here it is')).toBeVisible();
    await expectPhoto(page, photo.publicId);
    await expect(page.getByRole('button', { name: 'Propose change' })).toBeDisabled();
    await expect(shown(page, 'This needs a connection.')).toBeVisible();
    await page.goto('');
    await expect(shown(page, BANNER)).toBeVisible();
    await expectPhoto(page, cover);
    await press(page, /Alpine lake/);
    await expect(page.getByRole('heading', { name: 'Alpine lake' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'This needs a connection.' })).toBeDisabled();
    await press(page, 'Back');
    await openTab(page, 'Box');
    await field(page, 'Search').fill('nig');
    await expect(page.getByRole('button', { name: /Corner bakery/ })).toHaveCount(0);
    // Never opened while online: its details come with the Box, and its photo from the list.
    await press(page, /Night train/);
    await expect(shown(page, 'Poster included')).toBeVisible();
    await expectPhoto(page, kept.photos[0].publicId);
  });

  test('a return visit paints the Table before any reply, from a cache that stays bounded', async ({
    community,
    open,
  }) => {
    await (await community.join('Noé')).addItem();
    const camille = await community.join('Camille');
    const rows = Array.from({ length: 2000 }, (_, number) => `Puzzle ${number},500`);
    const file = new Blob([['Title,Pieces', ...rows].join('\n')]);
    const { id } = await camille.call(importsApi.upload, { file });
    await camille.call(importsApi.confirm, { params: { id }, body: {} });
    const page = await open(camille, '', { serviceWorkers: 'block' });
    await expect(shown(page, 'Alpine lake')).toBeVisible();
    await openTab(page, 'Box');
    await press(page, 'More actions');
    await press(page, /Select items/);
    await press(page, 'Select all');
    await expect(shown(page, '2,000 selected')).toBeVisible();
    const storedItems = async () => (await onDevice(page)).match(/Puzzle \d/g)?.length ?? 0;
    await expect.poll(storedItems).toBeGreaterThan(300);
    expect(await storedItems()).toBeLessThan(600);

    await page.route(
      ({ pathname }) => !pathname.startsWith('/app/'),
      () => undefined,
    );
    await page.goto('');
    await expect(shown(page, 'Alpine lake')).toBeVisible();
  });

  test('three messages and an edit wait through a reload, then each arrives once and in order', async ({
    community,
    open,
  }) => {
    const { camille, thread, said } = await pair(community);
    const item = await camille.addItem({ title: 'Night train' });
    const page = await openInstalled(open, camille, thread);
    await goOffline(page, 'Night train', '/swaps/:id/messages');
    for (const text of ['One', 'Two', 'Two']) await say(page, text);
    await field(page, 'Message').fill('Not finished\nyet');
    await page.goto(`items/${item.id}/edit`);
    await field(page, 'Title').fill('Day train');
    await press(page, 'Save');
    await expect(field(page, 'Title')).toHaveCount(0);

    await page.goto('box');
    await expect(page.getByRole('button', { name: /Day train.*back online/ })).toBeVisible();
    await page.goto(thread);
    await expect(page.getByText(/^(One|Two)$/)).toHaveCount(3);
    await expect(shown(page, 'Sends when you are back online')).toBeVisible();
    await expect(field(page, 'Message')).toHaveValue('Not finished\nyet');
    expect(await said()).toEqual([]);

    await setOffline(page, false);
    await expect.poll(() => onDevice(page)).not.toContain('/outbox/');
    expect(await said()).toEqual(['One', 'Two', 'Two']);
    expect(await titlesOf(camille)).toEqual(['Day train', 'Corner bakery']);
    await expect(page.getByText(/^(One|Two)$/)).toHaveCount(3);
    await expect(page.getByText(/Sends when|Sending/)).toHaveCount(0);
  });

  test('a new item and a chat photo wait on the device, photos included', async ({
    community,
    open,
  }) => {
    const { camille, thread, said } = await pair(community);
    const page = await openInstalled(open, camille, thread);
    await goOffline(page, '/me/items/counts', '/swaps/:id/messages');
    await choosePhoto(page, 'Add a photo');
    await press(page, 'Send');
    await expect(shown(page, 'Sends when you are back online')).toBeVisible();
    await page.goto('items/new');
    await fillItem(page, 'Night train');
    await page.reload();
    await expectPhoto(page, 'blob:');
    await press(page, 'Save');
    await expect(field(page, 'Title')).toHaveCount(0);
    await page.goto('box');
    await expect(shown(page, 'Not saved yet · 1')).toBeVisible();
    await expectPhoto(page, 'blob:');

    await setOffline(page, false);
    await expect(shown(page, 'Swappable · 2')).toBeVisible();
    expect(await titlesOf(camille)).toEqual(['Night train', 'Corner bakery']);
    await expect.poll(said).toEqual(['']);
  });

  test('a reply lost after the server committed makes no duplicate', async ({
    community,
    open,
  }) => {
    const { camille, thread, said } = await pair(community);
    const page = await open(camille, thread, { serviceWorkers: 'block' });
    let isLosing = true;
    await page.route(/\/(messages|items)$/, async (route) => {
      if (!isLosing || route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      await route.abort();
    });
    await say(page, 'Only once');
    await expect.poll(said).toEqual(['Only once']);
    await expect(page.getByText('Sending…')).toHaveCount(0);
    await expect(page.getByText('Only once')).toHaveCount(1);
    await page.goto('items/new');
    await fillItem(page, 'Night train');
    await press(page, 'Save');
    await expect.poll(() => titlesOf(camille)).toContain('Night train');

    await page.goto('box');
    expect((await onDevice(page)).match(/\/outbox\//g)).toHaveLength(2);
    isLosing = false;
    await expect.poll(() => onDevice(page), { timeout: 20_000 }).not.toContain('/outbox/');
    expect(await said()).toEqual(['Only once']);
    expect(await titlesOf(camille)).toEqual(['Night train', 'Corner bakery']);
    await expect(page.getByText('Night train')).toHaveCount(1);
  });

  test('a refused edit keeps its content, and can be retried, edited or discarded', async ({
    community,
    open,
  }) => {
    const camille = await community.join('Camille');
    const items = [await camille.addItem(), await camille.addItem({ title: 'Night train' })];
    const page = await openInstalled(open, camille, 'box');
    await goOffline(page, 'Night train');
    await page.getByRole('switch', { name: /Alpine lake/ }).click();
    await press(page, /Night train/);
    await press(page, 'Edit');
    await field(page, 'Description').fill('Poster included');
    await press(page, 'Save');
    for (const { id } of items) await camille.call(itemsApi.remove, { params: { id } });
    await setOffline(page, false);
    await expect(shown(page, 'could not be saved')).toBeVisible();
    await expect.poll(async () => (await onDevice(page)).match(/refusal/g)?.length).toBe(2);

    await page.goto('box');
    await expect(shown(page, 'Not saved yet · 2')).toBeVisible();
    await page.getByRole('button', { name: 'Discard' }).last().click();
    await press(page.getByRole('dialog'), 'Discard');
    await expect(shown(page, 'Not saved yet · 1')).toBeVisible();
    await Promise.all([page.waitForResponse(/items\/it_/), press(page, 'Retry')]);
    await expect(shown(page, 'This is no longer here.')).toBeVisible();
    await press(page, 'Edit');
    await expect(field(page, 'Description')).toHaveValue('Poster included');
    await press(page, 'Save');
    await expect(shown(page, 'Swappable · 1')).toBeVisible();
    expect(await titlesOf(camille)).toEqual(['Night train']);
    await expect(page.getByText('Not saved yet')).toHaveCount(0);
  });

  test('a refused message does not hold up the next, and can be edited', async ({
    community,
    open,
  }) => {
    const { camille, thread, said } = await pair(community);
    const page = await open(camille, thread, { serviceWorkers: 'block' });
    const refusal = { status: 409, json: { code: 'thread_closed', message: '' } };
    await page.route('**/messages', (route) =>
      route.request().postData()?.includes('Frist') ? route.fulfill(refusal) : route.continue(),
    );
    await say(page, 'Frist');
    await say(page, 'Second');
    await expect.poll(said).toEqual(['Second']);
    await page.reload();
    await expect(shown(page, 'This conversation is closed.')).toBeVisible();
    await press(page, 'Edit');
    await field(page.getByRole('dialog'), 'Message').fill('First');
    await press(page.getByRole('dialog'), 'Send');
    await expect.poll(said).toEqual(['Second', 'First']);
    await expect(page.getByText('Frist')).toHaveCount(0);
  });

  test('when the server stops answering, the thread goes offline, then catches up without a gap', async ({
    community,
    open,
  }) => {
    const { camille, thread, reply, said } = await pair(community);
    const page = await open(camille, 'box', { serviceWorkers: 'block' });
    let [isDown, sockets] = [false, []];
    await page.route('**/*', (route) => (isDown ? route.abort() : route.continue()));
    await page.routeWebSocket(/stream/, (socket) =>
      isDown ? socket.close() : sockets.push(socket, socket.connectToServer()),
    );
    await page.goto(thread);
    await reply('Line 0');
    await expect(shown(page, 'Line 0')).toBeVisible();
    isDown = true;
    await Promise.all(sockets.map((socket) => socket.close()));
    await say(page, 'Anyone there?');
    await expect(shown(page, BANNER)).toBeVisible();
    // More than one page of them.
    for (let line = 1; line <= 50; line++) await reply(`Line ${line}`);
    isDown = false;
    await expect(shown(page, 'Line 50')).toBeVisible();
    await expect.poll(async () => (await said()).at(-1)).toBe('Anyone there?');

    const seen = new Set();
    await page.getByText('Line 50').hover();
    await expect(async () => {
      const lines = await page.getByText(/^Line \d+$/).allTextContents();
      for (const line of lines) seen.add(line);
      await page.mouse.wheel(0, -400);
      expect(seen.size).toBe(51);
      expect(new Set(lines).size).toBe(lines.length);
    }).toPass({ intervals: [150], timeout: 20_000 });
  });

  test('signing out warns of what is unsent, and the next account sees nothing of it', async ({
    community,
    open,
  }) => {
    const { camille, thread, said } = await pair(community);
    await camille.addItem({ title: 'Family heirloom', status: 'kept' });
    const ines = await community.join('Inès', { geohash5: 'gcpvj' });
    const page = await openInstalled(open, camille, 'items/new');
    await fillItem(page, 'Secret draft');
    await page.goto(thread);
    await expect.poll(() => photosOnDevice(page)).toBeGreaterThan(0);
    await goOffline(page, 'Family heirloom');
    await say(page, 'Never sent');
    await page.goto('profile');
    await press(page, /Sign out/);
    await expect(shown(page, '1 message or change has not been sent')).toBeVisible();
    await press(page, 'Sign out anyway');
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

    await setOffline(page, false);
    await expect.poll(() => page.context().cookies()).toEqual([]);
    expect(await photosOnDevice(page)).toBe(0);
    await signIn(page, ines);
    await openTab(page, 'Box');
    await expect(shown(page, 'Your box is empty')).toBeVisible();
    await press(page, 'Add an item');
    await expect(field(page, 'Title')).toHaveValue('');
    expect(await onDevice(page)).not.toContain(camille.id);
    expect(await said()).toEqual([]);
  });

  test('what waits outlives an expired sign-in, and goes out for its author only', async ({
    community,
    open,
  }) => {
    const camille = await community.join('Camille');
    const ines = await community.join('Inès');
    const page = await openInstalled(open, camille, 'items/new');
    await goOffline(page);
    await fillItem(page, 'Night train');
    await press(page, 'Save');
    await expect(field(page, 'Title')).toHaveCount(0);
    await page.goto('');
    community.advance(91 * DAY);
    await setOffline(page, false);

    await signIn(page, ines);
    await openTab(page, 'Box');
    await expect(shown(page, 'Your box is empty')).toBeVisible();
    await openTab(page, 'Profile');
    await press(page, /Sign out/);
    await signIn(page, camille);
    await expect.poll(() => titlesOf(camille)).toEqual(['Night train']);
    expect(await titlesOf(ines)).toEqual([]);
  });

  test('two tabs refreshing at once stay signed in, share one queue, and sign out together', async ({
    community,
    open,
  }) => {
    const { camille, thread, said } = await pair(community);
    const first = await openInstalled(open, camille, thread);
    const tabs = [first, await first.context().newPage()];
    await tabs[1].goto(thread);
    for (let round = 0; round < 2; round++) {
      community.advance(16 * MINUTE);
      const refreshed = tabs.map((tab) => tab.waitForResponse('**/auth/refresh'));
      await Promise.all(tabs.map((tab) => tab.reload()));
      for (const reply of await Promise.all(refreshed)) expect(reply.status()).toBe(200);
      for (const tab of tabs) await expect(field(tab, 'Message')).toBeVisible();
    }
    await goOffline(first);
    await say(tabs[0], 'From one');
    await say(tabs[1], 'From two');
    await setOffline(first, false);
    await expect.poll(() => onDevice(first)).not.toContain('/outbox/');
    expect((await said()).sort()).toEqual(['From one', 'From two']);

    await first.goto('profile');
    await press(first, /Sign out/);
    await expect(tabs[1].getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test("the first release's draft and filters still open, and the member is refreshed", async ({
    community,
    open,
  }) => {
    const camille = await community.join('Camille');
    const page = await open(camille, '/health');
    const draft = {
      photos: [await camille.upload()],
      title: 'Night train',
      category: 'puzzle',
      pieceCount: '500',
      condition: 'like_new',
      missingNote: '',
      description: '',
      status: 'swappable',
    };
    const stored = { draft, filters: { scope: 'world', category: ['puzzle'], condition: [] } };
    await page.evaluate(
      ([id, values]) => {
        for (const name in values) localStorage[`${id}/${name}`] = JSON.stringify(values[name]);
      },
      [camille.id, stored],
    );
    await page.goto('');
    await expect(shown(page, 'Filters · 1')).toBeVisible();
    await page.goto('items/new');
    await press(page, 'Save');
    await expect.poll(() => titlesOf(camille)).toEqual(['Night train']);

    await camille.call(membersApi.updateMe, { body: { language: 'fr' } });
    await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
    await expect(shown(page, 'La table')).toBeVisible();
  });
});
