import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useErrorText } from '@/i18n/errors';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space, useColors } from './theme';

function Loading() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().state}>
      <ActivityIndicator aria-label={t('common.loading')} color={useColors().brand} />
    </View>
  );
}

/** Says why there is nothing to show; its children are what to do next. */
export function Empty({
  icon,
  message,
  children,
}: {
  icon: Glyph;
  message: string;
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon glyph={icon} size={32} tone="brand" />
      </View>
      <Text tone="muted" centered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

type Progress = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch(): unknown };

/** What stands in for a query that has no data: loading, offline, or failed. */
export function Unloaded({ query }: { query: Progress }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (query.isPaused) return <Empty icon={WifiOff} message={t('common.notLoadedOffline')} />;
  if (!query.error) return <Loading />;
  return (
    <Empty icon={CircleAlert} message={errorText(query.error)}>
      <Button label={t('common.retry')} kind="soft" onPress={() => query.refetch()} />
    </Empty>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
  disc: { padding: space.xl, backgroundColor: colors.brandSoft, borderRadius: radius.round },
  message: { maxWidth: 320 },
}));
