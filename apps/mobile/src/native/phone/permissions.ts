import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { Permission, PermissionStatus } from 'react-native-permissions';

import type { PermissionName, Permissions } from '../permissions';

const SYSTEM_PERMISSIONS: Record<
  Exclude<PermissionName, 'callNotification'>,
  Permission | null
> = Platform.OS === 'ios'
  ? {
      microphone: PERMISSIONS.IOS.MICROPHONE,
      camera: PERMISSIONS.IOS.CAMERA,
      photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
      headsets: null,
    }
  : {
      microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      camera: PERMISSIONS.ANDROID.CAMERA,
      // Android's photo picker needs no permission.
      photos: null,
      headsets: PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
    };

async function requestSystemPermission(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'callNotification') {
    // Only Android shows a notification during a call.
    return Platform.OS === 'android' ? (await requestNotifications()).status : RESULTS.GRANTED;
  }
  const permission = SYSTEM_PERMISSIONS[name];
  return permission ? request(permission) : RESULTS.GRANTED;
}

export const phonePermissions: Permissions = {
  async request(name) {
    const result = await requestSystemPermission(name);
    return result === RESULTS.GRANTED || result === RESULTS.LIMITED ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
