import { foldedWords, text } from '../core/index.ts';

/*
 * An item answers a search when each word of the search starts some word of the item's title,
 * brand or set number, whatever the case and accents.
 */

export const SEARCH_LIMITS = { max: 100, words: 8 };
export const searchSchema = text(SEARCH_LIMITS);

/** Longest first, and without a word that another already implies. */
export function queryWords(search: string): string[] {
  const words = [...new Set(foldedWords(search))];
  return words
    .filter((word) => !words.some((other) => other !== word && other.startsWith(word)))
    .sort((a, b) => b.length - a.length)
    .slice(0, SEARCH_LIMITS.words);
}

/** The same test as the server's queries make, for ruling an item out without asking. */
export function answersSearch(search: string, words: string[]): boolean {
  return queryWords(search).every((start) => words.some((word) => word.startsWith(start)));
}

export function itemWords(item: {
  title: string;
  brand: string | null;
  setNumber: string | null;
}): string[] {
  const text = [item.title, item.brand, item.setNumber].join(' ');
  // "Spider-Man" is also "spiderman", and "1,000" is also "1000".
  const joined = text.replace(/(?<=[\p{L}\p{N}])[-'’.,](?=[\p{L}\p{N}])/gu, '');
  return [...new Set(foldedWords(`${text} ${joined}`))];
}
