import { SECOND } from '@puzzle-swap/domain/core';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

const SHOWN_FOR = 5 * SECOND;

const useToast = create<{ message?: string; onPress?(): void }>(() => ({}));
const dismiss = () => useToast.setState({}, true);

/** A passing banner at the top of whatever screen is open. */
export function showToast(message: string, onPress?: () => void): void {
  useToast.setState({ message, onPress }, true);
}

export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast();

  useEffect(() => {
    if (!toast.message) return;
    const timer = setTimeout(dismiss, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  function press(): void {
    dismiss();
    toast.onPress?.();
  }

  return (
    <View role="status" aria-live="polite" style={[styles.host, { top: top + space.sm }]}>
      {toast.message ? (
        <Tappable onPress={press} style={styles.toast}>
          <Text variant="label" tone="paper">
            {toast.message}
          </Text>
        </Tappable>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: {
    position: 'absolute',
    left: 56,
    right: 56,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.ink,
    borderRadius: radius.card,
  },
}));
