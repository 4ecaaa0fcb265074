import type { Snapshot } from '@fridgeside/shared/wire';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncBackend } from '../api/backend';
import { isHouseholdGone, isWriteRefusal } from '../api/errors';
import { ChangeStream } from './changeStream';
import type { Replica } from './replica';
import { RetryingTask } from './retryingTask';
import type { StoredWrite } from './storage/writeStorage';

// A request that takes longer than this shows the offline banner while it continues.
const SLOW_REQUEST_MS = 4000;
// Keeps the clock correction and the session fresh when nothing changes.
const POLL_INTERVAL_MS = 5 * 60_000;

type Direction = 'push' | 'pull';

export interface SyncStatus {
  isOffline: boolean;
  /** While offline: the device's clock when the copy was last known to be current, or 0 if it never was. */
  lastCurrentAtMs: number;
}

export interface SyncHandlers {
  onSnapshot: (snapshot: Snapshot) => void;
  onHouseholdGone: () => void;
}

/** Connects a replica to the server. Pushing and pulling are independent, so a hung request blocks only its own. */
export class SyncLoop {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    isOffline: false,
    lastCurrentAtMs: 0,
  }));
  private readonly pushTask = new RetryingTask(() => this.pushWrites());
  private readonly pullTask = new RetryingTask(() => this.pullSnapshot());
  private readonly stream: ChangeStream;
  private readonly failingDirections = new Set<Direction>();
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private lastHeartbeatAtMs = 0;
  private isStopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly backend: SyncBackend,
    private readonly handlers: SyncHandlers,
  ) {
    this.stream = new ChangeStream(backend, replica.scope.householdId, {
      onInvalidate: () => void this.pullTask.run(),
      onActivity: () => (this.lastHeartbeatAtMs = Date.now()),
    });
  }

  start(): void {
    this.replica.onEnqueue = () => void this.pushTask.run();
    this.pollTimer = setInterval(() => void this.syncNow(), POLL_INTERVAL_MS);
    this.resume();
  }

  /** Call when the network changes or the app returns to the foreground. */
  resume(): void {
    this.stream.reconnect();
    void this.pullTask.run();
    void this.pushStoredWrites();
  }

  /** Makes one attempt to send the queue and then fetch a snapshot. Check countUnsentWrites for the result. */
  async syncNow(): Promise<void> {
    await this.pushStoredWrites();
    await this.pullTask.run();
  }

  /** Responses that arrive afterwards are ignored. */
  stop(): void {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    this.pushTask.stop();
    this.pullTask.stop();
    this.stream.stop();
  }

  private async pushStoredWrites(): Promise<void> {
    await this.replica.adoptStoredWrites();
    await this.pushTask.run();
  }

  private async pushWrites(): Promise<void> {
    for (let write = this.replica.findUnsentWrite(); write; write = this.replica.findUnsentWrite()) {
      const refusalMessage = await this.trackRequest('push', this.sendWrite(write));
      if (this.isStopped) return;
      if (refusalMessage === null) this.replica.acknowledgeWrite(write);
      else this.replica.refuseWrite(write, refusalMessage);
      this.pushTask.resetBackoff();
      if (!this.replica.findUnsentWrite()) void this.pullTask.run();
    }
  }

  /** Resolves to the server's reason if it refuses the write, else to null. */
  private async sendWrite(storedWrite: StoredWrite): Promise<string | null> {
    try {
      await this.backend.sendWrite(this.replica.scope.householdId, storedWrite);
      return null;
    } catch (error) {
      if (!isWriteRefusal(error)) throw error;
      const isAlreadyDeleted = storedWrite.write.type === 'delete' && error.status === 404;
      return isAlreadyDeleted ? null : error.message;
    }
  }

  private async pullSnapshot(): Promise<void> {
    const request = this.replica.createSnapshotRequest();
    const wasFailing = this.failingDirections.has('pull');
    const snapshot = await this.trackRequest(
      'pull',
      this.backend.getSnapshot(this.replica.scope.householdId, request.cursor),
    );
    if (this.isStopped) return;
    this.handlers.onSnapshot(snapshot);
    await this.replica.storeSnapshot(snapshot, request);
    if (wasFailing) void this.pushStoredWrites();
  }

  private async trackRequest<Result>(direction: Direction, request: Promise<Result>): Promise<Result> {
    const slowTimer = setTimeout(() => this.setFailing(direction, true), SLOW_REQUEST_MS);
    try {
      const result = await request;
      this.setFailing(direction, false);
      return result;
    } catch (error) {
      if (isHouseholdGone(error) && !this.isStopped) this.handlers.onHouseholdGone();
      else this.setFailing(direction, true);
      throw error;
    } finally {
      clearTimeout(slowTimer);
    }
  }

  private setFailing(direction: Direction, isFailing: boolean): void {
    if (isFailing) this.failingDirections.add(direction);
    else this.failingDirections.delete(direction);
    const isOffline = this.failingDirections.size > 0;
    if (isOffline === this.status.getState().isOffline) return;
    this.status.setState({
      isOffline,
      lastCurrentAtMs: Math.max(this.lastHeartbeatAtMs, this.replica.getSnapshotTimeMs()),
    });
  }
}
