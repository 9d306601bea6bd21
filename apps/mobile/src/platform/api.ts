import { type AnyInput, type CallOptions, createCall, send, withToken } from '@puzzle-swap/client';
import { type Endpoint, isApiError } from '@puzzle-swap/domain/core';
import { serverUrl } from './server-address';
import { getAccessToken } from './session';

/** Sends as the signed-in member, renewing the access token when it has run out. */
export async function sendAsMember(
  endpoint: Endpoint,
  input?: AnyInput,
  options?: CallOptions,
): Promise<Response> {
  const attempt = (token: string) => send(serverUrl(), endpoint, input, withToken(token, options));
  const token = await getAccessToken();
  try {
    return await attempt(token);
  } catch (error) {
    if (!isApiError(error, 'unauthenticated')) throw error;
    return attempt(await getAccessToken(token));
  }
}

export const call = createCall(sendAsMember);
