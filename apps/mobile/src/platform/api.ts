import { type AnyInput, type CallOptions, createCall, send, withToken } from '@puzzle-swap/client';
import { type Endpoint, isApiError } from '@puzzle-swap/domain/core';
import { membersApi } from '@puzzle-swap/domain/members';
import { checkReachability, isUnreachable, withTimeLimit } from './reachability';
import { serverUrl } from './server-address';
import { getAccessToken, setMe, useSession } from './session';

async function withAccessToken(attempt: (token: string) => Promise<Response>): Promise<Response> {
  const memberId = useSession.getState().me?.id;
  const token = await getAccessToken();
  try {
    return await attempt(token);
  } catch (error) {
    const isStillHere = useSession.getState().me?.id === memberId;
    if (!isApiError(error, 'unauthenticated') || !isStillHere) throw error;
    return attempt(await getAccessToken(token));
  }
}

/** Sends as the signed-in member, renewing the access token when it has run out. */
export async function sendAsMember(
  endpoint: Endpoint,
  input?: AnyInput,
  options?: CallOptions,
): Promise<Response> {
  try {
    return await withAccessToken((token) =>
      send(serverUrl(), endpoint, input, withToken(token, withTimeLimit(endpoint, options))),
    );
  } catch (error) {
    // Leaving a screen aborts its calls, which says nothing about the network.
    const wasDropped = options?.signal?.reason?.name === 'AbortError';
    if (isUnreachable(error) && !wasDropped) checkReachability();
    if (isApiError(error, 'suspended') && endpoint !== membersApi.me) void refreshMe();
    throw error;
  }
}

export const call = createCall(sendAsMember);

/** Brings the stored member up to date, if the server can be reached. */
export async function refreshMe(): Promise<void> {
  const asked = useSession.getState().me;
  const me = await call(membersApi.me).catch(() => undefined);
  // A change made here while the reply was on its way is newer than the reply.
  if (me && useSession.getState().me === asked) await setMe(me);
}
