import { blocksApi } from '@puzzle-swap/domain/blocks';
import { chatApi } from '@puzzle-swap/domain/chat';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { expect } from 'vitest';
import { swapBetween } from '../../testing/community.ts';
import { refusal, test } from '../../testing/test.ts';

const block = (member, other) => member.call(blocksApi.block, { params: { userId: other.id } });

test('a block works both ways, closes requests without blame, and can be lifted', async ({
  community,
}) => {
  const [a, b] = [await community.join(), await community.join()];
  const { swap, wanted } = await swapBetween(a, b);
  await block(a, b);
  expect(await b.swap(swap)).toMatchObject({
    state: 'cancelled',
    lastMessage: { body: 'closed', senderId: null },
  });
  for (const member of [a, b]) expect((await member.call(itemsApi.table)).items).toEqual([]);
  expect((await refusal(b.request([wanted]))).code).toBe('item_unavailable');
  expect((await refusal(b.call(membersApi.profile, { params: { id: a.id } }))).status).toBe(404);
  await a.call(blocksApi.unblock, { params: { userId: b.id } });
  expect((await b.request([wanted])).state).toBe('pending');
});

test("an accepted swap outlives a block, and the blocked member's messages raise nothing", async ({
  community,
}) => {
  const [a, b] = [await community.join(), await community.join()];
  const { swap } = await swapBetween(a, b, 'accepted');
  await block(a, b);
  await a.call(chatApi.markRead, { params: { id: swap.id }, body: { seq: 1 } });
  const before = await a.call(swapsApi.badges);
  await b.call(chatApi.send, { params: { id: swap.id }, body: { body: 'Hello?' } });
  expect(await a.call(swapsApi.badges)).toEqual(before);
  await a.call(chatApi.markRead, { params: { id: swap.id }, body: { seq: 2 } });
  await b.call(chatApi.send, { params: { id: swap.id }, body: { body: 'Anyone?' } });
  await a.call(chatApi.markRead, { params: { id: swap.id }, body: { seq: 3 } });
  expect((await a.swap(swap)).unreadCount).toBe(0);
  expect((await b.act(swap, 'ship')).state).toBe('shipped_partial');
});

test('a request racing a block is never left pending', { repeats: 2 }, async ({ community }) => {
  const [a, b] = [await community.join(), await community.join()];
  const item = await a.addItem();
  await Promise.all([
    b.request([item]).catch(({ status }) => expect(status).toBe(409)),
    block(a, b),
  ]);
  expect((await a.call(swapsApi.list, { query: { list: 'incoming' } })).items).toEqual([]);
});
