import { foldedWords } from '@puzzle-swap/domain/core';
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportPreview,
  importErrors,
} from '@puzzle-swap/domain/imports';
import type { Category } from '@puzzle-swap/domain/items';
import { HEADINGS } from '../vocabulary.ts';

export interface SheetRow {
  number: number;
  /** Without the empty ones at its end, which `width` counts. */
  cells: string[];
  width: number;
}

export const HEADING_SEARCH_ROWS = 30;

/** "Qty owned", "QtyOwned" and "qty_owned (optional)" are one heading. */
const keyOf = (heading: string) =>
  foldedWords(heading.slice(0, 100).replace(/\([^()]*\)\s*$/, '')).join('');

const KNOWN = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    HEADINGS[field].split('|').map((term, rank) => [keyOf(term), { field, rank }] as const),
  ),
);

// An export has EAN and UPC, or several ways of wanting. Other fields take their best column.
const SHARED: ImportField[] = ['barcode', 'wanted'];

function fieldsOf(headings: string[]): (ImportField | null)[] {
  const meanings = headings.map((heading) => KNOWN.get(keyOf(heading)));
  return meanings.map((meaning, column) => {
    if (!meaning) return null;
    const isBest = meanings.every(
      (rival, at) =>
        rival?.field !== meaning.field || (rival.rank - meaning.rank || at - column) >= 0,
    );
    return isBest || SHARED.includes(meaning.field) ? meaning.field : null;
  });
}

/** The row near the top with the most known headings; failing that, the first of the fullest. */
export function findHeadings(rows: Pick<SheetRow, 'cells'>[]): { index: number; score: number } {
  const scores = rows.slice(0, HEADING_SEARCH_ROWS).map(({ cells }) => {
    const known = new Set(cells.flatMap((cell) => KNOWN.get(keyOf(cell))?.field ?? []));
    return known.size + Math.min(cells.filter(Boolean).length, 2) * 0.9;
  });
  const score = Math.max(0, ...scores);
  return { index: Math.max(0, scores.indexOf(score)), score };
}

export interface Source {
  name: ImportPreview['source'];
  /** The headings that give it away. */
  marks: string[];
  category?: Category;
  brand?: string;
  status?: 'wanted';
  /** Headings that would mean something else in a home-made sheet. */
  fields?: Map<string, ImportField>;
}

const HOME_MADE: Source = { name: 'sheet', marks: [] };
const SOURCES: Source[] = [
  { name: 'boardgamegeek', marks: ['objectname', 'objectid'], category: 'board_game' },
  {
    name: 'brickset',
    marks: ['number', 'theme', 'subtheme'],
    category: 'brick_set',
    brand: 'LEGO',
    fields: new Map([['number', 'setNumber']]),
  },
  {
    name: 'rebrickable',
    marks: ['setnumber', 'includesspares'],
    category: 'brick_set',
    brand: 'LEGO',
  },
  { name: 'puzzle_tracker', marks: ['name', 'numberofelements'], category: 'puzzle' },
];

export function recognise(headings: string[]): { source: Source; fields: (ImportField | null)[] } {
  const keys = headings.map(keyOf);
  const has = (key: string) => keys.includes(key);
  if (has('part') && has('color')) throw importErrors.import_parts_list('file');
  const source = SOURCES.find(({ marks }) => marks.every(has)) ?? HOME_MADE;
  const usual = fieldsOf(headings);
  return { source, fields: keys.map((key, at) => source.fields?.get(key) ?? usual[at] ?? null) };
}
