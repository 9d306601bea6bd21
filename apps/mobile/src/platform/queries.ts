import type { AnyInput, CallOptions } from '@puzzle-swap/client';
import type { Endpoint, EndpointInput, Page, Reply } from '@puzzle-swap/domain/core';
import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  onlineManager,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { call } from './api';
import { randomId } from './random-id';

const callAny = call as <T>(
  endpoint: Endpoint,
  input: unknown,
  options?: CallOptions,
) => Promise<T>;

/** A query's key is its endpoint and input, so any feature can name it without importing a hook. */
export function keyOf<E extends Endpoint>(endpoint: E, input?: Partial<EndpointInput<E>>) {
  return [endpoint.path, input ?? {}] as const;
}

/** Refetches what these endpoints show, whatever their input. */
export function invalidate(client: QueryClient, ...endpoints: Endpoint[]): Promise<unknown> {
  return Promise.all(endpoints.map(({ path }) => client.invalidateQueries({ queryKey: [path] })));
}

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  /** Shows the last input's result while the next one loads, as a search does. */
  keepPrevious?: boolean;
}

export function queryOf<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
  return queryOptions<Reply<E>>({
    queryKey: keyOf(endpoint, input),
    queryFn: ({ signal }) => callAny<Reply<E>>(endpoint, input, { signal }),
  });
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { keepPrevious, ...options }: QueryOptions = {},
) {
  return useQuery<Reply<E>>({
    ...options,
    ...queryOf(endpoint, input),
    ...(keepPrevious && { placeholderData: keepPreviousData as never }),
  });
}

type ItemOf<E extends Endpoint> = Reply<E> extends Page<infer Item> ? Item : never;

const flatten = <Item>(data: InfiniteData<Page<Item>>) => data.pages.flatMap((page) => page.items);

export function pagesOf<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
  const { query } = input as AnyInput;
  return infiniteQueryOptions({
    queryKey: [...keyOf(endpoint, input), 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      callAny<Page<ItemOf<E>>>(endpoint, { ...input, query: { ...query, cursor } }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Follows a list's cursors. `data` is every item loaded so far. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { keepPrevious, ...options }: QueryOptions = {},
) {
  return useInfiniteQuery({
    ...options,
    ...pagesOf(endpoint, input),
    select: flatten<ItemOf<E>>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** A write that needs the network now. It fails, rather than waits, when there is none. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [] }: { invalidates?: Endpoint[] } = {},
) {
  const client = useQueryClient();
  const unanswered = useRef<{ request: string; idempotencyKey: string }>(undefined);

  // Trying again after a lost reply reuses the key, so the write still happens only once.
  async function mutationFn(input: EndpointInput<E>): Promise<Reply<E>> {
    const request = JSON.stringify(input);
    if (unanswered.current?.request !== request) {
      unanswered.current = { request, idempotencyKey: randomId() };
    }
    const reply = await callAny<Reply<E>>(endpoint, input, unanswered.current);
    unanswered.current = undefined;
    return reply;
  }

  return useMutation({
    networkMode: 'always',
    mutationFn,
    // After a refusal too: it often means that the screen was out of date.
    onSettled: () => void invalidate(client, ...invalidates),
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Tabs stay mounted, so coming back to one refetches the endpoints under this path. */
export function useRefreshOnFocus(pathPrefix: string): void {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const predicate = ({ queryKey }: { queryKey: readonly unknown[] }) =>
        String(queryKey[0]).startsWith(pathPrefix);
      void client.invalidateQueries({ predicate }, { cancelRefetch: false });
    }, [client, pathPrefix]),
  );
}
