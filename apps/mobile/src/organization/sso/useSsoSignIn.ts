import { useMutation } from '@tanstack/react-query';

import { ApiError } from '../../api/errors';
import { getDeviceName } from '../../auth/deviceName';
import { useServices } from '../../native/services';
import { redeemSsoTicket } from '../../protocol/sdk.gen';
import { useRuntime } from '../../state/runtime';
import { requestAuthorization } from './authorization';
import { useSsoRedirect } from './useSsoRedirect';

export function useSsoSignIn(email: string) {
  const { links, locale } = useServices();
  const { auth } = useRuntime();

  const attempt = useMutation({
    async mutationFn() {
      const { authorizationUrl, codeVerifier } = await requestAuthorization(links, email);
      await links.openUrl(authorizationUrl);
      return codeVerifier;
    },
  });
  const redemption = useMutation({
    async mutationFn({
      parameters,
      codeVerifier,
    }: {
      parameters: URLSearchParams;
      codeVerifier: string;
    }) {
      const ticket = parameters.get('ticket');
      if (!ticket) {
        throw new ApiError(parameters.get('error') ?? 'unknown');
      }
      const language = locale.getLanguageTags()[0]?.split('-')[0];
      const { data } = await redeemSsoTicket({
        body: { ticket, codeVerifier, language, deviceName: getDeviceName() },
      });
      await auth.signIn(data);
    },
  });

  useSsoRedirect(parameters => {
    if (attempt.data) {
      redemption.mutate({ parameters, codeVerifier: attempt.data });
      attempt.reset();
    }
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
