import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Column } from './Layout';
import { CountBadge } from './Tag';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './theme';

interface MenuRowProps {
  icon: Glyph;
  label: string;
  detail?: string;
  badge?: number;
  danger?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** One line of a settings list or of a menu sheet. */
export function MenuRow({
  icon,
  label,
  detail,
  badge = 0,
  danger,
  disabled,
  onPress,
}: MenuRowProps) {
  const tone = danger ? 'attention' : 'ink';
  return (
    <Tappable onPress={onPress} disabled={disabled} style={styles.row}>
      <Icon glyph={icon} tone={tone} />
      <Column fill gap="none">
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <CountBadge count={badge} />
      <Icon glyph={ChevronRight} size={18} tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
