import { DAY } from '@puzzle-swap/domain/core';
import { importsApi } from '@puzzle-swap/domain/imports';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { notificationsApi } from '@puzzle-swap/domain/notifications';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { looseWishOf, wishesApi } from '@puzzle-swap/domain/wishes';
import { expect } from 'vitest';
import { asFile } from '../../testing/pictures.ts';
import { refusal, test } from '../../testing/test.ts';

const LONDON = { geohash5: 'gcpvj' };

async function wishesOf(community, member) {
  await community.context.settle();
  return (await member.call(wishesApi.list)).items;
}

async function alertsOf(community, member) {
  await community.context.settle();
  return (await member.call(swapsApi.badges)).notifications.map(({ values }) => values.title);
}

test('a wish finds what the same search finds, whether made before or after the listings', async ({
  community,
}) => {
  const [early, late, near, far] = [
    await community.join(),
    await community.join(),
    await community.join('Near', { geohash5: 'u05g2' }),
    await community.join('Far', LONDON),
  ];
  const searches = [
    { q: 'ravensburger', minPieces: 1000, scope: 'near' },
    { q: 'ete coeur' },
    { q: 'anticonstitutionnel', scope: 'country' },
    { brand: 'raven' },
    { setNumber: '10270' },
    { barcode: '4005556170883' },
    { category: ['brick_set'] },
    { category: ['puzzle', 'board_game'], condition: ['like_new'] },
  ];
  for (const search of searches) await early.wish(looseWishOf(search));
  for (const owner of [near, far]) {
    const photos = [await owner.upload()];
    await owner.addItem({
      photos,
      title: 'Cœur d’Été',
      brand: 'Ravensburger',
      barcode: '4005556170883',
    });
    await owner.addItem({
      photos,
      title: 'Anticonstitutionnellement',
      condition: 'like_new',
      pieceCount: 500,
    });
    await owner.addItem({ photos, title: 'Bookshop', category: 'brick_set', setNumber: '10270-1' });
  }
  await community.context.settle();
  for (const query of searches) {
    const { items } = await early.call(itemsApi.table, { query });
    expect(items.length).toBeGreaterThan(0);
    for (const member of [early, late]) {
      expect(await member.wish(looseWishOf(query))).toMatchObject({
        listingCount: items.length,
        listing: items[0],
      });
    }
  }
  expect(await wishesOf(community, early)).toHaveLength(searches.length);
});

test('alerts are grouped, never repeated, and follow the settings', async ({ community }) => {
  const [member, owner] = [await community.join(), await community.join()];
  await member.wish({ words: 'lake' });
  await member.wish({ words: 'alpine' });
  const item = await owner.addItem();
  await community.context.settle();
  await owner.addItem({ title: 'Frozen lake' });
  await owner.addItem({ title: 'Secret lake', status: 'kept' });
  expect(await alertsOf(community, member)).toEqual(['Alpine lake']);
  expect((await wishesOf(community, member)).map((wish) => wish.newCount).sort()).toEqual([1, 2]);

  await member.call(notificationsApi.markRead, { body: { topic: 'wishes' } });
  for (const body of [
    { status: 'kept' },
    { title: 'Desert', status: 'swappable' },
    { title: 'Alpine lake' },
  ]) {
    community.advance(8 * DAY * Number(body.status === 'kept'));
    await owner.call(itemsApi.update, { params: { id: item.id }, body });
    expect(await alertsOf(community, member)).toEqual([]);
  }
  await member.call(notificationsApi.updateSettings, { body: { wishes: false } });
  await owner.addItem({ title: 'Salt lake' });
  expect(await alertsOf(community, member)).toEqual([]);
});

test('a near wish follows its member, and the owners of its hits', async ({ community }) => {
  const [member, owner] = [await community.join(), await community.join()];
  await owner.addItem();
  await member.wish({ words: 'lake', scope: 'near' });
  for (const [mover, listingCount] of [
    [member, 0],
    [owner, 1],
  ]) {
    await mover.call(membersApi.updateMe, { body: { area: LONDON } });
    expect(await wishesOf(community, member)).toMatchObject([{ listingCount }]);
  }
});

test('a loose wish follows its 50 newest listings', async ({ community }) => {
  const [member, owner] = [await community.join(), await community.join()];
  await member.wish({ words: 'lake' });
  const photos = [await owner.upload()];
  for (let count = 0; count < 51; count++) await owner.addItem({ photos });
  const { id } = await owner.addItem({ photos });
  expect(await wishesOf(community, member)).toMatchObject([{ listingCount: 50, listing: { id } }]);
});

test('a heart needs a listing of someone else, and shows nothing of it once kept', async ({
  community,
}) => {
  const [member, owner] = [await community.join(), await community.join()];
  const item = await owner.addItem();
  expect((await refusal(owner.wish(item))).code).toBe('own_item');
  expect((await refusal(member.wish(await owner.addItem({ status: 'kept' })))).status).toBe(404);
  expect((await refusal(member.wish({ words: '…', scope: 'near' }))).fields).toEqual({
    words: { code: 'wish_too_vague' },
  });
  await member.wish(item);
  await owner.call(itemsApi.update, {
    params: { id: item.id },
    body: { title: 'Private', status: 'kept' },
  });
  expect(await wishesOf(community, member)).toMatchObject([
    { title: 'Alpine lake', listing: null },
  ]);
});

test("a request learns which of the member's items the owner wants", async ({ community }) => {
  const [member, owner] = [await community.join(), await community.join()];
  const [wanted] = [await member.addItem(), await member.addItem({ title: 'Desert' })];
  await owner.wish({ words: 'lake' });
  const { id } = await owner.addItem({ title: 'Bakery' });
  expect((await member.call(wishesApi.wantedInReturn, { params: { id } })).items).toMatchObject([
    { id: wanted.id },
  ]);
});

test('wanted rows of an import become wishes, up to 2,000 in all', async ({ community }) => {
  const [member, owner] = [await community.join(), await community.join()];
  await owner.addItem({ title: 'Island traders', category: 'board_game' });
  for (const words of ['game 7', 'made by hand'])
    await member.wish({ words, category: 'board_game' });
  const games = Array.from({ length: 2000 }, (_, index) => `Game ${index}`);
  const csv = [
    'objectname,objectid,own,wishlist',
    ...['Island traders', 'ISLAND TRADERS', '***', ...games].map((title) => `${title},1,0,1`),
  ].join('\n');
  const preview = await member.call(importsApi.upload, { file: asFile(csv, 'collection.csv') });
  expect(preview).toMatchObject({
    wishCount: 1998,
    skipped: [
      { title: '***', reason: 'no_title' },
      { title: 'Game 1998', reason: 'too_many_wishes' },
      { title: 'Game 1999', reason: 'too_many_wishes' },
    ],
  });
  const done = await member.call(importsApi.confirm, { params: preview, body: {} });
  expect(done.wishCount).toBe(1998);
  await community.context.settle();
  expect(await member.wish({ words: 'island traders', category: 'board_game' })).toMatchObject({
    title: 'Island traders',
    listingCount: 1,
  });
  expect((await refusal(member.wish({ words: 'one more' }))).code).toBe('too_many_wishes');
});

test('a full wish finds older listings once its newest have left the table', async ({
  community,
}) => {
  const [member, steady, traveller] = [
    await community.join(),
    await community.join(),
    await community.join(),
  ];
  const { id } = await steady.addItem();
  const photos = [await traveller.upload()];
  for (let count = 0; count < 50; count++) await traveller.addItem({ photos });
  await member.wish({ words: 'lake' });
  await traveller.call(membersApi.updateMe, { body: { away: true } });
  expect(await wishesOf(community, member)).toMatchObject([{ listingCount: 1, listing: { id } }]);
});
