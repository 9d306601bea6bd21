import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, type Tone, useColors } from './theme';

const KINDS = {
  primary: { ground: 'brand', ink: 'onBrand' },
  soft: { ground: 'brandSoft', ink: 'brand' },
  plain: { ground: undefined, ink: 'brand' },
  danger: { ground: 'attentionSoft', ink: 'attention' },
} as const;

interface ButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
  /** A small rounded button, for headers and toolbars. */
  pill?: boolean;
  /** In a row that wraps: shares its line, or takes one of its own when the label is long. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  pill,
  grow,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { ground, ink } = KINDS[kind];
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        pill && styles.pill,
        grow && styles.grow,
        ground && { backgroundColor: colors[ground] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} size={18} tone={ink} />
      )}
      <Text variant="strong" tone={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: Glyph;
  label: string;
  tone?: Tone;
  ground?: Tone;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  ground,
  filled,
  style,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[styles.round, ground && { backgroundColor: colors[ground] }, style]}
    >
      <Icon glyph={icon} size={22} tone={tone} filled={filled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  pill: { minHeight: TOUCH_TARGET, borderRadius: radius.round },
  grow: { flexGrow: 1, maxWidth: '100%' },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
