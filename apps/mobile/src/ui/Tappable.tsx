import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed, and shows it. */
export function Tappable({ style, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.7 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
