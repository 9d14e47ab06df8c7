import { base64 } from '@scure/base';

import type { AppServices } from '../../src/native/services';
import { DevSignInPanel } from '../DevSignInPanel';
import { FakeBilling } from '../FakeBilling';
import type { FakeOutcome } from '../FakeBilling';
import { createFakeBiometrics } from '../fakeBiometrics';
import {
  previewClipboard,
  previewHaptics,
  previewLinks,
  previewLocale,
  previewNetwork,
  previewPermissions,
  previewSharing,
} from './device';
import { previewDictation } from './dictation';
import { previewDeviceFiles } from './deviceFiles';
import { previewIdentityProviders } from './identityProviders';
import { previewKeepAwake } from './keepAwake';
import { previewMicrophone } from './microphone';
import { PreviewPhotoCamera } from './PreviewPhotoCamera';
import { createRecordedMicrophone, openRecordedTrack } from './recordedAudio';
import { previewSpeechOutput } from './speechOutput';
import { createPreviewStorage } from './storage';
import { previewCallAudio, previewWebRtc } from './webRtc';

function createAudioInputs(): Pick<AppServices, 'microphone' | 'webRtc'> {
  const recordedAudio = localStorage.getItem('microphoneAudio');
  if (!recordedAudio) return { microphone: previewMicrophone, webRtc: previewWebRtc };
  const pcm = base64.decode(recordedAudio);
  return {
    microphone: createRecordedMicrophone(pcm),
    webRtc: { ...previewWebRtc, openMicrophone: () => openRecordedTrack(pcm) },
  };
}

export function createPreviewServices(apiUrl: string): AppServices {
  return {
    SignInAccessory: localStorage.getItem('hideDevPanel') ? undefined : DevSignInPanel,
    PhotoCamera: PreviewPhotoCamera,
    apiUrl,
    billing: new FakeBilling((localStorage.getItem('billingOutcome') ?? 'success') as FakeOutcome),
    tatoebaUrl: `${window.location.origin}/tatoeba`,
    biometrics: createFakeBiometrics(createPreviewStorage('biometrics:')),
    callAudio: previewCallAudio,
    clipboard: previewClipboard,
    dictation: previewDictation,
    deviceFiles: previewDeviceFiles,
    haptics: previewHaptics,
    identityProviders: previewIdentityProviders,
    keepAwake: previewKeepAwake,
    keyValueStorage: createPreviewStorage('storage:'),
    legalUrls: {
      termsOfUse: 'https://tolka.test/terms',
      privacyPolicy: 'https://tolka.test/privacy',
    },
    links: previewLinks,
    locale: previewLocale,
    network: previewNetwork,
    permissions: previewPermissions,
    screenPrivacy: { setEnabled: () => undefined },
    secureStorage: createPreviewStorage('keychain:'),
    sharing: previewSharing,
    speechOutput: previewSpeechOutput,
    // A browser has no clock that outlives the page, other than the wall clock.
    uptime: { getMilliseconds: () => Date.now() },
    ...createAudioInputs(),
  };
}
