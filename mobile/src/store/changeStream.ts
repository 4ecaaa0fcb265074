import type { SyncBackend } from '../api/backend';
import { RetryingTask } from './retryingTask';

// The server sends a heartbeat every 15 seconds. Longer silence means that the connection is dead.
const SILENCE_TIMEOUT_MS = 35_000;

interface ChangeStreamHandlers {
  /** Called when the copy may be out of date: on a signal, and whenever the stream opens or ends. */
  onInvalidate: () => void;
  onActivity: () => void;
}

/** Keeps the household's stream open. */
export class ChangeStream {
  private readonly connectTask = new RetryingTask(() => this.readUntilEnd());
  private connection: AbortController | null = null;

  constructor(
    private readonly backend: SyncBackend,
    private readonly householdId: string,
    private readonly handlers: ChangeStreamHandlers,
  ) {}

  /** Replaces any open connection, which may have died unnoticed while the device slept. */
  reconnect(): void {
    this.connection?.abort();
    void this.connectTask.run();
  }

  stop(): void {
    this.connectTask.stop();
    this.connection?.abort();
  }

  private async readUntilEnd(): Promise<void> {
    const connection = new AbortController();
    this.connection = connection;
    let silenceTimer = setTimeout(() => connection.abort(), SILENCE_TIMEOUT_MS);
    const handleActivity = (): void => {
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(() => connection.abort(), SILENCE_TIMEOUT_MS);
      this.connectTask.resetBackoff();
      this.handlers.onActivity();
    };
    const { onInvalidate } = this.handlers;
    try {
      const handlers = { onOpen: onInvalidate, onChange: onInvalidate, onActivity: handleActivity };
      await this.backend.readStream(this.householdId, handlers, connection.signal);
      throw new Error('The change stream ended');
    } finally {
      clearTimeout(silenceTimer);
      connection.abort();
      // The snapshot's response tells an outage from lost access.
      onInvalidate();
    }
  }
}
