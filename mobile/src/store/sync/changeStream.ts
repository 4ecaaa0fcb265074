import type { Clock } from '../../api/adapters';
import type { StreamHandlers, SyncBackend } from '../../api/backend';
import { RetryingTask } from './retryingTask';

// The server sends a heartbeat every 15 seconds. Longer silence means that the connection is dead.
const SILENCE_TIMEOUT_MS = 35_000;

interface ChangeStreamHandlers {
  /** Called when the copy may be out of date: on a signal, and whenever the stream opens or ends. */
  onInvalidate: () => void;
  /** Called when the stream opens after an attempt that could not reach the server. */
  onRecover: () => void;
  onActivity: () => void;
}

/** Keeps the household's stream open. */
export class ChangeStream {
  private readonly connectTask: RetryingTask;
  private connection: AbortController | null = null;
  private attemptsSinceOpen = 0;

  constructor(
    private readonly backend: SyncBackend,
    private readonly householdId: string,
    private readonly clock: Clock,
    private readonly handlers: ChangeStreamHandlers,
  ) {
    this.connectTask = new RetryingTask(clock, () => this.readUntilEnd());
  }

  /** Replaces any open connection, which may have died unnoticed while the device slept. */
  reconnect(): void {
    this.attemptsSinceOpen = 0;
    this.connection?.abort();
    void this.connectTask.run();
  }

  stop(): void {
    this.connectTask.stop();
    this.connection?.abort();
  }

  private async readUntilEnd(): Promise<void> {
    const connection = new AbortController();
    const abortConnection = (): void => connection.abort();
    this.connection = connection;
    this.attemptsSinceOpen++;
    let cancelSilenceTimer = this.clock.startTimer(abortConnection, SILENCE_TIMEOUT_MS);
    const streamHandlers: StreamHandlers = {
      onOpen: () => {
        if (this.attemptsSinceOpen > 1) this.handlers.onRecover();
        this.attemptsSinceOpen = 0;
        this.handlers.onInvalidate();
      },
      onChange: this.handlers.onInvalidate,
      onActivity: () => {
        cancelSilenceTimer();
        cancelSilenceTimer = this.clock.startTimer(abortConnection, SILENCE_TIMEOUT_MS);
        this.connectTask.resetBackoff();
        this.handlers.onActivity();
      },
    };
    try {
      await this.backend.readStream(this.householdId, streamHandlers, connection.signal);
      throw new Error('The change stream ended');
    } finally {
      cancelSilenceTimer();
      abortConnection();
      // The snapshot's response tells an outage from lost access.
      this.handlers.onInvalidate();
    }
  }
}
