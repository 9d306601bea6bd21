import {
  IMPORT_LIMITS,
  type ImportField,
  type ImportMapping,
  type ImportPreview,
} from '@puzzle-swap/domain/imports';
import { DETAIL_LIMITS, ITEM_LIMITS } from '@puzzle-swap/domain/items';
import type { Draft } from '../../items/columns.ts';
import type { Source } from './headings.ts';
import * as values from './values.ts';

type Reason = ImportPreview['skipped'][number]['reason'];

export interface ReadRow {
  /** As the file has it, before it is brought up to length. */
  title: string;
  draft: Draft;
  copies: number;
  wanted: boolean;
  skipped?: Reason;
  unread: { field: ImportField; value: string }[];
}

// What people type for "nothing here".
const BLANK = /^([-–—?/]*|#?n\/a|null)$/i;

const TOTAL = /^(grand |sub|sous-)?(total|totals|totaux)\P{L}*$/iu;
/** A line drawn across the sheet. */
const RULE = /^[-–—=_*~`\s]+$/;

/** One row's cells by field, noting those that cannot be read. */
function openRow(cells: string[], fields: ImportMapping['fields']) {
  const unread: ReadRow['unread'] = [];
  const all = (field: ImportField) =>
    cells.filter((cell, column) => fields[column] === field && !BLANK.test(cell));
  return {
    unread,
    all,
    text(field: ImportField, limits: { max: number }, multiline = false) {
      const cell = cells.find((value, column) => fields[column] === field && value !== '');
      return values.fitText(cell ?? '', limits, multiline) || null;
    },
    read<T>(field: ImportField, reader: (cell: string) => T | undefined): T | null {
      // The longest first: an EAN rather than a UPC, whichever column comes first.
      const given = all(field).sort((a, b) => b.length - a.length);
      const value = given.map(reader).find((candidate) => candidate !== undefined);
      if (value === undefined && given[0]) unread.push({ field, value: given[0] });
      return value ?? null;
    },
  };
}

type OpenRow = ReturnType<typeof openRow>;

function conditionOf(row: OpenRow): Pick<Draft, 'condition' | 'missingNote'> {
  const condition = row.read('condition', values.readCondition);
  if (condition !== 'missing_pieces' && !row.read('missingNote', values.readMissing))
    return { condition, missingNote: null };
  const missingNote = row.text('missingNote', ITEM_LIMITS.missingNote, true);
  return { condition: 'missing_pieces', missingNote };
}

function ownershipOf(row: OpenRow, fields: ImportMapping['fields'], source: Source) {
  const statuses = [row.read('owned', values.readOwned), row.read('status', values.readStatus)];
  const status = statuses.find(Boolean) ?? source.status;
  const wanted =
    [status, ...statuses].includes('wanted') || row.all('wanted').some(values.readAnswer);
  const [quantity] = row.all('quantity');
  const isClaimed = fields.includes('owned')
    ? row.all('owned').length > 0
    : !wanted || quantity !== undefined;
  if (!isClaimed || status === 'wanted' || status === 'swapped') return { wanted, copies: 0 };
  return { wanted, copies: quantity === undefined ? 1 : values.readCount(quantity) };
}

/** A note under the table can fall in the column of numbers, and names no set. */
function titleByNumber(brand: string | null, setNumber: string | null): string {
  if (!setNumber || !/^\S*\d\S*$/.test(setNumber)) return '';
  return values.fitText(`${brand ?? ''} ${setNumber}`, ITEM_LIMITS.title);
}

export function readRow(cells: string[], mapping: ImportMapping, source: Source): ReadRow {
  const row = openRow(cells, mapping.fields);
  const category = row.read('category', values.readCategory) ?? mapping.category;
  const brand = row.text('brand', DETAIL_LIMITS.brand) ?? source.brand ?? null;
  const number = row.all('setNumber')[0]?.replace(/^#/, '').toUpperCase() ?? '';
  const setNumber = values.fitText(number, DETAIL_LIMITS.setNumber) || null;
  const title = row.text('title', ITEM_LIMITS.title) ?? titleByNumber(brand, setNumber);

  const draft: Draft = {
    title: values.fitTitle(title),
    category,
    brand,
    setNumber,
    pieceCount: row.read('pieceCount', values.readPieces),
    ...conditionOf(row),
    description: row.text('description', ITEM_LIMITS.description, true) ?? '',
    barcode: row.read('barcode', values.readBarcode),
    gameLanguage: category === 'board_game' ? row.read('gameLanguage', values.readLanguage) : null,
    smokeFree: row.read('smokeFree', values.readAnswer) ?? false,
    petFree: row.read('petFree', values.readAnswer) ?? false,
    delivery: row.read('delivery', values.readDelivery),
  };
  const { wanted, copies } = ownershipOf(row, mapping.fields, source);

  const read = { title, draft, unread: row.unread, wanted, copies: copies ?? 0 };
  // A separator inside a cell has pushed the others out of their columns.
  if (cells.length > mapping.fields.length) return { ...read, skipped: 'extra_cells' };
  const line = cells.join(' ').trim();
  if (TOTAL.test(line)) return { ...read, skipped: 'total' };
  if (title === '' || RULE.test(line)) return { ...read, skipped: 'no_title' };
  if (copies === undefined || copies > IMPORT_LIMITS.copiesPerRow)
    return { ...read, skipped: 'bad_quantity' };
  return copies === 0 && !wanted ? { ...read, skipped: 'not_owned' } : read;
}
