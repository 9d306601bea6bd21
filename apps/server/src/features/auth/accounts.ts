import { authErrors } from '@puzzle-swap/domain/auth';
import type { Language } from '@puzzle-swap/domain/members';
import type { Context } from '../../kernel/context.ts';
import { newId } from '../../platform/ids.ts';
import { NOWHERE } from '../places/place.ts';
import { hashPassword, isRightPassword } from './passwords.ts';
import { type SignIn, startSession } from './sessions.ts';

interface Credentials {
  email: string;
  password: string;
}

export async function signUp(
  context: Context,
  { email, password, language }: Credentials & { language: Language },
): Promise<SignIn> {
  const passwordHash = await hashPassword(password);
  return context.write(async (write) => {
    const { db, now } = write;
    const holder = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (holder) throw authErrors.email_taken('email');
    const userId = newId('u');
    await db
      .insertInto('users')
      .values({ id: userId, email, language, ...NOWHERE, createdAt: now })
      .execute();
    await db.insertInto('credentials').values({ userId, passwordHash }).execute();
    return startSession(write, userId);
  });
}

export async function signIn(context: Context, { email, password }: Credentials): Promise<SignIn> {
  const account = await context.db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select(['userId', 'passwordHash'])
    .where('email', '=', email)
    .where('status', '<>', 'deleting')
    .executeTakeFirst();
  const isRight = await isRightPassword(password, account?.passwordHash);
  if (!account || !isRight) throw authErrors.wrong_credentials();
  return context.write((write) => startSession(write, account.userId));
}
