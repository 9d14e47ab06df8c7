import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Permission } from 'react-native-permissions';

import type { PermissionName, Permissions } from '../permissions';

const SYSTEM_PERMISSIONS: Record<PermissionName, Permission | null> =
  Platform.OS === 'ios'
    ? {
        microphone: PERMISSIONS.IOS.MICROPHONE,
        camera: PERMISSIONS.IOS.CAMERA,
        photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
      }
    : {
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
        camera: PERMISSIONS.ANDROID.CAMERA,
        // Android's photo picker needs no permission.
        photos: null,
      };

export const phonePermissions: Permissions = {
  async request(name) {
    const permission = SYSTEM_PERMISSIONS[name];
    const result = permission ? await request(permission) : RESULTS.GRANTED;
    return result === RESULTS.GRANTED || result === RESULTS.LIMITED ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
