import { type Item, itemsApi, itemWords, queryWords } from '@puzzle-swap/domain/items';
import { useMemo } from 'react';
import { useApiPages, useApiQuery, useIsOnline } from '@/platform/queries';
import { boxInput } from './box';

function matching(items: Item[], search: string): Item[] {
  const starts = queryWords(search);
  if (starts.length === 0) return items;
  return items.filter((item) => {
    const words = itemWords(item);
    return starts.every((start) => words.some((word) => word.startsWith(start)));
  });
}

/** The member's items that answer a search. Offline, it looks through those on the device. */
export function useBox(search: string) {
  const q = useIsOnline() ? search : '';
  const query = useApiPages(itemsApi.box, boxInput(q), { keepPrevious: q !== '' });
  const all = useApiQuery(itemsApi.boxCounts, { query: {} }).data;
  const found = useApiQuery(itemsApi.boxCounts, { query: { q } }, { enabled: q !== '' }).data;
  const items = useMemo(
    () => (q === search ? (query.data ?? []) : matching(query.data ?? [], search)),
    [query.data, q, search],
  );
  return {
    query,
    items,
    counts: search ? found : all,
    total: all && Object.values(all).reduce((sum, count) => sum + count, 0),
  };
}
