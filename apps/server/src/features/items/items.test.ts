import { itemsApi } from '@puzzle-swap/domain/items';
import { expect } from 'vitest';
import { refusal, test } from '../../testing/test.ts';

test.for([
  ['u05kq', 'u05kr', '<5'],
  ['u05kq', 'u05kj', '<20'],
  ['u05kq', 'u057k', '<50'],
  ['u05kq', 'u05g2', '<50'],
  ['u05kq', 'u0547', undefined],
  ['gcpvj', 'u10hs', '<50'],
  ['rvpbq', '2j006', '<20'],
  ['s0000', '7zzzz', '<20'],
])('Near me from %s sees %s as %s', async ([here, there, band], { community }) => {
  await (await community.join('Owner', { geohash5: there })).addItem();
  const { items } = await (await community.join('Seeker', { geohash5: here })).call(
    itemsApi.table,
    { query: { scope: 'near' } },
  );
  expect(items[0]?.distanceBand).toBe(band);
});

test.for(['near', 'world'])(
  '%s pages neither repeat nor skip while others list',
  async (scope, { community }) => {
    const [owner, seeker] = [await community.join(), await community.join()];
    const photos = [await owner.upload()];
    const ids = [];
    for (let count = 0; count < 25; count++) ids.push((await owner.addItem({ photos })).id);
    const first = await seeker.call(itemsApi.table, { query: { scope } });
    await owner.addItem({ photos });
    const second = await seeker.call(itemsApi.table, {
      query: { scope, cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items].map((item) => item.id).sort()).toEqual(ids.sort());
    expect(second.nextCursor).toBeNull();
  },
);

test('bad input gets a 400 that names the field', async ({ community }) => {
  const [member, other] = [await community.join(), await community.join()];
  const cases = [
    [() => member.call(itemsApi.get, { params: { id: "x'\u0000" } }), 'id', 'invalid'],
    [() => member.call(itemsApi.table, { query: { cursor: 'nonsense' } }), 'cursor', 'invalid'],
    [() => member.call(itemsApi.box, { query: { cursor: 'kept.\u0000' } }), 'cursor', 'invalid'],
    [
      () => member.call(itemsApi.table, { query: { minPieces: 9, maxPieces: 2 } }),
      'minPieces',
      'min_above_max',
    ],
    [() => member.addItem({ title: 'Lake\u0000' }), 'title', 'invalid_characters'],
    [() => member.addItem({ pieceCount: null }), 'pieceCount', 'required'],
    [
      () => member.addItem({ condition: 'missing_pieces', missingNote: ' ' }),
      'missingNote',
      'missing_note_required',
    ],
    [async () => member.addItem({ photos: [await other.upload()] }), 'photos', 'unknown_photo'],
  ];
  for (const [call, field, code] of cases) {
    expect(await refusal(call())).toMatchObject({ status: 400, fields: { [field]: { code } } });
  }
  expect((await member.call(itemsApi.box)).items).toEqual([]);
});

test('a kept item is not found by others, and toggling does not bump a listing', async ({
  community,
}) => {
  const [owner, other] = [await community.join(), await community.join()];
  const { id, listedAt } = await owner.addItem();
  await owner.call(itemsApi.update, { params: { id }, body: { status: 'kept' } });
  expect((await refusal(other.call(itemsApi.get, { params: { id } }))).status).toBe(404);
  expect(
    await owner.call(itemsApi.update, { params: { id }, body: { status: 'swappable' } }),
  ).toMatchObject({ listedAt });
});
