import { HOUR } from '@puzzle-swap/domain/core';
import { itemsApi } from '@puzzle-swap/domain/items';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import type { QueryClient } from '@tanstack/react-query';
import { threadOf } from '@/features/chat/thread';
import { boxInput } from '@/features/items/box';
import { pagesOf, queryOf } from '@/platform/queries';

const fresh = { staleTime: HOUR };

/** Loads the Box and the open threads, one call at a time, so that they open offline unvisited. */
export async function warmCache(client: QueryClient): Promise<void> {
  await client.infiniteQuery({ ...pagesOf(itemsApi.box, boxInput()), ...fresh });
  await client.query({ ...queryOf(itemsApi.boxCounts, { query: {} }), ...fresh });
  await client.query({ ...queryOf(swapsApi.openItems, {}), ...fresh });
  for (const list of ['incoming', 'outgoing'] as const) {
    const swaps = pagesOf(swapsApi.list, { query: { list } });
    const { pages } = await client.infiniteQuery({ ...swaps, ...fresh });
    for (const { id } of pages[0]?.items ?? []) {
      await client.query({ ...queryOf(swapsApi.get, { params: { id } }), ...fresh });
      await client.query({ ...threadOf(id), ...fresh });
    }
  }
}
