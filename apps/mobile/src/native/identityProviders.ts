export interface AppleCredential {
  idToken: string;
  authorizationCode: string;
  /** Present on the first authorisation only. */
  name: string | null;
}

/**
 * A provider is null where this build cannot use it. Each function shows the provider's own
 * dialog, and resolves to null when the user dismisses it.
 */
export interface IdentityProviders {
  /** The ID token carries the SHA-256 of `nonce`. */
  requestAppleCredential: ((nonce: string) => Promise<AppleCredential | null>) | null;
  requestGoogleIdToken: (() => Promise<string | null>) | null;
}
