import pino, { type Logger } from 'pino';
import type { Config } from '../config.ts';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

// Databases, parsers and mail servers repeat what they were given, in quotes or as an address.
const ECHOED = /".*"|'.*'|\S+@\S+/gs;

/** Only named fields: the others hold the row or the mail that was refused. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, table, column, constraint } = error as Error & Record<string, unknown>;
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm);
  return {
    type: error.constructor.name,
    message: error.message.replace(ECHOED, '…'),
    code,
    table,
    column,
    constraint,
    stack: frames,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** One JSON object a line, on standard output. */
export function createLog({ LOG_LEVEL }: Config): Logger {
  const output = pino.destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES });
  // A log on a full disk must not take the server with it. Lines wait in memory, up to the limit.
  output.on('error', () => {});
  output.on('drop', () => output.write(''));
  return pino(
    {
      level: LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
    },
    output,
  );
}
