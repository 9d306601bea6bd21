import { authApi } from '@puzzle-swap/domain/auth';
import { isApiError, PAGE_SIZE } from '@puzzle-swap/domain/core';
import { itemsApi } from '@puzzle-swap/domain/items';
import { expect } from 'vitest';
import type { Community } from '../testing/community.ts';
import { secretKeepers } from './secrets.ts';

const PLAYERS = 5;

/** A move had nothing to act on. */
class Pass extends Error {}

/** A small community, in which each move takes its choices from a list of dice. */
export async function startGame(community: Community) {
  const { join, leaks } = secretKeepers(community);
  const everyone = [];

  async function seat(options?) {
    const member = await join(`Player ${everyone.length}`, options);
    const watched =
      (method) =>
      async (...input) => {
        const reply = await method(...input);
        expect(leaks(JSON.stringify(reply ?? ''), member)).toEqual([]);
        return reply;
      };
    const player = Object.fromEntries(
      Object.entries(member).map(([name, value]) => [
        name,
        typeof value === 'function' ? watched(value) : value,
      ]),
    );
    everyone.push(player);
    return player;
  }

  const moderator = await seat({ isModerator: true });
  const players = [];
  while (players.length < PLAYERS) {
    const player = await seat();
    for (const title of ['Alpine lake', 'Corner bakery']) await player.addItem({ title });
    players.push(player);
  }

  /** Members keep their sign-ins alive, as the app would. */
  async function wait(milliseconds: number) {
    community.advance(milliseconds);
    for (const member of [moderator, ...players]) {
      const body = { refreshToken: member.refreshToken };
      const session = await community.guest.call(authApi.refresh, { body }).catch(unlessRefused);
      member.refreshToken = session?.refreshToken ?? member.refreshToken;
    }
  }

  async function rows(table) {
    const all = await community.context.db
      .selectFrom(table)
      .selectAll()
      .orderBy('createdAt')
      .execute();
    // The secret items stay kept, so that seeing one is always a leak.
    return all.filter((row) => !everyone.some(({ kept }) => kept.id === row.id));
  }

  function turnWith(dice: number[], isRacing = false) {
    let rolled = 0;
    function pick(choices) {
      if (choices.length === 0) throw new Pass();
      return choices[dice[rolled++ % dice.length] % choices.length];
    }
    /** Mostly what makes sense, and sometimes anything. */
    function prefer(choices, isLikely = (_) => true) {
      const likely = choices.filter(isLikely);
      return pick(likely.length > 0 && pick([1, 1, 1, 1, 1, 1, 1, 0]) ? likely : choices);
    }
    return {
      isRacing,
      pick,
      prefer,
      rows,
      one: async (table, isLikely?) => prefer(await rows(table), isLikely),
      member: (id?: string) => (id ? everyone.find((member) => member.id === id) : pick(players)),
      moderator,
      wait,
      runJobs: community.runJobs,
      async replace(member) {
        players[players.indexOf(member)] = await seat();
      },
    };
  }

  /** What a member's Table shows is what is listed at this moment, whatever the server has cached. */
  async function expectFreshTable(step: number) {
    const viewer = players[step % players.length];
    const page = await viewer.call(itemsApi.table).catch(unlessRefused);
    if (!page) return;
    const blocks = (await rows('blocks')).map(({ blockerId, blockedId }) => [blockerId, blockedId]);
    const hidden = [viewer.id, ...blocks.filter((pair) => pair.includes(viewer.id)).flat()];
    const listed = (await rows('items'))
      .filter(
        (item) =>
          item.status === 'swappable' && !item.ownerAbsent && !hidden.includes(item.ownerId),
      )
      .sort((a, b) => b.listedAt - a.listedAt || (a.id < b.id ? 1 : -1))
      .map(({ id, title, city, coverId }) => ({
        id,
        title,
        city,
        photos: [{ publicId: coverId }],
      }));
    expect(page.items).toMatchObject(listed.slice(0, PAGE_SIZE));
  }

  return {
    wait,
    rows,
    expectFreshTable,
    turnWith,
    /** Whether the move went through. Anything but a refusal or a pass is thrown. */
    play: (move, dice: number[], isRacing?: boolean): Promise<boolean> =>
      move(turnWith(dice, isRacing)).then(
        () => true,
        (error) => (error instanceof Pass ? false : Boolean(unlessRefused(error))),
      ),
  };
}

function unlessRefused(error: unknown): undefined {
  if (!isApiError(error) || error.status >= 500) throw error;
}

export type Turn = ReturnType<Awaited<ReturnType<typeof startGame>>['turnWith']>;
