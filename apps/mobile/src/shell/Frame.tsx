import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenTop } from '@/ui/Screen';
import { ToastHost } from '@/ui/Toast';
import { useColors } from '@/ui/theme';
import { OfflineBanner } from './OfflineBanner';
import { UpdateBanner } from './UpdateBanner';

/** What surrounds every screen: the notch's margins, the banners and the toast. */
export function Frame({ children }: { children: ReactNode }) {
  const { paper } = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const [screenTop, setScreenTop] = useState(top);
  // Navigators paint this between screens.
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: paper } }),
    [paper],
  );
  const margins = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[margins, { flex: 1, backgroundColor: paper }]}>
      <StatusBar style="auto" />
      <OfflineBanner />
      <UpdateBanner />
      <View
        testID="screens"
        style={{ flex: 1 }}
        onLayout={({ nativeEvent }) => setScreenTop(nativeEvent.layout.y)}
      >
        <ScreenTop value={screenTop}>
          <ThemeProvider value={theme}>{children}</ThemeProvider>
        </ScreenTop>
      </View>
      <ToastHost />
    </View>
  );
}
