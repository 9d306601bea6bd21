import { accountApi } from '@puzzle-swap/domain/account';
import { blocksApi } from '@puzzle-swap/domain/blocks';
import { chatApi } from '@puzzle-swap/domain/chat';
import { circlesApi } from '@puzzle-swap/domain/circles';
import { DAY } from '@puzzle-swap/domain/core';
import { importsApi } from '@puzzle-swap/domain/imports';
import { itemsApi, receivedApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { moderationApi } from '@puzzle-swap/domain/moderation';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { isOpen, OPEN_STATES, SWAP_ACTIONS, swapsApi } from '@puzzle-swap/domain/swaps';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import { expect } from 'vitest';
import { loopOf } from '../testing/community.ts';
import { asFile } from '../testing/pictures.ts';
import type { Turn } from './game.ts';

const at = ({ id }, body?) => ({ params: { id }, body });
const ids = (rows) => [...new Set(rows.map(({ id }) => id))];
const isListed = ({ status }) => status === 'swappable';
const isCompleted = ({ state }) => state === 'completed';

/** The model: where each action may leave a swap. */
const NEXT_STATES = {
  accept: { pending: ['accepted'] },
  decline: { pending: ['declined'] },
  propose: { pending: ['pending'] },
  cancel: { pending: ['cancelled'], accepted: ['cancelled'] },
  ship: { accepted: ['shipped_partial'], shipped_partial: ['shipped_partial'] },
  receive: { shipped_partial: ['shipped_partial', 'completed'] },
  // A gift is complete as soon as its receiver has it.
  hand_over: {
    accepted: ['shipped_partial', 'completed'],
    shipped_partial: ['shipped_partial', 'completed'],
  },
};

/** A swap only moves forward, and all its endings come last. */
const stageOf = (state) => (isOpen(state) ? OPEN_STATES.indexOf(state) : Infinity);

async function itemsFor(turn: Turn, ownerId: string, least: number) {
  const own = (await turn.rows('items')).filter((item) => item.ownerId === ownerId);
  const count = own.length > 0 ? turn.pick([least, 1, 1, 2]) : 0;
  return ids(Array.from({ length: count }, () => turn.prefer(own, isListed)));
}

async function anItem(turn: Turn) {
  const item = await turn.one('items');
  return { item, owner: turn.member(item.ownerId) };
}

async function aSwap(turn: Turn, likely = ({ state }) => isOpen(state)) {
  const swap = await turn.one('swaps', likely);
  return { swap, party: turn.member(turn.pick([swap.ownerId, swap.requesterId])) };
}

/** Takes one of `wanted` if the swap offers it, and now and then one that it does not offer. */
const act = (wanted: string[], likely?) => async (turn: Turn) => {
  const { swap, party } = await aSwap(turn, likely);
  const before = await party.swap(swap);
  const action = turn.prefer(wanted, (each) => before.allowedActions.includes(each));
  const terms = action === 'propose' && {
    offeredItemIds: await itemsFor(turn, swap.requesterId, 0),
  };
  const after = await party.act(swap, action, { version: before.version, ...terms });
  expect(before.allowedActions).toContain(action);
  const expected = NEXT_STATES[action][before.state];
  if (turn.isRacing && expected.every((state) => stageOf(state) < stageOf(after.state))) {
    // The reply is read after the commit, so it may show what a rival move has done since.
    const { items } = await party.call(chatApi.messages, at(swap));
    const since = items.filter(({ kind, seq }) => kind === 'system' && seq > swap.lastSeq);
    expect(since.length, `events that lead to ${after.state}`).toBeGreaterThan(1);
  } else expect(expected).toContain(after.state);
};

/** What a member can do, with how often it is drawn. A refusal is a fair end to any of them. */
export const MOVES: Record<string, [weight: number, (turn: Turn) => Promise<unknown>]> = {
  list: [
    8,
    (turn) => turn.member().addItem({ title: turn.pick(['Alpine lake', 'Corner bakery']) }),
  ],
  edit: [
    3,
    async (turn) => {
      const { item, owner } = await anItem(turn);
      const finished = {
        photos: [await owner.upload()],
        condition: 'like_new',
        status: 'swappable',
      };
      await owner.call(
        itemsApi.update,
        at(item, turn.pick([{ title: 'Old harbour' }, { status: 'kept' }, finished])),
      );
    },
  ],
  remove: [
    1,
    async (turn) => {
      const { item, owner } = await anItem(turn);
      await owner.call(itemsApi.remove, at(item));
    },
  ],
  bulk: [
    2,
    async (turn) => {
      const { item, owner } = await anItem(turn);
      const action = turn.pick(['swappable', 'kept', 'delete']);
      await owner.call(itemsApi.bulk, {
        body: { ids: ids([item, await turn.one('items')]), action },
      });
    },
  ],
  import: [
    1,
    async (turn) => {
      const member = turn.member();
      const preview = await member.call(importsApi.upload, {
        file: asFile('Title,Pieces\nMeadow,500\n', 'shelf.csv'),
      });
      await member.call(importsApi.confirm, at(preview));
      if (turn.pick([true, false])) await member.call(importsApi.undo, at(preview));
    },
  ],

  request: [
    16,
    async (turn) => {
      const [member, { ownerId }] = [turn.member(), await turn.one('items', isListed)];
      const body = {
        requestedItemIds: await itemsFor(turn, ownerId, 1),
        offeredItemIds: await itemsFor(turn, member.id, 0),
      };
      await member.call(swapsApi.request, { body });
    },
  ],
  accept: [14, act(['accept'], ({ state }) => state === 'pending')],
  deliver: [
    14,
    act(['ship', 'receive', 'hand_over'], ({ state }) => isOpen(state) && state !== 'pending'),
  ],
  act: [6, act([...SWAP_ACTIONS])],
  say: [
    4,
    async (turn) => {
      const { swap, party } = await aSwap(turn);
      const photo = turn.pick([true, false]) ? await party.upload() : undefined;
      await party.call(chatApi.send, at(swap, { body: 'Hello', photo }));
    },
  ],
  read: [
    3,
    async (turn) => {
      const { swap, party } = await aSwap(turn);
      await party.call(chatApi.messages, at(swap));
      await party.call(chatApi.markRead, at(swap, { seq: turn.pick([1, 2, swap.lastSeq]) }));
    },
  ],
  review: [
    4,
    async (turn) => {
      const { swap, party } = await aSwap(turn, isCompleted);
      await party.call(reviewsApi.create, {
        body: { swapId: swap.id, stars: turn.pick([1, 3, 5]) },
      });
    },
  ],
  addToBox: [
    2,
    async (turn) => {
      const { swap, party } = await aSwap(turn, isCompleted);
      await party.call(receivedApi.addToBox, at(swap));
    },
  ],
  browse: [
    3,
    async (turn) => {
      const member = turn.member();
      await member.call(itemsApi.table, {
        query: { scope: turn.pick(['near', 'world']), q: turn.pick(['', 'secret']) },
      });
      await member.call(swapsApi.list, {
        query: { list: turn.pick(['incoming', 'outgoing', 'past']) },
      });
      await member.call(swapsApi.badges);
      await member.call(reviewsApi.history, at(turn.member()));
      await member.call(itemsApi.get, at(await turn.one('items')));
    },
  ],

  wish: [
    5,
    async (turn) => {
      const body = turn.pick([
        { itemId: (await turn.one('items', isListed)).id },
        { words: 'lake' },
        { words: 'secret' },
      ]);
      await turn.member().call(wishesApi.create, { body });
    },
  ],
  unwish: [
    1,
    async (turn) => {
      const wish = await turn.one('wishes');
      await turn.member(wish.userId).call(wishesApi.remove, at(wish));
    },
  ],
  match: [
    3,
    async (turn) => {
      const member = turn.member();
      const match = turn.pick((await member.call(wishesApi.matches)).items);
      const itemIds = match.legs.map(({ itemId }) => itemId);
      if (turn.pick([true, false, false])) await member.call(wishesApi.dismiss, at(match));
      else if (itemIds.length === 2)
        await member.request([{ id: itemIds[1] }], [{ id: itemIds[0] }]);
      else await member.call(circlesApi.start, { body: { itemIds } });
    },
  ],
  circle: [
    3,
    async (turn) => {
      const members = [...new Set(Array.from({ length: 5 }, () => turn.member()))].slice(0, 4);
      await members[0].call(circlesApi.start, { body: { itemIds: ids(await loopOf(members)) } });
    },
  ],
  answerCircle: [
    9,
    async (turn) => {
      const { swap } = await aSwap(turn, ({ state, circleId }) => circleId && state === 'pending');
      const legs = (await turn.rows('swaps')).filter(
        (leg) => leg.circleId === (swap.circleId ?? ''),
      );
      for (const { requesterId, circleId: id } of turn.pick([[turn.pick(legs)], legs, legs])) {
        const member = turn.member(requesterId);
        const { version, allowedActions } = await member.call(circlesApi.get, at({ id }));
        const action = turn.prefer(['agree', 'decline', 'cancel'], (each) => each === 'agree');
        if (action === 'agree' && !allowedActions.includes(action)) continue;
        await member.call(circlesApi.act, at({ id }, { action, version }));
      }
    },
  ],

  block: [
    1,
    (turn) => turn.member().call(blocksApi.block, { params: { userId: turn.member().id } }),
  ],
  unblock: [
    1,
    async (turn) => {
      const { blockerId, blockedId } = await turn.one('blocks');
      await turn.member(blockerId).call(blocksApi.unblock, { params: { userId: blockedId } });
    },
  ],
  away: [
    2,
    (turn) =>
      turn.member().call(membersApi.updateMe, { body: { away: turn.pick([true, false, false]) } }),
  ],
  leave: [
    1,
    async (turn) => {
      const member = turn.member();
      await member.call(accountApi.remove, { body: { confirm: 'DELETE' } });
      await turn.replace(member);
    },
  ],

  report: [
    6,
    async (turn) => {
      const { swap, party } = await aSwap(turn, ({ state }) => state === 'shipped_partial');
      const targetType = turn.pick(['swap', 'swap', 'item', 'item', 'user', 'message', 'review']);
      const isNear = (row) => row.swapId === swap.id || row.status === 'in_swap';
      await party.report(
        targetType,
        targetType === 'swap' ? swap : await turn.one(`${targetType}s`, isNear),
      );
    },
  ],
  decide: [
    6,
    async (turn) => {
      const query = { list: turn.pick(['open', 'open', 'open', 'closed']) };
      const report = turn.pick((await turn.moderator.call(moderationApi.queue, { query })).items);
      await turn.moderator.decide(report, turn.pick(report.allowedActions), {
        blamedId: turn.pick([undefined, report.subject.id]),
      });
    },
  ],
  undo: [
    3,
    async (turn) => {
      const decision = await turn.one('decisions', ({ undoneBy }) => !undoneBy);
      await turn.moderator.call(moderationApi.undo, at(decision, { reason: 'A mistake' }));
    },
  ],

  wait: [2, (turn) => turn.wait(turn.pick([1, 1, 4, 12, 15, 31, 46]) * DAY)],
  upkeep: [3, (turn) => turn.runJobs()],
};
