import { chatApi } from '@puzzle-swap/domain/chat';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { placesApi } from '@puzzle-swap/domain/places';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { expect } from 'vitest';
import { routes } from './app.ts';
import { listen } from './testing/socket.ts';
import { test } from './testing/test.ts';

test('two members swap, from sign-up to review', async ({ community }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const [vienne] = (
    await noe.call(placesApi.searchCities, { query: { q: 'vienne', country: 'FR' } })
  ).items;
  await noe.call(membersApi.updateMe, { body: { area: { cityId: vienne.id } } });
  const lake = await camille.addItem();
  const bakery = await noe.addItem({ title: 'Corner bakery' });

  const table = await noe.call(itemsApi.table, { query: { scope: 'near', category: ['puzzle'] } });
  expect(table.items).toMatchObject([{ id: lake.id, city: 'Lyon', distanceBand: '<50' }]);
  expect((await fetch(community.url + table.items[0].photos[0].thumbUrl)).status).toBe(200);

  const swap = await noe.request([lake], [bakery], 'Would this do?');
  const params = { id: swap.id };
  expect(await camille.call(swapsApi.badges)).toMatchObject({
    incoming: 1,
    notifications: [{ code: 'requested' }],
  });

  const live = await listen(community.url, `/swaps/${swap.id}/stream`, {
    token: noe.token(),
    after: 2,
  });
  await camille.call(chatApi.send, { params, body: { body: 'With pleasure' } });
  await expect.poll(() => live.frames.at(-1).message?.body).toBe('With pleasure');
  await camille.call(chatApi.markRead, { params, body: { seq: 3 } });
  expect(await camille.call(swapsApi.badges)).toMatchObject({ incoming: 0, notifications: [] });

  await camille.act(swap, 'accept');
  await camille.act(swap, 'hand_over');
  expect(await noe.act(swap, 'receive')).toMatchObject({ state: 'completed', canReview: true });
  await noe.call(reviewsApi.create, { body: { swapId: swap.id, stars: 4 } });

  const ofCamille = { params: { id: camille.id } };
  expect(await noe.call(membersApi.profile, ofCamille)).toMatchObject({
    ratingSum: 4,
    completedSwaps: 1,
  });
  expect(await noe.call(reviewsApi.history, ofCamille)).toMatchObject({
    items: [{ gave: ['Alpine lake'], got: ['Corner bakery'] }],
    partnerCount: 1,
  });
  expect((await camille.call(itemsApi.box)).items).toMatchObject([
    { id: lake.id, status: 'swapped' },
  ]);
  expect((await camille.call(swapsApi.list, { query: { list: 'past' } })).items).toHaveLength(1);
});

test('the OpenAPI document describes every route', async ({ community }) => {
  const { paths } = await (await fetch(`${community.url}/openapi.json`)).json();
  for (const { method, path } of routes.filter((route) => route.method !== 'WS')) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBeTruthy();
  }
});
