import { once } from 'node:events';
import { chatApi } from '@puzzle-swap/domain/chat';
import { expect, onTestFinished } from 'vitest';
import { memberChannel } from '../features/notifications/live.ts';
import { accessChanged } from '../http/authenticate.ts';
import { SOCKET_LIMITS } from '../http/socket-limits.ts';
import { topicOf } from '../platform/hub.ts';
import { swapBetween } from '../testing/community.ts';
import { connect, listen } from '../testing/socket.ts';
import { test } from '../testing/test.ts';

const PATIENTLY = { timeout: 20_000 };

function shorten(limits) {
  const usual = { ...SOCKET_LIMITS };
  Object.assign(SOCKET_LIMITS, limits);
  onTestFinished(() => void Object.assign(SOCKET_LIMITS, usual));
}

async function conversation(community) {
  const [camille, noe] = [await community.join(), await community.join()];
  const { swap } = await swapBetween(camille, noe);
  const path = `/swaps/${swap.id}/stream`;
  return {
    noe,
    path,
    open: (hello = {}) => listen(community.url, path, { token: noe.token(), ...hello }),
    say: (body) => camille.call(chatApi.send, { params: { id: swap.id }, body: { body } }),
  };
}

test('a bad first frame closes the socket, with nothing sent', async ({ community }) => {
  const { noe, path } = await conversation(community);
  const hello = (fields) => JSON.stringify({ token: noe.token(), ...fields });
  const cases = [
    ['not JSON', 4401],
    [Buffer.from([0xff, 0, 0xfe]), 4401],
    ['null', 4400],
    ['['.repeat(2000) + ']'.repeat(2000), 4400],
    [hello({ token: 7 }), 4400],
    [hello({ token: 'nul\0 half\ud83d' }), 4401],
    ...['1', -1, 0.5, 2 ** 53, [1]].map((after) => [hello({ after }), 4400]),
    [hello({ padding: 'x'.repeat(SOCKET_LIMITS.frameBytes) }), 1009],
  ];
  for (const [frame, code] of cases) {
    const { socket, frames, closed } = await connect(community.url, path);
    socket.send(frame);
    expect([await closed, frames], String(frame).slice(-30)).toEqual([code, []]);
  }
  await expect(connect(community.url, '/swaps/%00/stream')).rejects.toThrow('400');
});

test('a socket that never says hello, or stops answering pings, is dropped', async ({
  community,
}) => {
  const { noe, path } = await conversation(community);
  shorten({ helloTimeout: 50 });
  expect(await (await connect(community.url, path)).closed).toBe(4401);

  shorten({ pingEvery: 50 });
  const headers = { authorization: `Bearer ${noe.token()}` };
  expect(await (await connect(community.url, path, { headers, autoPong: false })).closed).toBe(
    1006,
  );
});

test.for(['send', 'ping'])(
  'a flood by %s ends that socket and no other',
  async (method, { community }) => {
    const { open, say } = await conversation(community);
    const [noisy, quiet] = [await open(), await open()];
    for (let frame = 0; frame < 5000; frame++) noisy.socket[method]('noise');
    await noisy.closed;
    await say('Still here');
    await expect.poll(() => quiet.frames.at(-1).message?.body, PATIENTLY).toBe('Still here');
  },
);

test('a member has a limited number of sockets, and closed ones leave nothing', async ({
  community,
}) => {
  const { noe, open } = await conversation(community);
  const streams = await Promise.all(Array.from({ length: SOCKET_LIMITS.perMember }, () => open()));
  expect(await (await open()).closed).toBe(4429);

  for (const { socket } of streams) socket.terminate();
  await expect
    .poll(() => community.context.hub.hasSubscribers(accessChanged, noe.id), PATIENTLY)
    .toBe(false);
  expect((await open()).frames).toEqual([{ type: 'ready' }]);
});

test('a reader who stops reading is dropped before much piles up', async ({ community }) => {
  const { hub } = community.context;
  const member = await community.join();
  const { socket } = await listen(community.url, '/me/stream', { token: member.token() });
  socket.pause();
  const signal = { type: 'swap', swapId: 'x'.repeat(4000) };
  // 64 MB, well past what the two ends' network buffers hold.
  for (let sent = 0; sent < 16_000; sent++)
    hub.deliver([topicOf(memberChannel, member.id), signal]);
  await expect.poll(() => hub.hasSubscribers(memberChannel, member.id), PATIENTLY).toBe(false);
  socket.resume();
  await once(socket, 'close');
});

test('a reader who was dropped resumes with no gap and no repeat', async ({ community }) => {
  const { open, say } = await conversation(community);
  const first = await open({ after: 0 });
  await say('Heard');
  await expect.poll(() => first.frames.at(-1).message?.body, PATIENTLY).toBe('Heard');
  first.socket.terminate();
  let last = { seq: 0 };
  for (let missed = 0; missed < 60; missed++) last = await say(`Missed ${missed}`);

  const second = await open({ after: first.frames.at(-1).message.seq });
  const numbers = [...first.frames, ...second.frames].flatMap((frame) => frame.message?.seq ?? []);
  expect(numbers).toEqual(Array.from({ length: last.seq }, (_, index) => index + 1));
});
