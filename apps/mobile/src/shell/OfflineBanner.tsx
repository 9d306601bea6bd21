import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/platform/queries';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  const style = { flexShrink: 0, padding: space.xs, backgroundColor: useColors().ink };
  if (useIsOnline()) return null;
  return (
    <Text
      role="alert"
      variant="label"
      tone="paper"
      centered
      maxFontSizeMultiplier={1.3}
      style={style}
    >
      {t('common.offline')}
    </Text>
  );
}
