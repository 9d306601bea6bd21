import { authErrors } from '@puzzle-swap/domain/auth';
import type { Config } from '../../config.ts';
import type { Read } from '../../kernel/context.ts';
import { canSendMail } from '../../platform/mailer.ts';
import { getUser, type User } from './queries.ts';

export function mustConfirmEmail(config: Config, user: User): boolean {
  return canSendMail(config) && user.emailState === 'awaited';
}

export async function assertConfirmed({ config, db }: Read, memberId: string): Promise<void> {
  if (canSendMail(config) && mustConfirmEmail(config, await getUser(db, memberId))) {
    throw authErrors.email_unconfirmed();
  }
}
