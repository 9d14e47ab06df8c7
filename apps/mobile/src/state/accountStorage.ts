import { randomBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

import type { KeyValueStorage } from '../native/keyValueStorage';
import type { SecureStorage } from '../native/secureStorage';
import type { AppServices } from '../native/services';
import { createEncryptedStorage, createScopedStorage } from './storage';

const CACHE_KEY_NAME = 'cacheKey';
const CACHE_KEY_BYTES = 32;

export interface AccountStorage {
  encrypted: KeyValueStorage;
  secrets: SecureStorage;
  wipe(): Promise<void>;
}

export async function openAccountStorage(
  services: Pick<AppServices, 'keyValueStorage' | 'secureStorage'>,
  userId: string
): Promise<AccountStorage> {
  const prefix = `account:${userId}:`;
  const items = createScopedStorage(services.keyValueStorage, prefix);
  const secrets = createScopedStorage(services.secureStorage, prefix);

  let cacheKey = await secrets.getItem(CACHE_KEY_NAME);
  if (!cacheKey) {
    // A backup restored to another phone brings the items without their key.
    await Promise.all((await items.getAllKeys()).map(items.removeItem));
    cacheKey = base64.encode(randomBytes(CACHE_KEY_BYTES));
    await secrets.setItem(CACHE_KEY_NAME, cacheKey);
  }

  return {
    encrypted: createEncryptedStorage(items, base64.decode(cacheKey)),
    secrets,
    async wipe() {
      await Promise.all([secrets.destroy(), items.destroy()]);
    },
  };
}
