export interface KeepAwake {
  /** While enabled, the display does not dim or lock. */
  setEnabled(isEnabled: boolean): void;
}
