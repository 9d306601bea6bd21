import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';

export const authHeaders: Record<string, string> = {};

export async function readRefreshToken(): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(KEY)) ?? undefined;
}

export function saveRefreshToken(token: string | undefined): Promise<void> {
  return token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
}
