import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../native/services';

/** Calls `listener` with the query of each redirect from the browser to the app. */
export function useSsoRedirect(listener: (parameters: URLSearchParams) => void): void {
  const { links } = useServices();
  const handleParameters = useEffectEvent(listener);
  useEffect(() => {
    const prefix = `${links.ssoRedirectUri}?`;
    return links.subscribe(url => {
      if (url.startsWith(prefix)) {
        // Some providers leave a fragment, which the browser keeps across redirects.
        handleParameters(new URLSearchParams(url.slice(prefix.length).split('#')[0]));
      }
    });
  }, [links]);
}
