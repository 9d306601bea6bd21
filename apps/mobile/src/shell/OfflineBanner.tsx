import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/platform/queries';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  const [colors, insets, isOnline] = [useColors(), useSafeAreaInsets(), useIsOnline()];
  if (isOnline) return null;
  const style = {
    padding: space.xs,
    paddingTop: insets.top + space.xs,
    backgroundColor: colors.ink,
  };
  return (
    <Text role="alert" variant="label" tone="paper" centered style={style}>
      {t('common.offline')}
    </Text>
  );
}
