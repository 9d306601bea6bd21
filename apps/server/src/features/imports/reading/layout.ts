import { IMPORT_LIMITS, type ImportMapping, importErrors } from '@puzzle-swap/domain/imports';
import type { Category } from '@puzzle-swap/domain/items';
import type { Sheet } from './file.ts';
import { findHeadings, recognise } from './headings.ts';
import { readCategory, readStatus } from './values.ts';

/** From the words around the table, and failing those from the columns that it has. */
function guessCategory(clues: string[], fields: ImportMapping['fields']): Category {
  const named = clues.map(readCategory).find(Boolean);
  if (named) return named;
  if (fields.includes('setNumber') && !fields.includes('brand')) return 'brick_set';
  return fields.includes('pieceCount') ? 'puzzle' : 'board_game';
}

/** A sheet called "Wishlist" says so of every row that does not say otherwise. */
const statusOfSheet = (name: string) =>
  readStatus(name) === 'wanted' ? ('wanted' as const) : undefined;

function bestSheet(sheets: Sheet[]): number {
  const scores = sheets.map(({ name, rows }) => {
    const score = rows.length > 1 ? findHeadings(rows).score : 0;
    return statusOfSheet(name) ? Math.min(score, 2) : score;
  });
  return scores.indexOf(Math.max(...scores));
}

/** Finds the table in a file. What the member has chosen overrides what is guessed. */
export function findLayout(sheets: Sheet[], fileName: string, chosen: Partial<ImportMapping>) {
  const { sheet = bestSheet(sheets), hasHeadings = true } = chosen;
  const { name = '', rows: allRows = [], refusal } = sheets[sheet] ?? {};
  if (refusal) throw refusal;
  const start = hasHeadings ? findHeadings(allRows).index + 1 : 0;
  const above = allRows.slice(0, start).map(({ cells }) => cells);
  const headings = above.at(-1) ?? [];
  // A long list may repeat its headings on each printed page.
  const rows = allRows.slice(start).filter(({ cells }) => cells.join() !== headings.join());
  if (rows.length === 0) throw importErrors.import_empty('file');
  if (rows.length > IMPORT_LIMITS.rows) throw importErrors.import_too_many_rows('file');

  const { source, fields: guessed } = recognise(headings);
  const widest = Math.max(...rows.map(({ cells }) => cells.length));
  // A column may have an empty heading, but a cell past even those has slipped out of its column.
  const width = Math.max(headings.length, Math.min(widest, allRows[start - 1]?.width ?? widest));
  const fields = Array.from({ length: width }, (_, at) => (chosen.fields ?? guessed)[at] ?? null);
  const category =
    chosen.category ?? source.category ?? guessCategory([...above.flat(), name, fileName], fields);
  return {
    source: { ...source, status: statusOfSheet(name) },
    headings,
    rows,
    mapping: { sheet, hasHeadings, category, fields },
  };
}
