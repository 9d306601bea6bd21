import { isApiError } from '@puzzle-swap/domain/core';
import { itemsApi } from '@puzzle-swap/domain/items';
import { useQueryClient } from '@tanstack/react-query';
import { useQueued } from '@/platform/outbox';
import { useApiQuery } from '@/platform/queries';
import { findInBox } from './box';
import { saveItem, withPendingEdits } from './save-item';

/** An item with the edits that wait. One of the member's own opens offline from its row in the Box. */
export function useItem(id: string) {
  const [client, writes] = [useQueryClient(), useQueued(saveItem)];
  const query = useApiQuery(itemsApi.get, { params: { id } });
  const row = findInBox(client, id);
  const isRowNewer = row && (!query.data || row.updatedAt > query.data.updatedAt);
  const item = isApiError(query.error, 'not_found') ? undefined : isRowNewer ? row : query.data;
  return { query, item: item && withPendingEdits(item, writes) };
}
