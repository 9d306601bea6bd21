import type { CallOptions } from '@puzzle-swap/client';
import {
  ApiError,
  type Endpoint,
  type ErrorReply,
  errors,
  isApiError,
  SECOND,
} from '@puzzle-swap/domain/core';
import {
  type MutationOptions,
  type MutationState,
  type QueryClient,
  replaceEqualDeep,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useStorage } from './account';
import { invalidate } from './queries';
import { randomId } from './random-id';
import { isUnreachable } from './reachability';
import type { AccountStorage } from './storage';

/*
 * A queued write is a mutation, so TanStack Query pauses it offline, retries it and keeps it in
 * order. Each is stored under a key of its own rather than with the query cache, which is saved
 * late, expires, and is overwritten whole by another tab.
 */

export const OUTBOX = 'outbox/';
const LONGEST_WAIT = 15 * SECOND;
const TRIES_AFTER_SERVER_ERROR = 3;

/** A kind of write that can wait for the network. */
export interface WriteKind<Input = unknown, Result = unknown> {
  /** Stored on devices, so it never changes. */
  name: string;
  /** Writes in one lane go one at a time, in order. */
  laneOf(input: Input): string;
  /** Pass `once()` to the call that makes the write. */
  send(client: QueryClient, write: Queued<Input>, once: () => CallOptions): Promise<Result>;
  /** Puts the result in the cache, so that it shows before anything has been fetched again. */
  show(client: QueryClient, result: Result, write: Queued<Input>): void;
  /** What is left to retry of a refused write, once a later one of its lane has arrived. */
  leftAfter?(refused: Input, arrived: Input): Input | undefined;
  /** What is out of date afterwards. */
  views: Endpoint[];
}

export interface Queued<Input = unknown> {
  /** Also its idempotency key. */
  id: string;
  kind: string;
  order: number;
  input: Input;
  refusal?: ErrorReply;
}

function asRefusal(error: unknown): ErrorReply {
  return (isApiError(error) ? error : errors.server_error()).toJSON();
}

function refusedState(write: Queued, refusal: ErrorReply): MutationState<unknown, Error, Queued> {
  const error = new ApiError(400, refusal);
  return {
    status: 'error',
    variables: write,
    submittedAt: write.order,
    error,
    failureReason: error,
    failureCount: 1,
    isPaused: false,
    data: undefined,
    context: undefined,
  };
}

/** For one write. It counts the server's errors alone, however often the network has failed. */
function retryRule(): (error: unknown) => boolean {
  let serverErrors = 0;
  return (error) =>
    isUnreachable(error) ||
    isApiError(error, 'rate_limited') ||
    (isApiError(error, 'server_error') && ++serverErrors < TRIES_AFTER_SERVER_ERROR);
}

let lastOrder = 0;

function createOutbox(client: QueryClient, storage: AccountStorage) {
  const cache = client.getMutationCache();
  const find = (id: string) =>
    cache.find({ mutationKey: [OUTBOX], exact: false, predicate: ({ meta }) => meta?.id === id });
  const store = (write: Queued) => storage.setItem(OUTBOX + write.id, JSON.stringify(write));
  const isStored = async (id: string) => (await storage.getItem(OUTBOX + id)) !== null;
  const refused = () =>
    cache
      .findAll({ mutationKey: [OUTBOX], status: 'error' })
      .map(({ state }) => ({ ...(state.variables as Queued), refusal: asRefusal(state.error) }));

  function forget(id: string): void {
    const mutation = find(id);
    if (mutation) cache.remove(mutation);
  }

  async function deliver(kind: WriteKind, write: Queued): Promise<unknown> {
    const { id } = write;
    function once(): CallOptions {
      if (!storage.isSignedIn()) throw errors.unauthenticated();
      return { idempotencyKey: id };
    }
    // Another tab may have sent it, or the member discarded it.
    if (!(await isStored(id))) return undefined;
    return kind.send(client, write, once).catch((error) => {
      // It did arrive, before its photos were uploaded again under new ids.
      if (!isApiError(error, 'idempotency_key_reused')) throw error;
    });
  }

  /** Otherwise Retry on an old edit would undo a newer one. */
  async function trimRefused(kind: WriteKind, arrived: Queued): Promise<void> {
    if (!kind.leftAfter) return;
    const lane = kind.laneOf(arrived.input);
    for (const write of refused()) {
      if (write.kind !== kind.name || kind.laneOf(write.input) !== lane) continue;
      const input = kind.leftAfter(write.input, arrived.input);
      if (input === write.input) continue;
      await (input && (await isStored(write.id))
        ? replace(kind, { ...write, input })
        : remove(write.id));
    }
  }

  function optionsOf(kind: WriteKind, write: Queued): MutationOptions<unknown, Error, Queued> {
    const isWorthRetrying = retryRule();
    return {
      mutationKey: [OUTBOX, kind.name],
      meta: { id: write.id },
      scope: { id: kind.laneOf(write.input) },
      gcTime: Infinity,
      mutationFn: () => deliver(kind, write),
      retry: (_, error) => storage.isSignedIn() && isWorthRetrying(error),
      retryDelay: (failures) => Math.min(SECOND * 2 ** failures, LONGEST_WAIT),
      async onSuccess(result) {
        await storage.removeItem(OUTBOX + write.id);
        if (result !== undefined) kind.show(client, result, write);
        forget(write.id);
        await trimRefused(kind, write);
      },
      // Nothing is stored if the sign-in has ended, so the write goes after the next one.
      onError: (error) => find(write.id) && store({ ...write, refusal: asRefusal(error) }),
      onSettled: () => void invalidate(client, ...kind.views),
    };
  }

  function start(kind: WriteKind, write: Queued): void {
    if (find(write.id)) return;
    lastOrder = Math.max(lastOrder, write.order);
    const options = optionsOf(kind, write);
    if (write.refusal) cache.build(client, options, refusedState(write, write.refusal));
    else
      cache
        .build(client, options)
        .execute(write)
        .catch(() => undefined);
  }

  async function replace(kind: WriteKind, write: Queued): Promise<void> {
    await store(write);
    forget(write.id);
    start(kind, write);
  }

  async function remove(id: string): Promise<void> {
    await storage.removeItem(OUTBOX + id);
    forget(id);
  }

  function queue(kind: WriteKind, input: unknown, id = randomId()): Promise<void> {
    // Later than all that waits, even if the device's clock has been set back.
    lastOrder = Math.max(Date.now(), lastOrder + 1);
    return replace(kind, { id, kind: kind.name, order: lastOrder, input });
  }

  return {
    /** Resolves once the write is safe on the device. */
    add: <Input, Result>(kind: WriteKind<Input, Result>, input: Input) => queue(kind, input),

    /** Takes the write as it is stored: another tab may have dealt with it since. */
    async retry<Input, Result>(kind: WriteKind<Input, Result>, { id }: Queued<Input>) {
      const stored = await storage.getItem(OUTBOX + id);
      return stored ? queue(kind, JSON.parse(stored).input, id) : forget(id);
    },

    async discard({ id }: Queued): Promise<void> {
      await remove(id);
      // The next in its lane was waiting for this one.
      await client.resumePausedMutations();
    },

    /** Takes up what an earlier run of the app, or another tab, has left. */
    async restore(kinds: WriteKind[]): Promise<void> {
      for (const { id } of refused()) if (!(await isStored(id))) forget(id);
      const writes = (await storage.valuesUnder(OUTBOX)).map((text): Queued => JSON.parse(text));
      for (const write of writes.sort((a, b) => a.order - b.order)) {
        const kind = kinds.find(({ name }) => name === write.kind);
        if (kind) start(kind, write);
      }
    },
  };
}

export function useOutbox() {
  const [client, storage] = [useQueryClient(), useStorage()];
  return useMemo(() => createOutbox(client, storage), [client, storage]);
}

/**
 * The writes of this kind that wait or were refused, oldest first. Not `useMutationState`, which
 * tells React after a timer: a frame too late for a message that has just been sent.
 */
export function useQueued<Input, Result>({ name }: WriteKind<Input, Result>): Queued<Input>[] {
  const cache = useQueryClient().getMutationCache();
  const read = useMemo(() => {
    let writes: Queued<Input>[] = [];
    return () => {
      const now = cache.findAll({ mutationKey: [OUTBOX, name] }).flatMap(({ state }) => {
        const refusal = state.error ? asRefusal(state.error) : undefined;
        return state.variables ? [{ ...(state.variables as Queued<Input>), refusal }] : [];
      });
      writes = replaceEqualDeep(writes, now);
      return writes;
    };
  }, [cache, name]);
  return useSyncExternalStore(cache.subscribe, read);
}
