import { io } from 'socket.io-client';
import { z } from 'zod';
import type { ZodType } from 'zod';

import { ApiError, errorBodySchema, toApiError } from '../api/errors';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import type { ClientEventName, ServerEventName } from '../protocol/types.gen';

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 10_000;

const errorAckSchema = z.object({ error: errorBodySchema.loose() });
const dataAckSchema = z.object({ data: z.unknown().optional() });

/** The account's one Socket.IO connection. Nothing is buffered while it is down. */
export interface Realtime {
  /** Emits and resolves to the ack's validated `data`. Rejects with an `ApiError`. */
  request<Data>(
    event: ClientEventName,
    payload: object,
    schema: ZodType<Data>,
    options?: { timeoutMs?: number }
  ): Promise<Data>;
  /** Emits without an ack. Returns false, and drops the event, while disconnected. */
  send(event: ClientEventName, payload: object): boolean;
  /** Calls `listener` for each payload that matches `schema`. Returns the unsubscribe function. */
  subscribe<Payload>(
    event: ServerEventName,
    schema: ZodType<Payload>,
    listener: (payload: Payload) => void
  ): () => void;
  isConnected(): boolean;
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
  /**
   * Connects now instead of waiting for the backoff delay. `force` also replaces a connection that
   * seems open, as one does for 45 s after the phone has changed networks.
   */
  reconnect(options?: { force?: boolean }): void;
  close(): void;
}

interface RealtimeOptions {
  url: string;
  getAccessToken(): string | undefined;
  refreshTokens(): Promise<void>;
}

function parseAck<Data>(ack: unknown, schema: ZodType<Data>): Data {
  const error = errorAckSchema.safeParse(ack).data?.error;
  if (error) {
    throw new ApiError(error.code, error.message, undefined, error);
  }
  try {
    return schema.parse(dataAckSchema.parse(ack).data);
  } catch (cause) {
    throw toApiError(cause);
  }
}

export function connectRealtime({ url, getAccessToken, refreshTokens }: RealtimeOptions): Realtime {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    auth: sendAuth => sendAuth({ token: getAccessToken() }),
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let isClosed = false;
  let refusalCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost transport by itself, but not a refusal or a server-side disconnect.
  function retryIfRefused(): void {
    if (socket.active || isClosed) {
      return;
    }
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** refusalCount, MAX_RECONNECT_DELAY_MS);
    refusalCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => refreshTokens().then(() => reconnect(), retryIfRefused), delayMs);
  }

  function reconnect({ force = false } = {}): void {
    if (!isClosed && !socket.connected) {
      socket.disconnect().connect();
    } else if (force) {
      // Socket.IO treats this as a lost transport, and reconnects by itself.
      socket.io.engine.close();
    }
  }

  socket.on('connect', () => {
    refusalCount = 0;
    clearTimeout(retryTimer);
  });
  socket.on('connect_error', retryIfRefused);
  socket.on('disconnect', retryIfRefused);

  return {
    async request(event, payload, schema, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
      if (!socket.connected) {
        throw new ApiError('network', `Cannot emit ${event}: the socket is disconnected`);
      }
      const ack: unknown = await socket
        .timeout(timeoutMs)
        .emitWithAck(event, payload)
        .catch(() => {
          throw new ApiError(socket.connected ? 'timeout' : 'network', `No ack for ${event}`);
        });
      return parseAck(ack, schema);
    },
    send(event, payload) {
      if (socket.connected) {
        socket.emit(event, payload);
      }
      return socket.connected;
    },
    subscribe(event, schema, listener) {
      function handlePayload(payload: unknown): void {
        const result = schema.safeParse(payload);
        if (result.success) {
          listener(result.data);
        }
      }
      socket.on(event, handlePayload);
      return () => void socket.off(event, handlePayload);
    },
    isConnected: () => socket.connected,
    subscribeToConnection(listener) {
      const notify = () => listener(socket.connected);
      socket.on('connect', notify).on('disconnect', notify);
      return () => void socket.off('connect', notify).off('disconnect', notify);
    },
    reconnect,
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
}
