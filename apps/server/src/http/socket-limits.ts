import { errors, SECOND } from '@puzzle-swap/domain/core';
import { STREAM_CLOSE_BASE } from '@puzzle-swap/domain/notifications';
import type { WebSocket } from 'ws';

export const SOCKET_LIMITS = {
  frameBytes: 4 * 1024,
  unsentBytes: 1024 * 1024,
  helloTimeout: 10 * SECOND,
  pingEvery: 30 * SECOND,
  framesPerPing: 100,
  perMember: 50,
};

/** Pings, which also keeps proxies from closing a quiet socket, and drops the dead and the noisy. */
export function watchSocket(socket: WebSocket): void {
  let frames = 1;
  function count(): void {
    if (++frames <= SOCKET_LIMITS.framesPerPing) return;
    const { status, code } = errors.rate_limited();
    socket.close(STREAM_CLOSE_BASE + status, code);
    // Waiting for the peer to agree would mean reading the rest of its flood.
    socket.terminate();
  }
  const timer = setInterval(() => {
    if (frames === 0) return socket.terminate();
    frames = 0;
    socket.ping();
  }, SOCKET_LIMITS.pingEvery);
  for (const frame of ['message', 'ping', 'pong']) socket.on(frame, count);
  socket.once('close', () => clearInterval(timer));
}

/** Returns the function that counts a socket for its member, or refuses one too many. */
export function createSocketCount(): (memberId: string, socket: WebSocket) => void {
  const open = new Map<string, number>();
  return (memberId, socket) => {
    if (socket.readyState !== socket.OPEN) return;
    const count = open.get(memberId) ?? 0;
    if (count >= SOCKET_LIMITS.perMember) throw errors.rate_limited();
    open.set(memberId, count + 1);
    socket.once('close', () => {
      const left = (open.get(memberId) ?? 1) - 1;
      if (left > 0) open.set(memberId, left);
      else open.delete(memberId);
    });
  };
}
