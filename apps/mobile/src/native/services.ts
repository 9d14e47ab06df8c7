import { createContext, use } from 'react';

import type { Clipboard } from './clipboard';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { SpeechOutput } from './speechOutput';

/** Everything that the app needs from outside JavaScript. Each entry point builds its own. */
export interface AppServices {
  apiUrl: string;
  tatoebaUrl: string;
  clipboard: Clipboard;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  links: Links;
  locale: Locale;
  microphone: Microphone;
  network: Network;
  permissions: Permissions;
  secureStorage: SecureStorage;
  sharing: Sharing;
  speechOutput: SpeechOutput;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
