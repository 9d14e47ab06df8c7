import { useEffect } from 'react';

import { useIsConnected, useRealtime } from '../realtime/useRealtime';
import { CONNECT_INTERVAL_MS } from '../voice/audioUpload';

/** The socket's own backoff grows too long for a conversation that is waiting on it. */
export function useEagerReconnect(isInMeeting: boolean): void {
  const realtime = useRealtime();
  const isConnected = useIsConnected();
  useEffect(() => {
    if (!isInMeeting || isConnected) return;
    const timer = setInterval(() => realtime.reconnect(), CONNECT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnected, isInMeeting, realtime]);
}
