import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls back whenever the app returns to the front or the network returns, until told to stop. */
export function onComeback(callback: () => void): () => void {
  const listener = (isBack: boolean) => isBack && callback();
  const stops = [focusManager.subscribe(listener), onlineManager.subscribe(listener)];
  return () => {
    for (const stop of stops) stop();
  };
}

/** Runs once `enabled`, and again at each comeback. */
export function useComeback(callback: () => unknown, enabled = true): void {
  const run = useEffectEvent(callback);
  useEffect(() => {
    if (!enabled) return;
    run();
    return onComeback(() => run());
  }, [enabled]);
}
