import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@puzzle-swap/domain/core';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Delivery, Hub } from '../platform/hub.ts';
import { randomText } from '../platform/ids.ts';
import { CONNECT_TIMEOUT } from './postgres.ts';
import type { Db } from './tables/index.ts';

const CHANNEL = 'puzzle_swap_signals';
const RETRY_AFTER = SECOND / 2;
const CHECK_EVERY = 10 * SECOND;

/** How the listening connection shows in `pg_stat_activity`. */
export const LISTENER_NAME = 'puzzle-swap signals';

/** Carries live signals between the servers that share a PostgreSQL database. */
export interface Relay {
  /** Inside the transaction, so that the signals go out exactly when it commits. */
  send(transaction: Db, deliveries: Delivery[]): Promise<unknown>;
  close(): Promise<void>;
}

export function openRelay(url: string, hub: Hub, log: Logger): Relay {
  const thisServer = randomText(8);
  const closing = new AbortController();

  function receive({ payload = '' }: pg.Notification): void {
    const [sender, delivery] = JSON.parse(payload) as [string, Delivery];
    if (sender !== thisServer) hub.deliver(delivery);
  }

  /** Ends only by failing. A connection that dies in silence fails its next check. */
  async function listen(onListening: () => void): Promise<never> {
    const client = new pg.Client({
      connectionString: url,
      application_name: LISTENER_NAME,
      connectionTimeoutMillis: CONNECT_TIMEOUT,
      query_timeout: CHECK_EVERY,
    });
    const lost = new AbortController();
    const signal = AbortSignal.any([lost.signal, closing.signal]);
    client.on('error', (error) => lost.abort(error)).on('notification', receive);
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      onListening();
      for (;;) {
        await setTimeout(CHECK_EVERY, undefined, { signal });
        await client.query(`listen ${CHANNEL}`);
      }
    } finally {
      await client.end();
    }
  }

  async function keepListening(): Promise<void> {
    let isDown = false;
    while (!closing.signal.aborted) {
      await listen(() => {
        if (isDown) log.warn('hearing other servers again');
        isDown = false;
        hub.announceGap();
      }).catch(async (err) => {
        if (closing.signal.aborted) return;
        if (!isDown) log.warn({ err }, 'no longer hearing other servers');
        isDown = true;
        await setTimeout(RETRY_AFTER);
      });
    }
  }

  const listening = keepListening();
  return {
    send(transaction, deliveries) {
      const payloads = deliveries.map((delivery) => JSON.stringify([thisServer, delivery]));
      return sql`select pg_notify(${CHANNEL}, unnest(${payloads}::text[]))`.execute(transaction);
    },
    close() {
      closing.abort();
      return listening;
    },
  };
}
