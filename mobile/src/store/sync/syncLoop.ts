import type { Snapshot } from '@fridgeside/shared/wire';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimer } from '../../api/adapters';
import type { SyncBackend } from '../../api/backend';
import { isHouseholdGone, isWriteRefusal } from '../../api/errors';
import type { StoredWrite } from '../storage/writeStorage';
import { ChangeStream } from './changeStream';
import type { Replica } from './replica';
import { RetryingTask } from './retryingTask';

// A request that takes longer than this shows the offline banner while it continues.
const SLOW_REQUEST_MS = 4000;
// Keeps the clock correction and the session fresh when nothing changes.
const POLL_INTERVAL_MS = 5 * 60_000;

type Direction = 'push' | 'pull';

interface SyncStatus {
  isOffline: boolean;
  /** While offline: the device's clock when the copy was last known to be current, or 0 if it never was. */
  lastCurrentAtMs: number;
}

interface SyncHandlers {
  onSnapshot: (snapshot: Snapshot) => void;
  onHouseholdGone: () => void;
}

/** Connects a replica to the server. Pushing and pulling are independent, so a hung request blocks only its own. */
export class SyncLoop {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    isOffline: false,
    lastCurrentAtMs: 0,
  }));
  private readonly pushTask: RetryingTask;
  private readonly pullTask: RetryingTask;
  private readonly stream: ChangeStream;
  private readonly failingDirections = new Set<Direction>();
  private readonly openRequests = new Set<AbortController>();
  private cancelPoll?: CancelTimer;
  private lastHeartbeatAtMs = 0;
  private isStopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly backend: SyncBackend,
    private readonly handlers: SyncHandlers,
  ) {
    const { clock, scope } = replica;
    this.pushTask = new RetryingTask(clock, () => this.pushWrites());
    this.pullTask = new RetryingTask(clock, () => this.pullSnapshot());
    this.stream = new ChangeStream(backend, scope.householdId, clock, {
      onInvalidate: () => void this.pullTask.run(),
      onRecover: () => this.restartRequests(),
      onActivity: () => (this.lastHeartbeatAtMs = clock.getTimeMs()),
    });
  }

  start(): void {
    this.replica.onUnsentWrites = () => void this.pushTask.run();
    this.schedulePoll();
    this.resume();
  }

  /** Call when the network changes or the app returns to the foreground. */
  resume(): void {
    this.replica.invalidateAcknowledgements();
    this.stream.reconnect();
    this.restartRequests();
    void this.replica.adoptStoredWrites();
  }

  /** Makes one attempt to send the queue and fetch a snapshot. Check countUnsentWrites for the result. */
  async syncNow(): Promise<void> {
    await this.replica.adoptStoredWrites();
    await this.pushTask.run();
    const wasQueueSent = this.replica.countUnsentWrites() === 0;
    await this.pullTask.run();
    // A snapshot can return acknowledged writes to the queue.
    if (wasQueueSent) await this.pushTask.run();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelPoll?.();
    this.pushTask.stop();
    this.pullTask.stop();
    this.stream.stop();
    this.abortRequests();
  }

  private schedulePoll(): void {
    this.cancelPoll = this.replica.clock.startTimer(() => {
      this.schedulePoll();
      void this.syncNow();
    }, POLL_INTERVAL_MS);
  }

  private abortRequests(): void {
    for (const request of this.openRequests) request.abort();
  }

  /** A request that was sent over the previous network would otherwise block its direction until its timeout. */
  private restartRequests(): void {
    this.abortRequests();
    void this.pullTask.run();
    void this.pushTask.run();
  }

  private async pushWrites(): Promise<void> {
    let answeredCount = 0;
    try {
      for (let write = this.replica.findUnsentWrite(); write; write = this.replica.findUnsentWrite()) {
        const refusalMessage = await this.sendWrite(write);
        if (this.isStopped) return;
        if (refusalMessage === null) this.replica.acknowledgeWrite(write);
        else this.replica.refuseWrite(write, refusalMessage);
        this.pushTask.resetBackoff();
        answeredCount++;
      }
      this.setFailing('push', false);
    } finally {
      if (answeredCount > 0) void this.pullTask.run();
    }
  }

  /** Resolves to the server's reason if it refuses the write, else to null. */
  private sendWrite(storedWrite: StoredWrite): Promise<string | null> {
    return this.trackRequest('push', async (signal) => {
      try {
        await this.backend.sendWrite(this.replica.scope.householdId, storedWrite, signal);
        return null;
      } catch (error) {
        if (!isWriteRefusal(error)) throw error;
        const isAlreadyDeleted = storedWrite.write.type === 'delete' && error.status === 404;
        return isAlreadyDeleted ? null : error.message;
      }
    });
  }

  private async pullSnapshot(): Promise<void> {
    const request = this.replica.createSnapshotRequest();
    const wasFailing = this.failingDirections.has('pull');
    // An incomplete copy sends its cursor too, because only a cursor reveals a restored backup.
    let snapshot = await this.fetchSnapshot(request.cursor);
    if (request.needsFullSnapshot && !snapshot.full) snapshot = await this.fetchSnapshot(null);
    if (this.isStopped) return;
    this.handlers.onSnapshot(snapshot);
    await this.replica.storeSnapshot(snapshot, request);
    if (wasFailing) void this.pushTask.run();
  }

  private async fetchSnapshot(cursor: string | null): Promise<Snapshot> {
    const { householdId } = this.replica.scope;
    try {
      return await this.trackRequest('pull', (signal) =>
        this.backend.getSnapshot(householdId, cursor, signal),
      );
    } catch (error) {
      this.replica.invalidateAcknowledgements();
      throw error;
    }
  }

  private async trackRequest<Result>(
    direction: Direction,
    sendRequest: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const request = new AbortController();
    this.openRequests.add(request);
    const cancelSlowTimer = this.replica.clock.startTimer(
      () => this.setFailing(direction, true),
      SLOW_REQUEST_MS,
    );
    try {
      const result = await sendRequest(request.signal);
      this.setFailing(direction, false);
      return result;
    } catch (error) {
      if (isHouseholdGone(error) && !this.isStopped) this.handlers.onHouseholdGone();
      else if (!request.signal.aborted) this.setFailing(direction, true);
      throw error;
    } finally {
      cancelSlowTimer();
      this.openRequests.delete(request);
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
