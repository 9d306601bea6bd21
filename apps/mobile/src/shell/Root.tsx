import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import type { Me } from '@puzzle-swap/domain/members';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreLanguage, setLanguage } from '@/i18n';
import { AccountProvider } from '@/platform/account';
import { followDevice } from '@/platform/network';
import { restoreServerUrl } from '@/platform/server-address';
import { restoreSession, useSession } from '@/platform/session';
import { Themed } from '@/ui/Themed';
import { fonts } from '@/ui/theme';
import { Frame } from './Frame';
import { useLinkAfterSignIn } from './links';
import { loadSignedInScreens } from './signed-in';

followDevice();
void SplashScreen.preventAutoHideAsync();

async function restoreDevice(): Promise<void> {
  await Promise.allSettled([restoreServerUrl(), restoreLanguage()]);
  // With storage that cannot be read, the member can still sign in.
  await restoreSession().catch(console.warn);
  if (useSession.getState().me) await loadSignedInScreens();
}

function audienceOf(me: Me | null) {
  if (!me) return 'guest';
  if (me.status === 'suspended') return 'suspended';
  return me.profileComplete ? 'member' : 'newcomer';
}

/** Routes outside these groups, such as the legal pages, are open to anyone. */
function Routes({ me }: { me: Me | null }) {
  const audience = audienceOf(me);
  useLinkAfterSignIn(audience === 'member');
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={audience === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={audience === 'newcomer'}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={audience === 'suspended'}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      <Stack.Protected guard={audience === 'guest'}>
        <Stack.Screen name="(guest)" />
      </Stack.Protected>
    </Stack>
  );
}

export function Root() {
  const me = useSession((session) => session.me);
  const [restored, setRestored] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const [fontsLoaded, fontsFailed] = useFonts({
    [fonts.heading]: Fraunces_600SemiBold,
    [fonts.text]: Figtree_400Regular,
    [fonts.strong]: Figtree_600SemiBold,
  });
  const language = me?.language;

  useEffect(() => void restoreDevice().then(() => setRestored(true), setFailure), []);
  useEffect(() => language && setLanguage(language), [language]);

  if (failure) throw failure;
  if (!restored || !(fontsLoaded || fontsFailed)) return null;
  return (
    <AccountProvider key={me?.id} me={me}>
      <Themed>
        <Frame>
          <Routes me={me} />
        </Frame>
      </Themed>
    </AccountProvider>
  );
}
