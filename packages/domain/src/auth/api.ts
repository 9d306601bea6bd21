import { z } from 'zod';
import { defineErrors, endpoint, rule } from '../core/index.ts';
import { languageSchema, meSchema } from '../members/index.ts';

export const PASSWORD_LIMITS = { min: 8, max: 128 };

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .refine((address) => z.regexes.email.test(address), rule('invalid_email'));

export const passwordSchema = z.string().min(PASSWORD_LIMITS.min).max(PASSWORD_LIMITS.max);

export const CODE_LENGTH = 8;

/** Mailed digits, however they were spaced when pasted, or the long code of a host's link. */
const codeSchema = z
  .string()
  .max(100)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .min(1);

const knownPasswordSchema = z.string().min(1).max(PASSWORD_LIMITS.max);

/** With this header set to `cookie`, the refresh token travels in an HttpOnly cookie instead. */
export const REFRESH_TRANSPORT_HEADER = 'x-refresh-transport';

const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: meSchema,
});
export type Session = z.infer<typeof sessionSchema>;

const refreshBody = z.object({ refreshToken: z.string().max(200).optional() });

export const authErrors = defineErrors({
  email_taken: [409, 'An account already uses this address.'],
  wrong_credentials: [401, 'The address or the password is wrong.'],
  wrong_password: [400, 'The password is wrong.'],
  wrong_code: [400, 'This code is wrong or no longer valid.'],
  email_barred: [403, 'This address cannot be used here.'],
  email_unconfirmed: [403, 'Confirm your e-mail address first.'],
  invitation_needed: [403, 'A valid invitation is needed to join.'],
  mail_down: [503, 'Mail cannot be sent right now. Try again later.'],
  no_mail: [409, 'This community sends no mail. Ask its host.'],
});

export const authApi = {
  community: endpoint({
    method: 'GET',
    path: '/community',
    summary: 'Learn how this community is run',
    reply: z.object({
      sendsMail: z.boolean(),
      invitationOnly: z.boolean(),
      hostContact: z.string().nullable(),
    }),
  }),
  signUp: endpoint({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    body: z.object({
      email: emailSchema,
      password: passwordSchema,
      language: languageSchema.default('en'),
      invitation: z.string().trim().toLowerCase().max(100).optional(),
    }),
    reply: sessionSchema,
    status: 201,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with a password or a mailed code',
    body: z
      .object({
        email: emailSchema,
        password: knownPasswordSchema.optional(),
        code: codeSchema.optional(),
      })
      .refine(({ password, code }) => password ?? code, rule('required', 'password')),
    reply: sessionSchema,
  }),
  sendCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Ask for a code by mail; the reply is the same whether or not the address is known',
    body: z.object({
      email: emailSchema,
      purpose: z.enum(['sign_in', 'reset']).default('sign_in'),
    }),
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Choose a new password with a code, which signs out every other device',
    body: z.object({ email: emailSchema, code: codeSchema, password: passwordSchema }),
    reply: sessionSchema,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/auth/password',
    summary: 'Change your password, which signs out every other device',
    body: z.object({ currentPassword: knownPasswordSchema, password: passwordSchema }),
  }),
  changeEmail: endpoint({
    method: 'POST',
    path: '/auth/email',
    summary: 'Change your address: at once without mail, otherwise once the new one is confirmed',
    body: z.object({ email: emailSchema, password: knownPasswordSchema }),
    reply: meSchema,
  }),
  sendConfirmation: endpoint({
    method: 'POST',
    path: '/auth/email/code',
    summary: 'Ask for a code that confirms your current address',
  }),
  confirmEmail: endpoint({
    method: 'POST',
    path: '/auth/email/confirm',
    summary: 'Confirm the address that the latest code went to',
    body: z.object({ code: codeSchema }),
    reply: meSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    body: refreshBody,
    reply: sessionSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the sign-in that the access token or the refresh token belongs to',
    body: refreshBody,
  }),
};
