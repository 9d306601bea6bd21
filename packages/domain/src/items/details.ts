import { z } from 'zod';
import { optionalText, rule } from '../core/index.ts';

/** ISO 639-1 codes, then `none` for a game that needs no reading. */
export const GAME_LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'nl', 'pt', 'other', 'none'] as const;
export const gameLanguageSchema = z.enum(GAME_LANGUAGES);
export type GameLanguage = z.infer<typeof gameLanguageSchema>;

export const DELIVERIES = ['post', 'meet', 'both'] as const;
export const deliverySchema = z.enum(DELIVERIES);
export type Delivery = z.infer<typeof deliverySchema>;

export const DETAIL_LIMITS = { brand: { max: 60 }, setNumber: { max: 24 } };

/** Digits as printed under the bars. A UPC is the EAN that starts with 0, and is stored as that. */
export function plainBarcode(printed: string): string {
  const digits = printed.replace(/[\s-]/g, '');
  return /^\d{12}$/.test(digits) ? `0${digits}` : digits;
}

/** An EAN-8 or EAN-13 whose check digit is right, which catches most typing mistakes. */
export function isBarcode(digits: string): boolean {
  if (!/^(\d{8}|\d{13})$/.test(digits)) return false;
  const weighted = [...digits].map(
    (digit, at) => Number(digit) * ((digits.length - at) % 2 ? 1 : 3),
  );
  return weighted.reduce((sum, value) => sum + value) % 10 === 0;
}

/** Catalogues add "-1" for a set's first edition, and boxes do not. Both name the same set. */
export function setNumberSpellings(setNumber: string): [string, string] {
  const bare = setNumber.toUpperCase().replace(/-1$/, '');
  return [bare, `${bare}-1`];
}

/** What swappers ask about, all of it optional. */
export const itemDetailsSchema = z.object({
  brand: optionalText(DETAIL_LIMITS.brand),
  setNumber: optionalText(DETAIL_LIMITS.setNumber).overwrite(
    (value) => value?.toUpperCase() ?? null,
  ),
  barcode: optionalText({ max: 30 })
    .overwrite((value) => (value && plainBarcode(value)) || null)
    .refine((value) => value === null || isBarcode(value), rule('invalid_barcode')),
  gameLanguage: gameLanguageSchema.nullable(),
  smokeFree: z.boolean(),
  petFree: z.boolean(),
  delivery: deliverySchema.nullable(),
});
export type ItemDetails = z.output<typeof itemDetailsSchema>;

export const NO_DETAILS: ItemDetails = {
  brand: null,
  setNumber: null,
  barcode: null,
  gameLanguage: null,
  smokeFree: false,
  petFree: false,
  delivery: null,
};
