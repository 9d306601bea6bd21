import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmDiscard } from './Sheet';

/** Asks before a screen with unsaved changes is left by its arrow, a swipe or Android's back. */
export function LeaveGuard({ dirty }: { dirty: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(dirty, ({ data }) => setLeaving(data.action));

  // Closing or reloading a browser's tab gets the browser's own question.
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  if (!leaving) return null;
  return (
    <ConfirmDiscard
      onDiscard={() => navigation.dispatch(leaving)}
      onKeep={() => setLeaving(undefined)}
    />
  );
}
