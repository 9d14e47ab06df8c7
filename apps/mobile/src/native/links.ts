export interface Links {
  openUrl(url: string): Promise<void>;
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL that opens the running app. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}
