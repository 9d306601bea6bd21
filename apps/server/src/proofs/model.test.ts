import { DAY } from '@puzzle-swap/domain/core';
import { isOpen } from '@puzzle-swap/domain/swaps';
import fc from 'fast-check';
import { expect, inject, test } from 'vitest';
import { startCommunity } from '../testing/community.ts';
import { freshDatabaseUrl } from '../testing/test.ts';
import { startGame } from './game.ts';
import { expectConsistent } from './invariants.ts';
import { MOVES } from './moves.ts';

const isSoak = inject('effort') > 1;

const move = fc.record({
  name: fc.constantFrom(
    ...Object.entries(MOVES).flatMap(([name, [weight]]) => Array(weight).fill(name)),
  ),
  dice: fc.array(fc.nat(839), { minLength: 12, maxLength: 12 }),
});
/** The moves of one step race each other. */
const step = fc.oneof({ arbitrary: fc.tuple(move), weight: 4 }, fc.tuple(move, move, move));
const story = fc.array(step, { minLength: 100, maxLength: 200, size: 'max' });

function count(tally, name: string) {
  tally[name] = (tally[name] ?? 0) + 1;
}

test('whatever members do, the community stays consistent and every swap ends', async () => {
  const [succeeded, endings] = [{}, {}];

  async function playOut(steps) {
    const community = await startCommunity({ DATABASE_URL: await freshDatabaseUrl() });
    const { db, clock } = community.context;
    const check = (when) => expectConsistent(db, { now: clock.now(), when });
    try {
      const game = await startGame(community);
      for (const [number, moves] of steps.entries()) {
        const played = await Promise.allSettled(
          moves.map(({ name, dice }) => game.play(MOVES[name][1], dice, moves.length > 1)),
        );
        for (const [index, { status, reason, value }] of played.entries()) {
          if (status === 'rejected') throw reason;
          const { name } = moves[index];
          if (value) count(succeeded, name);
        }
        await check(`after ${moves.map(({ name }) => name).join(' and ')}`);
        await game.expectFreshTable(number);
      }
      // Everyone falls silent, for longer than the longest chain of reminders and deadlines.
      for (let month = 0; month < 6; month++) {
        await game.wait(45 * DAY);
        await community.runJobs();
        await check('in silence');
      }
      const swaps = await game.rows('swaps');
      expect(swaps.filter(({ state }) => isOpen(state))).toEqual([]);
      for (const { circleId, closeReason } of swaps)
        count(endings, `${circleId ? 'leg' : 'swap'} ${closeReason}`);
    } finally {
      await community.close();
    }
  }

  await fc.assert(fc.asyncProperty(story, playOut), {
    seed: inject('seed'),
    numRuns: 2 * inject('effort'),
    unbiased: true,
    // Shrinking would replay a story hundreds of times, and its races would not repeat.
    endOnFailure: true,
  });
  if (isSoak) console.log({ succeeded, endings });
  // Races make the rarer moves a matter of luck in a short run.
  const expected = isSoak ? Object.keys(MOVES) : ['request', 'accept', 'deliver', 'say', 'report'];
  expect(expected.filter((name) => !succeeded[name])).toEqual([]);
});
