import type { AppServices } from '../../src/native/services';
import {
  previewClipboard,
  previewHaptics,
  previewLinks,
  previewLocale,
  previewNetwork,
  previewPermissions,
  previewSharing,
} from './device';
import { createPreviewStorage } from './storage';

export function createPreviewServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    clipboard: previewClipboard,
    haptics: previewHaptics,
    keyValueStorage: createPreviewStorage('storage:'),
    links: previewLinks,
    locale: previewLocale,
    network: previewNetwork,
    permissions: previewPermissions,
    secureStorage: createPreviewStorage('keychain:'),
    sharing: previewSharing,
  };
}
