import { useMutation, useQuery } from '@tanstack/react-query';

import { useErrorToast } from '../components/useErrorToast';
import { useServices } from '../native/services';
import { getSignInProvidersOptions } from '../protocol/@tanstack/react-query.gen';
import { createNonce, signInWithApple, signInWithGoogle } from '../protocol/sdk.gen';
import type { SignInProviders, TokenPair } from '../protocol/types.gen';
import { useRuntime } from '../state/runtime';
import { getSignInDetails } from './signInDetails';

export type ProviderName = keyof SignInProviders;

/** `providers` lists those that both this build and the server are configured for. */
export function useProviderSignIn() {
  const { identityProviders, locale } = useServices();
  const { requestAppleCredential, requestGoogleIdToken } = identityProviders;
  const { auth } = useRuntime();
  const showErrorToast = useErrorToast();
  const isInBuild = {
    apple: requestAppleCredential !== null,
    google: requestGoogleIdToken !== null,
  };
  const isOnServer = useQuery({
    ...getSignInProvidersOptions(),
    enabled: isInBuild.apple || isInBuild.google,
  }).data;

  async function requestTokens(provider: ProviderName): Promise<TokenPair | null> {
    const details = getSignInDetails(locale);
    if (provider === 'google') {
      const idToken = await requestGoogleIdToken?.();
      return idToken ? (await signInWithGoogle({ body: { idToken, ...details } })).data : null;
    }
    const { nonce } = (await createNonce()).data;
    const credential = await requestAppleCredential?.(nonce);
    return credential
      ? (await signInWithApple({ body: { ...credential, nonce, ...details } })).data
      : null;
  }

  const signIn = useMutation({
    mutationFn: requestTokens,
    onSuccess: tokens => tokens && auth.signIn(tokens),
    onError: showErrorToast,
  });
  const providers = (['apple', 'google'] as const).filter(
    provider => isInBuild[provider] && isOnServer?.[provider]
  );
  return { providers, signIn };
}
