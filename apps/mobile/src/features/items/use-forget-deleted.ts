import { useQueryClient } from '@tanstack/react-query';
import { useOutbox, useQueued } from '@/platform/outbox';
import { changeBox } from './box';
import { saveItem } from './save-item';

/** Takes items that have just been deleted out of the Box, with any edits of them that wait. */
export function useForgetDeleted() {
  const [client, outbox, writes] = [useQueryClient(), useOutbox(), useQueued(saveItem)];
  return async (ids: string[]): Promise<void> => {
    const deleted = new Set(ids);
    changeBox(client, (items) => items.filter(({ id }) => !deleted.has(id)));
    const orphans = writes.filter(({ input }) => input.edit && deleted.has(input.edit.id));
    await Promise.all(orphans.map(outbox.discard));
  };
}
