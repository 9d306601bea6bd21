import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { IsDark } from './theme';

/** Follows the device's theme once for all below, where each text would otherwise listen for itself. */
export function Themed({ children }: { children: ReactNode }) {
  return <IsDark value={useColorScheme() === 'dark'}>{children}</IsDark>;
}
