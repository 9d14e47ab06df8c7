import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import {
  createKeyBundle,
  DELIVERY_WINDOW_MS,
  eraseRetiredKeys,
  KEY_LIFETIME_MS,
  rotateReceivingKey,
  ROTATION_INTERVAL_MS,
  verifyKeyBundle,
} from '../../src/messages/encryption/deviceKeys';
import { openEnvelope } from '../../src/messages/encryption/envelope';
import { cipherSuite } from '../../src/messages/encryption/primitives';
import { computeSafetyNumber } from '../../src/messages/encryption/safetyNumber';
import { createSealedMessage, MY_ID, myKeys, PEER_ID, peerKeys } from './fixtures';

// RFC 9180, appendix A.2.1: the first message in Base mode.
const VECTOR = {
  ikmR: '1ac01f181fdf9f352797655161c58b75c656a6cc2716dcb66372da835542e1df',
  pkRm: '4310ee97d88cc1f088a5576c77ab0cf5c3ac797f3d95139c6c84b5429c59662a',
  enc: '1afa08d3dec047a643885163f1180476fa7ddb54c6a8029ea33f95796bf2ac4a',
  info: '4f6465206f6e2061204772656369616e2055726e',
  aad: '436f756e742d30',
  ct: '1c5250d8034ec2b784ba2cfd69dbdb8af406cfe3ff938e131f0def8c8b60b4db21993c62ce81883d2dd1b51a28',
  pt: '4265617574792069732074727574682c20747275746820626561757479',
};

// Every test in this file runs without `crypto.subtle`, as on Hermes.
const nodeCrypto = globalThis.crypto;
const setCrypto = (value: object) =>
  Object.defineProperty(globalThis, 'crypto', { value, configurable: true });
beforeAll(() => setCrypto({ getRandomValues: nodeCrypto.getRandomValues.bind(nodeCrypto) }));
afterAll(() => setCrypto(nodeCrypto));

test('the RFC 9180 vector passes without crypto.subtle', async () => {
  const keyPair = await cipherSuite.DeriveKeyPair(hexToBytes(VECTOR.ikmR));
  const plaintext = await cipherSuite.Open(keyPair, hexToBytes(VECTOR.enc), hexToBytes(VECTOR.ct), {
    info: hexToBytes(VECTOR.info),
    aad: hexToBytes(VECTOR.aad),
  });

  expect(globalThis.crypto.subtle).toBeUndefined();
  expect(bytesToHex(await cipherSuite.SerializePublicKey(keyPair.publicKey))).toBe(VECTOR.pkRm);
  expect(bytesToHex(plaintext)).toBe(VECTOR.pt);
});

describe('an envelope', () => {
  test('opens on the device that it was sealed for', async () => {
    const text = 'مرحبا 😆 \0 "Ibuprofen"  ';
    const message = await createSealedMessage(1, text);
    expect(await openEnvelope(message.ciphertext, message, myKeys)).toMatchObject({
      senderKey: peerKeys.identity.publicKey,
      payload: { text },
    });
  });

  test('does not open on another device', async () => {
    const message = await createSealedMessage(1, 'Hola');
    expect(await openEnvelope(message.ciphertext, message, peerKeys)).toEqual({
      status: 'missingKey',
    });
  });

  test('hides the length of a short message', async () => {
    const short = await createSealedMessage(1, 'No');
    const long = await createSealedMessage(1, 'Yes, and bring your card and your medicines.');
    expect(short.ciphertext).toHaveLength(long.ciphertext.length);
  });

  test.each(['id', 'conversationId', 'senderId'])('is tampered under another %s', async field => {
    const message = await createSealedMessage(1, 'Hola');
    const result = await openEnvelope(message.ciphertext, { ...message, [field]: MY_ID }, myKeys);
    expect(result).toEqual({ status: 'tampered' });
  });

  test.each([
    ['ciphertext', (envelope: string) => envelope.replace('"ciphertext":"', '"ciphertext":"AAAA')],
    ['counter', (envelope: string) => envelope.replace('"counter":1', '"counter":2')],
    ['length', (envelope: string) => envelope.slice(0, -10)],
  ])('is tampered when its %s changes', async (_, modifyEnvelope) => {
    const message = await createSealedMessage(1, 'Hola');
    const result = await openEnvelope(modifyEnvelope(message.ciphertext), message, myKeys);
    expect(result).toEqual({ status: 'tampered' });
  });
});

describe('a receiving key', () => {
  const { createdAt } = myKeys.current;
  const rotatedAt = createdAt + ROTATION_INTERVAL_MS;
  const rotatedKeys = rotateReceivingKey(myKeys, rotatedAt);

  test('rotates after a week', () => {
    expect(rotateReceivingKey(myKeys, rotatedAt - 1)).toBe(myKeys);
    expect(rotatedKeys.current.publicKey).not.toBe(myKeys.current.publicKey);
  });

  test.each([
    [DELIVERY_WINDOW_MS - 1, 'opened'],
    [DELIVERY_WINDOW_MS, 'missingKey'],
  ])('retired %d ms ago gives %s', async (elapsedMs, status) => {
    const message = await createSealedMessage(1, 'Hola');
    const keys = eraseRetiredKeys(rotatedKeys, rotatedAt + elapsedMs);
    expect(await openEnvelope(message.ciphertext, message, keys)).toMatchObject({ status });
  });
});

describe('a key bundle', () => {
  const { createdAt } = myKeys.current;
  const bundle = createKeyBundle(MY_ID, myKeys);

  test('verifies for its user', () => {
    expect(verifyKeyBundle(MY_ID, bundle, createdAt)).toBe(true);
  });

  test('does not verify for another user', () => {
    expect(verifyKeyBundle(PEER_ID, bundle, createdAt)).toBe(false);
  });

  test('does not verify with another receiving key', () => {
    const substituted = { ...bundle, receivingKey: peerKeys.current.publicKey };
    expect(verifyKeyBundle(MY_ID, substituted, createdAt)).toBe(false);
  });

  test('does not verify once it has expired', () => {
    expect(verifyKeyBundle(MY_ID, bundle, createdAt + KEY_LIFETIME_MS)).toBe(false);
  });
});

describe('the safety number', () => {
  const me = { userId: MY_ID, identityKeys: ['a', 'b'] };
  const peer = { userId: PEER_ID, identityKeys: ['c'] };

  test('is the same on both sides', () => {
    const expected = computeSafetyNumber([me, peer]);
    expect(expected.join(' ')).toMatch(/^\d{5}( \d{5}){11}$/);
    expect(computeSafetyNumber([peer, { ...me, identityKeys: ['b', 'a'] }])).toEqual(expected);
  });

  test('changes when a device is added', () => {
    expect(computeSafetyNumber([me, { ...peer, identityKeys: ['c', 'd'] }])).not.toEqual(
      computeSafetyNumber([me, peer])
    );
  });
});
