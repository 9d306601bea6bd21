import type { ReactNode, Ref } from 'react';
import { useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { fonts, makeStyles, radius, space, useColors } from './theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  /** Fully rounded, for search and chat. */
  pill?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text box whose label is for screen readers only. Forms use `TextField`. */
export function Input({
  label,
  invalid,
  pill,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const [styles, colors] = [useStyles(), useColors()];
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        pill && styles.pill,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        {...props}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && !pill && styles.tall, style]}
      />
      {trailing}
    </View>
  );
}

export function TextField({ hint, error, ...props }: InputProps & FieldProps) {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Input {...props} invalid={Boolean(error)} />
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: colors.card,
    borderColor: colors.control,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  pill: { borderRadius: 23, borderColor: colors.line, paddingLeft: space.lg },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.attention, boxShadow: `0 0 0 1px ${colors.attention}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingVertical: space.md,
    fontFamily: fonts.text,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 96, textAlignVertical: 'top' },
}));
