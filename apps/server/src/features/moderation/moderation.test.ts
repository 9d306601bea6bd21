import { accountApi } from '@puzzle-swap/domain/account';
import { blocksApi } from '@puzzle-swap/domain/blocks';
import { chatApi } from '@puzzle-swap/domain/chat';
import { DAY } from '@puzzle-swap/domain/core';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { moderationApi } from '@puzzle-swap/domain/moderation';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { expect } from 'vitest';
import { swapBetween } from '../../testing/community.ts';
import { listen } from '../../testing/socket.ts';
import { refusal, test } from '../../testing/test.ts';

async function scene(community, state?) {
  const [a, b, moderator] = [
    await community.join('Camille'),
    await community.join('Noé'),
    await community.moderator(),
  ];
  return {
    a,
    b,
    moderator,
    ...(await swapBetween(a, b, state)),
    queue: async (list?) => (await moderator.call(moderationApi.queue, { query: { list } })).items,
    undo: ({ decisions }) =>
      moderator.call(moderationApi.undo, {
        params: { id: decisions.at(-1).id },
        body: { reason: 'A mistake' },
      }),
  };
}

const of = ({ id }) => ({ params: { id } });

test('a report keeps what was reported, shows earlier ones, and is filed once', async ({
  community,
}) => {
  const { a, b, moderator, wanted, queue } = await scene(community);
  await b.report('user', a);
  await a.call(blocksApi.block, { params: { userId: b.id } });
  await b.report('item', wanted);
  expect((await refusal(b.report('item', wanted))).code).toBe('already_reported');
  expect((await refusal(a.report('item', wanted))).code).toBe('invalid_input');
  expect((await refusal(b.report('item', await a.addItem({ status: 'kept' })))).status).toBe(404);
  await a.call(itemsApi.remove, of(wanted));

  const [latest] = await queue();
  expect(latest).toMatchObject({
    evidence: { title: 'Alpine lake' },
    earlierReports: [{ targetType: 'user' }],
  });
  expect((await fetch(community.url + latest.evidence.photos[0].url)).status).toBe(200);
  expect(await moderator.call(moderationApi.openCount)).toEqual({ open: 2 });
  expect((await refusal(b.call(moderationApi.queue))).status).toBe(403);
});

test('hiding closes an unshipped swap, is beyond the owner, and can be undone', async ({
  community,
}) => {
  const { a, b, moderator, swap, wanted, offered, queue, undo } = await scene(
    community,
    'accepted',
  );
  const decided = await moderator.decide(await b.report('item', wanted), 'hide_item');
  const photoStatus = async () => (await fetch(community.url + wanted.photos[0].url)).status;
  expect((await b.swap(swap)).state).toBe('cancelled');
  expect((await b.call(itemsApi.get, of(offered))).status).toBe('swappable');
  expect([(await refusal(b.call(itemsApi.get, of(wanted)))).status, await photoStatus()]).toEqual([
    404, 404,
  ]);
  expect(
    (await refusal(a.call(itemsApi.update, { ...of(wanted), body: { status: 'swappable' } }))).code,
  ).toBe('item_hidden');
  expect((await a.call(moderationApi.sanctions)).items).toMatchObject([
    { action: 'hide_item', title: 'Alpine lake', reason: 'Against the rules' },
  ]);
  expect(await queue()).toEqual([]);

  expect((await undo(decided)).state).toBe('open');
  expect([(await b.call(itemsApi.get, of(wanted))).status, await photoStatus()]).toEqual([
    'swappable',
    200,
  ]);
  expect((await refusal(undo(decided))).code).toBe('cannot_undo');
});

test('an item hidden while shipped stays hidden, and comes back as swapped', async ({
  community,
}) => {
  const { a, b, moderator, swap, wanted, undo } = await scene(community, 'shipped_partial');
  const decided = await moderator.decide(await b.report('item', wanted), 'hide_item');
  await b.act(swap, 'receive');
  expect((await a.call(itemsApi.get, of(wanted))).status).toBe('hidden');
  await undo(decided);
  expect((await a.call(itemsApi.get, of(wanted))).status).toBe('swapped');
});

test("suspension bites at once, and the partner's inbox opens with nothing live", async ({
  community,
}) => {
  const { a, b, moderator, swap, queue, undo } = await scene(community, 'accepted');
  const shipped = await swapBetween(a, b, 'accepted');
  await a.act(shipped.swap, 'ship');
  const kept = await a.addItem({ status: 'kept' });
  const { closed } = await listen(community.url, '/me/stream', { token: a.token() });
  const decided = await moderator.decide(await b.report('user', a), 'suspend_user');

  expect(await closed).toBe(4403);
  expect((await refusal(a.call(itemsApi.table))).code).toBe('suspended');
  expect((await b.call(itemsApi.table)).items).toEqual([]);
  expect((await b.swap(swap)).state).toBe('cancelled');
  expect((await b.call(swapsApi.list, { query: { list: 'outgoing' } })).items).toMatchObject([
    {
      partner: { status: 'suspended' },
      disputed: true,
      allowedActions: ['receive'],
      canMessage: false,
    },
  ]);
  expect((await refusal(b.act(shipped.swap, 'ship'))).code).toBe('action_not_allowed');
  expect(await queue()).toMatchObject([{ targetId: shipped.swap.id, reporter: null }]);

  await undo(decided);
  expect((await b.call(itemsApi.table)).items).toHaveLength(1);
  expect((await a.call(itemsApi.get, of(kept))).status).toBe('kept');
});

test('a member who leaves while suspended bars their address for a year', async ({ community }) => {
  const { a, b, moderator } = await scene(community);
  await moderator.decide(await b.report('user', a), 'suspend_user');
  expect((await fetch(community.url + (await a.call(accountApi.archiveLink)).url)).status).toBe(
    200,
  );
  await a.call(accountApi.remove, { body: { confirm: 'DELETE' } });
  await community.runJobs();
  expect((await refusal(community.signUp(a.email))).code).toBe('email_barred');
  community.advance(366 * DAY);
  expect((await community.signUp(a.email)).id).not.toBe(a.id);
});

test('removing a review adjusts the rating, and undoing restores it', async ({ community }) => {
  const { a, b, moderator, swap, undo } = await scene(community, 'completed');
  const review = await b.call(reviewsApi.create, { body: { swapId: swap.id, stars: 1 } });
  const decided = await moderator.decide(await a.report('review', review), 'remove_review');
  expect(await a.call(membersApi.me)).toMatchObject({ ratingSum: 0, ratingCount: 0 });
  expect((await a.call(reviewsApi.ofMember, of(a))).items).toEqual([]);
  await undo(decided);
  expect(await a.call(membersApi.me)).toMatchObject({ ratingSum: 1, ratingCount: 1 });
});

test('a message report shows three messages, and removal blanks one', async ({ community }) => {
  const { a, b, moderator, swap, queue, undo } = await scene(community);
  const sent = [];
  for (const body of 'abcde')
    sent.push(await b.call(chatApi.send, { ...of(swap), body: { body } }));
  expect((await refusal(moderator.report('message', sent[3]))).status).toBe(404);
  const report = await a.report('message', sent[3]);
  expect((await queue())[0].evidence.messages.map(({ body }) => body)).toEqual(['b', 'c', 'd']);

  const shown = async () => (await a.call(chatApi.messages, of(swap))).items[4];
  const decided = await moderator.decide(report, 'remove_message');
  expect(await shown()).toMatchObject({ body: '', removed: true });
  await undo(decided);
  expect(await shown()).toMatchObject({ body: 'd', removed: false });
});

test('only a ruling shows as a failed swap, and its blame can be lifted', async ({ community }) => {
  const { a, b, moderator, swap, undo } = await scene(community, 'accepted');
  await a.act(swap, 'ship');
  const decided = await moderator.decide(
    await a.report('swap', swap, 'not_received'),
    'cancel_swap',
    { blamedId: b.id },
  );
  const failed = async (member) => (await a.call(reviewsApi.history, of(member))).failedCount;
  expect(await a.swap(swap)).toMatchObject({
    state: 'cancelled',
    lastMessage: { values: { reason: 'Against the rules' } },
  });
  expect([await failed(a), await failed(b)]).toEqual([0, 1]);
  await undo(decided);
  expect(await failed(b)).toBe(0);
});

test('a dismissed dispute goes back to its members, and a ruling can complete it', async ({
  community,
}) => {
  const { a, b, moderator, swap, undo } = await scene(community, 'shipped_partial');
  const report = await b.report('swap', swap);
  const dismissed = await moderator.decide(report, 'dismiss');
  expect((await a.swap(swap)).disputed).toBe(false);
  await undo(dismissed);
  await moderator.decide(report, 'complete_swap');
  expect(await a.swap(swap)).toMatchObject({ state: 'completed', canReview: true });
  expect((await refusal(moderator.decide(report, 'cancel_swap'))).code).toBe('already_decided');
});

test('a moderator does not judge their own case', async ({ community }) => {
  const { b, moderator, queue } = await scene(community);
  const report = await b.report('user', moderator);
  expect(await queue()).toEqual([]);
  expect((await refusal(moderator.decide(report, 'dismiss'))).status).toBe(404);
});

test('evidence goes 90 days after the report closes', async ({ community }) => {
  const { a, b, moderator, queue } = await scene(community);
  await moderator.decide(await b.report('user', a), 'dismiss');
  for (const [days, evidence] of [
    [89, { text: 'Camille' }],
    [2, null],
  ]) {
    community.advance(days * DAY);
    await community.runJobs();
    expect(await queue('closed')).toMatchObject([{ evidence }]);
  }
});

test("dismissing one side's report leaves the other's dispute standing", async ({ community }) => {
  const { a, b, moderator, swap, queue } = await scene(community, 'accepted');
  const early = await b.report('swap', swap, 'contact_request');
  await a.act(swap, 'ship');
  const lost = await b.report('swap', swap, 'not_received');
  for (const report of [early, await a.report('swap', swap)])
    await moderator.decide(report, 'dismiss');
  expect(await queue()).toMatchObject([
    { id: lost.id, allowedActions: expect.arrayContaining(['cancel_swap']) },
  ]);
});

test('a report on an item that is now kept copies only what the reporter saw', async ({
  community,
}) => {
  const { a, b, wanted, queue } = await scene(community);
  await a.call(itemsApi.update, {
    ...of(wanted),
    body: { status: 'kept', title: 'Private', description: 'Mine' },
  });
  await b.report('item', wanted);
  expect((await queue())[0].evidence).toMatchObject({ title: 'Alpine lake', text: '' });
});

test('an action closes every report of a thing, and undoing reopens them', async ({
  community,
}) => {
  const { a, b, moderator, wanted, queue, undo } = await scene(community, 'completed');
  await (await community.join()).report('item', wanted);
  const decided = await moderator.decide(await b.report('item', wanted), 'hide_item');
  expect(await queue()).toEqual([]);
  expect((await b.call(reviewsApi.history, of(a))).items).toMatchObject([{ gave: [] }]);
  await undo(decided);
  expect(await queue()).toHaveLength(2);
});

test("undoing a suspension brings back the member's photos, or lifts the bar if they left", async ({
  community,
}) => {
  const { a, b, moderator, wanted, undo } = await scene(community);
  const report = await b.report('user', a);
  const photoStatus = async () => (await fetch(community.url + wanted.photos[0].url)).status;
  const first = await moderator.decide(report, 'suspend_user');
  expect(await photoStatus()).toBe(404);
  await undo(first);
  expect(await photoStatus()).toBe(200);

  const second = await moderator.decide(report, 'suspend_user');
  await a.call(accountApi.remove, { body: { confirm: 'DELETE' } });
  await undo(second);
  expect((await community.signUp(a.email)).id).not.toBe(a.id);
});
