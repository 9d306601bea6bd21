import { ApiError, errors } from '@puzzle-swap/domain/core';
import type { FastifyError } from 'fastify';
import type { Logger } from 'pino';

const OUTAGE_CODES = [
  // The disk, the network and the mail server.
  /^E(NOSPC|DQUOT|FBIG|ROFS|IO|STALE|MFILE|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|SOCKET|DNS)$/,
  /^E(CONN|HOST|NET)/,
  /^SQLITE_(FULL|IOERR|BUSY)/,
  // PostgreSQL: connections, a standby's refusal to write, resources, shutdown and I/O.
  /^(08...|25006|53...|57P0.|58030)$/,
];

// What `pg` and Kysely say, with no code, when a connection is lost or cannot be had.
const LOST_CONNECTION =
  /^Connection terminated|is not queryable$|has been discarded$|^timeout exceeded/;

/** Whether the fault lies in something that the server depends on, so that a retry may work. */
function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    OUTAGE_CODES.some((pattern) => pattern.test(code)) ||
    LOST_CONNECTION.test(error.message) ||
    isOutage(error.cause)
  );
}

/** Turns whatever was thrown into a reply. Only what is the server's fault is logged. */
export function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError && error.status < 500) return error;
  const status = (error as Partial<FastifyError> | undefined)?.statusCode ?? 500;
  if (status === 404) return errors.not_found();
  if (status === 413) return errors.too_large();
  if (status < 500) return new ApiError(status, errors.invalid_input().toJSON());
  log.error({ err: error }, 'request failed');
  if (error instanceof ApiError) return error;
  return isOutage(error) ? errors.unavailable() : errors.server_error();
}
