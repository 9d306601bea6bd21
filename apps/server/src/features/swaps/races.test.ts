import { itemsApi } from '@puzzle-swap/domain/items';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { expect } from 'vitest';
import { swapBetween } from '../../testing/community.ts';
import { test } from '../../testing/test.ts';

const outcomes = async (calls) =>
  (await Promise.allSettled(calls)).map((result) => result.reason?.status ?? 'won');
const oneWinner = (count) => [...Array(count - 1).fill(409), 'won'];
const several = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test('of 20 simultaneous accepts for one item, exactly one wins', async ({ community }) => {
  const owner = await community.join();
  const item = await owner.addItem();
  const swaps = await several(20, async (index) =>
    (await community.join(`Seeker ${index}`)).request([item]),
  );
  const results = await outcomes(swaps.map((swap) => owner.act(swap, 'accept', { version: 1 })));
  expect(results.sort()).toEqual(oneWinner(20));
  const states = await Promise.all(swaps.map(async (swap) => (await owner.swap(swap)).state));
  expect(states.sort()).toEqual(['accepted', ...Array(19).fill('declined')]);
});

test('crossed accepts leave one swap', { repeats: 2 }, async ({ community }) => {
  const [a, b] = [await community.join(), await community.join()];
  const { swap, wanted, offered } = await swapBetween(a, b);
  const crossed = await a.request([offered], [wanted]);
  const results = await outcomes([
    a.act(swap, 'accept', { version: 1 }),
    b.act(crossed, 'accept', { version: 1 }),
  ]);
  expect(results.sort()).toEqual(oneWinner(2));
  expect([(await a.swap(swap)).state, (await a.swap(crossed)).state].sort()).toEqual([
    'accepted',
    'declined',
  ]);
});

test('requests racing an accept are not left pending', async ({ community }) => {
  const [a, b] = [await community.join(), await community.join()];
  const late = await several(6, (index) => community.join(`Late ${index}`));
  const { swap, wanted } = await swapBetween(a, b);
  const request = (member) => member.request([wanted]);
  const results = await outcomes([
    ...late.slice(0, 3).map(request),
    a.act(swap, 'accept', { version: 1 }),
    ...late.slice(3).map(request),
  ]);
  expect(results.filter((result) => result !== 'won' && result !== 409)).toEqual([]);
  expect((await a.call(swapsApi.list, { query: { list: 'incoming' } })).items).toMatchObject([
    { id: swap.id, state: 'accepted' },
  ]);
});

test('ship against cancel has one winner, and the item agrees', { repeats: 2 }, async ({
  community,
}) => {
  const [a, b] = [await community.join(), await community.join()];
  const { swap, wanted } = await swapBetween(a, b, 'accepted');
  const { version } = swap;
  const results = await outcomes([
    a.act(swap, 'ship', { version }),
    b.act(swap, 'cancel', { version }),
  ]);
  const { status } = await a.call(itemsApi.get, { params: { id: wanted.id } });
  expect([(await a.swap(swap)).state, status]).toEqual(
    results[0] === 'won' ? ['shipped_partial', 'in_swap'] : ['cancelled', 'swappable'],
  );
  expect(results.sort()).toEqual(oneWinner(2));
});

test('only one request gets the tenth pending place', async ({ community }) => {
  const [a, b] = [await community.join(), await community.join()];
  const photos = [await a.upload()];
  const items = await several(14, () => a.addItem({ photos }));
  for (const item of items.slice(0, 9)) await b.request([item]);
  expect((await outcomes(items.slice(9).map((item) => b.request([item])))).sort()).toEqual(
    oneWinner(5),
  );
});
