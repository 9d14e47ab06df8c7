import { AppState } from 'react-native';
import { z } from 'zod';
import { createStore } from 'zustand';

import { getErrorCode } from '../api/errors';
import type { Uptime } from '../native/uptime';
import { replaceSignIn, reportActivity, unlockSignIn } from '../protocol/sdk.gen';
import type { Account } from '../state/account';
import type { AuthState } from '../state/authStore';
import type { Runtime } from '../state/runtime';
import { SignInTimer, timerStateSchema } from './signInTimer';

const CHECK_INTERVAL_MS = 1_000;
const REPORT_INTERVAL_MS = 30_000;
const UNLOCK_TIMEOUT_MS = 5_000;
const PREFERENCE_KEY = 'idleLock';

const savedStateSchema = timerStateSchema.extend({ isLocked: z.boolean() });

/** Applies the time limits of a healthcare sign-in on the phone, and keeps the server in step. */
export class IdleLock {
  readonly store;
  private timer: SignInTimer;
  private reportedActiveAt = 0;
  private nextReportUptime = 0;
  /** Kept from a biometric unlock until the next lock, for a server that was unreachable then. */
  private unlockKey: string | null = null;

  constructor(
    private readonly runtime: Runtime,
    private readonly account: Account,
    private readonly uptime: Uptime
  ) {
    const { signedInAt } = runtime.auth.store.getState();
    const saved = savedStateSchema.safeParse(account.preferences.getState()[PREFERENCE_KEY]).data;
    const state = saved?.signedInAt === signedInAt ? saved : undefined;
    this.timer = new SignInTimer(uptime, signedInAt, state);
    const isLocked = state?.isLocked === true || this.timer.isIdle || this.timer.isExpired;
    this.store = createStore(() => ({ isLocked }));
  }

  /** Enforces the limits until the returned function is called. */
  start(): () => void {
    const { auth, serverLock } = this.runtime;
    const interval = setInterval(() => this.checkLimits(), CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', () => {
      // Timers stop in the background, so the latest activity is reported now.
      this.nextReportUptime = 0;
      this.checkLimits();
    });
    const unsubscribeAuth = auth.store.subscribe(this.handleAuthChange);
    const unsubscribeServerLock = serverLock.store.subscribe(this.handleServerLock);
    this.handleServerLock(serverLock.store.getState());
    this.checkLimits();
    this.saveState();

    return () => {
      clearInterval(interval);
      appStateSubscription.remove();
      unsubscribeAuth();
      unsubscribeServerLock();
    };
  }

  /** Input that arrives after the timeout locks the app instead of restarting the timeout. */
  readonly recordActivity = (): void => {
    this.checkLimits();
    if (!this.isLocked) {
      this.timer.restartIdleTimeout();
      this.sendActivity();
    }
  };

  /** Offline, it unlocks the phone at once and the server when that next answers 423. */
  async unlockWithKey(unlockKey: string): Promise<void> {
    await this.unlockServer(unlockKey).catch((error: unknown) => {
      if (!['network', 'timeout'].includes(getErrorCode(error))) {
        throw error;
      }
    });
    this.unlockKey = unlockKey;
    this.unlock();
  }

  get isLocked(): boolean {
    return this.store.getState().isLocked;
  }

  private checkLimits(): void {
    if (this.timer.isExpired) {
      this.lock();
      void this.runtime.auth.expire();
    } else if (this.timer.isIdle) {
      this.lock();
    } else if (!this.isLocked) {
      this.sendActivity();
    }
  }

  private sendActivity(): void {
    const { activeAt, activeUptime } = this.timer.getState();
    const now = this.uptime.getMilliseconds();
    if (activeAt === this.reportedActiveAt || now < this.nextReportUptime) {
      return;
    }
    this.nextReportUptime = now + REPORT_INTERVAL_MS;
    this.saveState();
    reportActivity({ body: { idleSeconds: Math.max(0, now - activeUptime) / 1000 } }).then(
      () => (this.reportedActiveAt = activeAt),
      // The next check after REPORT_INTERVAL_MS repeats the report.
      () => {}
    );
  }

  private readonly handleServerLock = ({ isLocked }: { isLocked: boolean }): void => {
    if (!isLocked) {
      return;
    }
    this.checkLimits();
    if (this.unlockKey === null) {
      this.lock();
      return;
    }
    this.unlockServer(this.unlockKey).then(
      () => this.resumeRequests(),
      () => this.lock()
    );
  };

  /** A new sign-in of the same account, by any method, lifts the lock. */
  private readonly handleAuthChange = (state: AuthState, previous: AuthState): void => {
    const isSameAccount = state.credentials?.userId === this.account.userId;
    if (isSameAccount && previous.credentials && state.signedInAt !== previous.signedInAt) {
      this.timer = new SignInTimer(this.uptime, state.signedInAt);
      this.unlock();
      // If this fails, the previous sign-in stays locked until its 8 hours end.
      const { refreshToken } = previous.credentials;
      void replaceSignIn({ body: { refreshToken }, throwOnError: false });
    }
  };

  private async unlockServer(unlockKey: string): Promise<void> {
    const refreshToken = this.runtime.auth.getCredentials()?.refreshToken ?? '';
    await unlockSignIn({ body: { refreshToken, unlockKey }, timeout: UNLOCK_TIMEOUT_MS });
  }

  private lock(): void {
    this.unlockKey = null;
    if (!this.isLocked) {
      this.store.setState({ isLocked: true });
      this.saveState();
    }
  }

  private unlock(): void {
    this.timer.restartIdleTimeout();
    this.store.setState({ isLocked: false });
    this.saveState();
    this.resumeRequests();
  }

  private resumeRequests(): void {
    this.runtime.serverLock.unlock();
    this.account.realtime.reconnect();
  }

  private saveState(): void {
    this.account.preferences.setState({
      [PREFERENCE_KEY]: { ...this.timer.getState(), isLocked: this.isLocked },
    });
  }
}
