import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, isCancelledResponse } from 'react-native-nitro-google-signin';

import { googleIosClientId, googleWebClientId } from '../../../release/config.json';
import type { AppleCredential, AppleWebClient, IdentityProviders } from '../identityProviders';

function createAppleCredential(
  idToken: string | null | undefined,
  authorizationCode: string | null,
  nameParts: (string | null | undefined)[]
): AppleCredential {
  if (!idToken || !authorizationCode) {
    throw new Error('Apple returned no ID token or no authorization code');
  }
  return { idToken, authorizationCode, name: nameParts.filter(Boolean).join(' ') || null };
}

async function requestAppleCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonce,
    });
    const nameParts = [fullName?.givenName, fullName?.familyName];
    return createAppleCredential(identityToken, authorizationCode, nameParts);
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestAppleWebCredential(
  nonce: string,
  client: AppleWebClient
): Promise<AppleCredential | null> {
  appleAuthAndroid.configure({ ...client, nonce, scope: appleAuthAndroid.Scope.ALL });
  try {
    const { id_token: idToken, code, user } = await appleAuthAndroid.signIn();
    return createAppleCredential(idToken, code, [user?.name?.firstName, user?.name?.lastName]);
  } catch (error) {
    // The Android module reports a cancellation in `message`, not in `code`.
    if ((error as Error).message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleIdToken(nonce: string): Promise<string | null> {
  GoogleOneTapSignIn.configure({
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId,
    nonce,
  });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isCancelledResponse(response)) {
    return null;
  }
  if (!response.data) {
    throw new Error(`Google returned no ID token: ${response.type}`);
  }
  // Erases the library's stored copy of the profile and tokens, which the app never reads.
  await GoogleOneTapSignIn.signOut();
  return response.data.idToken;
}

const googleClientId = Platform.OS === 'ios' ? googleIosClientId : googleWebClientId;

export const phoneIdentityProviders: IdentityProviders = {
  requestAppleCredential: appleAuth.isSupported ? requestAppleCredential : null,
  requestAppleWebCredential: appleAuthAndroid.isSupported ? requestAppleWebCredential : null,
  requestGoogleIdToken: googleClientId ? requestGoogleIdToken : null,
};
