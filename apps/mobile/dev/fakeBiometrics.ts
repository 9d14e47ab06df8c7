import type { Biometrics } from '../src/native/biometrics';
import type { KeyValueStorage } from '../src/native/keyValueStorage';

/** Face ID whose check always succeeds. */
export function createFakeBiometrics(storage: KeyValueStorage): Biometrics {
  return {
    getType: async () => 'faceId',
    async saveSecret(userId, secret) {
      await storage.setItem(userId, secret);
      return true;
    },
    async readSecret(userId) {
      const secret = await storage.getItem(userId);
      if (secret === null) {
        throw new Error(`No biometric secret for user ${userId}`);
      }
      return secret;
    },
    removeSecret: userId => storage.removeItem(userId),
  };
}
