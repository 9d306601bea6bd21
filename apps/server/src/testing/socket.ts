import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Opens a stream and collects what the server sends, without saying anything. */
export async function connect(serverUrl: string, path: string, options = {}) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + path, options);
  const frames = [];
  const ready = Promise.withResolvers<void>();
  socket.on('message', (data) => {
    frames.push(JSON.parse(String(data)));
    if (frames.at(-1).type === 'ready') ready.resolve();
  });
  const ended = new Promise<{ code: number; reason: string }>((resolve) =>
    socket.once('close', (code, reason) => resolve({ code, reason: String(reason) })),
  );
  await once(socket, 'open');
  return { socket, frames, ready: ready.promise, ended, closed: ended.then(({ code }) => code) };
}

/** Opens a stream, says hello, and waits until it is ready or refused. */
export async function listen(serverUrl: string, path: string, hello: unknown) {
  const stream = await connect(serverUrl, path);
  stream.socket.send(JSON.stringify(hello));
  await Promise.race([stream.ready, stream.closed]);
  return stream;
}
