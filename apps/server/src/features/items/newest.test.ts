import { blocksApi } from '@puzzle-swap/domain/blocks';
import { CATEGORIES, CONDITIONS, itemsApi, NO_DETAILS } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import fc from 'fast-check';
import { expect, inject } from 'vitest';
import { test } from '../../testing/test.ts';
import { getUser } from '../members/queries.ts';
import { draftRow } from './columns.ts';
import { matchingItems } from './matching.ts';
import { newestMatches } from './newest.ts';
import { chooseShortcut } from './shortcuts.ts';
import { indexListing } from './words.ts';

const WORDS = ['lake', 'lakeside', 'la', 'été', 'mill', '日本'];
const maybe = (...values) => fc.constantFrom(null, ...values);

const products = fc.record({
  title: fc.subarray(WORDS, { minLength: 1, maxLength: 3 }).map((words) => words.join(' ')),
  category: fc.constantFrom(...CATEGORIES),
  condition: fc.constantFrom(...CONDITIONS),
  pieceCount: maybe(500, 1000, 9000),
  brand: maybe('Educa', 'Lake Games'),
  setNumber: maybe(null, '900', '900-1'),
  gameLanguage: maybe('fr', 'de'),
  delivery: maybe('post', 'meet', 'both'),
  petFree: fc.boolean(),
});

const oneFilter = fc.constantFrom(
  ...[...WORDS, 'l', 'lake ete', 'edu mil', 'nothing'].map((q) => ({ q })),
  ...['near', 'near', 'country'].map((scope) => ({ scope })),
  { category: ['puzzle', 'board_game'] },
  { condition: ['like_new'] },
  { minPieces: 2000 },
  { maxPieces: 500 },
  { brand: 'lake' },
  { setNumber: '900' },
  { gameLanguage: ['de'] },
  { delivery: 'meet' },
  { petFree: true },
  { smokeFree: true },
);

test('every way to the newest matches agrees with the definition', async ({ community }) => {
  const { db } = community.context;
  const seed = inject('seed');
  const places = ['u05kq', 'u05kq', 'u05g2', 'u056y', 'u0547', 'gcpvj', 'u05kr'];
  const members = [];
  for (const geohash5 of places) members.push(await community.join(undefined, { geohash5 }));
  await members[0].call(blocksApi.block, { params: { userId: members.at(-1).id } });
  const users = await Promise.all(members.map(({ id }) => getUser(db, id)));
  await community.context.write(async (write) => {
    for (const [at, product] of fc.sample(products, { numRuns: 250, seed }).entries()) {
      const content = { ...NO_DETAILS, description: '', missingNote: null, ...product };
      const row = {
        ...draftRow(users[at % users.length], content, write.now),
        status: at % 10 === 0 ? 'kept' : 'swappable',
        coverId: 'cover',
        listedAt: write.now - (at % 50),
      };
      await write.db.insertInto('items').values(row).execute();
      await indexListing(write.db, row);
    }
  });

  const [viewer] = users;
  const ways = new Set();
  for (const parts of fc.sample(fc.array(oneFilter, { maxLength: 4 }), { numRuns: 200, seed })) {
    const filters = Object.assign({}, ...parts);
    ways.add((await chooseShortcut(db, filters, viewer.country))?.split(' ')[0]);
    const expected = await matchingItems(db, viewer, filters)
      .select(['id', 'listedAt', 'revision'])
      .orderBy('listedAt', 'desc')
      .orderBy('id', 'desc')
      .execute();
    const first = await newestMatches(db, viewer, filters, 3);
    const last = first.at(-1);
    const after = last && { time: last.listedAt, id: last.id };
    const rest = await newestMatches(db, viewer, filters, 300, after);
    expect([...first, ...rest], JSON.stringify(filters)).toEqual(expected);
  }
  expect([...ways]).toEqual(expect.arrayContaining([undefined, 'word', 'kind', 'setNumber']));
});

test('a card that has been shown follows an edit, a move and a block', async ({ community }) => {
  const [owner, seeker] = [await community.join(), await community.join()];
  const params = await owner.addItem();
  const table = async () => (await seeker.call(itemsApi.table, { query: {} })).items;
  expect(await table()).toMatchObject([{ title: 'Alpine lake', distanceBand: '<5' }]);
  await owner.call(itemsApi.update, { params, body: { title: 'Dunes "2"' } });
  expect(await table()).toMatchObject([{ title: 'Dunes "2"' }]);
  await owner.call(membersApi.updateMe, { body: { area: { geohash5: 'gcpvj' } } });
  expect(await table()).toMatchObject([{ city: 'City of London', distanceBand: 'far' }]);
  await owner.call(blocksApi.block, { params: { userId: seeker.id } });
  expect(await table()).toEqual([]);
});
