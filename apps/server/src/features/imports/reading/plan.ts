import {
  IMPORT_LIMITS,
  type ImportMapping,
  type ImportPreview,
  importErrors,
} from '@puzzle-swap/domain/imports';
import type { Draft } from '../../items/columns.ts';
import type { WishContent } from '../../wishes/content.ts';
import { importKeyOf, type OwnedCopy, pairWithBox } from './copies.ts';
import { readSheets } from './file.ts';
import { findLayout } from './layout.ts';
import { readRow } from './row.ts';
import { fitText } from './values.ts';
import { gatherWishes } from './wanted.ts';

const SAMPLE_SIZE = 5;
const MAX_UNREAD_LISTED = 500;
const excerpt = (cell = '') => fitText(cell, { max: 40 });

export interface PlanRequest {
  fileName: string;
  content: Uint8Array;
  chosen: Partial<ImportMapping>;
  box: OwnedCopy[];
  wishKeys: string[];
}

export type PlannedDraft = Draft & { importKey: string };

export interface Plan {
  preview: Omit<ImportPreview, 'id'>;
  /** The JSON of each, since taking in 10,000 objects at once would stall the main thread. */
  drafts: string[];
  wishes: WishContent[];
}

/** Works out what importing a file into this box would add. */
export async function planImport(request: PlanRequest): Promise<Plan> {
  const { fileName, content, chosen, box, wishKeys } = request;
  const sheets = await readSheets(content);
  const { source, headings, rows, mapping } = findLayout(sheets, fileName, chosen);
  const isInBox = pairWithBox(box);
  const drafts: PlannedDraft[] = [];
  const { wishes, wishFor } = gatherWishes(wishKeys);
  const skipped: ImportPreview['skipped'] = [];
  const unread: ImportPreview['unread'] = [];
  let copyCount = 0;

  for (const { number: row, cells } of rows) {
    const { title, draft, ...read } = readRow(cells, mapping, source);
    if (read.skipped) {
      skipped.push({ row, title, reason: read.skipped });
      continue;
    }
    for (const { field, value } of read.unread)
      unread.push({ row, title, field, value: excerpt(value) });
    const reason = read.wanted && wishFor(title, draft);
    if (reason) skipped.push({ row, title, reason });
    copyCount += read.copies;
    if (copyCount > IMPORT_LIMITS.rows) throw importErrors.import_too_many_rows('file');
    const importKey = importKeyOf(draft);
    for (let copy = 0; copy < read.copies; copy++)
      if (!isInBox(importKey, draft.category)) drafts.push({ ...draft, importKey });
  }
  if (drafts.length > 0 && box.length + drafts.length > IMPORT_LIMITS.box)
    throw importErrors.box_full('file');

  const preview = {
    fileName,
    source: source.name,
    sheets: sheets.map(({ name }) => excerpt(name)),
    columns: mapping.fields.map((_, column) => ({
      heading: excerpt(headings[column]),
      example: excerpt(rows.find(({ cells }) => cells[column])?.cells[column]),
    })),
    mapping,
    itemCount: drafts.length,
    wishCount: wishes.length,
    alreadyCount: copyCount - drafts.length,
    sample: drafts
      .slice(0, SAMPLE_SIZE)
      .map(({ title, category, pieceCount, condition, brand }) => ({
        title,
        category,
        pieceCount,
        condition,
        brand,
      })),
    skipped,
    unread: unread.slice(0, MAX_UNREAD_LISTED),
  };
  return { preview, drafts: drafts.map((draft) => JSON.stringify(draft)), wishes };
}
