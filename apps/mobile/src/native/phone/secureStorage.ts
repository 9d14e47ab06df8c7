import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../secureStorage';

export const phoneSecureStorage: SecureStorage = {
  async getItem(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // A call continues with the screen locked and must be able to store refreshed tokens.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed for key ${key}`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
  // Otherwise iOS asks for Face ID to list a biometric secret, and rejects if that is cancelled.
  getAllKeys: () => getAllGenericPasswordServices({ skipUIAuth: true }),
};
