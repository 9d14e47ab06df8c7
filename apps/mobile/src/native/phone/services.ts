import 'react-native-get-random-values';

import { privacyPolicyUrl, termsOfUseUrl } from '../../../release/config.json';
import type { AppServices } from '../services';
import { phoneBilling } from './billing';
import NativeScreenPrivacy from '../specs/NativeScreenPrivacy';
import NativeUptime from '../specs/NativeUptime';
import { phoneBiometrics } from './biometrics';
import { phoneCallAudio } from './callAudio';
import { phoneClipboard } from './clipboard';
import { phoneDictation } from './dictation';
import { phoneDeviceFiles } from './deviceFiles';
import { phoneHaptics } from './haptics';
import { phoneIdentityProviders } from './identityProviders';
import { phoneKeepAwake } from './keepAwake';
import { phoneKeyValueStorage } from './keyValueStorage';
import { phoneLinks } from './links';
import { phoneLocale } from './locale';
import { phoneMicrophone } from './microphone';
import { phoneNetwork } from './network';
import { phonePermissions } from './permissions';
import { PhonePhotoCamera } from './PhonePhotoCamera';
import { phoneSecureStorage } from './secureStorage';
import { deleteSharedFiles, phoneSharing } from './sharing';
import { phoneSpeechOutput } from './speechOutput';
import { phoneWebRtc } from './webRtc';

export function createPhoneServices(apiUrl: string): AppServices {
  deleteSharedFiles();
  return {
    PhotoCamera: PhonePhotoCamera,
    apiUrl,
    billing: phoneBilling,
    tatoebaUrl: 'https://tatoeba.org',
    biometrics: phoneBiometrics,
    callAudio: phoneCallAudio,
    clipboard: phoneClipboard,
    dictation: phoneDictation,
    deviceFiles: phoneDeviceFiles,
    haptics: phoneHaptics,
    identityProviders: phoneIdentityProviders,
    keepAwake: phoneKeepAwake,
    keyValueStorage: phoneKeyValueStorage,
    legalUrls: { termsOfUse: termsOfUseUrl, privacyPolicy: privacyPolicyUrl },
    links: phoneLinks,
    locale: phoneLocale,
    microphone: phoneMicrophone,
    network: phoneNetwork,
    permissions: phonePermissions,
    screenPrivacy: NativeScreenPrivacy,
    secureStorage: phoneSecureStorage,
    sharing: phoneSharing,
    speechOutput: phoneSpeechOutput,
    uptime: NativeUptime,
    webRtc: phoneWebRtc,
  };
}
