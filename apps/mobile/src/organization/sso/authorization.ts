import { getErrorCode } from '../../api/errors';
import type { Links } from '../../native/links';
import { startSso } from '../../protocol/sdk.gen';
import type { SsoAuthorization } from '../../protocol/types.gen';
import { computeCodeChallenge, createCodeVerifier } from './pkce';

export type SsoOffer = Pick<SsoAuthorization, 'organizationName' | 'isRequired' | 'isHealthcare'>;

export async function requestAuthorization(links: Links, email: string) {
  const codeVerifier = createCodeVerifier();
  const { data } = await startSso({
    body: {
      email,
      codeChallenge: computeCodeChallenge(codeVerifier),
      redirectUri: links.ssoRedirectUri,
    },
  });
  return { ...data, codeVerifier };
}

/** Resolves to null if the domain of `email` has no single sign-on. */
export async function detectSso(links: Links, email: string): Promise<SsoOffer | null> {
  try {
    const { organizationName, isRequired, isHealthcare } = await requestAuthorization(links, email);
    return { organizationName, isRequired, isHealthcare };
  } catch (error) {
    if (getErrorCode(error) === 'sso_not_available') {
      return null;
    }
    throw error;
  }
}
