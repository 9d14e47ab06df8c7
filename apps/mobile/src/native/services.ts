import { createContext, use } from 'react';
import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { CallAudio } from './callAudio';
import type { Clipboard } from './clipboard';
import type { Dictation } from './dictation';
import type { DeviceFiles } from './deviceFiles';
import type { Haptics } from './haptics';
import type { IdentityProviders } from './identityProviders';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { PhotoCamera } from './photoCamera';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { SpeechOutput } from './speechOutput';
import type { Uptime } from './uptime';
import type { WebRtc } from './webRtc';

export interface SignInAccessoryProps {
  /** The address that a code has been sent to, or null on the email step. */
  email: string | null;
  /** Fills the field of the current step. */
  onFill: (value: string) => void;
}

/** Everything that the app needs from outside JavaScript. Each entry point builds its own. */
export interface AppServices {
  /** Extra content for both sign-in steps. */
  SignInAccessory?: ComponentType<SignInAccessoryProps>;
  PhotoCamera: PhotoCamera;
  apiUrl: string;
  billing: Billing;
  tatoebaUrl: string;
  biometrics: Biometrics;
  callAudio: CallAudio;
  clipboard: Clipboard;
  /** Null on iOS. */
  dictation: Dictation | null;
  deviceFiles: DeviceFiles;
  haptics: Haptics;
  identityProviders: IdentityProviders;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  /** An address is empty if it is not configured. */
  legalUrls: { termsOfUse: string; privacyPolicy: string };
  links: Links;
  locale: Locale;
  microphone: Microphone;
  network: Network;
  permissions: Permissions;
  screenPrivacy: ScreenPrivacy;
  secureStorage: SecureStorage;
  sharing: Sharing;
  speechOutput: SpeechOutput;
  uptime: Uptime;
  webRtc: WebRtc;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
