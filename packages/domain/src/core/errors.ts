import { z } from 'zod';
import { type FieldErrors, fieldErrorsSchema } from './field-errors.ts';

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: fieldErrorsSchema.optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** A refusal. The server throws it and the client rebuilds it; the app translates its `code`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: FieldErrors | undefined;

  constructor(status: number, { code, message, fields }: ErrorReply) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  toJSON(): ErrorReply {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Give a field's name to have the refusal shown beside that field. */
type Refusal = (field?: string) => ApiError;

export function defineErrors<Code extends string>(
  definitions: Record<Code, [status: number, message: string]>,
): Record<Code, Refusal> {
  const refusals = {} as Record<Code, Refusal>;
  for (const code in definitions) {
    const [status, message] = definitions[code];
    refusals[code] = (field) =>
      new ApiError(status, { code, message, fields: field ? { [field]: { code } } : undefined });
  }
  return refusals;
}

export const errors = defineErrors({
  invalid_input: [400, 'Some of the input is not valid.'],
  unauthenticated: [401, 'Sign in to continue.'],
  forbidden: [403, 'You are not allowed to do this.'],
  not_found: [404, 'Nothing was found here.'],
  idempotency_key_reused: [409, 'This idempotency key was used for a different request.'],
  too_large: [413, 'The request is too large.'],
  rate_limited: [429, 'Too many requests. Wait a moment and try again.'],
  server_error: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server cannot do this right now. Try again shortly.'],
});

export function invalidInput(fields: FieldErrors): ApiError {
  return new ApiError(400, { ...errors.invalid_input().toJSON(), fields });
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}
