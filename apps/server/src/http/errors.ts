import { ApiError, errors } from '@puzzle-swap/domain/core';
import type { FastifyError } from 'fastify';
import type { Logger } from 'pino';

/** Turns whatever was thrown into a reply. Only what is the server's fault is logged. */
export function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError && error.status < 500) return error;
  const status = (error as Partial<FastifyError> | undefined)?.statusCode ?? 500;
  if (status === 404) return errors.not_found();
  if (status === 413) return errors.too_large();
  if (status < 500) return new ApiError(status, errors.invalid_input().toJSON());
  log.error({ err: error }, 'request failed');
  return error instanceof ApiError ? error : errors.server_error();
}
