import { once } from 'node:events';
import { errors, invalidInput, SECOND, validate } from '@puzzle-swap/domain/core';
import { STREAM_CLOSE_BASE } from '@puzzle-swap/domain/notifications';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { Context } from '../kernel/context.ts';
import type { Route } from '../kernel/feature.ts';
import type { Channel } from '../platform/hub.ts';
import {
  accessChanged,
  authenticate,
  authorize,
  bearerToken,
  type Caller,
} from './authenticate.ts';
import { toApiError } from './errors.ts';
import { READ_LIMIT, rateLimitOptions } from './rate-limit.ts';

const HELLO_TIMEOUT = 10 * SECOND;
const MAX_UNSENT_BYTES = 1024 * 1024;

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
  return once(socket, 'message', { signal: AbortSignal.timeout(HELLO_TIMEOUT) })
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

  function serve(context: Context, socket: WebSocket, headerToken: string, given: unknown): void {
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
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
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
      const member = await authenticate(context, hello.token, access);
      subscribe(accessChanged, member.id, () => authorize(context.db, member.sessionId, access));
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
