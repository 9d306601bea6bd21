import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import type { Db } from '../db/tables/index.ts';
import type { AccessTokens } from '../platform/access-tokens.ts';
import type { Clock } from '../platform/clock.ts';
import type { FileStore } from '../platform/file-store.ts';
import type { Channel, Hub } from '../platform/hub.ts';
import type { Mailer } from '../platform/mailer.ts';
import type { Secret } from '../platform/secret.ts';

/** What reading needs. Both a `Context` and a `Write` provide it. */
export interface Read {
  config: Config;
  db: Db;
  clock: Clock;
  secret: Secret;
}

/** Everything the server runs on. */
export interface Context extends Read {
  log: Logger;
  hub: Hub;
  files: FileStore;
  sendMail: Mailer;
  accessTokens: AccessTokens;
  /** Runs a use case in one transaction. It may be retried: other effects go in `afterCommit`. */
  write<T>(work: (write: Write) => Promise<T>): Promise<T>;
}

/** Something that a lower feature announces and higher ones react to, in the same transaction. */
export interface Event<Payload> {
  name: string;
  /** Never set: it carries the type. */
  payload?: Payload;
}

/** A use case's transaction. */
export interface Write extends Read {
  now: number;
  emit<Payload>(event: Event<Payload>, payload: Payload): Promise<void>;
  /** Sends a live signal, to every server, once the transaction has committed. */
  publish<Signal>(channel: Channel<Signal>, key: string, signal: Signal): void;
  /** Not awaited: a failure is logged and never reaches the caller. */
  afterCommit(effect: (context: Context) => unknown): void;
}
