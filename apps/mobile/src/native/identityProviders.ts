export interface AppleCredential {
  idToken: string;
  authorizationCode: string;
  /** Present on the first authorization only. */
  name: string | null;
}

export interface AppleWebClient {
  clientId: string;
  redirectUri: string;
}

/**
 * A function is null where this build cannot use it. Each shows the provider's own dialog, and
 * resolves to null when the user dismisses it.
 */
export interface IdentityProviders {
  /** Uses the iOS dialog. The ID token carries the SHA-256 of `nonce`. */
  requestAppleCredential: ((nonce: string) => Promise<AppleCredential | null>) | null;
  /** Uses Apple's web page. The ID token carries the SHA-256 of `nonce`. */
  requestAppleWebCredential:
    ((nonce: string, client: AppleWebClient) => Promise<AppleCredential | null>) | null;
  /** The ID token carries `nonce` unchanged. */
  requestGoogleIdToken: ((nonce: string) => Promise<string | null>) | null;
}
