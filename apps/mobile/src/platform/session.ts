import { createCall, send } from '@puzzle-swap/client';
import { authApi, type Session } from '@puzzle-swap/domain/auth';
import { errors, isApiError } from '@puzzle-swap/domain/core';
import type { Me } from '@puzzle-swap/domain/members';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, replaceEqualDeep } from '@tanstack/react-query';
import { removeCopies } from './photo-copies';
import { forgetDownloadedPhotos } from './photo-store';
import { CALL_TIMEOUT, PROBE_TIMEOUT } from './reachability';
import { authHeaders, readRefreshToken, saveRefreshToken } from './refresh-token';
import { serverUrl } from './server-address';
import { useSession } from './session-state';
import { storageOf, upgradeStorage } from './storage';

export { useSession };

export const MEMBER_KEY = 'member';
/** Set while the server has not heard of a sign-out. Only it can remove a browser's cookie. */
const SIGN_OUT_OWED_KEY = 'signOutOwed';

/** For calls that need no access token, such as those that obtain one. */
export const callAsGuest = createCall((endpoint, input, options) =>
  send(serverUrl(), endpoint, input, { ...options, headers: authHeaders }),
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
  // A new sign-in has replaced the cookie that was to be removed.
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

async function settleSignOut(refreshToken?: string): Promise<void> {
  if (!(await AsyncStorage.getItem(SIGN_OUT_OWED_KEY))) return;
  const signal = AbortSignal.timeout(PROBE_TIMEOUT);
  await callAsGuest(authApi.signOut, { body: { refreshToken } }, { signal }).then(
    () => AsyncStorage.removeItem(SIGN_OUT_OWED_KEY),
    () => undefined,
  );
}

onlineManager.subscribe((isOnline) => isOnline && void settleSignOut());

/** Signs out and wipes the account from this device, without asking: see `useSignOut`. */
export async function signOut(): Promise<void> {
  const { me } = useSession.getState();
  if (!me) return;
  const storage = storageOf(me.id);
  await AsyncStorage.setItem(SIGN_OUT_OWED_KEY, 'true');
  if (onlineManager.isOnline()) await settleSignOut(await readRefreshToken());
  await Promise.all([endSession(), storage.wipe(), removeCopies(me.id), forgetDownloadedPhotos()]);
}

async function refresh(asked: Me): Promise<string> {
  const isStillHere = () => useSession.getState().me?.id === asked.id;
  const session = await callAsGuest(
    authApi.refresh,
    { body: { refreshToken: await readRefreshToken() } },
    { signal: AbortSignal.timeout(CALL_TIMEOUT) },
  ).catch(async (error) => {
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
