import { authErrors } from '@puzzle-swap/domain/auth';
import { SECOND } from '@puzzle-swap/domain/core';
import { type Config, listeningUrl } from '../config.ts';

const TIMEOUT = 15 * SECOND;

/** Plain text only, so that nothing a member wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  unsubscribeUrl?: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export const canSendMail = (config: Config) => config.SMTP_URL !== undefined;

/** Links never come from a request's Host header, which its sender chooses. */
export function publicUrl(config: Config, path: string): string {
  return new URL(path, config.PUBLIC_URL ?? listeningUrl(config)).href;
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

async function smtp({ SMTP_URL: url }: Config) {
  // Loaded on first use: many communities never send mail.
  const { createTransport } = await import('nodemailer');
  const timeouts = { connectionTimeout: TIMEOUT, greetingTimeout: TIMEOUT, socketTimeout: TIMEOUT };
  return createTransport({ url, ...timeouts });
}

/** Mail leaves after the reply, so this is how a member who waits for some learns that none will come. */
export async function assertMailServerAnswers(config: Config): Promise<void> {
  if (!canSendMail(config)) return;
  await (await smtp(config)).verify().catch((cause) => {
    throw Object.assign(authErrors.mail_down(), { cause });
  });
}

/** A failure is retried once. */
export function createMailer(config: Config): Mailer {
  async function deliver(mail: Mail): Promise<void> {
    if (canSendMail(config)) await (await smtp(config)).sendMail(messageOf(config, mail));
  }
  return (mail) => deliver(mail).catch(() => deliver(mail));
}
