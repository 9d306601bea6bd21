import { foldedWords } from '@puzzle-swap/domain/core';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** One spelling for the many ways to type a town: "St-Étienne" is "saint etienne". */
export function cityKey(name: string): string {
  return foldedWords(name)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}
