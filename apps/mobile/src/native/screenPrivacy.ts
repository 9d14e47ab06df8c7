export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. Android also blocks screenshots. */
  setEnabled(isEnabled: boolean): void;
}
