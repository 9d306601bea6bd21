import { NetworkError } from '@puzzle-swap/client';
import { isApiError, SECOND } from '@puzzle-swap/domain/core';
import { onlineManager } from '@tanstack/react-query';
import { serverUrl } from './server-address';

/** On a bad connection a call can hang for minutes, and hold up all that waits behind it. */
export const CALL_TIMEOUT = 30 * SECOND;
export const PROBE_TIMEOUT = 8 * SECOND;
const PROBE_INTERVAL = 3 * SECOND;

export function isUnreachable(error: unknown): boolean {
  return error instanceof NetworkError || isApiError(error, 'unavailable');
}

let isProbing = false;

async function probe(): Promise<void> {
  const isUp = await fetch(`${serverUrl()}/health`, {
    signal: AbortSignal.timeout(PROBE_TIMEOUT),
  }).then(
    ({ status }) => status < 500,
    () => false,
  );
  onlineManager.setOnline(isUp);
  isProbing = !isUp;
  if (isProbing) setTimeout(probe, PROBE_INTERVAL);
}

/**
 * A device calls itself online on a train's Wi-Fi too. After a failed call this asks the server,
 * and keeps the app offline until it answers.
 */
export function checkReachability(): void {
  if (isProbing) return;
  isProbing = true;
  void probe();
}
