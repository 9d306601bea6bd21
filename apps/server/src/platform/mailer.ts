import { authErrors } from '@puzzle-swap/domain/auth';
import { SECOND } from '@puzzle-swap/domain/core';
import type { Config } from '../config.ts';
import { createFileStore } from './file-store.ts';
import { randomText } from './ids.ts';

const TIMEOUT = 15 * SECOND;

/** Plain text only, so that nothing a member wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  unsubscribeUrl?: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export const canSendMail = (config: Config) => Boolean(config.SMTP_URL ?? config.MAIL_DIR);

/** Links never come from a request's Host header, which its sender chooses. */
export function publicUrl({ PUBLIC_URL, HOST, PORT }: Config, path: string): string {
  return new URL(path, PUBLIC_URL ?? `http://${HOST}:${PORT}`).href;
}

function messageOf(config: Config, { to, subject, text, unsubscribeUrl }: Mail) {
  const address = config.MAIL_FROM ?? `no-reply@${new URL(publicUrl(config, '/')).hostname}`;
  return {
    from: { name: 'Puzzle Swap', address },
    to: { name: '', address: to },
    subject,
    text,
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(unsubscribeUrl && {
        'List-Unsubscribe': `<${unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}

// Loaded on first use: many communities never send mail.
const nodemailer = () => import('nodemailer');

async function smtp(url: string) {
  const timeouts = { connectionTimeout: TIMEOUT, greetingTimeout: TIMEOUT, socketTimeout: TIMEOUT };
  return (await nodemailer()).createTransport({ url, ...timeouts });
}

/** Mail leaves after the reply, so this is how a member who waits for some learns that none will come. */
export async function assertMailServerAnswers({ SMTP_URL }: Config): Promise<void> {
  if (!SMTP_URL) return;
  await (await smtp(SMTP_URL)).verify().catch((cause) => {
    throw Object.assign(authErrors.mail_down(), { cause });
  });
}

/** A failure is retried once. */
export function createMailer(config: Config): Mailer {
  const { SMTP_URL, MAIL_DIR } = config;
  async function deliver(mail: Mail): Promise<void> {
    const message = messageOf(config, mail);
    if (SMTP_URL) await (await smtp(SMTP_URL)).sendMail(message);
    else if (MAIL_DIR) {
      const sent = await (await nodemailer())
        .createTransport({ streamTransport: true, buffer: true })
        .sendMail(message);
      await createFileStore(MAIL_DIR).write(
        `${Date.now()}-${randomText(6)}.eml`,
        sent.message as Buffer,
      );
    }
  }
  return (mail) => deliver(mail).catch(() => deliver(mail));
}
