import { itemsApi } from '@puzzle-swap/domain/items';
import { expect, test } from 'vitest';
import { LYON } from '../../testing/community.ts';
import { databaseAt } from '../../testing/upgrade.ts';
import { resolveArea } from '../places/place.ts';

test('items stored before there was a search can be found', async () => {
  const { db, upgrade } = await databaseAt('004-swaps');
  const place = resolveArea({ geohash5: LYON });
  const owner = { id: 'u_old', displayName: 'Camille', language: 'fr', ...place, createdAt: 1 };
  await db.insertInto('users').values(owner).execute();
  const titles = ['Cœur d’Été', '🧩🧩🧩', ...Array.from({ length: 150 }, (_, at) => `Lake ${at}`)];
  const items = titles.map((title, at) => ({
    id: `it_${at}`,
    ownerId: owner.id,
    title,
    category: 'board_game',
    condition: 'like_new',
    description: '',
    coverId: 'cover',
    status: title === 'Lake 98' ? 'kept' : 'swappable',
    ...place,
    listedAt: 1_700_000_000_000 + at,
    createdAt: 1,
    updatedAt: 1,
  }));
  await db.insertInto('items').values(items).execute();

  const seeker = await (await upgrade()).join();
  const found = async (q) =>
    (await seeker.call(itemsApi.table, { query: { q } })).items.map((item) => item.title);
  expect(await found('ete coeur')).toEqual(['Cœur d’Été']);
  expect(await found('lake 97')).toEqual(['Lake 97']);
  expect(await found('lake 98')).toEqual([]);
  expect(await found('lake')).toHaveLength(20);
  expect(await seeker.call(itemsApi.get, { params: { id: 'it_1' } })).toMatchObject({
    title: '🧩🧩🧩',
    brand: null,
    homes: 1,
  });
});
