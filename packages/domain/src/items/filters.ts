import { z } from 'zod';
import { queryList, queryNumber, queryParam, rule } from '../core/index.ts';
import { gameLanguageSchema, itemDetailsSchema } from './details.ts';
import { categorySchema, conditionSchema, pieceCountSchema } from './rules.ts';
import { searchSchema } from './search.ts';

export const SCOPES = ['near', 'country', 'world'] as const;
export type Scope = (typeof SCOPES)[number];

const FLAGS: Record<string, boolean> = { true: true, false: false };
const queryFlag = queryParam(z.boolean(), (raw) => FLAGS[raw] ?? raw);

const details = itemDetailsSchema.shape;

export const tableFiltersSchema = z
  .object({
    scope: queryParam(z.enum(SCOPES)).describe('Worldwide unless given'),
    q: queryParam(searchSchema).describe('Starts of words in the title, brand or set number'),
    category: queryList(categorySchema),
    condition: queryList(conditionSchema),
    minPieces: queryNumber(pieceCountSchema),
    maxPieces: queryNumber(pieceCountSchema),
    brand: queryParam(details.brand).describe('Starts of words in the brand'),
    setNumber: queryParam(details.setNumber),
    barcode: queryParam(details.barcode),
    gameLanguage: queryList(gameLanguageSchema),
    smokeFree: queryFlag.describe('`false` is the same as not asking'),
    petFree: queryFlag,
    delivery: queryParam(z.enum(['post', 'meet'])).describe('Either includes owners who do both'),
  })
  .refine(
    ({ minPieces = 0, maxPieces = Infinity }) => minPieces <= maxPieces,
    rule('min_above_max', 'minPieces'),
  );
export type TableFilters = z.output<typeof tableFiltersSchema>;
