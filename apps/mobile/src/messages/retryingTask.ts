const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;

/** Runs one asynchronous job at a time, coalescing requests and retrying with backoff. */
export class RetryingTask {
  private nextRun: Promise<boolean> | null = null;
  private lastRun: Promise<unknown> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly job: () => Promise<void>) {}

  /** Resolves to whether a run that started after this call succeeded. Never rejects. */
  run(): Promise<boolean> {
    if (!this.nextRun) {
      this.nextRun = this.lastRun.then(() => this.runJob());
      this.lastRun = this.nextRun;
    }
    return this.nextRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runJob(): Promise<boolean> {
    this.nextRun = null;
    clearTimeout(this.retryTimer);
    if (this.isStopped) {
      return false;
    }
    try {
      await this.job();
      this.failureCount = 0;
      return true;
    } catch {
      this.scheduleRetry();
      return false;
    }
  }

  private scheduleRetry(): void {
    const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    if (!this.isStopped) {
      this.retryTimer = setTimeout(() => void this.run(), delay);
    }
  }
}
