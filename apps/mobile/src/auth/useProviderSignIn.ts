import { useMutation, useQuery } from '@tanstack/react-query';

import { useErrorToast } from '../components/useErrorToast';
import type { IdentityProviders } from '../native/identityProviders';
import { useServices } from '../native/services';
import { getSignInProvidersOptions } from '../protocol/@tanstack/react-query.gen';
import { createNonce, signInWithApple, signInWithGoogle } from '../protocol/sdk.gen';
import type { SignInProviders, TokenPair } from '../protocol/types.gen';
import { useRuntime } from '../state/runtime';
import { getSignInDetails } from './signInDetails';

const PROVIDER_NAMES = ['apple', 'google'] as const;

type ProviderName = (typeof PROVIDER_NAMES)[number];

/** A provider's dialog is null unless both this build and the server are configured for it. */
function selectDialogs(build: IdentityProviders, server: SignInProviders | undefined) {
  const { requestAppleCredential, requestAppleWebCredential, requestGoogleIdToken } = build;
  const webClient = server?.appleWebClient;
  const appleWebDialog =
    requestAppleWebCredential && webClient
      ? (nonce: string) => requestAppleWebCredential(nonce, webClient)
      : null;
  return {
    apple: server?.apple ? (requestAppleCredential ?? appleWebDialog) : null,
    google: server?.google ? requestGoogleIdToken : null,
  };
}

export function useProviderSignIn() {
  const { identityProviders, locale } = useServices();
  const { auth } = useRuntime();
  const showErrorToast = useErrorToast();
  const serverProviders = useQuery({
    ...getSignInProvidersOptions(),
    enabled: Object.values(identityProviders).some(Boolean),
  });
  const dialogs = selectDialogs(identityProviders, serverProviders.data);

  async function requestTokens(provider: ProviderName): Promise<TokenPair | null> {
    const { nonce } = (await createNonce()).data;
    const details = { nonce, ...getSignInDetails(locale) };
    if (provider === 'google') {
      const idToken = await dialogs.google?.(nonce);
      return idToken ? (await signInWithGoogle({ body: { idToken, ...details } })).data : null;
    }
    const credential = await dialogs.apple?.(nonce);
    return credential
      ? (await signInWithApple({ body: { ...credential, ...details } })).data
      : null;
  }

  const signIn = useMutation({
    mutationFn: requestTokens,
    onSuccess: tokens => tokens && auth.signIn(tokens),
    onError: showErrorToast,
  });
  return { providers: PROVIDER_NAMES.filter(name => dialogs[name]), signIn };
}
