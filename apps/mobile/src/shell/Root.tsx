import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import type { Me } from '@puzzle-swap/domain/members';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { restoreLanguage, setLanguage } from '@/i18n';
import { AccountProvider } from '@/platform/account';
import { followDevice } from '@/platform/network';
import { restoreServerUrl } from '@/platform/server-address';
import { restoreSession, useSession } from '@/platform/session';
import { fonts } from '@/ui/theme';
import { Frame } from './Frame';
import { useLinkAfterSignIn } from './links';

followDevice();
void SplashScreen.preventAutoHideAsync();

async function restoreDevice(): Promise<void> {
  await Promise.allSettled([restoreServerUrl(), restoreLanguage()]);
  await restoreSession();
}

/** Routes outside these groups, such as the legal pages, are open to anyone. */
function Routes({ me }: { me: Me | null }) {
  useLinkAfterSignIn();
  useEffect(() => SplashScreen.hide(), []);
  return (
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
  );
}

export function Root() {
  const { restored, me } = useSession();
  const [fontsLoaded, fontsFailed] = useFonts({
    [fonts.heading]: Fraunces_600SemiBold,
    [fonts.text]: Figtree_400Regular,
    [fonts.strong]: Figtree_600SemiBold,
  });
  const language = me?.language;

  useEffect(() => void restoreDevice(), []);
  useEffect(() => language && setLanguage(language), [language]);

  if (!restored || !(fontsLoaded || fontsFailed)) return null;
  return (
    <AccountProvider key={me?.id} me={me}>
      <Frame>
        <Routes me={me} />
      </Frame>
    </AccountProvider>
  );
}
