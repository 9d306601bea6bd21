import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { fonts, type Tone, useColors } from './theme';

const variants = StyleSheet.create({
  title: { fontFamily: fonts.heading, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.text, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.text, fontSize: 12, lineHeight: 16 },
});

const HEADING_LEVELS: Partial<Record<keyof typeof variants, number>> = { title: 1, heading: 2 };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', centered, style, ...props }: TextProps) {
  const color = useColors()[tone];
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        variants[variant],
        { color, flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
