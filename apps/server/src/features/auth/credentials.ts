import { authErrors } from '@puzzle-swap/domain/auth';
import { DAY, errors } from '@puzzle-swap/domain/core';
import { authorize, type Caller } from '../../http/authenticate.ts';
import type { Context, Write } from '../../kernel/context.ts';
import { randomText } from '../../platform/ids.ts';
import { assertMailServerAnswers, canSendMail, publicUrl } from '../../platform/mailer.ts';
import { getUser, type User } from '../members/queries.ts';
import { holderOf, isClaimable, passwordHashOf, releaseAddress } from './accounts.ts';
import { assertNotBarred } from './admission.ts';
import { mailCode, redeemCode, revokeCodes, storeCode } from './codes.ts';
import { changeMail } from './mails.ts';
import { hashPassword, isRightPassword } from './passwords.ts';
import { endSessions, type SignIn, startSession } from './sessions.ts';

/** Its code is too long to guess, so a stranger's wrong tries need not use it up. */
const RESET_LINK = { lifetime: 2 * DAY, tries: 2 ** 30 };

function warnOfChange(
  write: Write,
  { email, emailState, language }: User,
  what: 'password' | 'email',
): void {
  if (email && emailState === 'confirmed' && canSendMail(write.config)) {
    write.afterCommit(({ sendMail }) => sendMail(changeMail(language, email, what)));
  }
}

async function assertPassword(
  { db }: Context,
  userId: string,
  password: string,
  field: string,
): Promise<void> {
  if (!(await isRightPassword(password, await passwordHashOf(db, userId))))
    throw authErrors.wrong_password(field);
}

/** Checks again inside the transaction that the caller is still signed in. */
function writeAs<T>(
  context: Context,
  { sessionId }: Caller,
  work: (write: Write, member: Caller) => Promise<T>,
): Promise<T> {
  return context.write(async (write) =>
    work(write, await authorize(write.db, sessionId, 'newcomer')),
  );
}

async function setPassword(
  write: Write,
  user: User,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await write.db
    .updateTable('credentials')
    .set({ passwordHash })
    .where('userId', '=', user.id)
    .execute();
  await revokeCodes(write, user.id);
  await endSessions(write, user.id, { except: keptSessionId });
  warnOfChange(write, user, 'password');
}

export async function changePassword(
  context: Context,
  caller: Caller,
  body: { currentPassword: string; password: string },
): Promise<void> {
  await assertPassword(context, caller.id, body.currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(body.password);
  await writeAs(context, caller, (write, member) =>
    setPassword(write, member, passwordHash, member.sessionId),
  );
}

export async function resetPassword(
  context: Context,
  body: { email: string; code: string; password: string },
): Promise<SignIn> {
  const passwordHash = await hashPassword(body.password);
  const signIn = await context.write(async (write) => {
    const code = await redeemCode(write, { email: body.email }, ['reset'], body.code);
    if (!code) return undefined;
    await setPassword(write, await getUser(write.db, code.userId), passwordHash);
    return startSession(write, code.userId);
  });
  if (!signIn) throw authErrors.wrong_code('code');
  return signIn;
}

/** For the host to pass on by hand, where the community sends no mail. */
export async function createResetLink(
  write: Write,
  userId: string,
  email: string,
): Promise<string> {
  const code = randomText(32);
  await storeCode(write, { userId, email, purpose: 'reset' }, code, RESET_LINK);
  return publicUrl(write.config, `/app/reset-password?${new URLSearchParams({ email, code })}`);
}

/** Returns the account that would have to give the address up, if any. */
async function assertAvailable(
  write: Write,
  member: User,
  email: string,
): Promise<User | undefined> {
  await assertNotBarred(write, email);
  const holder = await holderOf(write.db, email);
  if (!holder || holder.id === member.id) return undefined;
  if (!canSendMail(write.config) || !isClaimable(holder)) throw authErrors.email_taken('email');
  return holder;
}

async function setEmail(
  write: Write,
  member: User,
  email: string,
  emailState: User['emailState'],
): Promise<void> {
  const holder = await assertAvailable(write, member, email);
  if (holder) await releaseAddress(write, holder);
  await write.db
    .updateTable('users')
    .set({ email, emailState })
    .where('id', '=', member.id)
    .execute();
  await revokeCodes(write, member.id);
  if (email !== member.email) warnOfChange(write, member, 'email');
}

async function askToConfirm(write: Write, member: User, email: string): Promise<void> {
  await assertAvailable(write, member, email);
  if (!(await mailCode(write, member, email, 'confirm'))) throw errors.rate_limited();
}

export async function changeEmail(
  context: Context,
  caller: Caller,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await assertPassword(context, caller.id, password, 'password');
  await assertMailServerAnswers(context.config);
  await writeAs(context, caller, (write, member) =>
    canSendMail(write.config)
      ? askToConfirm(write, member, email)
      : setEmail(write, member, email, 'unconfirmed'),
  );
}

export async function sendConfirmation(context: Context, caller: Caller): Promise<void> {
  if (!canSendMail(context.config)) throw authErrors.no_mail();
  await assertMailServerAnswers(context.config);
  return writeAs(context, caller, (write, member) => {
    if (!member.email) throw authErrors.email_taken();
    return askToConfirm(write, member, member.email);
  });
}

export async function confirmEmail(context: Context, caller: Caller, given: string): Promise<void> {
  const confirmed = await writeAs(context, caller, async (write, member) => {
    const code = await redeemCode(write, { userId: member.id }, ['confirm'], given);
    if (code) await setEmail(write, member, code.email, 'confirmed');
    return code;
  });
  if (!confirmed) throw authErrors.wrong_code('code');
}
