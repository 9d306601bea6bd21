import type { Item } from '@puzzle-swap/domain/items';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

/** Picks items of a paged list. `selected` is undefined until the picking starts. */
export function useSelection(query: UseInfiniteQueryResult<unknown>, items: Item[]) {
  const [selected, setSelected] = useState<ReadonlySet<string>>();
  const [isSelectingAll, setSelectingAll] = useState(false);
  const { hasNextPage, isFetching, isPaused, isError, fetchNextPage } = query;

  // "All" takes in the pages that have not been scrolled to.
  useEffect(() => {
    if (!isSelectingAll || isFetching) return;
    if (hasNextPage && !isPaused && !isError) return void fetchNextPage();
    setSelected(new Set(items.filter(({ status }) => status !== 'in_swap').map(({ id }) => id)));
    setSelectingAll(false);
  }, [isSelectingAll, isFetching, hasNextPage, isPaused, isError, fetchNextPage, items]);

  const toggle = useCallback((id: string) => {
    setSelected((before) => {
      const next = new Set(before);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  return {
    selected,
    isSelectingAll,
    start: () => setSelected(new Set()),
    selectAll: () => setSelectingAll(true),
    toggle,
    stop() {
      setSelectingAll(false);
      setSelected(undefined);
    },
  };
}
