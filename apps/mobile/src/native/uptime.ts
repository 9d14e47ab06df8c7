export interface Uptime {
  /** The time since the phone started, sleep included. Changing the phone's clock leaves it. */
  getMilliseconds(): number;
}
