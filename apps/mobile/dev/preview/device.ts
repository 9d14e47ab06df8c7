import type { Clipboard } from '../../src/native/clipboard';
import type { Haptics } from '../../src/native/haptics';
import type { Links } from '../../src/native/links';
import type { Locale } from '../../src/native/locale';
import type { Network } from '../../src/native/network';
import type { Permissions } from '../../src/native/permissions';
import type { Sharing } from '../../src/native/sharing';
import { SSO_REDIRECT_URI, subscribeToSsoRedirects } from './ssoRedirect';

export const previewClipboard: Clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: text => navigator.clipboard.writeText(text),
};

export const previewHaptics: Haptics = { trigger: () => {} };

export const previewLinks: Links = {
  ssoRedirectUri: SSO_REDIRECT_URI,
  openUrl: async url => {
    window.open(url, '_blank', 'noopener');
  },
  getInitialUrl: async () => null,
  subscribe: subscribeToSsoRedirects,
};

export const previewLocale: Locale = { getLanguageTags: () => [...navigator.languages] };

export const previewNetwork: Network = {
  subscribe(listener) {
    const notify = () => listener(navigator.onLine);
    notify();
    window.addEventListener('online', notify);
    window.addEventListener('offline', notify);
    return () => {
      window.removeEventListener('online', notify);
      window.removeEventListener('offline', notify);
    };
  },
};

export const previewPermissions: Permissions = {
  async request(name) {
    // A browser's file picker needs no permission, so a `localStorage` item simulates the refusal.
    if (name === 'photos' && localStorage.getItem('denyPhotos')) {
      return 'denied';
    }
    if (name !== 'microphone' && name !== 'camera') {
      return 'granted';
    }
    try {
      const constraints = name === 'camera' ? { video: true } : { audio: true };
      const stream = await navigator.mediaDevices.getUserMedia(constraints);
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  openSettings: async () => window.alert('On a phone, this opens the system settings for Tolka.'),
};

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet. */
export const previewSharing: Sharing = {
  shareText: async text => downloadBlob(new Blob([text], { type: 'text/plain' }), 'Tolka.txt'),
  shareFile: async ({ name, mimeType, bytes }) =>
    downloadBlob(new Blob([bytes.slice()], { type: mimeType }), name),
};
