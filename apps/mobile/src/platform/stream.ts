import { SECOND } from '@puzzle-swap/domain/core';
import { STREAM_CLOSE_BASE } from '@puzzle-swap/domain/notifications';
import { useEffect, useEffectEvent, useState } from 'react';
import { serverUrl } from './server-address';
import { getAccessToken } from './session';

const LONGEST_WAIT = 30 * SECOND;
export const POLL_INTERVAL = 3 * SECOND;

/** Keeps a socket open while mounted. Returns whether it is live, so that the caller can poll if not. */
export function useStream<Frame extends { type: string }>(
  path: string,
  onFrame: (frame: Frame) => void,
): boolean {
  const [isLive, setLive] = useState(false);
  const receive = useEffectEvent(onFrame);

  useEffect(() => {
    let socket: WebSocket | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    let failures = 0;

    function retry(refusedToken?: string): void {
      if (stopped) return;
      setLive(false);
      const wait = Math.min(SECOND * 2 ** failures++, LONGEST_WAIT);
      timer = setTimeout(() => connect(refusedToken), wait);
    }

    function open(token: string): void {
      if (stopped) return;
      socket = new WebSocket(serverUrl().replace(/^http/, 'ws') + path);
      socket.onopen = () => socket?.send(JSON.stringify({ token }));
      socket.onclose = ({ code }) => retry(code === STREAM_CLOSE_BASE + 401 ? token : undefined);
      socket.onmessage = ({ data }) => {
        failures = 0;
        setLive(true);
        receive(JSON.parse(data));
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
    };
  }, [path]);

  return isLive;
}
