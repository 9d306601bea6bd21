import { setTimeout } from 'node:timers/promises';
import { NetworkError } from '@puzzle-swap/client';
import { chatApi } from '@puzzle-swap/domain/chat';
import { itemsApi } from '@puzzle-swap/domain/items';
import { photosApi } from '@puzzle-swap/domain/photos';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { swapBetween } from './community.ts';
import { checkedClient } from './member.ts';
import { asFile, jpeg } from './pictures.ts';

/**
 * Members who upload, add kept items and chat without pause, out of anyone else's sight. Like the
 * app, they repeat an unanswered write under the same key. Any other failure fails the test.
 */
export async function startWriting(server, { pairs = 2 } = {}) {
  const file = asFile(await jpeg({ width: 320, height: 240 }));
  const acknowledged = [];
  const failures = new Set<string>();
  let isStopping = false;
  let isAbandoned = false;
  onTestFinished(() => {
    isAbandoned = true;
  });

  async function write(member, endpoint, input, idempotencyKey) {
    while (!isAbandoned) {
      try {
        return await member.call(endpoint, input, { idempotencyKey });
      } catch (error) {
        if (!(error instanceof NetworkError) && error.status !== 503) throw error;
        failures.add(error.code ?? 'network');
        await setTimeout(30);
      }
    }
    throw new Error('The test is over');
  }

  async function keepWriting(member, swap) {
    for (let round = 1; !isStopping; round++) {
      const title = `${member.id} ${round}`;
      const photo = await write(member, photosApi.upload, { file }, `photo ${round}`);
      acknowledged.push({ member, photo });
      const body = { title, category: 'board_game', condition: 'like_new', status: 'kept' };
      const input = { body: { ...body, photos: [photo] } };
      acknowledged.push({ member, item: await write(member, itemsApi.create, input, title) });
      const note = { params: { id: swap.id }, body: { body: title } };
      acknowledged.push({ member, message: await write(member, chatApi.send, note, `${round}`) });
    }
  }

  const writers = [];
  for (let pair = 0; pair < pairs; pair++) {
    const members = [await server.join(), await server.join()];
    const { swap } = await swapBetween(...members, 'accepted');
    writers.push(...members.map((member) => ({ member, swap })));
  }
  const writing = Promise.all(writers.map(({ member, swap }) => keepWriting(member, swap)));
  const broken = writing.then(() => new Promise(() => {}));
  broken.catch(() => {});

  const until = (condition) =>
    Promise.race([broken, expect.poll(condition, { timeout: 40_000, interval: 5 }).toBe(true)]);

  return {
    acknowledged,
    /** The codes of the failures that were retried. */
    failures,
    until,

    /** Waits for this many more writes to be acknowledged. */
    progress(count = 10) {
      const wanted = acknowledged.length + count;
      return until(() => acknowledged.length >= wanted);
    },

    async stop() {
      isStopping = true;
      await writing;
    },

    /** Checks that the server at `url` has each of these writes once, and every item's photo. */
    async expectKept(url: string, writes = acknowledged) {
      for (const { member, swap } of writers) {
        const { call } = checkedClient(url, member.token);
        const own = (kind) =>
          writes.flatMap((each) => (each.member === member && each[kind]) || []);
        const items = await allPages(call, itemsApi.box, { query: { status: 'kept' } });
        const thread = await allPages(call, chatApi.messages, { params: { id: swap.id } });
        const texts = thread.filter(({ kind }) => kind === 'text');
        expectOnce(own('item'), items, 'title');
        expectOnce(own('message'), texts, 'body');
        const photos = [...own('photo'), ...items.flatMap((item) => item.photos)];
        for (const path of new Set(photos.flatMap((photo) => [photo.url, photo.thumbUrl]))) {
          const reply = await fetch(url + path);
          expect(reply.status, path).toBe(200);
          await sharp(await reply.arrayBuffer()).stats();
        }
      }
    },
  };
}

function expectOnce(written, found, field: string) {
  const ids = new Map(found.map((each) => [each[field], each.id]));
  expect(ids.size, 'a write was made twice').toBe(found.length);
  expect(written.filter((each) => ids.get(each[field]) !== each.id)).toEqual([]);
}

async function allPages(call, endpoint, input, cursor = undefined) {
  const { items, nextCursor } = await call(endpoint, {
    ...input,
    query: { ...input.query, cursor },
  });
  return nextCursor ? [...items, ...(await allPages(call, endpoint, input, nextCursor))] : items;
}
