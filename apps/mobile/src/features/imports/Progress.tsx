import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';

export function Progress({ done, total }: { done: number; total: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('imports.progress', { done, total });
  return (
    <Column gap="sm" style={styles.frame}>
      <Text variant="label" centered>
        {label}
      </Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${(100 * done) / Math.max(1, total)}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { paddingVertical: space.md },
  track: {
    height: 8,
    backgroundColor: colors.well,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  bar: { flex: 1, backgroundColor: colors.brand },
}));
