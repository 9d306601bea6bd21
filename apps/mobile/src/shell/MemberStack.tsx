import { Stack } from 'expo-router';
import { useLiveUpdates } from '@/features/notifications/use-live-updates';
import { useOfflineSupport } from '@/features/outbox/use-offline-support';

export function MemberStack() {
  useLiveUpdates();
  useOfflineSupport();
  return <Stack screenOptions={{ headerShown: false }} />;
}
