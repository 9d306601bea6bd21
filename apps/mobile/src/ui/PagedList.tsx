import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Unloaded } from './States';

interface PagedListProps<Row> extends FlashListProps<Row> {
  query: UseInfiniteQueryResult<unknown>;
  empty: ReactElement;
}

/** A list that loads on as it is scrolled, refreshes when pulled, and has every in-between state. */
export function PagedList<Row>({ query, empty, ...list }: PagedListProps<Row>) {
  const [pulled, setPulled] = useState(false);
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();

  function refresh(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      onRefresh={refresh}
      refreshing={pulled && !query.isPaused}
      ListEmptyComponent={query.data ? empty : <Unloaded query={query} />}
      ListFooterComponent={
        query.hasNextPage ? <Unloaded query={{ ...query, refetch: loadMore }} /> : null
      }
      {...list}
    />
  );
}
