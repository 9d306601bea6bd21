import { blocksApi } from '@puzzle-swap/domain/blocks';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import fc from 'fast-check';
import { expect } from 'vitest';
import { loopOf } from '../../testing/community.ts';
import { test } from '../../testing/test.ts';

async function matchesOf(member, cursor?) {
  const { items, nextCursor } = await member.call(wishesApi.matches, { query: { cursor } });
  return nextCursor ? [...items, ...(await matchesOf(member, nextCursor))] : items;
}

const peopleIn = ({ legs }) => legs.map((leg) => leg.from.displayName).join(' ');

test('direct swaps come first, nearest first, and a dismissed or requested one goes', async ({
  community,
}) => {
  const [me, near, far, third] = [
    await community.join('Mia'),
    await community.join('Near'),
    await community.join('Far', { geohash5: 'gcpvj' }),
    await community.join('Third'),
  ];
  await loopOf([me, third, near]);
  await loopOf([me, far]);
  await loopOf([me, near]);
  const matches = await matchesOf(me);
  expect(matches.map(peopleIn)).toEqual(['Mia Near', 'Mia Far', 'Mia Third Near']);

  await me.call(wishesApi.dismiss, { params: { id: matches[2].id } });
  await me.request([matches[1].legs[1].item]);
  const left = await matchesOf(me);
  expect(left.map(peopleIn)).toEqual(['Mia Near', 'Mia Third Near']);
  expect(left[1].legs[2].itemId).not.toBe(matches[2].legs[2].itemId);
});

const SIZE = 6;
const WORDS = ['lake', 'tower', 'garden'];
const someone = fc.nat(SIZE - 1);
const rarely = fc.nat(7).map((value) => value === 0);
const worlds = fc.record({
  members: fc.array(fc.record({ inLondon: fc.boolean(), away: rarely }), {
    minLength: SIZE,
    maxLength: SIZE,
  }),
  items: fc.array(
    fc.record({ owner: someone, word: fc.constantFrom(...WORDS), onlyMeets: rarely, kept: rarely }),
    { minLength: 10, maxLength: 10 },
  ),
  hearts: fc.array(fc.tuple(someone, fc.nat(9)), { minLength: 20, maxLength: 30 }),
  loose: fc.array(
    fc.record({ member: someone, word: fc.constantFrom(...WORDS), near: fc.boolean() }),
    { minLength: 2, maxLength: 6 },
  ),
  blocks: fc.array(fc.tuple(someone, someone), { maxLength: 2 }),
});

function canGive({ members, items, hearts, loose }, index, to) {
  const { owner, word, onlyMeets, kept } = items[index];
  const near = members[owner].inLondon === members[to].inLondon;
  const wanted =
    hearts.some(([member, item]) => member === to && item === index) ||
    loose.some((wish) => wish.member === to && wish.word === word && (near || !wish.near));
  return wanted && !kept && !members[owner].away && (near || !onlyMeets);
}

/** Tries every order of every group. */
function bruteForce(world, path) {
  const gives = (from, to) =>
    world.items.some(({ owner }, index) => owner === from && canGive(world, index, to));
  const isLoop =
    path.length > 1 &&
    path.every((from, index) => gives(from, path[(index + 1) % path.length])) &&
    !world.blocks.some(([a, b]) => a !== b && path.includes(a) && path.includes(b));
  const others =
    path.length < 4 ? [...world.members.keys()].filter((other) => !path.includes(other)) : [];
  return [
    ...(isLoop ? [path.join()] : []),
    ...others.flatMap((other) => bruteForce(world, [...path, other])),
  ];
}

async function build(community, world, tag) {
  const members = [];
  for (const { inLondon } of world.members)
    members.push(await community.join(undefined, inLondon ? { geohash5: 'gcpvj' } : {}));
  const wish = ({ member, word, near }) =>
    members[member].wish({ words: `${word} ${tag}`, scope: near ? 'near' : 'world' });
  for (const loose of world.loose.slice(0, 2)) await wish(loose);
  const items = [];
  for (const { owner, word, onlyMeets } of world.items)
    items.push(
      await members[owner].addItem({
        title: `${word} ${tag}`,
        delivery: onlyMeets ? 'meet' : null,
      }),
    );
  for (const loose of world.loose.slice(2)) await wish(loose);
  for (const [member, item] of world.hearts)
    if (world.items[item].owner !== member) await members[member].wish(items[item]);
  for (const [a, b] of world.blocks)
    if (a !== b) await members[a].call(blocksApi.block, { params: { userId: members[b].id } });
  for (const [index, { owner, kept }] of world.items.entries()) {
    if (kept)
      await members[owner].call(itemsApi.update, {
        params: { id: items[index].id },
        body: { status: 'kept' },
      });
  }
  for (const [index, { away }] of world.members.entries())
    if (away) await members[index].call(membersApi.updateMe, { body: { away } });
  await community.context.settle();
  return { members, items };
}

test('matches agree with brute force on small random communities', { timeout: 180_000 }, async ({
  community,
}) => {
  const sizes = new Set();
  for (const [run, world] of fc
    .sample(worlds, { seed: 6, numRuns: 10, unbiased: true })
    .entries()) {
    const { members, items } = await build(community, world, `r${run}x`);
    const indexOf = (list, id) => list.findIndex((entry) => entry.id === id);
    for (const [index, member] of members.entries()) {
      const matches = await matchesOf(member);
      const offered = matches.map(({ legs }) =>
        legs.map((leg) => indexOf(members, leg.fromUserId)).join(),
      );
      expect(offered.sort()).toEqual(bruteForce(world, [index]).sort());
      for (const { legs } of matches) {
        sizes.add(legs.length);
        for (const leg of legs)
          expect(canGive(world, indexOf(items, leg.itemId), indexOf(members, leg.toUserId))).toBe(
            true,
          );
      }
    }
  }
  expect(sizes).toEqual(new Set([2, 3, 4]));
});
