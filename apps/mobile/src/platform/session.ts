import { createCall, send } from '@puzzle-swap/client';
import { authApi, type Session } from '@puzzle-swap/domain/auth';
import { isApiError } from '@puzzle-swap/domain/core';
import type { Me } from '@puzzle-swap/domain/members';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { authHeaders, readRefreshToken, saveRefreshToken } from './refresh-token';
import { serverUrl } from './server-address';

const MEMBER_KEY = 'member';

interface SessionState {
  restored: boolean;
  /** Kept on the device, so that the app opens signed in without a network. */
  me: Me | null;
  accessToken?: string;
}

export const useSession = create<SessionState>(() => ({ restored: false, me: null }));

/** For calls that need no access token, such as those that obtain one. */
export const callAsGuest = createCall((endpoint, input, options) =>
  send(serverUrl(), endpoint, input, { ...options, headers: authHeaders }),
);

export async function setMe(me: Me | null): Promise<void> {
  useSession.setState({ me });
  await AsyncStorage.setItem(MEMBER_KEY, JSON.stringify(me));
}

export async function restoreSession(): Promise<void> {
  useSession.setState({
    restored: true,
    me: JSON.parse((await AsyncStorage.getItem(MEMBER_KEY)) ?? 'null'),
  });
}

export async function startSession({ accessToken, refreshToken, user }: Session): Promise<void> {
  await saveRefreshToken(refreshToken);
  useSession.setState({ accessToken });
  await setMe(user);
}

async function endSession(): Promise<void> {
  useSession.setState({ accessToken: undefined });
  await Promise.all([setMe(null), saveRefreshToken(undefined)]);
}

export async function signOut(): Promise<void> {
  const refreshToken = await readRefreshToken();
  // Offline, the device still forgets the sign-in.
  await callAsGuest(authApi.signOut, { body: { refreshToken } }).catch(() => undefined);
  await endSession();
  await AsyncStorage.clear();
}

async function refresh(): Promise<string> {
  try {
    const session = await callAsGuest(authApi.refresh, {
      body: { refreshToken: await readRefreshToken() },
    });
    await startSession(session);
    return session.accessToken;
  } catch (error) {
    // Only the server's refusal signs anyone out, never a network error.
    if (isApiError(error, 'unauthenticated')) await endSession();
    throw error;
  }
}

let refreshing: Promise<string> | undefined;

/** Pass the token that the server has just refused to get a newer one. */
export async function getAccessToken(refused?: string): Promise<string> {
  const { accessToken } = useSession.getState();
  if (accessToken && accessToken !== refused) return accessToken;
  refreshing ??= refresh().finally(() => {
    refreshing = undefined;
  });
  return refreshing;
}
