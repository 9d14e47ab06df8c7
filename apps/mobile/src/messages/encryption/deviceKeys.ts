import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { Duration } from 'luxon';
import { z } from 'zod';

import type { DeviceKeyBundle } from '../../protocol/types.gen';
import { encodeBase64, signFields, verifyFields } from './primitives';

export const ROTATION_INTERVAL_MS = Duration.fromObject({ days: 7 }).toMillis();
export const DELIVERY_WINDOW_MS = Duration.fromObject({ days: 7 }).toMillis();
export const KEY_LIFETIME_MS = Duration.fromObject({ days: 60 }).toMillis();

const keyPairSchema = z.object({ publicKey: z.string(), secretKey: z.string() });
const receivingKeySchema = keyPairSchema.extend({ createdAt: z.number() });

/** A device's private keys. The Ed25519 public key doubles as the device's ID. */
export const deviceKeysSchema = z.object({
  identity: keyPairSchema,
  current: receivingKeySchema,
  retired: z.array(keyPairSchema.extend({ retiredAt: z.number() })),
});

export type DeviceKeys = z.infer<typeof deviceKeysSchema>;

function generateKeyPair(curve: typeof ed25519 | typeof x25519): DeviceKeys['identity'] {
  const { publicKey, secretKey } = curve.keygen();
  return { publicKey: encodeBase64(publicKey), secretKey: encodeBase64(secretKey) };
}

export function generateDeviceKeys(now: number): DeviceKeys {
  return {
    identity: generateKeyPair(ed25519),
    current: { ...generateKeyPair(x25519), createdAt: now },
    retired: [],
  };
}

/** Replaces the receiving key once it is `ROTATION_INTERVAL_MS` old; else returns `keys`. */
export function rotateReceivingKey(keys: DeviceKeys, now: number): DeviceKeys {
  const { createdAt, ...keyPair } = keys.current;
  if (now - createdAt < ROTATION_INTERVAL_MS) {
    return keys;
  }
  return {
    ...keys,
    current: { ...generateKeyPair(x25519), createdAt: now },
    retired: [...keys.retired, { ...keyPair, retiredAt: now }],
  };
}

/** Call only after a complete catch-up: messages sealed to an erased key cannot be opened. */
export function eraseRetiredKeys(keys: DeviceKeys, now: number): DeviceKeys {
  const retired = keys.retired.filter(key => now - key.retiredAt < DELIVERY_WINDOW_MS);
  return retired.length === keys.retired.length ? keys : { ...keys, retired };
}

export function findReceivingSecret(keys: DeviceKeys, receivingKey: string): string | undefined {
  return [keys.current, ...keys.retired].find(key => key.publicKey === receivingKey)?.secretKey;
}

function listBundleFields(userId: string, bundle: Omit<DeviceKeyBundle, 'signature'>): string[] {
  const expirySeconds = Math.floor(Date.parse(bundle.expiresAt) / 1000);
  return [
    'tolka/device-key/1',
    userId,
    bundle.identityKey,
    bundle.receivingKey,
    String(expirySeconds),
  ];
}

export function createKeyBundle(userId: string, keys: DeviceKeys): DeviceKeyBundle {
  const bundle = {
    identityKey: keys.identity.publicKey,
    receivingKey: keys.current.publicKey,
    expiresAt: new Date(keys.current.createdAt + KEY_LIFETIME_MS).toISOString(),
  };
  return {
    ...bundle,
    signature: signFields(listBundleFields(userId, bundle), keys.identity.secretKey),
  };
}

export function verifyKeyBundle(userId: string, bundle: DeviceKeyBundle, now: number): boolean {
  return (
    Date.parse(bundle.expiresAt) > now &&
    verifyFields(listBundleFields(userId, bundle), bundle.signature, bundle.identityKey)
  );
}
