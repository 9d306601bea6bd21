import { authErrors } from '@puzzle-swap/domain/auth';
import type { Config } from '../../config.ts';
import type { Write } from '../../kernel/context.ts';
import { canSendMail } from '../../platform/mailer.ts';
import { getUser, type User } from './queries.ts';

export function mustConfirmEmail(config: Config, user: User): boolean {
  return canSendMail(config) && user.emailState === 'awaited';
}

export async function assertConfirmed({ config, db }: Write, memberId: string): Promise<void> {
  if ((await getUser(db, memberId)).emailState !== 'awaited') return;
  if (canSendMail(config)) throw authErrors.email_unconfirmed();
  // Mail has been turned off since they joined. If it returns, their swaps must not depend on it.
  await db
    .updateTable('users')
    .set({ emailState: 'unconfirmed' })
    .where('id', '=', memberId)
    .execute();
}
