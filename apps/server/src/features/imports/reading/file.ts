import { ApiError, isApiError } from '@puzzle-swap/domain/core';
import { IMPORT_LIMITS, importErrors } from '@puzzle-swap/domain/imports';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { findHeadings, HEADING_SEARCH_ROWS, type SheetRow } from './headings.ts';

export interface Sheet {
  name: string;
  /** Only those with something in them. */
  rows: SheetRow[];
  /** Why it cannot be imported, which matters only if it is the one chosen. */
  refusal?: unknown;
}

const DELIMITERS = [',', ';', '\t', '|'];
// What Excel, Numbers and the collection sites write in English and French.
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252', 'mac-roman'];
const ZIP_SIGNATURE = 'PK\x03\x04';
const ZIP_CHUNK = 4096;
// Longer than anything that is kept, and short enough for any pattern to read quickly.
const CELL_LENGTH = 4000;
// Putting a long run of them in Unicode's order takes time by the square of its length.
const PILED_ACCENTS = /(\p{M}{8})\p{M}+/gu;

function addRow(rows: SheetRow[], number: number, values: unknown[]): void {
  const width = values.findLastIndex((value) => String(value ?? '').trim() !== '') + 1;
  if (width === 0) return;
  if (width > IMPORT_LIMITS.columns) throw importErrors.import_too_many_columns('file');
  if (rows.length > IMPORT_LIMITS.rows + HEADING_SEARCH_ROWS)
    throw importErrors.import_too_many_rows('file');
  const cells = values.slice(0, width).map((value) => {
    const text = value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
    return text.trim().slice(0, CELL_LENGTH).replace(PILED_ACCENTS, '$1');
  });
  rows.push({ number, cells, width: values.length });
}

/** The rows after such a mark run together, so none of them can be trusted. */
function openQuoteAt(row: number): ApiError {
  const { status, code, message } = importErrors.import_open_quote();
  const fields = { file: { code, limit: row } };
  return new ApiError(status, { code, message: `${message} Look at row ${row}.`, fields });
}

/** The separator is the one under which the headings make most sense, whatever is above them. */
function delimiterOf(text: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, 20_000), { delimiter, newline: '\n' });
    const rows = data.map((cells) => ({ cells }));
    return findHeadings(rows.filter(({ cells }) => cells.some(Boolean))).score;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function splitRows(text: string, delimiter: string | undefined, quoteChar: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      number++;
      if (errors.length > 0) throw openQuoteAt(number);
      addRow(rows, number, data);
    },
  });
  return rows;
}

function readText(content: Buffer): Sheet {
  const { encoding } = chardet.detect(content, {
    includeEncodings: ENCODINGS,
    maxBytes: content.length,
  });
  if (!encoding) throw importErrors.import_unreadable('file');
  // iconv drops a byte-order mark by itself, so it has no separate name for UTF-8 with one.
  const text = iconv.decode(content, encoding.replace(/-sig$/i, '')).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw importErrors.import_unreadable('file');

  const delimiter = delimiterOf(text);
  try {
    return { name: '', rows: splitRows(text, delimiter, '"') };
  } catch (error) {
    // Tab-separated files often have no quoting, so a title can start with a quotation mark.
    if (delimiter !== '\t' || !isApiError(error, 'import_open_quote')) throw error;
    return { name: '', rows: splitRows(text, delimiter, '\0') };
  }
}

/** Counts what really comes out, since an archive can lie about its sizes. */
async function assertUnpacksSmall(content: Buffer): Promise<void> {
  const { Unzip, UnzipInflate } = await import('fflate');
  let unpacked = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < content.length; at += ZIP_CHUNK) {
    archive.push(content.subarray(at, at + ZIP_CHUNK), at + ZIP_CHUNK >= content.length);
    if (unpacked > IMPORT_LIMITS.unpackedBytes) throw importErrors.import_too_large('file');
  }
}

async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  await assertUnpacksSmall(content);
  const { default: readXlsx } = await import('read-excel-file/node');
  return (await readXlsx(content)).map(({ sheet, data }) => {
    const rows: SheetRow[] = [];
    try {
      for (const [index, values] of data.entries()) addRow(rows, index + 1, values);
      return { name: sheet, rows };
    } catch (refusal) {
      return { name: sheet, rows, refusal };
    }
  });
}

export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (content.length === 0) return [];
  if (content.toString('latin1', 0, 4) !== ZIP_SIGNATURE) return [readText(content)];
  return readWorkbook(content).catch((error) => {
    throw isApiError(error) ? error : importErrors.import_unreadable('file');
  });
}
