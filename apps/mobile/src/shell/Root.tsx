import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { setLanguage } from '@/i18n';
import { AccountProvider } from '@/platform/account';
import { followDevice } from '@/platform/network';
import { restoreSession, useSession } from '@/platform/session';
import { ToastHost } from '@/ui/Toast';
import { fonts } from '@/ui/theme';
import { OfflineBanner } from './OfflineBanner';
import { UpdateBanner } from './UpdateBanner';

followDevice();

export function Root() {
  const { restored, me } = useSession();
  const [fontsLoaded, fontsFailed] = useFonts({
    [fonts.heading]: Fraunces_600SemiBold,
    [fonts.text]: Figtree_400Regular,
    [fonts.strong]: Figtree_600SemiBold,
  });
  const language = me?.language;

  useEffect(() => void restoreSession(), []);
  useEffect(() => language && setLanguage(language), [language]);

  if (!restored || !(fontsLoaded || fontsFailed)) return null;
  return (
    <AccountProvider key={me?.id} me={me}>
      <StatusBar style="auto" />
      <OfflineBanner />
      <UpdateBanner />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={me?.profileComplete === true}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={me?.profileComplete === false}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={me === null}>
          <Stack.Screen name="(guest)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </AccountProvider>
  );
}
