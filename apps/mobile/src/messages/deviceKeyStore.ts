import type { SecureStorage } from '../native/secureStorage';
import { deviceKeysSchema, generateDeviceKeys, type DeviceKeys } from './encryption/deviceKeys';

const KEYCHAIN_KEY = 'messages.deviceKeys';

/** Keeps this device's private keys in the keychain, and generates them on first use. */
export class DeviceKeyStore {
  private keys: DeviceKeys | null = null;

  constructor(private readonly secrets: Pick<SecureStorage, 'getItem' | 'setItem'>) {}

  async load(now: number): Promise<void> {
    const stored = await this.secrets.getItem(KEYCHAIN_KEY);
    if (stored === null) {
      await this.setKeys(generateDeviceKeys(now));
    } else {
      this.keys = deviceKeysSchema.parse(JSON.parse(stored));
    }
  }

  getKeys(): DeviceKeys {
    if (!this.keys) {
      throw new Error('getKeys requires a completed load');
    }
    return this.keys;
  }

  /** Writes before use, so that no key is published that a restart would lose. */
  async setKeys(keys: DeviceKeys): Promise<void> {
    if (keys !== this.keys) {
      await this.secrets.setItem(KEYCHAIN_KEY, JSON.stringify(keys));
      this.keys = keys;
    }
  }
}
