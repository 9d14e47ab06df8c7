import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { ZodType } from 'zod';

import type { ServerEventName } from '../protocol/types.gen';
import { useAccount } from '../state/account';
import type { Realtime } from './realtime';

export function useRealtime(): Realtime {
  return useAccount().realtime;
}

export function useRealtimeEvent<Payload>(
  event: ServerEventName,
  schema: ZodType<Payload>,
  listener: (payload: Payload) => void
): void {
  const realtime = useRealtime();
  const handlePayload = useEffectEvent(listener);
  useEffect(
    () => realtime.subscribe(event, schema, payload => handlePayload(payload)),
    [realtime, event, schema]
  );
}

/** Calls `listener` when the socket connects after a disconnect, during which events are lost. */
export function useReconnectListener(listener: () => void): void {
  const realtime = useRealtime();
  const handleReconnect = useEffectEvent(listener);
  useEffect(() => {
    let wasDisconnected = false;
    return realtime.subscribeToConnection(isConnected => {
      if (isConnected && wasDisconnected) {
        handleReconnect();
      }
      wasDisconnected = !isConnected;
    });
  }, [realtime]);
}

export function useIsConnected(): boolean {
  const realtime = useRealtime();
  return useSyncExternalStore(realtime.subscribeToConnection, realtime.isConnected);
}
