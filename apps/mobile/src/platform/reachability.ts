import { type CallOptions, NetworkError } from '@puzzle-swap/client';
import { type Endpoint, isApiError, SECOND } from '@puzzle-swap/domain/core';
import { onlineManager } from '@tanstack/react-query';
import { serverUrl } from './server-address';

const CALL_TIMEOUT = 30 * SECOND;
export const PROBE_TIMEOUT = 8 * SECOND;
const PROBE_INTERVAL = 3 * SECOND;

export function isUnreachable(error: unknown): boolean {
  return error instanceof NetworkError || isApiError(error, 'unavailable');
}

/** On a bad connection a call can hang for minutes, and hold up all that waits behind it. */
export function withTimeLimit(endpoint: Endpoint, options: CallOptions = {}): CallOptions {
  if (endpoint.upload || endpoint.slow) return options;
  // `AbortSignal.any` is too new for the Safari of older iPhones.
  const either = new AbortController();
  for (const signal of [options.signal, AbortSignal.timeout(CALL_TIMEOUT)])
    signal?.addEventListener('abort', () => either.abort());
  return { ...options, signal: either.signal };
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
