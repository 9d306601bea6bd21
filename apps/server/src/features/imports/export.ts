import type { Language } from '@puzzle-swap/domain/members';
import Papa from 'papaparse';
import type { Db, Row } from '../../db/tables/index.ts';
import { wholeBox } from '../items/box.ts';
import { guardCell } from './formula-guard.ts';
import * as words from './vocabulary.ts';

const COLUMNS = [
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
  'status',
] as const;
type Column = (typeof COLUMNS)[number];

// Excel reads a file as UTF-8 only after this mark, and splits it as its own language does.
const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITERS = { en: ',', fr: ';' };

function say<Key extends string>(language: Language, terms: words.Terms<Key>, key: Key | null) {
  return key && terms[key].split('|')[language === 'en' ? 0 : 1];
}

function cellsOf(item: Pick<Row<'items'>, Column>, language: Language): string[] {
  const cells = {
    ...item,
    category: say(language, words.CATEGORY_TERMS, item.category),
    condition: say(language, words.CONDITION_TERMS, item.condition),
    // Left bare, Excel would turn 6200-2 into a date and a barcode into 5.7E+12.
    setNumber: item.setNumber && `#${item.setNumber}`,
    barcode: item.barcode && `#${item.barcode}`,
    gameLanguage: say(language, words.LANGUAGE_TERMS, item.gameLanguage),
    smokeFree: say(language, words.ANSWER_TERMS, item.smokeFree ? 'yes' : null),
    petFree: say(language, words.ANSWER_TERMS, item.petFree ? 'yes' : null),
    delivery: say(language, words.DELIVERY_TERMS, item.delivery),
    status: say(language, words.STATUS_TERMS, item.status),
  };
  return COLUMNS.map((column) => guardCell(String(cells[column] ?? '')));
}

export async function* boxAsCsv(db: Db, ownerId: string, language: Language) {
  const lines = (rows: unknown[][]) =>
    `${Papa.unparse(rows, { delimiter: DELIMITERS[language] })}\r\n`;
  yield BYTE_ORDER_MARK + lines([COLUMNS.map((column) => say(language, words.HEADINGS, column))]);
  for await (const items of wholeBox(db, ownerId, COLUMNS)) {
    yield lines(items.map((item) => cellsOf(item, language)));
  }
}
