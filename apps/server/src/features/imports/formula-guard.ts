/*
 * A spreadsheet runs a cell that starts with one of these signs, unless an apostrophe comes first.
 * Opened in another language it splits cells elsewhere, so what follows a separator is guarded too.
 */
const CELL_START = '(?<=^|[,;\\t\\n])';
// The second kind is no formula, but "1/2" or "1-2-3" would become a date.
const FORMULA = `(?=['" ]*(?:[-=+@－＝＋＠]|\\d{1,4}(?:[-/:]\\d{1,4}){1,2}$))`;
const UNGUARDED = new RegExp(CELL_START + FORMULA, 'g');
const GUARD = new RegExp(`${CELL_START}'${FORMULA}`, 'g');

export const guardCell = (cell: string) => cell.replace(UNGUARDED, "'");
export const unguardCell = (cell: string) => cell.replace(GUARD, '');
