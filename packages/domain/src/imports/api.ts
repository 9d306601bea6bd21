import { z } from 'zod';
import {
  defineErrors,
  endpoint,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  queryParam,
  timestampSchema,
} from '../core/index.ts';
import { categorySchema, itemCardSchema } from '../items/index.ts';
import { languageSchema } from '../members/index.ts';

export const IMPORT_LIMITS = {
  bytes: 10 * 1024 * 1024,
  unpackedBytes: 50 * 1024 * 1024,
  rows: 10_000,
  columns: 200,
  copiesPerRow: 99,
  /** An import cannot take a box past this many items. */
  box: 20_000,
};

/** What a column can hold. */
export const IMPORT_FIELDS = [
  'title',
  'category',
  'brand',
  'pieceCount',
  'condition',
  'missingNote',
  'description',
  'setNumber',
  'barcode',
  'gameLanguage',
  'smokeFree',
  'petFree',
  'delivery',
  'quantity',
  'owned',
  'wanted',
  'status',
] as const;
const fieldSchema = z.enum(IMPORT_FIELDS);
export type ImportField = z.infer<typeof fieldSchema>;

const mappingSchema = z.object({
  sheet: z.int().min(0).max(1000).describe('Which sheet of a workbook, from 0'),
  hasHeadings: z.boolean(),
  category: categorySchema.describe('For the rows that name none'),
  fields: z
    .array(fieldSchema.nullable())
    .max(IMPORT_LIMITS.columns)
    .describe('What each column holds; null leaves it out'),
});
export type ImportMapping = z.infer<typeof mappingSchema>;

/** A set number will do for a title. */
export function hasTitleColumn({ fields }: ImportMapping): boolean {
  return fields.includes('title') || fields.includes('setNumber');
}

const rowRef = { row: z.int().describe('As a spreadsheet numbers it'), title: z.string() };

const previewSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  source: z.enum(['boardgamegeek', 'brickset', 'rebrickable', 'puzzle_tracker', 'sheet']),
  sheets: z.array(z.string()),
  columns: z.array(z.object({ heading: z.string(), example: z.string() })),
  mapping: mappingSchema,
  itemCount: z.int().describe('The drafts that confirming adds'),
  wishCount: z.int().describe('The wishes that confirming adds'),
  alreadyCount: z.int().describe('Copies that are in the box already'),
  sample: z.array(
    itemCardSchema
      .pick({ title: true, category: true, pieceCount: true, condition: true })
      .extend({ brand: z.string().nullable() }),
  ),
  skipped: z.array(
    z.object({
      ...rowRef,
      reason: z.enum([
        'no_title',
        'not_owned',
        'bad_quantity',
        'extra_cells',
        'total',
        'too_many_wishes',
      ]),
    }),
  ),
  unread: z
    .array(z.object({ ...rowRef, field: fieldSchema, value: z.string() }))
    .describe('Values left out of rows that are imported all the same'),
});
export type ImportPreview = z.infer<typeof previewSchema>;

const importSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  state: z.enum(['preview', 'writing', 'done', 'undone']),
  itemCount: z.int(),
  wishCount: z.int(),
  writtenCount: z.int().describe('The progress towards `itemCount`'),
  createdAt: timestampSchema,
});
export type Import = z.infer<typeof importSchema>;

export const importErrors = defineErrors({
  import_too_large: [413, 'A file can have at most 10 MB, or 50 MB once unpacked.'],
  import_too_many_rows: [413, 'A file can have at most 10,000 rows, and as many copies.'],
  import_too_many_columns: [413, 'A file can have at most 200 columns.'],
  import_unreadable: [415, 'This file cannot be read. Save it as CSV, TSV or xlsx.'],
  import_empty: [400, 'This file has no rows to import.'],
  import_open_quote: [400, 'A quotation mark is out of place.'],
  import_parts_list: [400, 'This is a list of parts, not of sets. Export a set list instead.'],
  import_needs_title: [400, 'Say which column holds the title or the set number.'],
  import_busy: [409, 'Another import of yours is being written.'],
  import_closed: [409, 'This import is past that step.'],
  box_full: [409, 'An import cannot take a box past 20,000 items.'],
});

export const importsApi = {
  upload: endpoint({
    method: 'POST',
    path: '/imports',
    summary: 'Preview a CSV, TSV or xlsx file; nothing is added until it is confirmed',
    upload: true,
    reply: previewSchema,
    status: 201,
  }),
  correct: endpoint({
    method: 'PATCH',
    path: '/imports/:id',
    summary: 'Correct how a file is read, and preview it again',
    params: idParams,
    body: mappingSchema.partial(),
    slow: true,
    reply: previewSchema,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/imports/:id/confirm',
    summary: 'Add every previewed item to your box as a draft, or none',
    params: idParams,
    slow: true,
    reply: importSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/imports/:id',
    summary: 'Get the state and progress of an import',
    params: idParams,
    reply: importSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/imports',
    summary: 'List your imports that can be undone, newest first',
    query: pageQuery,
    reply: pageOf(importSchema),
  }),
  undo: endpoint({
    method: 'POST',
    path: '/imports/:id/undo',
    summary: "Remove an import's drafts that you have not touched since",
    params: idParams,
    slow: true,
    reply: z.object({ removedCount: z.int() }),
  }),
  exportBox: endpoint({
    method: 'GET',
    path: '/me/items.csv',
    summary: 'Download your box as a CSV file',
    query: z.object({
      language: queryParam(languageSchema).describe('Of the spreadsheet; yours unless given'),
    }),
    slow: true,
  }),
};
