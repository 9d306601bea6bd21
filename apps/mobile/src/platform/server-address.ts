import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'server';

/** The server that the member chose, or else the one that the build names. Empty with neither. */
export const useServerUrl = create(() =>
  (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/$/, ''),
);

export const serverUrl = useServerUrl.getState;

export async function restoreServerUrl(): Promise<void> {
  useServerUrl.setState((await AsyncStorage.getItem(KEY)) ?? serverUrl());
}

export async function chooseServer(url: string): Promise<void> {
  await AsyncStorage.setItem(KEY, url);
  useServerUrl.setState(url);
}
