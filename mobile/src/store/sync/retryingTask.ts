import type { CancelTimer, Clock } from '../../api/adapters';
import { BackendError } from '../../api/errors';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;
const MAX_RETRY_AFTER_MS = 5 * 60_000;

/** Exponential backoff with jitter, so that devices do not return to a restarted server together. */
function getRetryDelay(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** A task that runs once at a time, runs again if asked while running, and retries until it succeeds. */
export class RetryingTask {
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  /** True until the delay of a Retry-After header has passed. */
  private isThrottled = false;
  private isStopped = false;
  private failureCount = 0;
  private cancelRetry?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly runAttempt: () => Promise<void>,
  ) {}

  /** Resolves after an attempt that started after this call has settled, or at once if none may start. */
  run(): Promise<void> {
    if (this.isStopped || this.isThrottled) return Promise.resolve();
    this.isRunRequested = true;
    // Deferred, so that an attempt that calls run synchronously finds currentRun set.
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  /** Call on partial progress, so that a long task on a flaky network retries without delay. */
  resetBackoff(): void {
    this.failureCount = 0;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested && !this.isStopped && !this.isThrottled) {
      this.isRunRequested = false;
      this.cancelRetry?.();
      await this.runAttempt().then(
        () => this.resetBackoff(),
        (error: unknown) => this.scheduleRetry(error),
      );
    }
    this.currentRun = null;
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) return;
    const retryAfterMs = error instanceof BackendError ? Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS) : 0;
    const delayMs = retryAfterMs + getRetryDelay(this.failureCount++);
    this.isThrottled = retryAfterMs > 0;
    this.cancelRetry = this.clock.startTimer(() => {
      this.isThrottled = false;
      void this.run();
    }, delayMs);
  }
}
