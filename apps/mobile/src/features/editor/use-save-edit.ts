import { type ItemContent, type ShownItem, saveItem } from '@/features/items/save-item';
import { useOutbox } from '@/platform/outbox';
import { withChanges } from './draft';

/** Queues the difference between an item as the editor opened it and as it was left. */
export function useSaveEdit(opened: ShownItem) {
  const outbox = useOutbox();
  return async (item: ItemContent): Promise<void> => {
    const edit = withChanges({ id: opened.id, fields: [] }, opened, item);
    if (edit.fields.length > 0) await outbox.add(saveItem, { item, edit });
  };
}
