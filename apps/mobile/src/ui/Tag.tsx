import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

const KINDS = {
  neutral: { ground: 'well', ink: 'ink' },
  brand: { ground: 'brandSoft', ink: 'brand' },
  attention: { ground: 'attentionSoft', ink: 'attention' },
} as const;

export function Tag({ label, kind = 'neutral' }: { label: string; kind?: keyof typeof KINDS }) {
  const { ground, ink } = KINDS[kind];
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[ground] }]}>
      <Text variant="label" tone={ink}>
        {label}
      </Text>
    </View>
  );
}

/** The count of things that wait for the member. Nothing shows at zero. */
export function CountBadge({ count }: { count: number }) {
  const backgroundColor = useColors().attention;
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor }]}>
      <Text variant="label" tone="card" centered maxFontSizeMultiplier={1.1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  count: { minWidth: 20, paddingHorizontal: 6, borderRadius: radius.round },
});
