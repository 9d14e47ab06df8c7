import { FakeBilling } from '../../dev/FakeBilling';
import { createFakeBiometrics } from '../../dev/fakeBiometrics';
import type { AppServices } from '../../src/native/services';
import { createFakeMicrophone, createFakeSpeechOutput } from './audio';
import { createFakeCallAudio, createFakeWebRtc } from './webRtc';
import { createFakeDeviceFiles, FakePhotoCamera } from './files';
import { createMemoryStorage } from './memoryStorage';

export { createMemoryStorage };

export function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

function createFakeClipboard() {
  let content = '';
  return {
    getText: async () => content,
    setText: async (text: string) => {
      content = text;
    },
  };
}

export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    PhotoCamera: FakePhotoCamera,
    apiUrl: 'http://127.0.0.1',
    tatoebaUrl: 'http://127.0.0.1:0',
    billing: new FakeBilling(),
    biometrics: createFakeBiometrics(createMemoryStorage()),
    callAudio: createFakeCallAudio(),
    clipboard: createFakeClipboard(),
    dictation: null,
    deviceFiles: createFakeDeviceFiles(),
    haptics: { trigger: jest.fn() },
    identityProviders: {
      requestAppleCredential: null,
      requestAppleWebCredential: null,
      requestGoogleIdToken: null,
    },
    keepAwake: { setEnabled: jest.fn() },
    keyValueStorage: createMemoryStorage(),
    legalUrls: {
      termsOfUse: 'https://tolka.test/terms',
      privacyPolicy: 'https://tolka.test/privacy',
    },
    links: {
      ssoRedirectUri: 'com.tolka.app:/sso',
      openUrl: jest.fn(async () => {}),
      getInitialUrl: async () => null,
      subscribe: () => () => {},
    },
    locale: { getLanguageTags: () => ['en-US'] },
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(),
    permissions: { request: async () => 'granted', openSettings: jest.fn(async () => {}) },
    screenPrivacy: { setEnabled: jest.fn() },
    secureStorage: createMemoryStorage(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    speechOutput: createFakeSpeechOutput(),
    uptime: { getMilliseconds: () => Date.now() },
    webRtc: createFakeWebRtc(),
    ...overrides,
  };
}
