import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/States';
import { Themed } from '@/ui/Themed';
import { useColors } from '@/ui/theme';

function Apology({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  // In a browser the cause may be a screen's script that a new version has replaced.
  const restart = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <View role="alert" style={{ flex: 1, backgroundColor: useColors().paper }}>
      <Empty icon={CircleAlert} message={t('common.errors.server_error')}>
        <Button label={t('common.retry')} onPress={restart} />
      </Empty>
    </View>
  );
}

export const CrashScreen = (props: ErrorBoundaryProps) => (
  <Themed>
    <Apology {...props} />
  </Themed>
);
