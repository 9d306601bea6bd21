import type { Category, Condition, ItemStatus } from '@puzzle-swap/domain/items';
import type { Flag, PlaceColumns, Time } from './common.ts';

export interface ItemTables {
  items: PlaceColumns & {
    id: string;
    ownerId: string;
    title: string;
    category: Category;
    pieceCount: number | null;
    condition: Condition | null;
    missingNote: string | null;
    description: string;
    /** The first photo, copied here so that a card is one row. */
    coverId: string | null;
    status: ItemStatus;
    /** The owner is suspended, away or leaving. */
    ownerAbsent: Flag;
    listedAt: Time | null;
    createdAt: Time;
    updatedAt: Time;
  };
}
