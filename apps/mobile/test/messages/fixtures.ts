import { v4 as generateUuid } from 'uuid';

import { credentials } from '../../dev/fakeApi/defaults';
import { createKeyBundle, generateDeviceKeys } from '../../src/messages/encryption/deviceKeys';
import type { DeviceKeys } from '../../src/messages/encryption/deviceKeys';
import { createPayload, sealEnvelope } from '../../src/messages/encryption/envelope';
import type {
  ConversationView,
  DeviceKeyBundle,
  MemberView,
  MessageView,
} from '../../src/protocol/types.gen';

export const MY_ID = credentials.userId;
export const PEER_ID = '00000000-0000-4000-8000-000000000002';
export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';

export const myKeys = generateDeviceKeys(Date.now());
export const peerKeys = generateDeviceKeys(Date.now());
/** The keys of a device that no conversation lists. */
export const otherKeys = generateDeviceKeys(Date.now());
const myBundle = createKeyBundle(MY_ID, myKeys);
const peerBundle = createKeyBundle(PEER_ID, peerKeys);

const NO_PROGRESS = { deliveredSequence: 0, readSequence: 0, unreadableSequences: [] };

export type ConversationOverrides = Partial<Omit<ConversationView, 'me' | 'peer'>> & {
  me?: Partial<MemberView>;
  peer?: Partial<MemberView>;
};

export function createConversation(overrides: ConversationOverrides = {}): ConversationView {
  const me = { userId: MY_ID, displayName: 'Ana', email: 'ana@example.org', language: 'en' };
  const peer = { userId: PEER_ID, displayName: 'Luis', email: 'luis@example.org', language: 'es' };
  return {
    id: CONVERSATION_ID,
    e2ee: false,
    requiresEncryption: false,
    isReachable: true,
    lastSequence: 0,
    lastMessageAt: null,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
    me: { ...me, ...NO_PROGRESS, devices: [myBundle], ...overrides.me },
    peer: { ...peer, ...NO_PROGRESS, devices: [peerBundle], ...overrides.peer },
  };
}

export function createMessage(sequence: number, overrides: Partial<MessageView> = {}): MessageView {
  return {
    id: generateUuid(),
    conversationId: CONVERSATION_ID,
    sequence,
    senderId: PEER_ID,
    sentAt: '2027-01-05T12:00:00Z',
    body: `Message ${sequence}`,
    ciphertext: null,
    translatedCache: null,
    ...overrides,
  };
}

/** An encrypted message from the peer. */
export async function createSealedMessage(
  sequence: number,
  text: string,
  { recipient = myBundle, keys = peerKeys }: { recipient?: DeviceKeyBundle; keys?: DeviceKeys } = {}
): Promise<MessageView & { ciphertext: string }> {
  const header = createMessage(sequence, { body: null });
  const ciphertext = await sealEnvelope({
    header,
    payload: createPayload(text),
    counter: sequence,
    recipients: [{ userId: MY_ID, ...recipient }],
    keys,
  });
  return { ...header, ciphertext };
}
