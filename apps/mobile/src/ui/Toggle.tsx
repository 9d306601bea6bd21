import { View } from 'react-native';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, space, TOUCH_TARGET } from './theme';

interface ToggleProps {
  label: string;
  hint?: string;
  /** Shows the switch alone, where its row already says what it is for. */
  bare?: boolean;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, hint, bare, value, disabled, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!bare && (
        <Column fill gap="none">
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
      )}
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, backgroundColor: colors.control, borderRadius: radius.round },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  knob: { width: 22, height: 22, backgroundColor: colors.card, borderRadius: radius.round },
}));
