import { authApi } from '@puzzle-swap/domain/auth';
import { errors, HOUR, MINUTE } from '@puzzle-swap/domain/core';
import { bearerToken } from '../../http/authenticate.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { signIn, signUp } from './accounts.ts';
import { deliverSession, presentedRefreshToken, setRefreshCookie } from './delivery.ts';
import { endSessions, findRefreshToken, rotateSession } from './sessions.ts';

export const auth: Feature = {
  routes: [
    route(authApi.signUp, {
      access: 'guest',
      rateLimit: { max: 60, per: HOUR },
      handle: async (context, call) =>
        deliverSession(context, call, await signUp(context, call.body)),
    }),

    route(authApi.signIn, {
      access: 'guest',
      rateLimit: { max: 30, per: MINUTE },
      handle: async (context, call) =>
        deliverSession(context, call, await signIn(context, call.body)),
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
          if (token) await endSessions(write, token.userId, token.sessionId);
          if (claims) await endSessions(write, claims.sub, claims.sid);
        });
        setRefreshCookie(context, call, '');
      },
    }),
  ],
};
