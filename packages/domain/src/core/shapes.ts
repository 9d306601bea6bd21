import { z } from 'zod';
import { rule } from './field-errors.ts';

export const PAGE_SIZE = 20;

export const idSchema = z.string().regex(/^[a-z]{1,3}_[a-z0-9]{1,32}$/);
export const idParams = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();

export function idList(min: number, max: number) {
  return z
    .array(idSchema)
    .min(min)
    .max(max)
    .refine((ids) => new Set(ids).size === ids.length, rule('invalid'));
}

export const pageQuery = z.object({ cursor: z.string().max(120).optional() });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(item: T) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** In a query string, a parameter left empty is one not given. */
export function queryParam<T extends z.ZodType>(schema: T, read = (raw: string): unknown => raw) {
  return z
    .preprocess(
      (raw: z.input<T> | undefined) =>
        typeof raw === 'string' ? (raw === '' ? undefined : read(raw)) : raw,
      schema.optional(),
    )
    .optional();
}

export function queryNumber(schema: z.ZodNumber) {
  return queryParam(schema, Number);
}

/** Accepts `a,b` as well as the parameter repeated. */
export function queryList<T extends z.ZodType>(item: T) {
  return queryParam(z.array(item).max(20), (raw) => raw.split(','));
}

/** Values that fill in a translated sentence. */
export const sentenceValuesSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type SentenceValues = z.infer<typeof sentenceValuesSchema>;
