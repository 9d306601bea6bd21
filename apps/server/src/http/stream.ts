import { once } from 'node:events';
import { errors, invalidInput, validate } from '@puzzle-swap/domain/core';
import { STREAM_CLOSE_BASE } from '@puzzle-swap/domain/notifications';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { Context } from '../kernel/context.ts';
import type { Route } from '../kernel/feature.ts';
import type { Channel } from '../platform/hub.ts';
import { accessChanged, authorize, bearerToken, type Caller } from './authenticate.ts';
import { toApiError } from './errors.ts';
import { READ_LIMIT, rateLimitOptions } from './rate-limit.ts';
import { createSocketCount, SOCKET_LIMITS, watchSocket } from './socket-limits.ts';

interface StreamDefinition {
  path: string;
  params?: z.ZodType;
  hello: z.ZodType<{ token: string }>;
}

export interface Connection<S extends StreamDefinition, Frame> {
  member: Caller;
  params: z.output<S['params']>;
  hello: z.output<S['hello']>;
  send(frame: Frame): void;
  /** Listens until the socket closes. Listeners run one at a time, after `open` has finished. */
  subscribe<Signal>(
    channel: Channel<Signal>,
    key: string,
    listener: (signal: Signal) => unknown,
  ): void;
}

/** Browsers cannot set headers on a socket, so the token may come as the first frame. */
function firstFrame(socket: WebSocket): Promise<unknown> {
  return once(socket, 'message', { signal: AbortSignal.timeout(SOCKET_LIMITS.helloTimeout) })
    .then(([data]) => JSON.parse(String(data)))
    .catch(() => {
      throw errors.unauthenticated();
    });
}

/** A WebSocket on which the server talks and a member listens. */
export function stream<S extends StreamDefinition, Frame>(
  definition: S,
  open: (context: Context, connection: Connection<S, Frame>) => unknown,
): Route {
  const { path, params } = definition;
  const access = 'member';
  const countSocket = createSocketCount();

  function serve(context: Context, socket: WebSocket, headerToken: string, given: unknown): void {
    watchSocket(socket);
    let queue: Promise<unknown> = Promise.resolve();
    function enqueue(step: () => unknown): void {
      queue = queue
        .then(() => socket.readyState === socket.OPEN && step())
        .catch((error) => {
          const { status, code } = toApiError(error, context.log);
          socket.close(STREAM_CLOSE_BASE + status, code);
        });
    }

    function send(frame: Frame): void {
      // A reader this far behind can catch up from its cursor.
      if (socket.bufferedAmount > SOCKET_LIMITS.unsentBytes) socket.terminate();
      else socket.send(JSON.stringify(frame));
    }

    const subscribe: Connection<S, Frame>['subscribe'] = (channel, key, listener) => {
      if (socket.readyState !== socket.OPEN) return;
      socket.once(
        'close',
        context.hub.subscribe(channel, key, (signal) => enqueue(() => listener(signal))),
      );
    };

    enqueue(async () => {
      const greeting = headerToken ? { token: headerToken } : await firstFrame(socket);
      const { value: hello, fields } = validate(definition.hello, greeting);
      if (fields) throw invalidInput(fields);
      const claims = context.accessTokens.read(hello.token);
      if (!claims) throw errors.unauthenticated();
      countSocket(claims.sub, socket);
      // Listening comes first, or a sign-out during the check would leave the socket open.
      const checkAccess = () => authorize(context.db, claims.sid, access);
      subscribe(accessChanged, claims.sub, checkAccess);
      const member = await checkAccess();
      await open(context, { member, params: given, hello, send, subscribe } as Connection<
        S,
        Frame
      >);
    });
  }

  return {
    method: 'WS',
    path,
    access,
    schemas: { params },
    register: (app, context) =>
      app.get(
        path,
        {
          websocket: true,
          schema: { hide: true, ...(params && { params }) },
          config: { rateLimit: rateLimitOptions(context, access, READ_LIMIT) },
        },
        (socket, request) => serve(context, socket, bearerToken(request), request.params),
      ),
  };
}
