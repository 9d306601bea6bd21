import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells the query cache when the phone loses its network or the app comes back to the front. */
export function followDevice(): void {
  // Or iOS would ask a Google host every minute. Only our own server's answer matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
