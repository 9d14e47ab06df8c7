import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { googleIosClientId, googleWebClientId } from '../../../release/config.json';
import type { AppleCredential, IdentityProviders } from '../identityProviders';

async function requestAppleCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonce,
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { idToken: identityToken, authorizationCode, name: name || null };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleIdToken(): Promise<string | null> {
  GoogleSignin.configure({
    webClientId: googleWebClientId || undefined,
    iosClientId: googleIosClientId || undefined,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const { data } = await GoogleSignin.signIn();
  // The server accepts each token once, so the next sign-in must not reuse Google's session.
  await GoogleSignin.signOut();
  return data?.idToken ?? null;
}

const googleClientId = Platform.OS === 'ios' ? googleIosClientId : googleWebClientId;

export const phoneIdentityProviders: IdentityProviders = {
  requestAppleCredential: appleAuth.isSupported ? requestAppleCredential : null,
  requestGoogleIdToken: googleClientId ? requestGoogleIdToken : null,
};
