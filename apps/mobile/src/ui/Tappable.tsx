import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// React Native for Web lets Space press buttons only, not switches, radios, checkboxes or tabs.
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** Anything that can be pressed, and shows it. */
export function Tappable({ role = 'button', style, ...props }: TappableProps) {
  const keys: object =
    Platform.OS === 'web' && role !== 'button' ? { onKeyDown: pressOnSpace } : {};
  return (
    <Pressable
      role={role}
      {...keys}
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.7 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
