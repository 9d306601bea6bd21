import type { Category, Condition, Item } from '@puzzle-swap/domain/items';
import type { Photo } from '@puzzle-swap/domain/photos';
import { readWholeNumber } from '@/ui/number-input';

/** A string is the address of a local copy that has not been uploaded yet. */
export type DraftPhoto = Photo | string;

export interface Draft {
  photos: DraftPhoto[];
  title: string;
  category: Category;
  pieceCount: string;
  condition: Condition | null;
  missingNote: string;
  description: string;
  status: 'swappable' | 'kept';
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
};

export function draftOf({ photos, title, category, condition, description, ...item }: Item): Draft {
  const status = item.status === 'swappable' ? 'swappable' : 'kept';
  return {
    photos,
    title,
    category,
    condition,
    description,
    status,
    pieceCount: String(item.pieceCount ?? ''),
    missingNote: item.missingNote ?? '',
  };
}

export function toItemInput(draft: Draft) {
  const missingNote = draft.condition === 'missing_pieces' ? draft.missingNote : null;
  return { ...draft, missingNote, pieceCount: readWholeNumber(draft.pieceCount) };
}
