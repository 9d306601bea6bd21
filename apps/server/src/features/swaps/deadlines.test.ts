import { chatApi } from '@puzzle-swap/domain/chat';
import { DAY, HOUR } from '@puzzle-swap/domain/core';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { expect } from 'vitest';
import { swapBetween } from '../../testing/community.ts';
import { refusal, test } from '../../testing/test.ts';
import { databaseAt } from '../../testing/upgrade.ts';

async function scene(community, state, ...steps) {
  const [owner, requester] = [await community.join(), await community.join()];
  const { swap, wanted, offered } = await swapBetween(owner, requester, state);
  for (const [who, action] of steps) await { owner, requester }[who].act(swap, action);
  const statusOf = async (member, { id }) =>
    (await member.call(itemsApi.get, { params: { id } })).status;
  return {
    owner,
    requester,
    swap,
    say: () => owner.call(chatApi.send, { params: { id: swap.id }, body: { body: 'Soon' } }),
    statuses: async () => [await statusOf(owner, wanted), await statusOf(requester, offered)],
    /** Two servers run the job at once. */
    async after(time) {
      community.advance(time);
      await Promise.all([community.runJobs(), community.runJobs()]);
      return owner.swap(swap);
    },
  };
}

test.for([
  ['pending', [], 14, 'expired', 'expired', ['swappable', 'swappable']],
  ['accepted', [], 30, 'cancelled', 'abandoned', ['swappable', 'swappable']],
  ['accepted', [['owner', 'ship']], 45, 'cancelled', 'lapsed', ['swapped', 'kept']],
  ['accepted', [['owner', 'hand_over']], 45, 'cancelled', 'lapsed', ['swapped', 'swapped']],
  [
    'accepted',
    [
      ['owner', 'ship'],
      ['requester', 'ship'],
    ],
    45,
    'completed',
    'presumed_complete',
    ['swapped', 'swapped'],
  ],
])(
  'silence in a swap %s, then %j, closes it after %i days and one reminder',
  async ([from, steps, days, state, closeReason, statuses], { community }) => {
    const { after, owner, ...rest } = await scene(community, from, ...steps);
    const before = await after((days - 3) * DAY - HOUR);
    const reminded = await after(2 * HOUR);
    expect(reminded.lastMessage).toMatchObject({
      body: 'reminder',
      seq: before.lastMessage.seq + 1,
    });
    expect(await after(3 * DAY - 2 * HOUR)).toMatchObject({
      closedAt: null,
      lastMessage: reminded.lastMessage,
    });
    expect(await after(2 * HOUR)).toMatchObject({ state, closeReason, deadlineAt: null });
    expect(await rest.statuses()).toEqual(statuses);
    expect((await owner.call(membersApi.me)).completedSwaps).toBe(state === 'completed' ? 1 : 0);
  },
);

test('after downtime the reminder still comes first', async ({ community }) => {
  const { after } = await scene(community, 'accepted');
  expect(await after(200 * DAY)).toMatchObject({
    state: 'accepted',
    lastMessage: { body: 'reminder' },
  });
  expect((await after(3 * DAY)).state).toBe('cancelled');
});

test('messages postpone a deadline by 90 days at most', async ({ community }) => {
  const { after, say } = await scene(community, 'accepted');
  for (let days = 0; days < 117; days += 13) {
    expect((await after(13 * DAY)).state).toBe('accepted');
    await say();
  }
  expect((await after(3 * DAY)).state).toBe('cancelled');
});

test('a dispute stops the clock, and without a ruling ends blameless after 60 days', async ({
  community,
}) => {
  const { after, requester, swap, statuses, say } = await scene(community, 'accepted', [
    'owner',
    'ship',
  ]);
  await requester.report('swap', swap, 'not_received');
  expect(await after(59 * DAY)).toMatchObject({ state: 'shipped_partial', disputed: true });
  await say();
  expect(await after(DAY)).toMatchObject({
    state: 'cancelled',
    closeReason: 'unresolved',
    disputed: false,
  });
  expect(await statuses()).toEqual(['swapped', 'kept']);
});

test('a closed thread is read-only after 30 days', async ({ community }) => {
  const { after, say } = await scene(community, 'completed');
  expect((await after(30 * DAY - HOUR)).canMessage).toBe(true);
  await after(HOUR);
  expect((await refusal(say())).code).toBe('thread_closed');
});

test('away mode takes items off the table until the member returns', async ({ community }) => {
  const { owner, requester, swap } = await scene(community, 'pending');
  const setAway = (away) => requester.call(membersApi.updateMe, { body: { away } });
  await setAway(true);
  expect((await owner.call(itemsApi.table)).items).toEqual([]);
  expect((await refusal(owner.act(swap, 'accept'))).code).toBe('partner_away');
  await setAway(false);
  expect((await owner.call(itemsApi.table)).items).toHaveLength(1);
  expect((await owner.act(swap, 'accept')).state).toBe('accepted');
});

test('a swap shipped before deadlines existed gets one, and its marks count', async () => {
  const { db, upgrade } = await databaseAt('004-swaps');
  const now = Date.now();
  const place = { geohash5: 'u05kq', city: 'Lyon', country: 'FR', tile: 0, x: 0, y: 0, z: 1 };
  const ids = ['u_a', 'u_b'];
  await db
    .insertInto('users')
    .values(
      ids.map((id) => ({
        id,
        email: `${id}@example.org`,
        language: 'en',
        ...place,
        createdAt: now,
      })),
    )
    .execute();
  await db
    .insertInto('swaps')
    .values({
      id: 'sw_a',
      ownerId: 'u_a',
      requesterId: 'u_b',
      termsBy: 'u_b',
      state: 'shipped_partial',
      version: 4,
      lastSeq: 2,
      lastMessageAt: now,
      createdAt: now,
      updatedAt: now,
    })
    .execute();
  await db
    .insertInto('swapParties')
    .values(
      ids.map((userId) => ({
        swapId: 'sw_a',
        userId,
        list: 'incoming',
        activityAt: now,
        shipped: 1,
      })),
    )
    .execute();
  await db
    .insertInto('messages')
    .values(
      ids.map((senderId, index) => ({
        id: `m_${index}`,
        swapId: 'sw_a',
        seq: index + 1,
        senderId,
        kind: 'system',
        body: 'shipped',
        createdAt: now,
      })),
    )
    .execute();
  await db
    .insertInto('swapItems')
    .values(
      ['requested', 'offered'].map((side) => ({
        swapId: 'sw_a',
        itemId: `it_${side}`,
        side,
        position: 0,
        title: 'Lake',
        category: 'puzzle',
      })),
    )
    .execute();

  const community = await upgrade();
  const stored = () => community.context.db.selectFrom('swaps').selectAll().executeTakeFirst();
  expect((await stored()).deadlineAt).toBe(now + 45 * DAY);
  for (const days of [43, 2]) {
    community.advance(days * DAY);
    await community.runJobs();
  }
  expect(await stored()).toMatchObject({ state: 'completed', closeReason: 'presumed_complete' });
});
