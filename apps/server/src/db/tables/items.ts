import type {
  Category,
  Condition,
  Delivery,
  GameLanguage,
  ItemStatus,
} from '@puzzle-swap/domain/items';
import type { Generated } from 'kysely';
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
    brand: string | null;
    setNumber: string | null;
    barcode: string | null;
    gameLanguage: GameLanguage | null;
    smokeFree: Generated<Flag>;
    petFree: Generated<Flag>;
    delivery: Delivery | null;
    /** The folded words of the title, brand and set number, each after a space. */
    words: Generated<string>;
    brandWords: Generated<string>;
    /** The homes before this one, and how many of them found the copy complete. */
    earlierHomes: Generated<number>;
    earlierComplete: Generated<number>;
    /** Rises whenever its card changes, so that a remembered card is known to be current. */
    revision: Generated<number>;
    importId: string | null;
    /** Which product the imported row was, however the item has been edited since. */
    importKey: string | null;
    /** The first photo, copied here so that a card is one row. */
    coverId: string | null;
    status: ItemStatus;
    /** The owner is suspended, away or leaving. */
    ownerAbsent: Flag;
    listedAt: Time | null;
    createdAt: Time;
    updatedAt: Time;
  };
  /** What a swapped item passes on to its copy, until the next owner adds that to their box. */
  handovers: {
    itemId: string;
    brand: string | null;
    setNumber: string | null;
    barcode: string | null;
    gameLanguage: GameLanguage | null;
    homes: number;
    foundComplete: number;
  };
  /** The search index: a row for each word of each swappable item. */
  listingWords: { word: string; listedAt: Time; itemId: string; words: string };
}
