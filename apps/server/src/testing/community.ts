import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { membersApi } from '@puzzle-swap/domain/members';
import { runJobs, startServer } from '../app.ts';
import { readConfig } from '../config.ts';
import { checkedClient, type Member, signUpMember } from './member.ts';

export const LYON = 'u05kq';

/** A real server on loopback with its own data folder and a clock that can be moved. */
export async function startCommunity(settings: Record<string, string | undefined> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'puzzle-swap-test-'));
  const config = readConfig({
    PORT: '0',
    DATA_DIR: dataDir,
    LOG_LEVEL: 'error',
    RATE_LIMIT_FACTOR: '1000',
    ...settings,
  });
  let offset = 0;
  const server = await startServer(config, { now: () => Date.now() + offset });
  let joined = 0;

  return {
    url: server.url,
    context: server.context,
    dataDir,
    guest: checkedClient(server.url),

    signUp: (email = `member${++joined}@example.org`, language = 'en') =>
      signUpMember(server, email, language),

    /** Signs up and finishes Profile Setup. */
    async join(
      name = `Member ${joined + 1}`,
      { geohash5 = LYON, language = 'en' } = {},
    ): Promise<Member> {
      const member = await signUpMember(server, `member${++joined}@example.org`, language);
      await member.call(membersApi.updateMe, { body: { displayName: name, area: { geohash5 } } });
      return { ...member, name };
    },

    /** Joins, and is made a moderator as the host's command would. */
    async moderator(name = 'Margot'): Promise<Member> {
      const member = await this.join(name);
      await server.context.db
        .updateTable('users')
        .set({ isModerator: 1 })
        .where('id', '=', member.id)
        .execute();
      return member;
    },

    advance(milliseconds: number) {
      offset += milliseconds;
    },

    async runJobs() {
      const failed = await runJobs(server.context);
      if (failed.length > 0) throw new Error(`Jobs failed: ${failed}`);
    },

    async close() {
      await server.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Community = Awaited<ReturnType<typeof startCommunity>>;

/** Takes a fresh one-for-one swap as far as `state`. */
export async function swapBetween(owner: Member, requester: Member, state = 'pending') {
  const wanted = await owner.addItem({ title: 'Alpine lake' });
  const offered = await requester.addItem({
    title: 'Corner bakery',
    category: 'brick_set',
    pieceCount: 642,
  });
  const steps = [
    ['accepted', owner, 'accept'],
    ['shipped_partial', owner, 'hand_over'],
    ['completed', requester, 'receive'],
  ];
  let swap = await requester.request([wanted], [offered]);
  for (const [, member, action] of steps.slice(
    0,
    steps.findIndex(([reached]) => reached === state) + 1,
  )) {
    swap = await member.act(swap, action);
  }
  return { swap, wanted, offered };
}

/** Each member lists an item that the next one wishes for. */
export async function loopOf(
  members: Member[],
  titles = ['Island traders', 'Paris by night', 'Alpine lake', 'Clock tower'],
) {
  const items = [];
  for (const [index, member] of members.entries()) {
    items.push(await member.addItem({ title: titles[index] }));
    await members[(index + 1) % members.length].wish(items[index]);
  }
  return items;
}
