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

// Headings are large already. Doubled like the rest, they would hold one word a line.
const HEADINGS: Partial<Record<keyof typeof variants, object>> = {
  title: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.3 },
  heading: { role: 'heading', 'aria-level': 2, maxFontSizeMultiplier: 1.6 },
};

const LONG_TITLE = 40;
const longTitle = { fontSize: 24, lineHeight: 30 };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', centered, style, ...props }: TextProps) {
  const color = useColors()[tone];
  const isLong = typeof props.children === 'string' && props.children.length > LONG_TITLE;
  return (
    <NativeText
      {...HEADINGS[variant]}
      {...props}
      style={[
        variants[variant],
        { color, flexShrink: 1, minWidth: 0 },
        variant === 'title' && isLong && longTitle,
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
