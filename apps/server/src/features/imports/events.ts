import type { Category } from '@puzzle-swap/domain/items';
import type { Event } from '../../kernel/context.ts';

export interface WantedRow {
  title: string;
  category: Category;
  setNumber: string | null;
}

/** An import with rows that the member wants rather than owns is being confirmed. */
export const wishesImported: Event<{ memberId: string; wanted: WantedRow[] }> = {
  name: 'wishesImported',
};
