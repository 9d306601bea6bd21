import type { Page } from '@puzzle-swap/domain/core';
import { type Item, itemsApi } from '@puzzle-swap/domain/items';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { pagesOf } from '@/platform/queries';

type BoxPages = InfiniteData<Page<Item>, string | null>;

/** Large pages: one holds most boxes whole, for reading offline. */
export function boxInput(q = '') {
  return { query: { limit: 100, ...(q && { q }) } };
}

const keyOfBox = () => pagesOf(itemsApi.box, boxInput()).queryKey;

export function findInBox(client: QueryClient, id: string): Item | undefined {
  const pages = client.getQueryData<BoxPages>(keyOfBox())?.pages;
  return pages?.flatMap(({ items }) => items).find((item) => item.id === id);
}

/** Rewrites the loaded pages of the Box and of its searches, ahead of fetching them again. */
export function changeBox(client: QueryClient, change: (items: Item[]) => Item[]): void {
  client.setQueriesData<BoxPages>(
    { queryKey: [itemsApi.box.path] },
    (box) =>
      box && { ...box, pages: box.pages.map((page) => ({ ...page, items: change(page.items) })) },
  );
}

export function addToBox(client: QueryClient, item: Item): void {
  if (findInBox(client, item.id)) return;
  client.setQueryData<BoxPages>(keyOfBox(), (box) => {
    const [first, ...rest] = box?.pages ?? [];
    return (
      box && first && { ...box, pages: [{ ...first, items: [item, ...first.items] }, ...rest] }
    );
  });
}
