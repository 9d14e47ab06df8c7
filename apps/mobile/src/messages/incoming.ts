import type { MessageView } from '../protocol/types.gen';
import type { DeviceKeys } from './encryption/deviceKeys';
import { openEnvelope, type OpenResult } from './encryption/envelope';
import { removeEntry } from './outbox';
import { pinIdentityKeys } from './pinning';
import type { MessageContent, Thread, UnreadableReason } from './thread';

interface ReceivedMessage {
  message: MessageView;
  /** Null for a plaintext message. */
  envelope: OpenResult | null;
}

export async function decryptMessage(
  message: MessageView,
  keys: DeviceKeys
): Promise<ReceivedMessage> {
  const { ciphertext } = message;
  return {
    message,
    envelope: ciphertext === null ? null : await openEnvelope(ciphertext, message, keys),
  };
}

/** Hermes interprets the cryptography, so a batch decrypted in one task would freeze the app. */
export async function decryptMessages(
  messages: readonly MessageView[],
  keys: DeviceKeys
): Promise<ReceivedMessage[]> {
  const received: ReceivedMessage[] = [];
  for (const message of messages) {
    if (message.ciphertext !== null) await new Promise<void>(resolve => setTimeout(resolve, 0));
    received.push(await decryptMessage(message, keys));
  }
  return received;
}

function createUnreadableContent(reason: UnreadableReason): MessageContent {
  return { kind: 'unreadable', reason };
}

function readContent(thread: Thread, { message, envelope }: ReceivedMessage): MessageContent {
  const { id, me, peer } = thread.conversation;
  if (message.conversationId !== id || ![me.userId, peer.userId].includes(message.senderId)) {
    return createUnreadableContent('tampered');
  }
  if (thread.messages.some(item => item.id === message.id)) {
    return createUnreadableContent('replayed');
  }
  if (envelope === null) {
    const isAllowed = thread.plaintextLimit === null || message.sequence <= thread.plaintextLimit;
    return isAllowed
      ? { kind: 'plain', text: message.body ?? '' }
      : createUnreadableContent('unencrypted');
  }
  // An envelope holds no copy for the device that sealed it.
  const outboxEntry = thread.outbox.find(entry => entry.id === message.id);
  if (outboxEntry && message.senderId === me.userId) {
    return { kind: 'decrypted', ...outboxEntry.payload };
  }
  if (envelope.status !== 'opened') {
    return createUnreadableContent(envelope.status);
  }
  // The counter also catches the replay of a message whose page is not loaded.
  const isFresh = envelope.counter > (thread.counters[envelope.senderKey] ?? 0);
  return isFresh ? { kind: 'decrypted', ...envelope.payload } : createUnreadableContent('replayed');
}

export function recordCounter(thread: Thread, identityKey: string, counter: number): Thread {
  return { ...thread, counters: { ...thread.counters, [identityKey]: counter } };
}

/** Appends a message past the cursor. One that fails a check is kept as unreadable. */
export function appendMessage(thread: Thread, received: ReceivedMessage): Thread {
  const { message, envelope } = received;
  const { id, sequence, senderId, sentAt } = message;
  if (sequence <= thread.cursor) {
    return thread;
  }
  const content = readContent(thread, received);
  let next = senderId === thread.conversation.me.userId ? removeEntry(thread, id) : thread;
  if (envelope !== null) {
    next = { ...next, plaintextLimit: Math.min(next.plaintextLimit ?? Infinity, sequence - 1) };
  }
  if (envelope?.status === 'opened' && content.kind === 'decrypted') {
    next = recordCounter(next, envelope.senderKey, envelope.counter);
    next = pinIdentityKeys(next, senderId, [envelope.senderKey]);
  }
  const translation = content.kind === 'plain' ? message.translatedCache : null;
  return {
    ...next,
    cursor: sequence,
    messages: [...next.messages, { id, sequence, senderId, sentAt, content, translation }],
  };
}
