import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { ApiError } from '../../api/errors';
import { getSignInDetails } from '../../auth/signInDetails';
import { useErrorToast } from '../../components/useErrorToast';
import { useServices } from '../../native/services';
import { redeemSsoTicket } from '../../protocol/sdk.gen';
import { useRuntime } from '../../state/runtime';
import { requestAuthorization } from './authorization';
import { parseSsoRedirect, useSsoRedirect } from './useSsoRedirect';

// In the keychain, because the system may end the app while the browser is open.
const CODE_VERIFIER_KEY = 'ssoCodeVerifier';

/** Does nothing unless this phone started a sign-in. */
function useRedemption() {
  const { locale, secureStorage } = useServices();
  const { auth } = useRuntime();
  return useMutation({
    async mutationFn(parameters: URLSearchParams) {
      const codeVerifier = await secureStorage.getItem(CODE_VERIFIER_KEY);
      if (!codeVerifier) {
        return;
      }
      await secureStorage.removeItem(CODE_VERIFIER_KEY);
      const ticket = parameters.get('ticket');
      if (!ticket) {
        throw new ApiError(parameters.get('error') ?? 'unknown');
      }
      const { data } = await redeemSsoTicket({
        body: { ticket, codeVerifier, ...getSignInDetails(locale) },
      });
      await auth.signIn(data);
    },
  });
}

/** Finishes a sign-in whose redirect launched the app. */
export function useSsoLaunch(): void {
  const { links } = useServices();
  const showErrorToast = useErrorToast();
  const redemption = useRedemption();
  const handleUrl = useEffectEvent((url: string | null) => {
    const parameters = parseSsoRedirect(links, url);
    if (parameters) {
      redemption.mutate(parameters, {
        onError: showErrorToast,
      });
    }
  });
  useEffect(() => {
    links.getInitialUrl().then(url => handleUrl(url));
  }, [links]);
}

export function useSsoSignIn(email: string) {
  const { links, secureStorage } = useServices();
  const redemption = useRedemption();
  const attempt = useMutation({
    async mutationFn() {
      const { authorizationUrl, codeVerifier } = await requestAuthorization(links, email);
      await secureStorage.setItem(CODE_VERIFIER_KEY, codeVerifier);
      await links.openUrl(authorizationUrl);
    },
  });

  useSsoRedirect(parameters => {
    attempt.reset();
    redemption.mutate(parameters);
  });

  return {
    startSignIn(): void {
      redemption.reset();
      attempt.mutate();
    },
    isPending: attempt.isPending || redemption.isPending,
    /** The browser is open. The app is not told if the user closes it. */
    isWaiting: attempt.isSuccess,
    error: attempt.error ?? redemption.error,
  };
}
