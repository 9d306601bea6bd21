import { REFRESH_TRANSPORT_HEADER, type Session } from '@puzzle-swap/domain/auth';
import { SECOND } from '@puzzle-swap/domain/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../kernel/context.ts';
import { getUser } from '../members/queries.ts';
import { meView } from '../members/views.ts';
import { REFRESH_LIFETIME, type SignIn } from './sessions.ts';

const COOKIE = 'refreshToken';

interface Exchange {
  request: FastifyRequest;
  response: FastifyReply;
}

// Another site cannot set this header, which is what keeps it from using the cookie.
const usesCookie = (request: FastifyRequest) =>
  request.headers[REFRESH_TRANSPORT_HEADER] === 'cookie';

export function presentedRefreshToken({
  request,
  body,
}: Exchange & { body: { refreshToken?: string } }): string {
  const cookies = usesCookie(request)
    ? request.server.parseCookie(request.headers.cookie ?? '')
    : {};
  return body.refreshToken ?? cookies[COOKIE] ?? '';
}

/** An empty token clears the cookie. */
export function setRefreshCookie(
  { config }: Context,
  { request, response }: Exchange,
  token: string,
): void {
  const cookie = request.server.serializeCookie(COOKIE, token, {
    httpOnly: true,
    sameSite: 'strict',
    path: '/auth',
    secure: (config.PUBLIC_URL ?? request.protocol).startsWith('https'),
    maxAge: token ? REFRESH_LIFETIME / SECOND : 0,
  });
  response.header('set-cookie', cookie);
}

export async function deliverSession(
  context: Context,
  exchange: Exchange,
  signIn: SignIn,
): Promise<Session> {
  const { userId, sessionId, refreshToken } = signIn;
  const session = {
    accessToken: context.accessTokens.issue(userId, sessionId),
    user: await meView(context, await getUser(context.db, userId)),
  };
  if (!usesCookie(exchange.request)) return { ...session, refreshToken };
  setRefreshCookie(context, exchange, refreshToken);
  return session;
}
