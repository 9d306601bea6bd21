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
});

export const authApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    body: z.object({
      email: emailSchema,
      password: passwordSchema,
      language: languageSchema.default('en'),
    }),
    reply: sessionSchema,
    status: 201,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in',
    body: z.object({ email: emailSchema, password: z.string().min(1).max(PASSWORD_LIMITS.max) }),
    reply: sessionSchema,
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
