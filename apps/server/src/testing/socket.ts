import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Opens a stream, says hello, and collects what the server sends. */
export async function listen(serverUrl: string, path: string, hello: unknown) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + path);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify(hello));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, frames, closed };
}
