import { z } from 'zod';
import { queryList, queryNumber, queryParam, rule } from '../core/index.ts';
import { categorySchema, conditionSchema, pieceCountSchema } from './rules.ts';

export const SCOPES = ['near', 'world'] as const;
export type Scope = (typeof SCOPES)[number];

export const tableFiltersSchema = z
  .object({
    scope: queryParam(z.enum(SCOPES)).describe('Worldwide unless given'),
    category: queryList(categorySchema),
    condition: queryList(conditionSchema),
    minPieces: queryNumber(pieceCountSchema),
    maxPieces: queryNumber(pieceCountSchema),
  })
  .refine(
    ({ minPieces = 0, maxPieces = Infinity }) => minPieces <= maxPieces,
    rule('min_above_max', 'minPieces'),
  );
export type TableFilters = z.output<typeof tableFiltersSchema>;
