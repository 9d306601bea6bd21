import { authErrors } from '@puzzle-swap/domain/auth';
import type { Language } from '@puzzle-swap/domain/members';
import type { Db } from '../../db/tables/index.ts';
import type { Context, Write } from '../../kernel/context.ts';
import { newId, randomText } from '../../platform/ids.ts';
import { assertMailServerAnswers, canSendMail } from '../../platform/mailer.ts';
import { getUser, type User } from '../members/queries.ts';
import { NOWHERE } from '../places/place.ts';
import { assertNotBarred, spendInvitation } from './admission.ts';
import { mailCode, redeemCode, revokeCodes } from './codes.ts';
import { hashPassword, isRightPassword } from './passwords.ts';
import { type SignIn, startSession } from './sessions.ts';

export function holderOf(db: Db, email: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function passwordHashOf(db: Db, userId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('credentials')
    .select('passwordHash')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.passwordHash;
}

/** An address that was typed at sign-up and never confirmed still belongs to whoever reads its mail. */
export function isClaimable(holder: User): boolean {
  return holder.emailState === 'awaited';
}

/** The holder keeps their account and their sign-ins, and can give another address. */
export async function releaseAddress(write: Write, holder: User): Promise<void> {
  await write.db
    .updateTable('users')
    .set({ email: null, isModerator: 0 })
    .where('id', '=', holder.id)
    .execute();
  await revokeCodes(write, holder.id);
}

async function createAccount(
  { db, now }: Write,
  user: Pick<User, 'email' | 'emailState' | 'language'>,
  passwordHash: string,
): Promise<string> {
  const userId = newId('u');
  await db
    .insertInto('users')
    .values({ id: userId, ...user, ...NOWHERE, createdAt: now })
    .execute();
  await db.insertInto('credentials').values({ userId, passwordHash }).execute();
  return userId;
}

interface Newcomer {
  email: string;
  password: string;
  language: Language;
  invitation?: string;
}

export async function signUp(
  context: Context,
  { email, password, language, invitation }: Newcomer,
): Promise<SignIn> {
  const passwordHash = await hashPassword(password);
  const withMail = canSendMail(context.config);
  return context.write(async (write) => {
    await spendInvitation(write, invitation);
    await assertNotBarred(write, email);
    if (await holderOf(write.db, email)) throw authErrors.email_taken('email');
    const id = await createAccount(
      write,
      { email, language, emailState: withMail ? 'awaited' : 'unconfirmed' },
      passwordHash,
    );
    if (withMail) await mailCode(write, { id, language }, email, 'confirm');
    return startSession(write, id);
  });
}

export async function signInWithPassword(
  context: Context,
  email: string,
  password: string,
): Promise<SignIn> {
  const userId = (await holderOf(context.db, email))?.id ?? '';
  const passwordHash = await passwordHashOf(context.db, userId);
  if (!(await isRightPassword(password, passwordHash))) throw authErrors.wrong_credentials();
  return context.write(async (write) => {
    // A reset during the check must not leave the old password with a new sign-in.
    if ((await passwordHashOf(write.db, userId)) !== passwordHash)
      throw authErrors.wrong_credentials();
    return startSession(write, userId);
  });
}

export async function signInWithCode(
  context: Context,
  email: string,
  given: string,
): Promise<SignIn> {
  // A claimed account starts with a password that nobody knows, and a reset replaces it.
  const passwordHash = await hashPassword(randomText(32));
  const signIn = await context.write(async (write) => {
    const code = await redeemCode(write, { email }, ['sign_in', 'claim'], given);
    if (!code) return undefined;
    if (code.purpose === 'sign_in') return startSession(write, code.userId);

    const holder = await getUser(write.db, code.userId);
    if (!isClaimable(holder)) return undefined;
    await releaseAddress(write, holder);
    return startSession(
      write,
      await createAccount(
        write,
        { email, language: holder.language, emailState: 'confirmed' },
        passwordHash,
      ),
    );
  });
  if (!signIn) throw authErrors.wrong_code('code');
  return signIn;
}

/** The look-up happens after the reply, so that not even timing tells whether the address is known. */
export async function requestCode(
  context: Context,
  email: string,
  purpose: 'sign_in' | 'reset',
): Promise<void> {
  if (!canSendMail(context.config)) throw authErrors.no_mail();
  await assertMailServerAnswers(context.config);
  async function send(write: Write): Promise<void> {
    const holder = await holderOf(write.db, email);
    if (holder?.emailState === 'confirmed') await mailCode(write, holder, email, purpose);
    else if (holder && isClaimable(holder) && purpose === 'sign_in')
      await mailCode(write, holder, email, 'claim');
  }
  return context.write(async (write) => write.afterCommit(() => context.write(send)));
}
