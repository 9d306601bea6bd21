import type { Category, Condition, Delivery, GameLanguage } from '@puzzle-swap/domain/items';
import type { ItemContent, ItemEdit, ItemField } from '@/features/items/save-item';
import { type AnyPhoto, keyOfPhoto } from '@/features/photos/uploads';
import { readWholeNumber } from '@/ui/number-input';

/** An item as the editor's controls hold it. */
export interface Draft {
  photos: AnyPhoto[];
  title: string;
  category: Category;
  pieceCount: string;
  condition: Condition | null;
  missingNote: string;
  description: string;
  status: 'swappable' | 'kept';
  brand: string;
  setNumber: string;
  barcode: string;
  gameLanguage: GameLanguage | null;
  smokeFree: boolean;
  petFree: boolean;
  delivery: Delivery | null;
}

export const BLANK: Draft = {
  photos: [],
  title: '',
  category: 'puzzle',
  pieceCount: '',
  condition: null,
  missingNote: '',
  description: '',
  status: 'swappable',
  brand: '',
  setNumber: '',
  barcode: '',
  gameLanguage: null,
  smokeFree: false,
  petFree: false,
  delivery: null,
};

const FIELDS = Object.keys(BLANK) as ItemField[];

/** The controls' values for whichever fields are given. */
export function valuesOf(content: Partial<ItemContent>): Partial<Draft> {
  const { pieceCount, status } = content;
  const given = FIELDS.filter((field) => content[field] != null);
  return {
    ...Object.fromEntries(given.map((field) => [field, content[field]])),
    ...(pieceCount && { pieceCount: String(pieceCount) }),
    ...(status && { status: status === 'swappable' ? status : 'kept' }),
  };
}

export function draftOf(content: ItemContent): Draft {
  return { ...BLANK, ...valuesOf(content) };
}

export function toItemInput(draft: Draft) {
  return {
    ...draft,
    pieceCount: readWholeNumber(draft.pieceCount),
    missingNote: draft.condition === 'missing_pieces' ? draft.missingNote : null,
    gameLanguage: draft.category === 'board_game' ? draft.gameLanguage : null,
  };
}

export function changedFields<T extends Draft | ItemContent>(before: T, after: T): ItemField[] {
  return FIELDS.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
}

/** Adds to an edit what has changed between two states of its item. */
export function withChanges(edit: ItemEdit, before: ItemContent, after: ItemContent): ItemEdit {
  const kept = after.photos.map(keyOfPhoto);
  const removed = before.photos.filter((photo) => !kept.includes(keyOfPhoto(photo)));
  return {
    id: edit.id,
    fields: [...new Set([...edit.fields, ...changedFields(before, after)])],
    removedPhotos: [...(edit.removedPhotos ?? []), ...removed],
  };
}

/** What tends to hold for a whole shelf, and so starts off the next item. */
export function habitsOf({ category, status, smokeFree, petFree, delivery }: Draft): Draft {
  return { ...BLANK, category, status, smokeFree, petFree, delivery };
}

export function holdsOnlyHabits(draft: Draft): boolean {
  return changedFields(draft, habitsOf(draft)).length === 0;
}
