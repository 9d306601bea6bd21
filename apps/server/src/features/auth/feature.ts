import { authApi } from '@puzzle-swap/domain/auth';
import { errors, HOUR, MINUTE } from '@puzzle-swap/domain/core';
import { bearerToken } from '../../http/authenticate.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { canSendMail } from '../../platform/mailer.ts';
import { getUser } from '../members/queries.ts';
import { meView } from '../members/views.ts';
import { requestCode, signInWithCode, signInWithPassword, signUp } from './accounts.ts';
import {
  changeEmail,
  changePassword,
  confirmEmail,
  resetPassword,
  sendConfirmation,
} from './credentials.ts';
import { deliverSession, presentedRefreshToken, setRefreshCookie } from './delivery.ts';
import { endSessions, findRefreshToken, rotateSession } from './sessions.ts';
import { forgetExpiredCredentials } from './upkeep.ts';

const GUESSES = { max: 30, per: MINUTE, shared: true } as const;
const MAILINGS = { max: 30, per: HOUR, shared: true } as const;

export const auth: Feature = {
  routes: [
    route(authApi.community, {
      access: 'guest',
      handle: ({ config }) => ({
        sendsMail: canSendMail(config),
        invitationOnly: config.REGISTRATION === 'invitation',
        hostContact: config.HOST_CONTACT ?? null,
      }),
    }),

    route(authApi.signUp, {
      access: 'guest',
      rateLimit: { max: 60, per: HOUR, shared: true },
      handle: async (context, call) =>
        deliverSession(context, call, await signUp(context, call.body)),
    }),

    route(authApi.signIn, {
      access: 'guest',
      rateLimit: GUESSES,
      async handle(context, call) {
        const { email, password, code = '' } = call.body;
        const signIn = password
          ? signInWithPassword(context, email, password)
          : signInWithCode(context, email, code);
        return deliverSession(context, call, await signIn);
      },
    }),

    route(authApi.sendCode, {
      access: 'guest',
      rateLimit: MAILINGS,
      handle: (context, { body }) => requestCode(context, body.email, body.purpose),
    }),

    route(authApi.resetPassword, {
      access: 'guest',
      rateLimit: GUESSES,
      handle: async (context, call) =>
        deliverSession(context, call, await resetPassword(context, call.body)),
    }),

    route(authApi.changePassword, {
      access: 'newcomer',
      rateLimit: GUESSES,
      handle: (context, { member, body }) => changePassword(context, member, body),
    }),

    route(authApi.changeEmail, {
      access: 'newcomer',
      rateLimit: MAILINGS,
      async handle(context, { member, body }) {
        await changeEmail(context, member, body);
        return meView(context, await getUser(context.db, member.id));
      },
    }),

    route(authApi.sendConfirmation, {
      access: 'newcomer',
      rateLimit: MAILINGS,
      handle: (context, { member }) => sendConfirmation(context, member),
    }),

    route(authApi.confirmEmail, {
      access: 'newcomer',
      rateLimit: GUESSES,
      async handle(context, { member, body }) {
        await confirmEmail(context, member, body.code);
        return meView(context, await getUser(context.db, member.id));
      },
    }),

    route(authApi.refresh, {
      access: 'guest',
      async handle(context, call) {
        const next = await context.write((write) =>
          rotateSession(write, presentedRefreshToken(call)),
        );
        if (!next) throw errors.unauthenticated();
        return deliverSession(context, call, next);
      },
    }),

    route(authApi.signOut, {
      access: 'guest',
      async handle(context, call) {
        const claims = context.accessTokens.read(bearerToken(call.request));
        await context.write(async (write) => {
          const token = await findRefreshToken(write.db, presentedRefreshToken(call));
          if (token) await endSessions(write, token.userId, { only: token.sessionId });
          if (claims) await endSessions(write, claims.sub, { only: claims.sid });
        });
        setRefreshCookie(context, call, '');
      },
    }),
  ],
  jobs: { forgetExpiredCredentials },
};
