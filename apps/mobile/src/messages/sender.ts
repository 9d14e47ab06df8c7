import { getErrorCode } from '../api/errors';
import type { MessageView } from '../protocol/types.gen';
import { zMessageView } from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';
import type { DeviceKeyStore } from './deviceKeyStore';
import { recordCounter } from './incoming';
import { failEntry, findQueuedEntry } from './outbox';
import { buildSendRequest, findSendBlocker, getNextCounter } from './outgoing';
import type { OutboxEntry } from './thread';
import type { ThreadStore } from './threadStore';

/** The device's view of the conversation is out of date: synchronize, then seal again. */
const STALE_CODES = ['stale_devices', 'peer_has_no_key', 'encryption_required'];
/** Sending again would be refused again. Any other failure is retried with backoff. */
const REFUSAL_CODES = ['not_reachable', 'not_found', 'conflict', 'invalid_request'];
const MAX_STALE_ATTEMPTS = 3;

interface SenderDependencies {
  store: ThreadStore;
  keyStore: DeviceKeyStore;
  realtime: Realtime;
  getTime(): number;
  refreshDevices(): Promise<void>;
  receiveMessage(message: MessageView): Promise<void>;
}

async function sendEntry(
  { store, keyStore, realtime, getTime }: SenderDependencies,
  conversationId: string,
  entry: OutboxEntry
): Promise<MessageView> {
  const keys = keyStore.getKeys();
  const now = getTime();
  const counter = getNextCounter(store.getThread(conversationId), keys, now);
  store.update(conversationId, thread => recordCounter(thread, keys.identity.publicKey, counter));
  const [request] = await Promise.all([
    buildSendRequest(store.getThread(conversationId), entry, { keys, counter, now }),
    // The entry is this device's only copy of an encrypted message, so it is stored first.
    store.flush(),
  ]);
  return realtime.request('msg:send', request, zMessageView);
}

/** Sends the queued entries one at a time, which keeps their order. Rejects to be retried. */
export async function drainOutbox(
  dependencies: SenderDependencies,
  conversationId: string
): Promise<void> {
  const { store, realtime, refreshDevices, receiveMessage } = dependencies;
  let staleAttemptCount = 0;
  while (realtime.isConnected()) {
    const thread = store.getThread(conversationId);
    const entry = findQueuedEntry(thread);
    if (!entry || findSendBlocker(thread) === 'peerHasNoKey') {
      return;
    }
    try {
      await receiveMessage(await sendEntry(dependencies, conversationId, entry));
      staleAttemptCount = 0;
    } catch (error) {
      const code = getErrorCode(error);
      if (STALE_CODES.includes(code) && staleAttemptCount < MAX_STALE_ATTEMPTS) {
        staleAttemptCount += 1;
        await refreshDevices();
      } else if (STALE_CODES.includes(code) || REFUSAL_CODES.includes(code)) {
        store.update(conversationId, current => failEntry(current, entry.id));
      } else {
        throw error;
      }
    }
    if (findQueuedEntry(store.getThread(conversationId)) === entry && staleAttemptCount === 0) {
      throw new Error(`Message ${entry.id} was acknowledged but is not in its conversation`);
    }
  }
}
