import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Unloaded } from './States';

interface PagedListProps<Row> extends FlashListProps<Row> {
  query: UseInfiniteQueryResult<unknown>;
  empty: ReactElement;
  /** What is listed, such as a search. The list goes back to its top when this changes. */
  topic?: string;
}

/** A list that loads on as it is scrolled, refreshes when pulled, and has every in-between state. */
export function PagedList<Row>({ query, empty, topic, data, ...props }: PagedListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const [pulled, setPulled] = useState(false);
  /** How many rows there were when the end was last reached. */
  const [wantedPast, setWantedPast] = useState<number>();
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const length = data?.length ?? 0;

  // The end may be reached while a refresh is running, so the wish is kept until it can be met.
  useEffect(() => {
    if (wantedPast !== length || !hasNextPage || fetchStatus !== 'idle' || isError) return;
    void fetchNextPage();
  }, [wantedPast, length, hasNextPage, fetchStatus, isError, fetchNextPage]);

  useEffect(() => {
    if (topic === undefined) return;
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
    setWantedPast(undefined);
  }, [topic]);

  function refresh(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  // The last search's rows stand in while the next loads, but must not pass for its answer.
  const isUnloaded = !query.data || (query.isPlaceholderData && query.isPaused);
  return (
    <FlashList
      ref={list}
      data={isUnloaded && query.isPlaceholderData ? undefined : data}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => setWantedPast(length)}
      onEndReachedThreshold={1}
      onRefresh={refresh}
      refreshing={pulled && !query.isPaused}
      ListEmptyComponent={isUnloaded ? <Unloaded query={query} /> : empty}
      ListFooterComponent={
        hasNextPage ? <Unloaded query={{ ...query, refetch: fetchNextPage }} /> : null
      }
      {...props}
    />
  );
}
