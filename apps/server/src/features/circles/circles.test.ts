import { blocksApi } from '@puzzle-swap/domain/blocks';
import { chatApi } from '@puzzle-swap/domain/chat';
import { circlesApi } from '@puzzle-swap/domain/circles';
import { DAY } from '@puzzle-swap/domain/core';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { moderationApi } from '@puzzle-swap/domain/moderation';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { expect } from 'vitest';
import { loopOf } from '../../testing/community.ts';
import { refusal, test } from '../../testing/test.ts';

async function scene(community, { size = 3, agreed = false } = {}) {
  const members = [];
  for (let count = 0; count < size; count++) members.push(await community.join());
  const items = await loopOf(members);
  const start = (member) =>
    member.call(circlesApi.start, { body: { itemIds: items.map((item) => item.id) } });
  const params = { id: (await start(members[0])).id };
  const view = (member = members[0]) => member.call(circlesApi.get, { params });
  const act = async (member, action, version?) =>
    member.call(circlesApi.act, {
      params,
      body: { action, version: version ?? (await view(member)).version },
    });
  if (agreed) await Promise.all(members.slice(1).map((member) => act(member, 'agree')));
  return {
    members,
    items,
    start,
    view,
    act,
    given: async (member) => ({ id: (await view(member)).legs[0].swapId }),
    received: async (member) => ({ id: (await view(member)).legs.at(-1).swapId }),
    statuses: () =>
      Promise.all(
        items.map(
          async ({ id }, index) =>
            (await members[index].call(itemsApi.get, { params: { id } })).status,
        ),
      ),
    async after(days) {
      community.advance(days * DAY);
      await community.runJobs();
    },
  };
}

const statesOf = ({ legs }) => [...new Set(legs.map((leg) => leg.state))];

test('three members agree, ship and receive, for one completed swap each', async ({
  community,
}) => {
  const { members, view, act, start, given, received, statuses } = await scene(community);
  const [a, b, c] = members;
  expect((await b.call(swapsApi.badges)).notifications).toMatchObject([{ code: 'circle_started' }]);
  expect((await refusal(start(b))).code).toBe('circle_exists');
  expect((await refusal(view(await community.join()))).status).toBe(404);
  for (const action of ['accept', 'decline', 'propose'])
    expect((await refusal(b.act(await given(b), action))).code).toBe('action_not_allowed');

  expect((await act(b, 'agree')).agreedBy.sort()).toEqual([a.id, b.id].sort());
  expect(await statuses()).toEqual(Array(3).fill('swappable'));
  await act(c, 'agree');
  expect(await statuses()).toEqual(Array(3).fill('in_swap'));
  expect((await refusal(b.act(await given(b), 'cancel'))).code).toBe('action_not_allowed');

  await a.act(await given(a), 'ship');
  expect((await refusal(act(c, 'cancel'))).code).toBe('action_not_allowed');
  for (const member of members) await member.act(await received(member), 'receive');
  expect(await view()).toMatchObject({ state: 'completed' });
  expect(await statuses()).toEqual(Array(3).fill('swapped'));
  for (const member of members) expect((await member.call(membersApi.me)).completedSwaps).toBe(1);
  expect((await b.call(reviewsApi.history, { params: { id: a.id } })).items).toMatchObject([
    { gave: ['Island traders'], got: ['Alpine lake'] },
  ]);
});

test.for([
  ['a refusal', false, 'circle_declined', ({ act, members }) => act(members[2], 'decline')],
  ['a cancellation', true, 'circle_cancelled', ({ act, members }) => act(members[2], 'cancel')],
  ['an expiry', false, 'expired', ({ after }) => after(14)],
  ['a long silence', true, 'abandoned', ({ after }) => after(28).then(() => after(2))],
  [
    'a block across it',
    true,
    'circle_cancelled',
    ({ members }) => members[1].call(blocksApi.block, { params: { userId: members[3].id } }),
  ],
])(
  '%s releases everyone, with an explanation',
  async ([_, agreed, body, happen], { community }) => {
    const circle = await scene(community, { size: 4, agreed });
    await happen(circle);
    expect(await circle.statuses()).toEqual(Array(4).fill('swappable'));
    for (const member of circle.members) {
      const { items } = await member.call(swapsApi.list, { query: { list: 'past' } });
      expect(items.map((swap) => swap.lastMessage.body)).toEqual([body, body]);
    }
  },
);

test('losing an item calls the circle off, and editing one asks its receiver again', async ({
  community,
}) => {
  const { members, items, view, act } = await scene(community);
  const edit = (body) => members[2].call(itemsApi.update, { params: { id: items[2].id }, body });
  await edit({ title: 'Frozen lake' });
  expect((await view()).agreedBy).toEqual([]);
  expect((await refusal(act(members[0], 'agree', 1))).code).toBe('stale_version');
  await edit({ status: 'kept' });
  expect(await view()).toMatchObject({ state: 'cancelled', closeReason: 'circle_item_lost' });
});

test("a message in one leg postpones the whole circle's deadline", async ({ community }) => {
  const { members, given, after, view } = await scene(community, { agreed: true });
  await after(20);
  await members[0].call(chatApi.send, { params: await given(members[0]), body: { body: 'Soon' } });
  await after(20);
  await after(5);
  expect(statesOf(await view())).toEqual(['accepted']);
});

test.for([
  ['a lapse', ({ after }) => after(43).then(() => after(2))],
  [
    'a reported problem',
    async ({ members, received }) => members[1].report('swap', await received(members[1])),
  ],
  [
    'a suspension',
    async ({ members }, moderator) =>
      moderator.decide(await members[0].report('user', members[2]), 'suspend_user'),
  ],
])('after a shipment, %s opens a dispute on every leg', async ([_, happen], { community }) => {
  const circle = await scene(community, { agreed: true });
  const [moderator, [first]] = [await community.moderator(), circle.members];
  await first.act(await circle.given(first), 'ship');
  await happen(circle, moderator);
  expect(await circle.view()).toMatchObject({ state: 'shipped_partial', disputed: true });
  expect(await moderator.call(moderationApi.openCount)).toEqual({ open: 3 });
  await circle.after(60);
  expect(statesOf(await circle.view())).toEqual(['cancelled']);
});

test('a circle is one pending request for its starter, and none for the others', async ({
  community,
}) => {
  const { members } = await scene(community);
  const owner = await community.join();
  const photos = [await owner.upload()];
  for (let count = 0; count < 10; count++) {
    const item = await owner.addItem({ photos });
    await members[1].request([item]);
    if (count < 9) await members[0].request([item]);
    else expect((await refusal(members[0].request([item]))).code).toBe('too_many_requests');
  }
});

test('a loop that nobody wished for cannot be started', async ({ community }) => {
  const members = [await community.join(), await community.join(), await community.join()];
  const itemIds = (await loopOf(members)).map((item) => item.id).reverse();
  expect((await refusal(members[0].call(circlesApi.start, { body: { itemIds } }))).code).toBe(
    'match_gone',
  );
});

test('a circle racing a direct swap for one item leaves one winner', { repeats: 3 }, async ({
  community,
}) => {
  const { members, items, act, view, statuses } = await scene(community);
  const direct = await (await community.join()).request([items[0]]);
  await act(members[1], 'agree');
  const [circle, swap] = await Promise.allSettled([
    act(members[2], 'agree', 1),
    members[0].act(direct, 'accept', { version: 1 }),
  ]);
  expect([circle.status, swap.status].sort()).toEqual(['fulfilled', 'rejected']);
  const circleWon = circle.status === 'fulfilled';
  expect((await members[0].swap(direct)).state).toBe(circleWon ? 'declined' : 'accepted');
  expect(statesOf(await view()).includes('accepted')).toBe(circleWon);
  expect(await statuses()).toEqual([
    'in_swap',
    ...Array(2).fill(circleWon ? 'in_swap' : 'swappable'),
  ]);
});

test("a circle's dispute is beyond its own moderator, and outlasts dismissing another leg", async ({
  community,
}) => {
  const { members, given, received, view } = await scene(community, { agreed: true });
  const moderator = await community.moderator();
  await community.context.db
    .updateTable('users')
    .set({ isModerator: 1 })
    .where('id', '=', members[0].id)
    .execute();
  await members[0].act(await given(members[0]), 'ship');
  const complaint = await members[1].report('swap', await received(members[1]));
  expect(await members[0].call(moderationApi.openCount)).toEqual({ open: 0 });

  const automatic = (await moderator.call(moderationApi.queue)).items.find(
    ({ reporter }) => !reporter,
  );
  expect((await refusal(moderator.decide(automatic, 'dismiss'))).code).toBe('complaint_first');
  await moderator.decide(complaint, 'dismiss');
  expect([(await view()).disputed, await moderator.call(moderationApi.openCount)]).toEqual([
    false,
    { open: 0 },
  ]);
});

test('a shorter circle through the same items can be proposed too', async ({ community }) => {
  const { members, items } = await scene(community, { size: 4 });
  await members[0].wish(items[2]);
  const itemIds = items.slice(0, 3).map((item) => item.id);
  expect((await members[0].call(circlesApi.start, { body: { itemIds } })).legs).toHaveLength(3);
});
