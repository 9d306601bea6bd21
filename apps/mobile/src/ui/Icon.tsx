import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, useColors } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** Import each glyph from `lucide-react-native/icons/<name>`: the index would bundle them all. */
export function Icon({ glyph: Shape, size = 20, tone = 'ink', filled }: IconProps) {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Shape size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}
