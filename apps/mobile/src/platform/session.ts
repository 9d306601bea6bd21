import { createCall, send } from '@puzzle-swap/client';
import { authApi, type Session } from '@puzzle-swap/domain/auth';
import { errors, isApiError } from '@puzzle-swap/domain/core';
import type { Me } from '@puzzle-swap/domain/members';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, replaceEqualDeep } from '@tanstack/react-query';
import { removeCopies } from './photo-copies';
import { forgetDownloadedPhotos } from './photo-store';
import { PROBE_TIMEOUT, withTimeLimit } from './reachability';
import { authHeaders, readRefreshToken, saveRefreshToken } from './refresh-token';
import { serverUrl } from './server-address';
import { useSession } from './session-state';
import { storageOf, upgradeStorage } from './storage';

export { useSession };

export const MEMBER_KEY = 'member';
/** The server that has yet to hear of a sign-out. Until it does, the refresh token is kept to name it. */
const SIGN_OUT_OWED_KEY = 'signOutOwed';

/** For calls that need no access token, such as those that obtain one. */
export const callAsGuest = createCall((endpoint, input, options) =>
  send(serverUrl(), endpoint, input, { ...withTimeLimit(endpoint, options), headers: authHeaders }),
);

function showMe(me: Me | null): void {
  useSession.setState((before) => ({
    me: replaceEqualDeep(before.me, me),
    accessToken: me?.id === before.me?.id ? before.accessToken : undefined,
  }));
}

export async function setMe(me: Me | null): Promise<void> {
  showMe(me);
  await AsyncStorage.setItem(MEMBER_KEY, JSON.stringify(me));
}

export async function restoreSession(): Promise<void> {
  await upgradeStorage();
  showMe(JSON.parse((await AsyncStorage.getItem(MEMBER_KEY)) ?? 'null'));
  useSession.setState({ restored: true });
  void settleSignOut();
}

export async function startSession({ accessToken, refreshToken, user }: Session): Promise<void> {
  // A new sign-in has replaced the token that was to be removed.
  if (!useSession.getState().me) await AsyncStorage.removeItem(SIGN_OUT_OWED_KEY);
  await saveRefreshToken(refreshToken);
  const saved = setMe(user);
  useSession.setState({ accessToken });
  await saved;
}

/** Leaves the account's queue, cache and drafts in place, for when the member signs in again. */
async function endSession(): Promise<void> {
  await Promise.all([setMe(null), saveRefreshToken(undefined)]);
}

async function settleSignOut(): Promise<void> {
  const refreshToken = await readRefreshToken();
  const server = await AsyncStorage.getItem(SIGN_OUT_OWED_KEY);
  if (server === null) return;
  const options = { signal: AbortSignal.timeout(PROBE_TIMEOUT), headers: authHeaders };
  const heard = await send(server, authApi.signOut, { body: { refreshToken } }, options).catch(
    () => undefined,
  );
  // Someone may have signed in meanwhile, and the token is then theirs.
  if (!heard || (await AsyncStorage.getItem(SIGN_OUT_OWED_KEY)) === null) return;
  await Promise.all([AsyncStorage.removeItem(SIGN_OUT_OWED_KEY), saveRefreshToken(undefined)]);
}

onlineManager.subscribe((isOnline) => isOnline && void settleSignOut());

/** Signs out and wipes the account from this device, without asking: see `useSignOut`. */
export async function signOut(): Promise<void> {
  const { me } = useSession.getState();
  if (!me) return;
  const storage = storageOf(me.id);
  await AsyncStorage.setItem(SIGN_OUT_OWED_KEY, serverUrl());
  if (onlineManager.isOnline()) await settleSignOut();
  await Promise.all([setMe(null), storage.wipe(), removeCopies(me.id), forgetDownloadedPhotos()]);
}

async function refresh(asked: Me): Promise<string> {
  const isStillHere = () => useSession.getState().me?.id === asked.id;
  const session = await callAsGuest(authApi.refresh, {
    body: { refreshToken: await readRefreshToken() },
  }).catch(async (error) => {
    // Only the server's refusal signs anyone out, never a network error.
    if (isApiError(error, 'unauthenticated') && isStillHere()) await endSession();
    throw error;
  });
  const { me } = useSession.getState();
  if (me?.id !== asked.id) throw errors.unauthenticated();
  const isSameMember = session.user.id === me.id;
  // A change made here while the reply was on its way is newer than the reply.
  await startSession(isSameMember && me !== asked ? { ...session, user: me } : session);
  // Another tab has signed in as someone else: what waits here must not go out in their name.
  if (!isSameMember) throw errors.unauthenticated();
  return session.accessToken;
}

let refreshing: Promise<string> | undefined;

/** Pass the token that the server has just refused to get a newer one. */
export async function getAccessToken(refused?: string): Promise<string> {
  const { me, accessToken } = useSession.getState();
  if (!me) throw errors.unauthenticated();
  if (accessToken && accessToken !== refused) return accessToken;
  refreshing ??= refresh(me).finally(() => {
    refreshing = undefined;
  });
  return refreshing;
}
