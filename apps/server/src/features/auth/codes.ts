import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@puzzle-swap/domain/auth';
import { HOUR, MINUTE } from '@puzzle-swap/domain/core';
import type { Row } from '../../db/tables/index.ts';
import type { Write } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import type { User } from '../members/queries.ts';
import { codeMail } from './mails.ts';

const LIFETIME = 10 * MINUTE;
const TRIES = 5;
/** Bounds both the guesses at an account and the mail that one address can be sent. */
const CODES_PER_HOUR = 5;

type Code = Row<'codes'>;
type Recipient = Pick<Code, 'userId' | 'email' | 'purpose'>;

/** Only the newest code for a purpose works. */
export async function storeCode(
  write: Write,
  recipient: Recipient,
  code: string,
  { lifetime = LIFETIME, tries = TRIES } = {},
): Promise<void> {
  const { db, now, secret } = write;
  const { userId, purpose } = recipient;
  await db
    .updateTable('codes')
    .set({ triesLeft: 0 })
    .where((eb) => eb.and({ userId, purpose }))
    .execute();
  const id = newId('c');
  await db
    .insertInto('codes')
    .values({
      ...recipient,
      id,
      hash: secret.sign('code', `${id} ${code}`),
      triesLeft: tries,
      expiresAt: now + lifetime,
      createdAt: now,
    })
    .execute();
}

/** Returns false, and sends nothing, once the address has had its codes for the hour. */
export async function mailCode(
  write: Write,
  user: Pick<User, 'id' | 'language'>,
  email: string,
  purpose: Code['purpose'],
): Promise<boolean> {
  const recent = await write.db
    .selectFrom('codes')
    .select('id')
    .where('email', '=', email)
    .where('createdAt', '>', write.now - HOUR)
    .execute();
  if (recent.length >= CODES_PER_HOUR) return false;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await storeCode(write, { userId: user.id, email, purpose }, code);
  write.afterCommit(({ sendMail }) => sendMail(codeMail(user.language, email, purpose, code)));
  return true;
}

/** Returns nothing rather than throwing, so that a wrong try is committed. */
export async function redeemCode(
  { db, now, secret }: Write,
  holder: { email: string } | { userId: string },
  purposes: Code['purpose'][],
  given: string,
): Promise<Code | undefined> {
  const codes = await db
    .updateTable('codes')
    .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .where((eb) => eb.and(holder))
    .where('purpose', 'in', purposes)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returningAll()
    .execute();
  const code = codes.find(({ id, hash }) => secret.verify('code', `${id} ${given}`, hash));
  if (code) await db.updateTable('codes').set({ triesLeft: 0 }).where('id', '=', code.id).execute();
  return code;
}

/** For when the address or the password changes: codes sent before it must not outlive it. */
export async function revokeCodes({ db }: Write, userId: string): Promise<void> {
  await db.updateTable('codes').set({ triesLeft: 0 }).where('userId', '=', userId).execute();
}
