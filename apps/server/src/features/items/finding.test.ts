import { itemsApi } from '@puzzle-swap/domain/items';
import { expect } from 'vitest';
import { swapBetween } from '../../testing/community.ts';
import { refusal, test } from '../../testing/test.ts';

const titles = async (member, endpoint, query) =>
  (await member.call(endpoint, { query })).items.map((item) => item.title).sort();

test('search goes by the starts of words, on the Table and in the Box', async ({ community }) => {
  const [owner, seeker] = [await community.join(), await community.join()];
  const photos = [await owner.upload()];
  const [summer, heart, mill] = ['Été à Giverny', 'Cœur de l’île', 'Mill 100%'];
  await owner.addItem({ photos, title: summer, brand: 'Ravensburger' });
  await owner.addItem({ photos, title: heart });
  await owner.addItem({ photos, title: mill, setNumber: '10255-1' });
  const cases = [
    ['ete', [summer]],
    ['COEUR ile', [heart]],
    ['giv RAV', [summer]],
    ['1025', [mill]],
    ['10255-1', [mill]],
    ['lile', [heart]],
    ['verny', []],
    ['ete coeur', []],
    ['%_', [heart, mill, summer]],
  ];
  for (const [q, found] of cases) {
    for (const scope of ['near', 'country', 'world'])
      expect(await titles(seeker, itemsApi.table, { q, scope }), q).toEqual(found);
    expect(await titles(owner, itemsApi.box, { q }), q).toEqual(found);
    expect((await owner.call(itemsApi.boxCounts, { query: { q } })).swappable).toBe(found.length);
  }
});

test('search follows edits and status', async ({ community }) => {
  const [owner, seeker] = [await community.join(), await community.join()];
  const params = await owner.addItem({ status: 'kept' });
  const after = async (body, q) => {
    await owner.call(itemsApi.update, { params, body });
    return titles(seeker, itemsApi.table, { q });
  };
  expect(await after({}, 'alpine')).toEqual([]);
  expect(await after({ status: 'swappable' }, 'alpine')).toEqual(['Alpine lake']);
  expect(await after({ title: 'Dunes' }, 'alpine')).toEqual([]);
  expect(await after({ brand: 'Educa' }, 'dun edu')).toEqual(['Dunes']);
  expect(await after({ status: 'kept' }, 'dunes')).toEqual([]);
});

test('each detail has its filter', async ({ community }) => {
  const [owner, seeker] = [await community.join(), await community.join()];
  const abroad = await community.join('Abroad', { geohash5: 'gcpvj' });
  await abroad.addItem({ title: 'London', delivery: 'post', petFree: true });
  await owner.addItem({ title: 'Educa tribute', delivery: 'both', setNumber: '900-1' });
  await owner.addItem({
    title: 'Traders',
    category: 'board_game',
    brand: 'Educa Borrás',
    gameLanguage: 'fr',
    barcode: '036000291452',
    smokeFree: true,
  });
  const cases = [
    [{ scope: 'country' }, ['Educa tribute', 'Traders']],
    [{ brand: 'borras edu' }, ['Traders']],
    [{ setNumber: '900' }, ['Educa tribute']],
    [{ barcode: '0 036000 291452' }, ['Traders']],
    [{ gameLanguage: ['de', 'fr'] }, ['Traders']],
    [{ smokeFree: true, petFree: false }, ['Traders']],
    [{ petFree: true }, ['London']],
    [{ delivery: 'post' }, ['Educa tribute', 'London']],
    [{ delivery: 'meet' }, ['Educa tribute']],
  ];
  for (const [query, found] of cases)
    expect(await titles(seeker, itemsApi.table, query), JSON.stringify(query)).toEqual(found);
  expect((await refusal(owner.addItem({ barcode: '036000291453' }))).fields).toEqual({
    barcode: { code: 'invalid_barcode' },
  });
});

test('a code is looked up among public listings only', async ({ community }) => {
  const [owner, seeker] = [await community.join(), await community.join()];
  const lookUp = (member, code) => member.call(itemsApi.lookUp, { query: { code } });
  const mill = { barcode: '4006381333931', setNumber: '900-1', category: 'brick_set' };
  const kept = await owner.addItem({ ...mill, title: 'Private', status: 'kept' });
  expect(await lookUp(seeker, mill.barcode)).toMatchObject({ product: null, inBox: [] });
  expect((await lookUp(owner, '900')).inBox).toMatchObject([{ id: kept.id }]);

  for (const title of ['Red mill', 'Red mill', 'Typo']) await owner.addItem({ ...mill, title });
  for (const code of ['4 006381 333931', '900'])
    expect(await lookUp(seeker, code)).toMatchObject({
      barcode: mill.barcode,
      product: { title: 'Red mill', category: 'brick_set', pieceCount: 1000 },
    });
});

test('a bulk change skips what it may not touch', async ({ community }) => {
  const [owner, other] = [await community.join(), await community.join()];
  const { wanted: frozen } = await swapBetween(owner, other, 'accepted');
  const [plain, foreign] = [await owner.addItem(), await other.addItem()];
  const bulk = (action) =>
    owner.call(itemsApi.bulk, { body: { ids: [frozen.id, plain.id, foreign.id], action } });
  const counts = () => owner.call(itemsApi.boxCounts, { query: {} });
  expect(await bulk('kept')).toEqual({ skippedIds: [frozen.id] });
  expect(await counts()).toMatchObject({ kept: 1, in_swap: 1, swappable: 0 });
  expect(await bulk('delete')).toEqual({ skippedIds: [frozen.id] });
  expect(await counts()).toMatchObject({ kept: 0, in_swap: 1 });
  expect(await other.call(itemsApi.get, { params: foreign })).toMatchObject({
    status: 'swappable',
  });
});
