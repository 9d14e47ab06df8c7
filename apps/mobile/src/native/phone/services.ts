import 'react-native-get-random-values';

import type { AppServices } from '../services';
import { phoneClipboard } from './clipboard';
import { phoneHaptics } from './haptics';
import { phoneKeyValueStorage } from './keyValueStorage';
import { phoneLinks } from './links';
import { phoneLocale } from './locale';
import { phoneNetwork } from './network';
import { phonePermissions } from './permissions';
import { phoneSecureStorage } from './secureStorage';
import { deleteSharedFiles, phoneSharing } from './sharing';

export function createPhoneServices(apiUrl: string): AppServices {
  deleteSharedFiles();
  return {
    apiUrl,
    clipboard: phoneClipboard,
    haptics: phoneHaptics,
    keyValueStorage: phoneKeyValueStorage,
    links: phoneLinks,
    locale: phoneLocale,
    network: phoneNetwork,
    permissions: phonePermissions,
    secureStorage: phoneSecureStorage,
    sharing: phoneSharing,
  };
}
