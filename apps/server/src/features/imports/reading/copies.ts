import { hash } from 'node:crypto';
import { fold } from '@puzzle-swap/domain/core';
import { setNumberSpellings } from '@puzzle-swap/domain/items';
import type { Row } from '../../../db/tables/index.ts';

export const OWNED_COLUMNS = [
  'title',
  'brand',
  'setNumber',
  'pieceCount',
  'category',
  'status',
  'importKey',
] as const;
export type OwnedCopy = Pick<Row<'items'>, (typeof OWNED_COLUMNS)[number]>;
type Product = Omit<OwnedCopy, 'status' | 'importKey'>;

/** Without the category, which the member may choose differently the next time. */
export function importKeyOf({ title, brand, setNumber, pieceCount }: Product): string {
  const [number] = setNumberSpellings(setNumber ?? '');
  const product = fold([title, brand, number, pieceCount].join('\n'));
  return hash('sha256', product, 'base64url').slice(0, 16);
}

/**
 * Returns the function that pairs a file's copy with one in the box, each only once. An item
 * answers to the row that it was imported from and, unless it has been swapped, to what it says now.
 */
export function pairWithBox(box: OwnedCopy[]): (importKey: string, category: string) => boolean {
  const entries = box.flatMap((copy) => {
    const current = copy.status === 'swapped' ? null : importKeyOf(copy) + copy.category;
    return [current, copy.importKey].map((key) => ({ key, copy }));
  });
  const byKey = Map.groupBy(entries, ({ key }) => key);
  const paired = new Set<OwnedCopy>();
  function pair(key: string): boolean {
    const candidates = byKey.get(key) ?? [];
    for (let entry = candidates.pop(); entry; entry = candidates.pop()) {
      if (paired.has(entry.copy)) continue;
      paired.add(entry.copy);
      return true;
    }
    return false;
  }
  return (importKey, category) => pair(importKey) || pair(importKey + category);
}
