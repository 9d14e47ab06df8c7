import { v4 as generateUuid } from 'uuid';

import { reportDeviceAccesses } from '../protocol/sdk.gen';
import type { DeviceOperation } from '../protocol/types.gen';
import { zDeviceAccess } from '../protocol/zod.gen';
import type { Cache } from '../state/storage';

const KEY_PREFIX = 'deviceAccess:';
const BATCH_SIZE = 200;

export function saveDeviceAccess(
  cache: Cache,
  operation: DeviceOperation,
  targetId?: string
): Promise<void> {
  const id = generateUuid();
  return cache.set(KEY_PREFIX + id, { id, operation, targetId, at: new Date().toISOString() });
}

/** Removes an access only after the server has stored it. The server ignores a repeated one. */
export async function sendDeviceAccesses(cache: Cache): Promise<void> {
  const keys = await cache.getKeys(KEY_PREFIX);
  for (let start = 0; start < keys.length; start += BATCH_SIZE) {
    const batchKeys = keys.slice(start, start + BATCH_SIZE);
    const accesses = await Promise.all(batchKeys.map(key => cache.get(key, zDeviceAccess)));
    const items = accesses.filter(access => access !== null);
    if (items.length > 0) {
      await reportDeviceAccesses({ body: { items } });
    }
    await Promise.all(batchKeys.map(key => cache.remove(key)));
  }
}
