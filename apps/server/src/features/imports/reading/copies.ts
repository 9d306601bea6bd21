import { hash } from 'node:crypto';
import { fold } from '@puzzle-swap/domain/core';
import { setNumberSpellings } from '@puzzle-swap/domain/items';
import type { Row } from '../../../db/tables/index.ts';

export const OWNED_COLUMNS = ['title', 'brand', 'setNumber', 'pieceCount', 'importKey'] as const;
export type OwnedCopy = Pick<Row<'items'>, (typeof OWNED_COLUMNS)[number]>;

/** Equal for copies of one product. */
export function productKey({ title, brand, setNumber, pieceCount }: Omit<OwnedCopy, 'importKey'>) {
  const [number] = setNumberSpellings(setNumber ?? '');
  return hash('sha256', fold([title, brand, number, pieceCount].join('\n')), 'base64url').slice(
    0,
    16,
  );
}

/**
 * Returns the function that pairs a file's copy with one in the box, each only once. An item
 * answers to what it says now and to what it said when it was imported.
 */
export function pairWithBox(box: OwnedCopy[]): (key: string) => boolean {
  const entries = box.flatMap((copy) =>
    [productKey(copy), copy.importKey].map((key) => ({ key, copy })),
  );
  const byKey = Map.groupBy(entries, ({ key }) => key);
  const paired = new Set<OwnedCopy>();
  return (key) => {
    const candidates = byKey.get(key) ?? [];
    for (let entry = candidates.pop(); entry; entry = candidates.pop()) {
      if (paired.has(entry.copy)) continue;
      paired.add(entry.copy);
      return true;
    }
    return false;
  };
}
