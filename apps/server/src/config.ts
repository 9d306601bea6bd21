import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { HostError } from './platform/host-error.ts';

// Trusting everyone would let each caller choose their own address.
const proxy = z
  .union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));

const isOrigin = (url: string) => URL.parse(url)?.href === `${URL.parse(url)?.origin}/`;

/** Each description serves both `--help` and the message about a wrong value. */
const settingsSchema = z.object({
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(3000)
    .describe('the port to listen on, up to 65535 (default: 3000)'),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on (default: 127.0.0.1)'),
  DATA_DIR: z
    .string()
    .default('./data')
    .describe('the folder for the SQLite database, photos and secret (default: ./data)'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .optional()
    .describe('a postgres:// address, to use in place of SQLite'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .refine(isOrigin)
    .optional()
    .describe("members' address for the server, with no path: https://swap.example.org"),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxy))
    .optional()
    .describe('the addresses or ranges (not /0) of your proxies, with commas, or "loopback"'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .optional()
    .describe('the smtp:// or smtps:// address of a mail server'),
  MAIL_FROM: z.email().optional().describe('the e-mail address that mail comes from'),
  HOST_CONTACT: z
    .string()
    .max(500)
    .optional()
    .describe('how members can reach you, in up to 500 characters'),
  REGISTRATION: z
    .enum(['open', 'invitation'])
    .default('open')
    .describe('"open" (the default) or "invitation"'),
  RATE_LIMIT_FACTOR: z.coerce
    .number()
    .positive()
    .default(1)
    .describe('a number above 0 that multiplies every rate limit (default: 1)'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info (the default), warn, error or silent'),
});

export type Config = z.output<typeof settingsSchema>;

export const SETTINGS = new Map(
  Object.entries(settingsSchema.shape).map(([name, { description }]) => [name, description]),
);

/** A wrong value is never repeated in the message: it may hold a password. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const wrong = [...new Set(error.issues.map(({ path }) => String(path[0])))];
    throw new HostError(wrong.map((name) => `${name} must be ${SETTINGS.get(name)}`).join('\n'));
  }
  if (data.SMTP_URL && !data.PUBLIC_URL) {
    throw new HostError('PUBLIC_URL must be set with SMTP_URL, for the links in mail');
  }
  return { ...data, DATA_DIR: resolve(data.DATA_DIR) };
}

/** Where this machine reaches the server, for links when there is no `PUBLIC_URL`. */
export function listeningUrl({ HOST, PORT }: Config): string {
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${PORT}`;
}
