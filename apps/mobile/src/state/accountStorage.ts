import { randomBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

import type { KeyValueStorage } from '../native/keyValueStorage';
import type { SecureStorage } from '../native/secureStorage';
import type { AppServices } from '../native/services';
import { createEncryptedStorage, createScopedStorage } from './storage';

const ACCOUNT_KEY_PREFIX = 'account:';
const CACHE_KEY_NAME = 'cacheKey';
const CACHE_KEY_BYTES = 32;
/** A secret that outlasts its sign-in. It lets the phone ask whether the account was deleted. */
export const STATUS_TOKEN_NAME = 'deletionStatusToken';

interface AccountStorage {
  encrypted: KeyValueStorage;
  secrets: SecureStorage;
  wipe(): Promise<void>;
}

type StorageServices = Pick<AppServices, 'keyValueStorage' | 'secureStorage'>;

function createAccountScope(services: StorageServices, userId: string) {
  const prefix = `${ACCOUNT_KEY_PREFIX}${userId}:`;
  const items = createScopedStorage(services.keyValueStorage, prefix);
  const secrets = createScopedStorage(services.secureStorage, prefix);

  async function wipe(): Promise<void> {
    await Promise.all([secrets.destroy(), items.destroy()]);
  }

  return { items, secrets, wipe };
}

export async function openAccountStorage(
  services: StorageServices,
  userId: string
): Promise<AccountStorage> {
  const { items, secrets, wipe } = createAccountScope(services, userId);

  let cacheKey = await secrets.getItem(CACHE_KEY_NAME);
  if (!cacheKey) {
    // A backup restored to another phone brings the items without their key.
    await Promise.all((await items.getAllKeys()).map(items.removeItem));
    cacheKey = base64.encode(randomBytes(CACHE_KEY_BYTES));
    await secrets.setItem(CACHE_KEY_NAME, cacheKey);
  }

  return { encrypted: createEncryptedStorage(items, base64.decode(cacheKey)), secrets, wipe };
}

/** For an account that is not open. An open account must use its own `wipe`. */
export function wipeAccountStorage(services: StorageServices, userId: string): Promise<void> {
  return createAccountScope(services, userId).wipe();
}

export function loadStatusToken(services: StorageServices, userId: string): Promise<string | null> {
  return createAccountScope(services, userId).secrets.getItem(STATUS_TOKEN_NAME);
}

/** Returns the ID of each account that has secrets on this phone. */
export async function listStoredUserIds({ secureStorage }: StorageServices): Promise<string[]> {
  const keys = await createScopedStorage(secureStorage, ACCOUNT_KEY_PREFIX).getAllKeys();
  return [...new Set(keys.map(key => key.slice(0, key.indexOf(':'))))];
}
