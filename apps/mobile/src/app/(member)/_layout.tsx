import { Stack } from 'expo-router';
import { useLiveUpdates } from '@/features/notifications/use-live-updates';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  useLiveUpdates();
  return <Stack screenOptions={{ headerShown: false }} />;
}
