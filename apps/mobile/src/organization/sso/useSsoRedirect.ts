import { useEffect, useEffectEvent } from 'react';

import type { Links } from '../../native/links';
import { useServices } from '../../native/services';

/** Returns the query of a redirect from the browser to the app, or null for any other URL. */
export function parseSsoRedirect(links: Links, url: string | null): URLSearchParams | null {
  const prefix = `${links.ssoRedirectUri}?`;
  // Some providers leave a fragment, which the browser keeps across redirects.
  return url?.startsWith(prefix)
    ? new URLSearchParams(url.slice(prefix.length).split('#')[0])
    : null;
}

/** Calls `listener` with the query of each redirect that reaches the running app. */
export function useSsoRedirect(listener: (parameters: URLSearchParams) => void): void {
  const { links } = useServices();
  const handleUrl = useEffectEvent((url: string) => {
    const parameters = parseSsoRedirect(links, url);
    if (parameters) {
      listener(parameters);
    }
  });
  useEffect(() => links.subscribe(url => handleUrl(url)), [links]);
}
