import { SECOND } from '@puzzle-swap/domain/core';
import type { FastifyInstance } from 'fastify';

const GRACE = 10 * SECOND;
const SERVICE_RESTART = 1012;

/** Lets requests in flight finish, and cuts off whoever has not after the grace period. */
export async function stopServing(app: FastifyInstance): Promise<void> {
  const sockets = app.websocketServer.clients;
  for (const socket of sockets) socket.close(SERVICE_RESTART);
  // A connection that falls idle after its last reply would otherwise be kept alive.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SECOND / 20);
  const deadline = setTimeout(() => {
    for (const socket of sockets) socket.terminate();
    app.server.closeAllConnections();
  }, GRACE);
  await app.close().finally(() => {
    clearInterval(sweep);
    clearTimeout(deadline);
  });
}
