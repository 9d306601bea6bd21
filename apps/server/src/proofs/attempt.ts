import { pathOf } from '@puzzle-swap/client';
import { STREAM_CLOSE_BASE } from '@puzzle-swap/domain/notifications';
import { unzipSync } from 'fflate';
import { listen } from '../testing/socket.ts';

interface Outcome {
  status: number;
  /** The refusal's, or `ok`. */
  code: string;
  /** All that came back, as text. */
  text: string;
}

async function overSocket(url: string, path: string, hello): Promise<Outcome> {
  const { socket, frames, ready, ended } = await listen(url, path, hello);
  const outcome = await Promise.race([
    ended.then(({ code, reason }) => ({ status: code - STREAM_CLOSE_BASE, code: reason })),
    ready.then(() => ({ status: 200, code: 'ok' })),
  ]);
  socket.close();
  return { ...outcome, text: JSON.stringify(frames) };
}

async function textOf(reply: Response): Promise<string> {
  if (reply.headers.get('content-type') !== 'application/zip') return reply.text();
  const files = unzipSync(await reply.bytes());
  return Object.values(files)
    .map((file) => Buffer.from(file))
    .join();
}

/** Calls a route such as `GET /me` or `WS /me/stream`. `address` and `json` are sent as they are. */
export async function attempt(url: string, route: string, input, token?: string): Promise<Outcome> {
  const [method, path] = route.split(' ');
  const { address = pathOf({ path }, input), body, json = JSON.stringify(body), file } = input;
  if (method === 'WS') return overSocket(url, address, { token: token ?? '', ...body });

  const form = new FormData();
  form.append('file', file);
  const reply = await fetch(url + address, {
    method,
    redirect: 'manual',
    body: file ? form : json,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json && !file && { 'content-type': 'application/json' }),
      ...input.headers,
    },
  });
  const [{ status }, text] = [reply, await textOf(reply)];
  return { status, code: status < 400 ? 'ok' : JSON.parse(text).code, text };
}
