import { ApiError } from '../api/errors';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import type { Realtime } from './realtime';

/**
 * Connects a disconnected `realtime`, whose socket the system closes while the app is in the
 * background. Rejects with the code `network` after `REQUEST_TIMEOUT_MS`.
 */
export async function waitForConnection(realtime: Realtime): Promise<void> {
  const { promise, resolve, reject } = Promise.withResolvers<void>();
  const unsubscribe = realtime.subscribeToConnection(isConnected => isConnected && resolve());
  const timer = setTimeout(() => reject(new ApiError('network')), REQUEST_TIMEOUT_MS);
  realtime.reconnect();
  try {
    await promise;
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
