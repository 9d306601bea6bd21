import { Stack } from 'expo-router';
import { useLiveUpdates } from '@/features/notifications/use-live-updates';
import { useOfflineSupport } from '@/features/outbox/use-offline-support';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  useLiveUpdates();
  useOfflineSupport();
  return <Stack screenOptions={{ headerShown: false }} />;
}
