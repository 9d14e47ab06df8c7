import type { MemberView, SendMessageRequest } from '../protocol/types.gen';
import { verifyKeyBundle, type DeviceKeys } from './encryption/deviceKeys';
import { sealEnvelope, type Recipient } from './encryption/envelope';
import { isEncrypted, type OutboxEntry, type Thread } from './thread';

type SendBlocker = 'unreachable' | 'peerHasNoKey';

export function findSendBlocker(thread: Thread): SendBlocker | null {
  const { isReachable, peer } = thread.conversation;
  if (!isReachable) {
    return 'unreachable';
  }
  return isEncrypted(thread) && peer.devices.length === 0 ? 'peerHasNoKey' : null;
}

/** Follows the clock, so that the counter also increases if the keys outlive the cache. */
export function getNextCounter(thread: Thread, keys: DeviceKeys, now: number): number {
  return Math.max(now, (thread.counters[keys.identity.publicKey] ?? 0) + 1);
}

function listRecipients(member: MemberView, now: number): Recipient[] {
  return member.devices
    .filter(bundle => verifyKeyBundle(member.userId, bundle, now))
    .map(({ identityKey, receivingKey }) => ({ userId: member.userId, identityKey, receivingKey }));
}

interface SealOptions {
  keys: DeviceKeys;
  counter: number;
  now: number;
}

export async function buildSendRequest(
  thread: Thread,
  entry: OutboxEntry,
  { keys, counter, now }: SealOptions
): Promise<SendMessageRequest> {
  const { id: conversationId, me, peer } = thread.conversation;
  if (!isEncrypted(thread)) {
    return { id: entry.id, conversationId, body: entry.payload.text };
  }
  const otherDevices = me.devices.filter(device => device.identityKey !== keys.identity.publicKey);
  const recipients = [
    ...listRecipients(peer, now),
    ...listRecipients({ ...me, devices: otherDevices }, now),
  ];
  const header = { id: entry.id, conversationId, senderId: me.userId };
  return {
    id: entry.id,
    conversationId,
    ciphertext: await sealEnvelope({ header, payload: entry.payload, counter, recipients, keys }),
    receivingKeys: [keys.current.publicKey, ...recipients.map(item => item.receivingKey)],
  };
}
