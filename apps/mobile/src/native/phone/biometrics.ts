import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Biometrics } from '../biometrics';

// A finger or face that is enrolled later must not release the secret.
const accessControl = ACCESS_CONTROL.BIOMETRY_CURRENT_SET;

function getService(userId: string): string {
  return `biometric:${userId}`;
}

function ignoreCancellation(error: { code?: string }): null {
  if (error.code !== ERROR_CODE.AUTH_CANCELED) {
    throw error;
  }
  return null;
}

export const phoneBiometrics: Biometrics = {
  async getType() {
    switch (await getSupportedBiometryType()) {
      case null:
        return null;
      case BIOMETRY_TYPE.FACE_ID:
        return 'faceId';
      case BIOMETRY_TYPE.TOUCH_ID:
        return 'touchId';
      default:
        return 'other';
    }
  },
  async saveSecret(userId, secret, authenticationPrompt) {
    const result = await setGenericPassword(userId, secret, {
      service: getService(userId),
      accessControl,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
      authenticationPrompt,
    }).catch(ignoreCancellation);
    return Boolean(result);
  },
  async readSecret(userId, authenticationPrompt) {
    const entry = await getGenericPassword({
      service: getService(userId),
      accessControl,
      authenticationPrompt,
    }).catch(ignoreCancellation);
    if (entry === false) {
      throw new Error(`The keychain has no biometric secret for user ${userId}`);
    }
    return entry && entry.password;
  },
  async removeSecret(userId) {
    await resetGenericPassword({ service: getService(userId) });
  },
};
