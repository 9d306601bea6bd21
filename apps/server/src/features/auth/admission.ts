import { authErrors } from '@puzzle-swap/domain/auth';
import { DAY } from '@puzzle-swap/domain/core';
import type { Read, Write } from '../../kernel/context.ts';
import { randomText } from '../../platform/ids.ts';

const BARRED_FOR = 365 * DAY;

export async function barAddress(
  { db, now, secret }: Write,
  userId: string,
  email: string,
): Promise<void> {
  const expiresAt = now + BARRED_FOR;
  await db
    .insertInto('barredAddresses')
    .values({ hash: secret.sign('barred', email), userId, expiresAt })
    .onConflict((conflict) => conflict.column('hash').doUpdateSet({ userId, expiresAt }))
    .execute();
}

export async function liftBar({ db }: Write, userId: string): Promise<void> {
  await db.deleteFrom('barredAddresses').where('userId', '=', userId).execute();
}

export async function assertNotBarred({ db, clock, secret }: Read, email: string): Promise<void> {
  const barred = await db
    .selectFrom('barredAddresses')
    .select('hash')
    .where('hash', '=', secret.sign('barred', email))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (barred) throw authErrors.email_barred('email');
}

export async function createInvitation(
  { db, now, secret }: Write,
  uses: number,
  lifetime: number,
): Promise<string> {
  const code = randomText(16);
  await db
    .insertInto('invitations')
    .values({ hash: secret.sign('invitation', code), usesLeft: uses, expiresAt: now + lifetime })
    .execute();
  return code;
}

export async function spendInvitation(
  { config, db, now, secret }: Write,
  code = '',
): Promise<void> {
  if (config.REGISTRATION === 'open') return;
  await db
    .updateTable('invitations')
    .set((eb) => ({ usesLeft: eb('usesLeft', '-', 1) }))
    .where('hash', '=', secret.sign('invitation', code))
    .where('usesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returning('hash')
    .executeTakeFirstOrThrow(() => authErrors.invitation_needed('invitation'));
}
