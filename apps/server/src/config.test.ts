import { expect, test } from 'vitest';
import { readConfig } from './config.ts';
import { publicUrl } from './platform/mailer.ts';

test.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/swap'],
  ['PUBLIC_URL', 'swap.example.org'],
  ['PUBLIC_URL', 'https://example.org/swap'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.1, 10.0.0.0/99'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['SMTP_URL', 'https://mail.example.org'],
  ['MAIL_FROM', 'the club'],
  ['REGISTRATION', 'closed'],
  ['RATE_LIMIT_FACTOR', '0'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name} must be [^\n]+$`));
  expect(() => readConfig({ [name]: value })).not.toThrow('hunter2');
});

test('mail needs a public address for its links', () => {
  const SMTP_URL = 'smtp://127.0.0.1:2525';
  expect(() => readConfig({ SMTP_URL })).toThrow('PUBLIC_URL');
  expect(readConfig({ SMTP_URL, PUBLIC_URL: 'https://swap.example.org' })).toMatchObject({
    SMTP_URL,
  });
});

test.each([
  ['192.168.1.5', 'http://192.168.1.5:3000'],
  ['::1', 'http://[::1]:3000'],
  ['0.0.0.0', 'http://localhost:3000'],
  ['::', 'http://localhost:3000'],
])('a server listening on %s makes links to %s', (HOST, url) => {
  expect(publicUrl(readConfig({ HOST }), '/app/')).toBe(`${url}/app/`);
});
