import { endpoint } from '@puzzle-swap/domain/core';
import { expect, onTestFinished } from 'vitest';
import { z } from 'zod';
import { test } from '../testing/test.ts';
import { route } from './route.ts';
import { createHttpServer } from './server.ts';

test('a form reaches a route without a body, and no other', async ({ community }) => {
  const post = (path, body?) =>
    route(endpoint({ method: 'POST', path, summary: path, body }), {
      access: 'guest',
      handle() {},
    });
  const app = await createHttpServer(community.context, [
    post('/plain'),
    post('/json', z.object({ name: z.string() })),
  ]);
  onTestFinished(() => app.close());
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  const statusOf = async (path, body) => (await fetch(url + path, { method: 'POST', body })).status;

  const encoded = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  const multipart = new FormData();
  multipart.append('List-Unsubscribe', 'One-Click');
  expect(await statusOf('/plain', encoded)).toBe(204);
  expect(await statusOf('/plain', multipart)).toBe(204);
  expect(await statusOf('/json', encoded)).toBe(415);
  expect(await statusOf('/json', multipart)).toBe(400);
});

test('data is neither cached nor run, and the web app loads only from its own host', async ({
  community,
}) => {
  const headersOf = async (path) => Object.fromEntries((await fetch(community.url + path)).headers);
  for (const path of ['/community', '/me', '/nowhere']) {
    expect(await headersOf(path)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
    });
  }
  expect(await headersOf('/app/box')).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
  });
});
