const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;

/** Exponential backoff with jitter, so that devices do not return to a restarted server together. */
function getRetryDelay(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** A task that runs once at a time, runs again if asked while running, and retries until it succeeds. */
export class RetryingTask {
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly runAttempt: () => Promise<void>) {}

  /** Resolves after an attempt that started after this call has succeeded or failed. */
  run(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isRunRequested = true;
    this.currentRun ??= this.runWhileRequested();
    return this.currentRun;
  }

  /** Call on partial progress, so that a long task on a flaky network retries without delay. */
  resetBackoff(): void {
    this.failureCount = 0;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      clearTimeout(this.retryTimer);
      await this.runAttempt().then(
        () => this.resetBackoff(),
        () => this.scheduleRetry(),
      );
    }
    this.currentRun = null;
  }

  private scheduleRetry(): void {
    if (!this.isStopped)
      this.retryTimer = setTimeout(() => void this.run(), getRetryDelay(this.failureCount++));
  }
}
