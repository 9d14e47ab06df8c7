import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import type { ZodType } from 'zod';

import type { KeyValueStorage } from '../native/keyValueStorage';

interface ScopedStorage extends KeyValueStorage {
  /** Removes every item and ignores later writes, which work still in flight may attempt. */
  destroy(): Promise<void>;
}

export function createScopedStorage(storage: KeyValueStorage, prefix: string): ScopedStorage {
  let isDestroyed = false;
  const removeItem = (key: string) => storage.removeItem(prefix + key);

  async function getAllKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
  }

  return {
    getItem: key => storage.getItem(prefix + key),
    setItem: async (key, value) => (isDestroyed ? undefined : storage.setItem(prefix + key, value)),
    removeItem,
    getAllKeys,
    async destroy() {
      isDestroyed = true;
      await Promise.all((await getAllKeys()).map(removeItem));
    },
  };
}

/** Encrypts values and binds each to its key. Keys are not encrypted: keep content out of them. */
export function createEncryptedStorage(
  storage: KeyValueStorage,
  encryptionKey: Uint8Array
): KeyValueStorage {
  const createCipher = (key: string) =>
    managedNonce(xchacha20poly1305)(encryptionKey, utf8ToBytes(key));

  return {
    async getItem(key) {
      const ciphertext = await storage.getItem(key);
      return ciphertext && bytesToUtf8(createCipher(key).decrypt(base64.decode(ciphertext)));
    },
    setItem: (key, value) =>
      storage.setItem(key, base64.encode(createCipher(key).encrypt(utf8ToBytes(value)))),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}

export interface Cache {
  /** Resolves to null for a missing key. Rejects when the value does not match `schema`. */
  get<Value>(key: string, schema: ZodType<Value>): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  getKeys(prefix?: string): Promise<string[]>;
}

export function createCache(storage: KeyValueStorage): Cache {
  return {
    async get(key, schema) {
      const json = await storage.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    set: (key, value) => storage.setItem(key, JSON.stringify(value)),
    remove: key => storage.removeItem(key),
    getKeys: async (prefix = '') =>
      (await storage.getAllKeys()).filter(key => key.startsWith(prefix)),
  };
}
