/** The Android accessibility service that shows the dictation bubble. */
export interface Dictation {
  isServiceEnabled(): Promise<boolean>;
  /** Only the user can switch the service on, and only in the system settings. */
  openAccessibilitySettings(): Promise<void>;
  saveCredential(apiUrl: string, token: string): Promise<void>;
  /** Deletes the credential and switches the service off. */
  disableService(): Promise<void>;
}
