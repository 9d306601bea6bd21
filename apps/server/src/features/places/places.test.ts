import { membersApi } from '@puzzle-swap/domain/members';
import { placesApi } from '@puzzle-swap/domain/places';
import { expect } from 'vitest';
import { test } from '../../testing/test.ts';

test('towns are found as people type them', async ({ community }) => {
  const member = await community.join();
  const expected = {
    Lyon: 'u05kq',
    'st etienne': 'u0547',
    Bruxelles: 'u1516',
    Londres: 'gcpvj',
    montreal: 'f25dv',
    Vienne: 'u056y',
  };
  const found = {};
  for (const q of Object.keys(expected)) {
    const { items } = await member.call(placesApi.searchCities, {
      query: { q, country: q === 'Vienne' ? 'FR' : undefined },
    });
    found[q] = (
      await member.call(membersApi.updateMe, { body: { area: { cityId: items[0].id } } })
    ).geohash5;
  }
  expect(found).toEqual(expected);
});
