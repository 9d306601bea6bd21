import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { CountBadge } from './Tag';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, space, TOUCH_TARGET } from './theme';

export interface Option<T> {
  value: T;
  label: string;
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress(): void;
}

export function Chip({ role, label, checked, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked]}
    >
      {checked && <Icon glyph={Check} size={16} tone="brand" />}
      <Text variant="label" tone={checked ? 'brand' : 'ink'}>
        {label}
      </Text>
    </Tappable>
  );
}

interface ChoiceProps<T, Value, Change> extends FieldProps {
  options: Option<T>[];
  value: Value;
  onChange(value: NoInfer<Change>): void;
}

export function SingleChoice<T extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<T, T | null | undefined, T>) {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function MultipleChoice<T extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<T, T[], T[]>) {
  const toggle = (choice: T) =>
    onChange(
      value.includes(choice) ? value.filter((other) => other !== choice) : [...value, choice],
    );
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            checked={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface SegmentedProps<T> {
  label: string;
  options: (Option<T> & { badge?: number })[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

/** Switches between views of one screen. */
export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" tone={selected ? 'ink' : 'muted'} centered>
              {option.label}
            </Text>
            <CountBadge count={option.badge ?? 0} />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  checked: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    backgroundColor: colors.well,
    borderRadius: radius.sheet,
  },
  segment: {
    minHeight: TOUCH_TARGET,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderColor: colors.well,
    borderWidth: 3,
    borderRadius: radius.sheet,
  },
  selected: { backgroundColor: colors.card },
}));
