import type { IdentityProviders } from '../../src/native/identityProviders';

/** The preview has neither dialog, so each behaves as if the user dismissed it. */
export const previewIdentityProviders: IdentityProviders = {
  requestAppleCredential: async () => null,
  requestAppleWebCredential: null,
  requestGoogleIdToken: async () => null,
};
