import { ITEM_STATUSES, type Item, type ItemStatus } from '@puzzle-swap/domain/items';
import type { Queued } from '@/platform/outbox';
import type { ItemWrite } from './save-item';

export type BoxLine =
  | { type: 'heading'; id: ItemStatus | 'unsaved'; count: number | undefined }
  | { type: 'unsaved'; id: string; write: Queued<ItemWrite> }
  | { type: 'item'; id: string; item: Item };

/** The Box from top to bottom: what is not saved yet, then each group under its heading. */
export function boxLines(
  items: Item[],
  counts: Record<ItemStatus, number> | undefined,
  writes: Queued<ItemWrite>[],
): BoxLine[] {
  const group = (id: ItemStatus | 'unsaved', count: number | undefined, lines: BoxLine[]) =>
    lines.length > 0 ? [{ type: 'heading', id, count } as const, ...lines] : [];
  const unsaved = writes.filter(({ input, refusal }) => refusal || !input.edit).reverse();
  // An item that changes group between two pages can be on both.
  const unique = [...new Map(items.map((item) => [item.id, item])).values()];
  return [
    ...group(
      'unsaved',
      unsaved.length,
      unsaved.map((write) => ({ type: 'unsaved', id: write.id, write })),
    ),
    ...ITEM_STATUSES.flatMap((status) => {
      const members = unique.filter((item) => item.status === status);
      return group(
        status,
        counts && Math.max(counts[status], members.length),
        members.map((item) => ({ type: 'item', id: item.id, item })),
      );
    }),
  ];
}
