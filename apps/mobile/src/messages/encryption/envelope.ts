import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';
import { z } from 'zod';

import { findReceivingSecret, type DeviceKeys } from './deviceKeys';
import {
  cipherSuite,
  decodeBase64,
  encodeBase64,
  encodeFields,
  signFields,
  verifyFields,
} from './primitives';

const PADDING_BLOCK_BYTES = 256;

const recipientSchema = z.object({
  userId: z.string(),
  identityKey: z.string(),
  receivingKey: z.string(),
});

const envelopeSchema = z.object({
  version: z.literal(1),
  senderKey: z.string(),
  counter: z.int(),
  copies: z.array(recipientSchema.extend({ encapsulation: z.string(), ciphertext: z.string() })),
  signature: z.string(),
});

export const payloadSchema = z.object({
  text: z.string(),
  /** Keys the digest by which the server charges a translation once without keeping the text. */
  digestKey: z.string(),
});

type Envelope = z.infer<typeof envelopeSchema>;
export type Recipient = z.infer<typeof recipientSchema>;
export type Payload = z.infer<typeof payloadSchema>;

/** The routing fields that the server sees. They are signed, so it cannot alter them. */
interface MessageHeader {
  id: string;
  conversationId: string;
  senderId: string;
}

export type OpenResult =
  | { status: 'opened'; senderKey: string; counter: number; payload: Payload }
  | { status: 'missingKey' | 'tampered' };

export function createPayload(text: string): Payload {
  return { text, digestKey: encodeBase64(randomBytes(16)) };
}

/** Pads with spaces, which JSON ignores, so that the size reveals only a count of blocks. */
function encodePayload(payload: Payload): Uint8Array {
  const json = utf8ToBytes(JSON.stringify(payload));
  const blockCount = Math.ceil(json.length / PADDING_BLOCK_BYTES);
  const padded = new Uint8Array(blockCount * PADDING_BLOCK_BYTES).fill(0x20);
  padded.set(json);
  return padded;
}

function listHeaderFields(header: MessageHeader, senderKey: string): string[] {
  return [header.conversationId, header.id, header.senderId, senderKey];
}

function listRecipientFields(recipient: Recipient): string[] {
  return [recipient.userId, recipient.identityKey, recipient.receivingKey];
}

function encodeInfo(header: MessageHeader, senderKey: string, recipient: Recipient): Uint8Array {
  return encodeFields([
    'tolka/message-copy/1',
    ...listHeaderFields(header, senderKey),
    ...listRecipientFields(recipient),
  ]);
}

function listSignedFields(header: MessageHeader, envelope: Omit<Envelope, 'signature'>): string[] {
  return [
    'tolka/envelope/1',
    ...listHeaderFields(header, envelope.senderKey),
    String(envelope.counter),
    ...envelope.copies.flatMap(copy => [
      ...listRecipientFields(copy),
      copy.encapsulation,
      copy.ciphertext,
    ]),
  ];
}

interface SealInput {
  header: MessageHeader;
  payload: Payload;
  /** Must increase with every envelope that this device seals for the conversation. */
  counter: number;
  recipients: readonly Recipient[];
  keys: DeviceKeys;
}

/** Encrypts `payload` once per recipient device and returns the signed, serialized envelope. */
export async function sealEnvelope(input: SealInput): Promise<string> {
  const { header, payload, counter, recipients, keys } = input;
  const senderKey = keys.identity.publicKey;
  const plaintext = encodePayload(payload);
  const copies = await Promise.all(
    recipients.map(async recipient => {
      const publicKey = await cipherSuite.DeserializePublicKey(
        decodeBase64(recipient.receivingKey)
      );
      const sealed = await cipherSuite.Seal(publicKey, plaintext, {
        info: encodeInfo(header, senderKey, recipient),
      });
      return {
        ...recipientSchema.parse(recipient),
        encapsulation: encodeBase64(sealed.encapsulatedSecret),
        ciphertext: encodeBase64(sealed.ciphertext),
      };
    })
  );
  const envelope = { version: 1 as const, senderKey, counter, copies };
  const signature = signFields(listSignedFields(header, envelope), keys.identity.secretKey);
  return JSON.stringify({ ...envelope, signature });
}

/** Verifies and decrypts an envelope. The caller decides whether to trust `senderKey`. */
export async function openEnvelope(
  serialized: string,
  header: MessageHeader,
  keys: DeviceKeys
): Promise<OpenResult> {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(serialized));
    const { senderKey, counter, signature } = envelope;
    if (!verifyFields(listSignedFields(header, envelope), signature, senderKey)) {
      return { status: 'tampered' };
    }
    const copy = envelope.copies.find(item => item.identityKey === keys.identity.publicKey);
    const secretKey = copy && findReceivingSecret(keys, copy.receivingKey);
    if (!copy || !secretKey) {
      return { status: 'missingKey' };
    }
    const keyPair = {
      privateKey: await cipherSuite.DeserializePrivateKey(decodeBase64(secretKey)),
      publicKey: await cipherSuite.DeserializePublicKey(decodeBase64(copy.receivingKey)),
    };
    const plaintext = await cipherSuite.Open(
      keyPair,
      decodeBase64(copy.encapsulation),
      decodeBase64(copy.ciphertext),
      { info: encodeInfo(header, senderKey, copy) }
    );
    const payload = payloadSchema.parse(JSON.parse(utf8.encode(plaintext)));
    return { status: 'opened', senderKey, counter, payload };
  } catch {
    // Every parse and authentication failure means that the bytes are not what a sender sealed.
    return { status: 'tampered' };
  }
}
