import { Duration } from 'luxon';

// The server's `auth/limits.py` enforces the same values.
const IDLE_TIMEOUT_MS = Duration.fromObject({ minutes: 15 }).toMillis();
export const MAX_SIGN_IN_DURATION_MS = Duration.fromObject({ hours: 8 }).toMillis();

/** A network time correction is smaller than this. A larger step back could extend a limit. */
const CLOCK_TOLERANCE_MS = Duration.fromObject({ minutes: 1 }).toMillis();

/** Both times are by one clock. A step back means that it was set back, or the phone restarted. */
export function isIdle(activeAt: number, now: number): boolean {
  const idleMs = now - activeAt;
  return idleMs >= IDLE_TIMEOUT_MS || idleMs < -CLOCK_TOLERANCE_MS;
}

export function isPastDurationLimit(signedInAt: number, now: number): boolean {
  return now - signedInAt >= MAX_SIGN_IN_DURATION_MS;
}
