import DataLoader from 'dataloader';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Db, Tables } from './tables/index.ts';

/** A slow read holds up those sent after it, and a batch keeps only one of the database's cores busy. */
const MAX_BATCH = 8;

type Statement = [text: string, values: unknown[]];

export const isRead = (text: string) => text.startsWith('select');

async function sendTogether(pool: pg.Pool, reads: readonly Statement[]) {
  const client = await pool.connect();
  const { stream } = client.connection;
  stream.cork();
  const replies = reads.map(([text, values]) => client.query(text, values));
  stream.uncork();
  void Promise.allSettled(replies).then(() => client.release());
  return replies;
}

/**
 * Sends the reads of one turn of the event loop in one packet: under load, waking the database for
 * each costs more than the read. Each is still a statement of its own, run after it was asked for.
 */
export function pipelined(pool: pg.Pool): Db {
  const reads = new DataLoader((batch: readonly Statement[]) => sendTogether(pool, batch), {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: setImmediate,
  });
  const anyConnection = {
    query: (...statement: Statement) =>
      isRead(statement[0]) ? reads.load(statement) : pool.query(...statement),
    release() {},
  } as unknown as PostgresPoolClient;
  const shared = { options: {}, connect: async () => anyConnection, end: () => pool.end() };

  const exclusive = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return Object.assign(new Kysely<Tables>({ dialect: new PostgresDialect({ pool: shared }) }), {
    connection: () => exclusive.connection(),
    transaction: () => exclusive.transaction(),
    startTransaction: () => exclusive.startTransaction(),
  });
}
