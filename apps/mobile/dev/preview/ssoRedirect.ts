/** A browser cannot open the app's URL scheme, so the provider's tab returns to this page. */
export const SSO_REDIRECT_URI = `${window.location.origin}/sso`;

const channel = new BroadcastChannel('sso-redirect');

export function isSsoRedirect(): boolean {
  return window.location.href.startsWith(`${SSO_REDIRECT_URI}?`);
}

/** Passes this tab's URL to the tab that runs the app. */
export function forwardSsoRedirect(): void {
  channel.postMessage(window.location.href);
  window.close();
}

export function subscribeToSsoRedirects(listener: (url: string) => void): () => void {
  const handleMessage = (event: MessageEvent<string>) => listener(event.data);
  channel.addEventListener('message', handleMessage);
  return () => channel.removeEventListener('message', handleMessage);
}
