import { isApiError } from '@puzzle-swap/domain/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import { type PersistedClient, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { CACHE_LIFETIME } from './query-client';
import type { AccountStorage } from './storage';

/** In characters. Android cannot read back a value over 2 MB, and a browser allows 5 in all. */
const CACHE_BUDGET = 900_000;
const QUERY_BUDGET = CACHE_BUDGET / 3;
const MOST_PAGES = 5;
const MOST_MESSAGES = 100;

type StoredQuery = DehydratedState['queries'][number];

function isWorthKeeping({ state, queryKey }: Pick<Query, 'state' | 'queryKey'>): boolean {
  const input = queryKey[1] as { query?: { q?: string } } | undefined;
  const isGone = isApiError(state.error, 'not_found') || isApiError(state.error, 'forbidden');
  // Each letter typed in a search is a query, and they would push out everything else.
  return state.data !== undefined && !isGone && !input?.query?.q;
}

/** The start of a paged list, or the end of a thread. */
function shortened(data: unknown): unknown {
  if (Array.isArray(data)) return data.slice(-MOST_MESSAGES);
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  let room = QUERY_BUDGET;
  const kept = pages.slice(0, MOST_PAGES).filter((page, index) => {
    room -= JSON.stringify(page).length;
    return index === 0 || room >= 0;
  });
  return { pages: kept, pageParams: pageParams.slice(0, kept.length) };
}

// Every save covers the whole cache, of which little has changed since the last.
const serialized = new WeakMap<object, string>();

function serializeData(data: unknown): string {
  if (typeof data !== 'object' || data === null) return JSON.stringify(data);
  const text = serialized.get(data) ?? JSON.stringify(shortened(data));
  serialized.set(data, text);
  return text;
}

/** A failed refresh is not worth remembering: what was loaded before it is. */
function serializeQuery({ state: { data, ...state }, ...query }: StoredQuery): string {
  const settled = { ...state, status: 'success', error: null, fetchFailureReason: null };
  return withField(query, 'state', withField(settled, 'data', serializeData(data)));
}

function withField(object: object, name: string, json: string): string {
  return `${JSON.stringify(object).slice(0, -1)},"${name}":${json}}`;
}

/** Keeps the most recently loaded queries that fit. */
function serialize({ clientState, ...client }: PersistedClient): string {
  let room = CACHE_BUDGET;
  const queries = clientState.queries
    .filter(({ state }) => state.dataUpdatedAt > Date.now() - CACHE_LIFETIME)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(serializeQuery)
    .filter(({ length }) => {
      const fits = length <= room;
      if (fits) room -= length;
      return fits;
    });
  return withField(client, 'clientState', `{"mutations":[],"queries":[${queries.join()}]}`);
}

/** How the query cache is kept on the device. Unsent writes are not in it: see `outbox`. */
export function storedCache(storage: AccountStorage) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'cache',
      serialize,
      retry: removeOldestQuery,
    }),
    maxAge: CACHE_LIFETIME,
    dehydrateOptions: {
      shouldDehydrateQuery: isWorthKeeping,
      shouldDehydrateMutation: () => false,
    },
  };
}
