import {
  itemWords,
  queryWords,
  setNumberSpellings,
  type TableFilters,
} from '@puzzle-swap/domain/items';
import { cellCentre, nearTiles } from '@puzzle-swap/domain/places';
import type { PlaceColumns, Row } from '../../db/tables/index.ts';

/*
 * A loose wish is filed under one term and one area. A listing looks up every term and area that it
 * could answer to, which leaves few wishes for `matchingItems` to judge.
 */
const LONGEST_PREFIX = 12;
const ANY = '*';

const prefixesOf = (word: string) =>
  [...word].slice(0, LONGEST_PREFIX).map((_, end, letters) => letters.slice(0, end + 1).join(''));

function termOf({ barcode, setNumber, q = '', brand, category }: TableFilters): string {
  if (barcode) return `barcode ${barcode}`;
  if (setNumber) return `set ${setNumberSpellings(setNumber)[0]}`;
  const [word] = [...queryWords(q), ...queryWords(brand ?? '')];
  if (word) return `word ${prefixesOf(word).at(-1)}`;
  return category?.length === 1 ? `category ${category[0]}` : ANY;
}

export function anchorOf(filters: TableFilters, { tile, country }: PlaceColumns) {
  return {
    term: termOf(filters),
    area: { near: String(tile), country, world: ANY }[filters.scope ?? 'world'],
  };
}

export function anchorsMetBy(item: Row<'items'>) {
  return {
    terms: [
      ANY,
      `category ${item.category}`,
      `barcode ${item.barcode}`,
      `set ${setNumberSpellings(item.setNumber ?? '')[0]}`,
      ...itemWords(item)
        .flatMap(prefixesOf)
        .map((prefix) => `word ${prefix}`),
    ],
    areas: [ANY, item.country, ...nearTiles(cellCentre(item.geohash5)).map(String)],
  };
}
