import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { ZodType } from 'zod';

import { useAccount } from '../state/account';
import type { EventName, Realtime } from './realtime';

export function useRealtime(): Realtime {
  return useAccount().realtime;
}

export function useRealtimeEvent<Payload>(
  event: EventName,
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

export function useIsConnected(): boolean {
  const realtime = useRealtime();
  return useSyncExternalStore(realtime.subscribeToConnection, realtime.isConnected);
}
