import { Duration } from 'luxon';
import { z } from 'zod';

import type { Uptime } from '../native/uptime';

// The server's `auth/limits.py` enforces the same values.
const IDLE_TIMEOUT_MS = Duration.fromObject({ minutes: 15 }).toMillis();
export const MAX_SIGN_IN_DURATION_MS = Duration.fromObject({ hours: 8 }).toMillis();

/** A network time correction is smaller than this. A larger step back could extend a limit. */
const CLOCK_TOLERANCE_MS = Duration.fromObject({ minutes: 1 }).toMillis();

export const timerStateSchema = z.object({
  signedInAt: z.number(),
  activeAt: z.number(),
  activeUptime: z.number(),
  /** The sign-in's age when the state was saved, and the uptime then. */
  age: z.object({ durationMs: z.number(), uptime: z.number() }).optional(),
});
type TimerState = z.infer<typeof timerStateSchema>;

/** Both times are by one clock. A step back means that it was set back, or the phone restarted. */
function isIdle(activeAt: number, now: number): boolean {
  const idleMs = now - activeAt;
  return idleMs >= IDLE_TIMEOUT_MS || idleMs < -CLOCK_TOLERANCE_MS;
}

/** A lower bound, because the uptime omits the time for which the phone was off. */
function computeMinimumAge({ durationMs, uptime }: NonNullable<TimerState['age']>, now: number) {
  const hasPhoneRestarted = now < uptime;
  return durationMs + (hasPhoneRestarted ? now : now - uptime);
}

/**
 * Measures one sign-in's limits by two clocks, and either of them can reach a limit. The user can
 * set the wall clock back, and a restart of the phone resets the uptime.
 */
export class SignInTimer {
  private activeAt: number;
  private activeUptime: number;
  /** Negative if the sign-in precedes the phone's last start. */
  private readonly signedInUptime: number;

  constructor(
    private readonly uptime: Uptime,
    private readonly signedInAt: number,
    savedState?: TimerState
  ) {
    const now = uptime.getMilliseconds();
    const minimumAgeMs = savedState?.age ? computeMinimumAge(savedState.age, now) : 0;
    this.signedInUptime = now - Math.max(Date.now() - signedInAt, minimumAgeMs);
    this.activeAt = savedState?.activeAt ?? signedInAt;
    this.activeUptime = savedState?.activeUptime ?? this.signedInUptime;
  }

  get isIdle(): boolean {
    return (
      isIdle(this.activeAt, Date.now()) || isIdle(this.activeUptime, this.uptime.getMilliseconds())
    );
  }

  get isExpired(): boolean {
    return this.ageMs >= MAX_SIGN_IN_DURATION_MS;
  }

  restartIdleTimeout(): void {
    this.activeAt = Date.now();
    this.activeUptime = this.uptime.getMilliseconds();
  }

  getState(): TimerState {
    const { signedInAt, activeAt, activeUptime } = this;
    const age = { durationMs: this.ageMs, uptime: this.uptime.getMilliseconds() };
    return { signedInAt, activeAt, activeUptime, age };
  }

  private get ageMs(): number {
    return Math.max(
      Date.now() - this.signedInAt,
      this.uptime.getMilliseconds() - this.signedInUptime
    );
  }
}
