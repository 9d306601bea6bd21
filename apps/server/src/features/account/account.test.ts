import { globSync, readFileSync, statSync } from 'node:fs';
import { accountApi } from '@puzzle-swap/domain/account';
import { chatApi } from '@puzzle-swap/domain/chat';
import { MINUTE } from '@puzzle-swap/domain/core';
import { membersApi } from '@puzzle-swap/domain/members';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import { strFromU8, unzipSync } from 'fflate';
import { expect } from 'vitest';
import { swapBetween } from '../../testing/community.ts';
import { refusal, test } from '../../testing/test.ts';

const leave = (member) => member.call(accountApi.remove, { body: { confirm: 'DELETE' } });

async function everythingStored({ context: { db }, dataDir }) {
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  const files = globSync(`${dataDir}/**`).filter((path) => statSync(path).isFile());
  return [
    JSON.stringify(rows),
    ...files,
    ...files.map((path) => readFileSync(path, 'latin1')),
  ].join();
}

test('erasure leaves no address, name or photo, and the partner keeps their history', async ({
  community,
}) => {
  const [leaver, partner] = [await community.join('Zebulon'), await community.join()];
  const { swap, wanted } = await swapBetween(leaver, partner, 'completed');
  const photo = await leaver.upload();
  await leaver.call(chatApi.send, { params: { id: swap.id }, body: { photo } });
  await leaver.call(reviewsApi.create, { body: { swapId: swap.id, stars: 5 } });
  await leaver.call(wishesApi.create, { body: { words: 'Quetzal' } });
  const traces = [
    'Quetzal',
    'Zebulon',
    'zebulon',
    leaver.email,
    photo.publicId,
    wanted.photos[0].publicId,
  ];
  const found = async () =>
    everythingStored(community).then((stored) => traces.filter((trace) => stored.includes(trace)));
  expect(await found()).toEqual(traces);

  await leave(leaver);
  expect((await refusal(leaver.call(membersApi.me))).status).toBe(401);
  await community.runJobs();
  expect(await found()).toEqual([]);
  expect((await partner.call(swapsApi.list)).items).toMatchObject([
    { partner: { displayName: 'Deleted user' } },
  ]);
  expect(await partner.call(membersApi.me)).toMatchObject({ ratingSum: 5, completedSwaps: 1 });
});

test('deletion racing an acceptance has one winner', { repeats: 2 }, async ({ community }) => {
  const [owner, requester] = [await community.join(), await community.join()];
  const { swap } = await swapBetween(owner, requester);
  const [left, accepted] = await Promise.allSettled([
    leave(requester),
    owner.act(swap, 'accept', { version: 1 }),
  ]);
  expect([left.status, accepted.status].sort()).toEqual(['fulfilled', 'rejected']);
  expect((await owner.swap(swap)).state).toBe(
    left.status === 'fulfilled' ? 'cancelled' : 'accepted',
  );
});

test("the archive holds a member's data and photos, and none of their partner's secrets", async ({
  community,
}) => {
  const [member, partner] = [await community.join('Camille'), await community.join()];
  const { swap, wanted } = await swapBetween(member, partner, 'completed');
  await member.call(chatApi.send, { params: { id: swap.id }, body: { body: 'Merci !' } });
  await partner.call(reviewsApi.create, { body: { swapId: swap.id, stars: 5 } });
  await member.call(wishesApi.create, { body: { words: 'lighthouse' } });
  const link = community.url + (await member.call(accountApi.archiveLink)).url;
  const files = unzipSync(await (await fetch(link)).bytes());
  const json = (name) => JSON.parse(strFromU8(files[`${name}.json`]));

  const [{ publicId, url }] = wanted.photos;
  expect(json('profile').email).toBe(member.email);
  expect(json('items')).toMatchObject([
    { title: 'Alpine lake', photos: [publicId], createdAt: wanted.createdAt },
  ]);
  expect(json('swaps')[0].messages.at(-1).body).toBe('Merci !');
  expect(json('wishes')).toMatchObject([{ filters: { q: 'lighthouse' } }]);
  expect(json('reviews')).toMatchObject([{ stars: 5 }]);
  expect(files[`photos/${publicId}.jpg`]).toEqual(await (await fetch(community.url + url)).bytes());
  expect(
    Object.values(files)
      .map((file) => strFromU8(file))
      .join(),
  ).not.toContain(partner.email);

  expect((await fetch(`${link}x`)).status).toBe(404);
  community.advance(6 * MINUTE);
  expect((await fetch(link)).status).toBe(404);
});
