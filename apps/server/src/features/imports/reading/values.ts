import { characterCount, fold, foldedWords } from '@puzzle-swap/domain/core';
import { ITEM_LIMITS, isBarcode, plainBarcode } from '@puzzle-swap/domain/items';
import { unguardCell } from '../formula-guard.ts';
import * as words from '../vocabulary.ts';

/* Each reader takes a cell that is not blank, and gives undefined for one that it cannot read. */

/** Singular words with a space on each side, or the text itself if it is only a sign such as ✓. */
function phraseOf(text: string): string {
  const singular = foldedWords(text).map((word) => word.replace(/(?<=..)s$/, ''));
  return ` ${singular.join(' ') || text} `;
}

const DOUBT = / (not|no|never|nothing|0|opened|pa|non|san|jamai|rien|aucune?|ouverte?) /;

/**
 * Finds the longest term in a cell, so that "comme neuf" is not taken for "neuf". Beside a word such
 * as "not", a term could mean anything.
 */
function termReader<Key extends string>(terms: words.Terms<Key>, how: 'whole' | 'within') {
  const phrases = (Object.keys(terms) as Key[])
    .flatMap((key) => terms[key].split('|').map((term) => [phraseOf(term), key] as const))
    .sort(([a], [b]) => b.length - a.length);
  return (cell: string): Key | undefined => {
    if (Object.hasOwn(terms, cell.toLowerCase())) return cell.toLowerCase() as Key;
    const phrase = phraseOf(cell);
    const [term = '', key] = phrases.find(([each]) => phrase.includes(each)) ?? [];
    const rest = phrase.replace(term, ' ');
    return (how === 'whole' ? rest === ' ' : !DOUBT.test(rest)) ? key : undefined;
  };
}

export const readCategory = termReader(words.CATEGORY_TERMS, 'within');
export const readDelivery = termReader(words.DELIVERY_TERMS, 'within');
export const readStatus = termReader(words.STATUS_TERMS, 'within');
const conditionIn = termReader(words.CONDITION_TERMS, 'within');
const languageIn = termReader(words.LANGUAGE_TERMS, 'within');
const answerIn = termReader(words.ANSWER_TERMS, 'whole');

/** "Like new, one piece missing" is missing a piece above all. */
export function readCondition(cell: string) {
  const remarks = cell.split(/[,;(]|\b(?:but|mais)\b/).map(conditionIn);
  return remarks.includes('missing_pieces') ? 'missing_pieces' : conditionIn(cell);
}

/** Of a box in several languages, the first that has a name here. */
export function readLanguage(cell: string) {
  const languages = cell
    .split(/[-,;/]/)
    .map((part) => languageIn(part.trim()))
    .filter(Boolean);
  return languages.find((language) => language !== 'other') ?? languages[0];
}

/** Whether a cell under "Missing pieces" says that some are. */
export function readMissing(cell: string): boolean | undefined {
  const condition = readCondition(cell);
  const counted = /^[1-9]/.test(cell) || undefined;
  return readAnswer(cell) ?? (condition ? condition === 'missing_pieces' : counted);
}

/** A cell under "Owned" may hold a status rather than yes or no. */
export function readOwned(cell: string) {
  const answer = readAnswer(cell);
  return answer === undefined ? readStatus(cell) : answer ? 'kept' : 'swapped';
}

const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([\s.,'’])\d{3}(?:\2\d{3})*)(?:[.,]0{1,2})?$/;

/** Counts are whole, so "2.000" and "2,000" are both two thousand. */
export function readCount(cell: string): number | undefined {
  const digits = WHOLE_NUMBER.exec(cell)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

export function readPieces(cell: string): number | null | undefined {
  const count = readCount(fold(cell).replace(/[\s-]?(pieces?|pcs?|pces?|p|parts|xx?l)\.?$/, ''));
  if (count === 0) return null;
  return count !== undefined && count <= ITEM_LIMITS.pieces.max ? count : undefined;
}

export function readAnswer(cell: string): boolean | undefined {
  const [count, answer] = [readCount(cell), answerIn(cell)];
  return count === undefined ? answer && answer === 'yes' : count > 0;
}

export function readBarcode(cell: string): string | undefined {
  const digits = plainBarcode(cell.replace(/[.,]0{1,2}$|['#.,]/g, ''));
  // A spreadsheet that took it for a number has dropped its leading zeros.
  const restored = digits.length > 8 ? digits.padStart(13, '0') : digits;
  return isBarcode(restored) ? restored : undefined;
}

/** As the editor would store it, and cut to `max` characters. */
export function fitText(cell: string, { max }: { max: number }, multiline = false): string {
  const storable = unguardCell(cell)
    .normalize('NFC')
    .replace(/[^\P{Cc}\t\n]|\p{Cs}/gu, '');
  const text = (multiline ? storable : storable.replace(/\s+/g, ' ')).trim();
  if (characterCount(text) <= max) return text;
  return `${[...text]
    .slice(0, max - 1)
    .join('')
    .trimEnd()}…`;
}

/** Quotation marks bring "Go" or "Ra" up to length without adding a word. */
export function fitTitle(title: string): string {
  return characterCount(title) < ITEM_LIMITS.title.min ? `“${title}”` : title;
}
