import DataLoader from 'dataloader';
import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type pg from 'pg';
import type { Db, Tables } from './tables/index.ts';

/** A slow read holds up those sent after it, and a batch keeps only one of the database's cores busy. */
const MAX_BATCH = 8;
/** Each one costs memory in every connection. */
const MAX_PREPARED = 500;

const isRead = (text: string) => text.startsWith('select');

const names = new Map<string, string>();

/** Names a read, so that each connection parses and plans it once instead of on every call. */
function statement(text: string, values: unknown[]): pg.QueryConfig {
  if (!names.has(text) && names.size < MAX_PREPARED && isRead(text))
    names.set(text, `read_${names.size}`);
  return { name: names.get(text), text, values };
}

async function sendTogether(pool: pg.Pool, reads: readonly pg.QueryConfig[]) {
  const client = await pool.connect();
  const replies = reads.map((read) => client.query(read));
  void Promise.allSettled(replies).then(() => client.release());
  return replies;
}

interface Connection {
  query(text: string, values: unknown[]): Promise<unknown>;
  release(discard?: boolean): void;
}

function kyselyOver(pool: pg.Pool, connect: () => Promise<Connection>): Db {
  const connections = { options: {}, connect, end: () => pool.end() } as PostgresPool;
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: connections }) });
}

/**
 * Sends the reads of one turn of the event loop down one connection: under load, waking the database
 * for each costs more than the read. Each is still a statement of its own, run after it was asked for.
 */
export function pipelined(pool: pg.Pool): Db {
  const reads = new DataLoader((batch: readonly pg.QueryConfig[]) => sendTogether(pool, batch), {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: setImmediate,
  });
  const anyConnection: Connection = {
    query: (text, values) =>
      isRead(text) ? reads.load(statement(text, values)) : pool.query(text, values),
    release() {},
  };
  const exclusive = kyselyOver(pool, async () => {
    const client = await pool.connect();
    return {
      query: (text, values) => client.query(statement(text, values)),
      release: (discard) => client.release(discard),
    };
  });
  return Object.assign(
    kyselyOver(pool, async () => anyConnection),
    {
      connection: () => exclusive.connection(),
      transaction: () => exclusive.transaction(),
      startTransaction: () => exclusive.startTransaction(),
    },
  );
}
