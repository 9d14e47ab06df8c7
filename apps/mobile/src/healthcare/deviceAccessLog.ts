import { v4 as generateUuid } from 'uuid';

import type { SecureStorage } from '../native/secureStorage';
import { reportDeviceAccesses } from '../protocol/sdk.gen';
import type { DeviceAccess, DeviceOperation } from '../protocol/types.gen';
import { zDeviceAccess } from '../protocol/zod.gen';
import type { Account } from '../state/account';
import type { Cache } from '../state/storage';

const KEY_PREFIX = 'deviceAccess:';
/** In the keychain, outside the storage that a sign-out erases. An access holds no content. */
const UNSENT_KEY_PREFIX = 'unsentDeviceAccesses:';
const BATCH_SIZE = 200;

export function saveDeviceAccess(
  cache: Cache,
  operation: DeviceOperation,
  targetId?: string
): Promise<void> {
  const id = generateUuid();
  return cache.set(KEY_PREFIX + id, { id, operation, targetId, at: new Date().toISOString() });
}

async function loadDeviceAccesses(cache: Cache): Promise<DeviceAccess[]> {
  const keys = await cache.getKeys(KEY_PREFIX);
  const accesses = await Promise.all(keys.map(key => cache.get(key, zDeviceAccess)));
  return accesses.filter(access => access !== null);
}

/** Removes an access only after the server has stored it. The server ignores a repeated one. */
export async function sendDeviceAccesses(
  cache: Cache,
  options?: { timeout: number }
): Promise<void> {
  const accesses = await loadDeviceAccesses(cache);
  for (let start = 0; start < accesses.length; start += BATCH_SIZE) {
    const items = accesses.slice(start, start + BATCH_SIZE);
    await reportDeviceAccesses({ body: { items }, ...options });
    await Promise.all(items.map(({ id }) => cache.remove(KEY_PREFIX + id)));
  }
}

/** Keeps the queued accesses through a sign-out, for the account's next sign-in on this phone. */
export async function preserveDeviceAccesses(
  { cache, userId }: Account,
  secureStorage: SecureStorage
): Promise<void> {
  const accesses = await loadDeviceAccesses(cache);
  if (accesses.length > 0) {
    await secureStorage.setItem(UNSENT_KEY_PREFIX + userId, JSON.stringify(accesses));
  }
}

export async function restoreDeviceAccesses(
  { cache, userId }: Account,
  secureStorage: SecureStorage
): Promise<void> {
  const json = await secureStorage.getItem(UNSENT_KEY_PREFIX + userId);
  if (json) {
    const accesses = zDeviceAccess.array().parse(JSON.parse(json));
    await Promise.all(accesses.map(access => cache.set(KEY_PREFIX + access.id, access)));
    await secureStorage.removeItem(UNSENT_KEY_PREFIX + userId);
  }
}
