import { mkdirSync } from 'node:fs';
import { pino } from 'pino';
import type { Config } from '../config.ts';
import { migrate } from '../db/migrate.ts';
import { openDatabase } from '../db/open.ts';
import { createAccessTokens } from '../platform/access-tokens.ts';
import type { Clock } from '../platform/clock.ts';
import { createFileStore } from '../platform/file-store.ts';
import { createLocalHub } from '../platform/hub.ts';
import { createMailer } from '../platform/mailer.ts';
import { openSecret } from '../platform/secret.ts';
import type { Context, Write } from './context.ts';
import type { Listener } from './feature.ts';

type Effect = Parameters<Write['afterCommit']>[0];

export interface OpenContext extends Context {
  /** Waits for the effects of finished writes. */
  settle(): Promise<void>;
  close(): Promise<void>;
}

export async function openContext(
  config: Config,
  clock: Clock,
  listeners: Listener[],
): Promise<OpenContext> {
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const log = pino({ level: config.LOG_LEVEL });
  const secret = openSecret(config.DATA_DIR);
  const database = openDatabase(config, (err) => log.warn({ err }, 'connection lost'));
  await migrate(database.db);
  const listenersOf = Map.groupBy(listeners, (listener) => listener.event);
  const running = new Set<Promise<unknown>>();

  function start(effect: Effect): void {
    const task = Promise.try(effect, context)
      .catch((err) => log.error({ err }, 'effect failed'))
      .finally(() => running.delete(task));
    running.add(task);
  }

  const context: OpenContext = {
    config,
    clock,
    secret,
    log,
    db: database.db,
    hub: createLocalHub(),
    files: createFileStore(config.DATA_DIR),
    sendMail: createMailer(config),
    accessTokens: createAccessTokens(secret, clock),

    async write(work) {
      const { result, effects } = await database.transaction(async (db) => {
        const effects: Effect[] = [];
        const write: Write = {
          config,
          clock,
          secret,
          db,
          now: clock.now(),
          async emit(event, payload) {
            for (const { handle } of listenersOf.get(event) ?? []) await handle(write, payload);
          },
          publish: (channel, key, signal) =>
            effects.push(({ hub }) => hub.publish(channel, key, signal)),
          afterCommit: (effect) => effects.push(effect),
        };
        return { result: await work(write), effects };
      });
      effects.forEach(start);
      return result;
    },

    async settle() {
      while (running.size > 0) await Promise.all(running);
    },

    async close() {
      await context.settle();
      await database.db.destroy();
    },
  };
  return context;
}
