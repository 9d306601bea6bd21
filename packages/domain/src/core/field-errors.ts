import { z } from 'zod';

const fieldErrorSchema = z.object({ code: z.string(), limit: z.number().optional() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const fieldErrorsSchema = z.record(z.string(), fieldErrorSchema);
export type FieldErrors = z.infer<typeof fieldErrorsSchema>;

/** The codes that any field can get. A feature's own rules add theirs with `rule`. */
export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'invalid_characters'
  | 'not_whole_number'
  | 'too_short'
  | 'too_long'
  | 'too_small'
  | 'too_big'
  | 'too_few'
  | 'too_many';

/** Options for zod's `refine`, so that a broken rule is reported by code. */
export function rule(code: string, field?: string) {
  return { params: { code }, ...(field && { path: [field] }) };
}

const BOUND_CODES: Record<string, [FieldErrorCode, FieldErrorCode]> = {
  string: ['too_short', 'too_long'],
  array: ['too_few', 'too_many'],
};

function describe(issue: z.core.$ZodIssue): FieldError {
  const [below, above] = ('origin' in issue && BOUND_CODES[String(issue.origin)]) || [
    'too_small',
    'too_big',
  ];
  if (issue.code === 'custom') return { code: 'invalid', ...issue.params };
  if (issue.input == null || issue.input === '') return { code: 'required' };
  if (issue.code === 'too_small') return { code: below, limit: Number(issue.minimum) };
  if (issue.code === 'too_big') return { code: above, limit: Number(issue.maximum) };
  if (issue.code === 'invalid_type' && (issue.expected === 'int' || issue.expected === 'number')) {
    return { code: 'not_whole_number' };
  }
  return { code: 'invalid' };
}

export type Validation<T> =
  { value: T; fields?: undefined } | { value?: undefined; fields: FieldErrors };

/** Parses input for a form or a route, keeping the first problem of each top-level field. */
export function validate<S extends z.ZodType>(schema: S, input: unknown): Validation<z.output<S>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[String(issue.path[0] ?? '_')] ??= describe(issue);
  return { fields };
}
