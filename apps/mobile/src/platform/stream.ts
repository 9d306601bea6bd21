import { SECOND } from '@puzzle-swap/domain/core';
import { STREAM_CLOSE_BASE } from '@puzzle-swap/domain/notifications';
import { useEffect, useEffectEvent, useState } from 'react';
import { refreshMe } from './api';
import { useIsOnline } from './queries';
import { serverUrl } from './server-address';
import { getAccessToken } from './session';
import { onComeback } from './use-comeback';

const LONGEST_WAIT = 30 * SECOND;
export const POLL_INTERVAL = 3 * SECOND;

interface Listener {
  onFrame(data: string): void;
  onDown(): void;
}

/** Connects, and connects again with a growing wait, until the returned function is called. */
function keepOpen(path: string, { onFrame, onDown }: Listener): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let failures = 0;

  function retry(refusedToken?: string): void {
    if (stopped) return;
    onDown();
    // Spread out, so that a restarted server does not get everyone back in the same second.
    const wait = Math.min(SECOND * 2 ** failures++, LONGEST_WAIT) * (0.5 + Math.random() / 2);
    timer = setTimeout(() => connect(refusedToken), wait);
  }

  function open(token: string): void {
    if (stopped) return;
    socket = new WebSocket(serverUrl().replace(/^http/, 'ws') + path);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) => {
      if (code === STREAM_CLOSE_BASE + 403) void refreshMe();
      retry(code === STREAM_CLOSE_BASE + 401 ? token : undefined);
    };
    socket.onmessage = ({ data }) => {
      failures = 0;
      if (!stopped) onFrame(data);
    };
  }

  function connect(refusedToken?: string): void {
    getAccessToken(refusedToken)
      .then(open)
      .catch(() => retry());
  }

  connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    socket?.close();
    onDown();
  };
}

/** Keeps a socket open while mounted. Returns whether it is live, so that the caller can poll if not. */
export function useStream<Frame extends { type: string }>(
  path: string,
  onFrame: (frame: Frame) => void,
): boolean {
  const [isLive, setLive] = useState(false);
  const isOnline = useIsOnline();
  const receive = useEffectEvent((data: string) => {
    setLive(true);
    onFrame(JSON.parse(data));
  });

  useEffect(() => {
    if (!isOnline) return;
    const listener = { onFrame: (data: string) => receive(data), onDown: () => setLive(false) };
    let close = keepOpen(path, listener);
    // A socket that slept in a pocket can look open long after the other end has dropped it.
    const stopListening = onComeback(() => {
      close();
      close = keepOpen(path, listener);
    });
    return () => {
      stopListening();
      close();
    };
  }, [path, isOnline]);

  return isLive;
}
