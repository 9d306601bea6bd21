import { accessSync, constants, mkdirSync } from 'node:fs';
import type { Config } from '../config.ts';
import { migrate } from '../db/migrate.ts';
import { openDatabase } from '../db/open.ts';
import { openRelay } from '../db/relay.ts';
import { createAccessTokens } from '../platform/access-tokens.ts';
import type { Clock } from '../platform/clock.ts';
import { createFileStore } from '../platform/file-store.ts';
import { usingSetting } from '../platform/host-error.ts';
import { createHub, type Delivery, topicOf } from '../platform/hub.ts';
import { createLog } from '../platform/log.ts';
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
  const log = createLog(config);
  const secret = await usingSetting('DATA_DIR', () => {
    mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
    accessSync(config.DATA_DIR, constants.W_OK);
    return openSecret(config.DATA_DIR);
  });
  const database = await openDatabase(config, (err) => log.warn({ err }, 'connection lost'));
  await migrate(database.db, { onStart: (migration) => log.info({ migration }, 'migrating') });
  const hub = createHub();
  const relay = config.DATABASE_URL ? openRelay(config.DATABASE_URL, hub, log) : undefined;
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
    hub,
    files: createFileStore(config.DATA_DIR),
    sendMail: createMailer(config),
    accessTokens: createAccessTokens(secret, clock),

    async write(work) {
      const { result, deliveries, effects } = await database.transaction(async (db) => {
        const deliveries: Delivery[] = [];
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
          publish: (channel, key, signal) => deliveries.push([topicOf(channel, key), signal]),
          afterCommit: (effect) => effects.push(effect),
        };
        const result = await work(write);
        if (deliveries.length > 0) await relay?.send(db, deliveries);
        return { result, deliveries, effects };
      });
      deliveries.forEach(hub.deliver);
      effects.forEach(start);
      return result;
    },

    async settle() {
      while (running.size > 0) await Promise.all(running);
    },

    async close() {
      await context.settle();
      await relay?.close();
      await database.db.destroy();
    },
  };
  return context;
}
