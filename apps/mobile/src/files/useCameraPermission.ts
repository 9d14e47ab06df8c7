import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '../native/permissions';
import { useServices } from '../native/services';

/** Asks for the camera. `permission` is null until the user has answered. */
export function useCameraPermission() {
  const { permissions } = useServices();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [isForeground, setIsForeground] = useState(true);
  // Android's prompt also changes the app state, so only a return from Settings asks again.
  const isInSettings = useRef(false);

  useEffect(() => {
    permissions.request('camera').then(setPermission);
    const subscription = AppState.addEventListener('change', state => {
      setIsForeground(state !== 'background');
      if (state === 'active' && isInSettings.current) {
        isInSettings.current = false;
        permissions.request('camera').then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  function openSettings() {
    isInSettings.current = true;
    permissions.openSettings();
  }

  return { permission, isForeground, openSettings };
}
