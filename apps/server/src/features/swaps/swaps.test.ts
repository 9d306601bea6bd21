import { chatApi } from '@puzzle-swap/domain/chat';
import { DAY, HOUR } from '@puzzle-swap/domain/core';
import { itemsApi } from '@puzzle-swap/domain/items';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { expect } from 'vitest';
import { swapBetween } from '../../testing/community.ts';
import { listen } from '../../testing/socket.ts';
import { refusal, test } from '../../testing/test.ts';

async function pair(community, state?) {
  const [a, b] = [await community.join(), await community.join()];
  return { a, b, ...(await swapBetween(a, b, state)) };
}

test('editing an item counts as new terms, which only the other side can accept', async ({
  community,
}) => {
  const { a, b, swap, wanted } = await pair(community);
  await a.call(itemsApi.update, { params: { id: wanted.id }, body: { title: 'Frozen lake' } });
  expect(await refusal(b.act(swap, 'accept', { version: 1 }))).toEqual({
    status: 409,
    code: 'stale_version',
  });
  expect((await refusal(a.act(swap, 'accept'))).code).toBe('action_not_allowed');
  expect(await b.act(swap, 'accept')).toMatchObject({
    state: 'accepted',
    requestedItems: [{ title: 'Frozen lake' }],
  });
  expect((await refusal(a.call(itemsApi.remove, { params: { id: wanted.id } }))).code).toBe(
    'item_frozen',
  );
});

test('deleting an item closes its requests, whose snapshot keeps the photo', async ({
  community,
}) => {
  const { a, b, swap, wanted } = await pair(community);
  await a.call(itemsApi.remove, { params: { id: wanted.id } });
  const closed = await b.swap(swap);
  expect(closed).toMatchObject({ state: 'declined', closeReason: 'item_withdrawn' });
  expect((await fetch(community.url + closed.requestedItems[0].photo.url)).status).toBe(200);
  expect((await fetch(community.url + wanted.photos[0].url)).status).toBe(404);
});

test("a request lapses 14 days after the owner's latest reply", async ({ community }) => {
  const { a, swap } = await pair(community);
  community.advance(13 * DAY);
  await a.call(chatApi.send, { params: { id: swap.id }, body: { body: 'Let me think' } });
  community.advance(13 * DAY);
  expect((await a.swap(swap)).state).toBe('pending');
  community.advance(DAY);
  expect((await refusal(a.act(swap, 'accept'))).code).toBe('action_not_allowed');
});

test('requests that break a rule are refused, and strangers see nothing', async ({ community }) => {
  const { a, b, swap, wanted, offered } = await pair(community);
  const stranger = await community.join();
  expect((await refusal(a.request([wanted]))).code).toBe('own_item');
  expect((await refusal(b.request([wanted]))).code).toBe('already_requested');
  expect((await refusal(stranger.request([wanted, offered]))).code).toBe('several_owners');
  expect((await refusal(stranger.request([wanted], [offered]))).code).toBe('item_unavailable');
  expect((await refusal(stranger.call(chatApi.messages, { params: { id: swap.id } }))).status).toBe(
    404,
  );
  const socket = await listen(community.url, `/swaps/${swap.id}/stream`, {
    token: stranger.token(),
  });
  expect(await socket.closed).toBe(4404);
});

test('a completed swap takes one review from each side, for 30 days', async ({ community }) => {
  const { a, b, swap } = await pair(community, 'completed');
  const review = (member) =>
    member.call(reviewsApi.create, { body: { swapId: swap.id, stars: 4 } });
  await review(a);
  expect((await refusal(review(a))).code).toBe('already_reviewed');
  community.advance(30 * DAY);
  expect((await refusal(review(b))).code).toBe('review_not_allowed');
});

test('a chat photo has only a signed link, which expires', async ({ community }) => {
  const { a, swap } = await pair(community);
  const photo = await a.upload();
  const { photoUrl } = await a.call(chatApi.send, { params: { id: swap.id }, body: { photo } });
  const status = async (path) => (await fetch(community.url + path)).status;
  expect([await status(photoUrl), await status(photo.url)]).toEqual([200, 404]);
  community.advance(8 * HOUR);
  expect(await status(photoUrl)).toBe(404);
});

test('a write repeated under one idempotency key happens once', async ({ community }) => {
  const { a, swap } = await pair(community);
  const say = (body) =>
    a.call(chatApi.send, { params: { id: swap.id }, body: { body } }, { idempotencyKey: 'once' });
  const replies = await Promise.all([say('Hello'), say('Hello'), say('Hello')]);
  expect(replies.map((message) => message.seq)).toEqual([2, 2, 2]);
  expect((await refusal(say('Other'))).code).toBe('idempotency_key_reused');
});

test('the jobs expire a request once, and sweep only unused photos', async ({ community }) => {
  const { a, swap, wanted } = await pair(community);
  const unused = await a.upload();
  community.advance(31 * DAY);
  await Promise.all([community.runJobs(), community.runJobs()]);
  expect((await a.call(swapsApi.list, { query: { list: 'past' } })).items).toMatchObject([
    { id: swap.id, lastMessage: { body: 'expired', seq: 2 } },
  ]);
  const status = async ({ url }) => (await fetch(community.url + url)).status;
  expect([await status(wanted.photos[0]), await status(unused)]).toEqual([200, 404]);
});
