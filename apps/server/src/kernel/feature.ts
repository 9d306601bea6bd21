import type { Endpoint } from '@puzzle-swap/domain/core';
import type { FastifyInstance } from 'fastify';
import type { Context, Event, Write } from './context.ts';

export interface Listener {
  event: Event<unknown>;
  handle(write: Write, payload: unknown): Promise<unknown>;
}

export function on<Payload>(
  event: Event<Payload>,
  handle: (write: Write, payload: Payload) => Promise<unknown>,
): Listener {
  return { event, handle };
}

/**
 * Who may call a route. `account` is anyone signed in, even if suspended; `newcomer` is an
 * active account; `member` has also finished Profile Setup.
 */
export type Access = 'guest' | 'account' | 'newcomer' | 'member' | 'moderator';

export interface Route {
  method: string;
  path: string;
  access: Access;
  /** What it takes, from which the tests derive bad input. */
  schemas: Pick<Endpoint, 'params' | 'query' | 'body' | 'upload'>;
  register(app: FastifyInstance, context: Context): void;
}

/** Upkeep that is safe to run late, twice, or on two servers at once. */
export type Job = (context: Context) => Promise<unknown>;

export interface Feature {
  routes?: Route[];
  listeners?: Listener[];
  jobs?: Record<string, Job>;
}
