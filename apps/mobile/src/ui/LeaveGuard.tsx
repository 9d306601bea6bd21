import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmDiscard } from './Sheet';

/** Asks before a screen with unsaved changes is left by its arrow, a swipe or Android's back. */
export function LeaveGuard({ dirty }: { dirty: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(dirty, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDiscard
      onDiscard={() => navigation.dispatch(leaving)}
      onKeep={() => setLeaving(undefined)}
    />
  );
}
