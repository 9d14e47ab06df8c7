export interface Links {
  /** The URL with which the browser returns to the app after single sign-on. */
  ssoRedirectUri: string;
  openUrl(url: string): Promise<void>;
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL that opens the running app. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}
