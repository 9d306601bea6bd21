import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Tappable } from './Tappable';
import { makeStyles, radius, space } from './theme';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** No padding, for content that reaches the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, flush, style, children }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tappable onPress={onPress} style={look}>
      {children}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.md },
}));
