import { z } from 'zod';
import type { FieldError } from './field-errors.ts';

// Control characters other than tab and newline, and halves of surrogate pairs.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/u;
// No script piles up this many accents, and normalising them takes quadratic time.
const PILE_OF_ACCENTS = /\p{M}{32}/u;

export function characterCount(value: string): number {
  return [...value].length;
}

interface TextRules {
  min?: number;
  max: number;
  multiline?: boolean;
}

function problemWith(value: string, { min = 0, max }: TextRules): FieldError | undefined {
  const length = characterCount(value);
  if (length > max) return { code: 'too_long', limit: max };
  if (UNSTORABLE.test(value) || PILE_OF_ACCENTS.test(value)) return { code: 'invalid_characters' };
  if (length >= min) return undefined;
  return length === 0 ? { code: 'required' } : { code: 'too_short', limit: min };
}

/** Text typed by a member: trimmed, in one Unicode form, and measured in characters. */
export function text(rules: TextRules) {
  return z
    .string()
    .overwrite((value) => {
      if (PILE_OF_ACCENTS.test(value)) return value;
      const lines = value.normalize('NFC').replace(/\r\n?/g, '\n').trim();
      return rules.multiline ? lines : lines.replace(/\s+/g, ' ');
    })
    .superRefine((value, context) => {
      const problem = problemWith(value, rules);
      if (problem) context.addIssue({ code: 'custom', params: problem });
    })
    .meta({ minLength: rules.min ?? 0, maxLength: rules.max });
}

/** Like `text`, where blank means null. */
export function optionalText(rules: TextRules) {
  return text(rules)
    .nullable()
    .overwrite((value) => value || null);
}

// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Removes differences of case, accent and Unicode form: "Cœur d'Été" is "coeur d'ete". */
export function fold(value: string): string {
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function foldedWords(value: string): string[] {
  return fold(value).match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
}
