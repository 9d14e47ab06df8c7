import type { Dictation } from '../../src/native/dictation';

const STORAGE_KEY = 'dictationServiceEnabled';

/** A browser dialog stands in for Android's accessibility settings. There is no bubble. */
export const previewDictation: Dictation = {
  isServiceEnabled: async () => localStorage.getItem(STORAGE_KEY) === 'true',
  async openAccessibilitySettings() {
    const isEnabled = window.confirm(
      'On Android, this opens the accessibility settings. Switch the Tolka dictation bubble on?'
    );
    localStorage.setItem(STORAGE_KEY, String(isEnabled));
  },
  saveCredential: async () => {},
  disableService: async () => localStorage.removeItem(STORAGE_KEY),
};
