import { formatInstant } from '@fridgeside/shared/dates/zones';
import type { IsoInstant } from '@fridgeside/shared/records';
import type { Snapshot } from '@fridgeside/shared/wire';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock, StoreAdapters } from '../../api/adapters';
import type { Write } from '../../api/writes';
import { EMPTY_DATA, type HouseholdData } from '../householdData';
import { SerialQueue } from '../serialQueue';
import { EMPTY_COPY, type StoredCopy } from '../storage/copyStorage';
import { ReplicaStorage, type StorageStatus, type WriteLists } from '../storage/replicaStorage';
import type { StoreScope } from '../storage/scopedStorage';
import { compareWrites, excludeWrites, type StoredWrite } from '../storage/writeStorage';
import { applySnapshot } from './applySnapshot';
import { applyWrites } from './applyWrites';
import { describeWrite } from './describeWrite';
import {
  isStillMissing,
  listDependentWrites,
  listDisplacedWrites,
  removeDuplicateWrites,
  restoresPrivacy,
} from './displacedWrites';
import { estimateClockOffset, getNextStampMs } from './editStamps';
import { RetryingTask } from './retryingTask';
import { SYSTEM_CLOCK } from './systemClock';

interface ReplicaState extends WriteLists, StorageStatus {
  /** What screens show: the stored copy with pendingWrites laid on top. */
  data: HouseholdData;
}

/** What was known when a snapshot was requested. */
interface SnapshotRequest {
  cursor: string | null;
  needsFullSnapshot: boolean;
  requestedAtMs: number;
  acknowledgedIds: ReadonlySet<string>;
}

/** One household as this device knows it: the stored copy and the write queue. It never uses the network. */
export class Replica {
  readonly store: StoreApi<ReplicaState> = createStore<ReplicaState>(() => ({
    data: EMPTY_DATA,
    pendingWrites: [],
    refusedWrites: [],
    displacedWrites: [],
    corruptWriteCount: 0,
    isStorageFailing: false,
    isStoredCopyPartial: false,
  }));
  readonly clock: Clock;
  readonly createId: () => string;
  /** Called after writes join the queue or return to it. */
  onUnsentWrites?: () => void;
  private readonly storage: ReplicaStorage;
  private readonly storageOperations = new SerialQueue();
  private readonly saveTask: RetryingTask;
  private copy: StoredCopy = EMPTY_COPY;
  private readonly acknowledgedIds = new Set<string>();
  private areAcknowledgementsStale = false;
  private lastSequence = 0;

  constructor(
    readonly scope: StoreScope,
    { storage, createId, clock = SYSTEM_CLOCK }: Pick<StoreAdapters, 'storage' | 'createId' | 'clock'>,
  ) {
    this.storage = new ReplicaStorage(storage, scope, createId);
    this.saveTask = new RetryingTask(clock, () => this.storageOperations.run(() => this.saveState()));
    this.createId = createId;
    this.clock = clock;
  }

  async load(): Promise<void> {
    const { copy, ...writeLists } = await this.storage.load();
    this.copy = copy;
    this.store.setState(writeLists);
    this.replacePendingWrites(writeLists.pendingWrites);
  }

  /** Removes the stored copy. With keepsQueue, later writes are still stored; without it, nothing is. */
  wipe({ keepsQueue }: { keepsQueue: boolean }): Promise<void> {
    this.copy = EMPTY_COPY;
    if (!keepsQueue) this.saveTask.stop();
    return this.storageOperations.run(() =>
      keepsQueue ? this.storage.removeCopy() : this.storage.removeAll(),
    );
  }

  /** Runs a write to the device's storage, giving up parts of the stored copy if it does not fit. */
  runWithEviction(writeValue: () => Promise<void>): Promise<void> {
    return this.storageOperations.run(() => this.storage.runWithEviction(writeValue));
  }

  getData(): HouseholdData {
    return this.store.getState().data;
  }

  /** The device's clock when the latest snapshot arrived, or 0 if none has. */
  getSnapshotTimeMs(): number {
    return this.copy.deviceTimeMs;
  }

  /** Shows the writes at once, then stores and sends them. */
  enqueue(...writes: Write[]): void {
    const firstStampMs = getNextStampMs(
      this.clock.getTimeMs(),
      this.copy,
      this.store.getState().pendingWrites,
    );
    this.appendWrites(
      writes.map((write, index) => this.buildStoredWrite(write, formatInstant(firstStampMs + index))),
    );
  }

  findUnsentWrite(): StoredWrite | undefined {
    return this.store.getState().pendingWrites.find(({ id }) => !this.acknowledgedIds.has(id));
  }

  countUnsentWrites(): number {
    return this.store.getState().pendingWrites.filter(({ id }) => !this.acknowledgedIds.has(id)).length;
  }

  acknowledgeWrite(write: StoredWrite): void {
    this.acknowledgedIds.add(write.id);
  }

  /**
   * Call when contact with the server was interrupted. A backup that is older than the acknowledged writes,
   * but not than the cursor, may have been restored meanwhile, so they are replayed after the next snapshot.
   */
  invalidateAcknowledgements(): void {
    if (this.acknowledgedIds.size > 0) this.areAcknowledgementsStale = true;
  }

  refuseWrite(write: StoredWrite, refusalMessage: string): void {
    const { pendingWrites, refusedWrites } = this.store.getState();
    this.store.setState({
      refusedWrites: [...excludeWrites(refusedWrites, [write]), { ...write, refusalMessage }],
    });
    this.replacePendingWrites(excludeWrites(pendingWrites, [write]));
    void this.saveTask.run();
  }

  /** Takes over the writes that another browser tab queued and may close without sending. */
  adoptStoredWrites(): Promise<void> {
    return this.storageOperations.run(async () => {
      const storedWrites = await this.storage.loadNewPendingWrites();
      if (storedWrites.length === 0) return;
      const ownWrites = excludeWrites(this.store.getState().pendingWrites, storedWrites);
      this.replacePendingWrites([...ownWrites, ...storedWrites].sort(compareWrites));
      this.onUnsentWrites?.();
    });
  }

  createSnapshotRequest(): SnapshotRequest {
    return {
      cursor: this.copy.cursor,
      needsFullSnapshot: !this.copy.isComplete,
      requestedAtMs: this.clock.getTimeMs(),
      acknowledgedIds: new Set(this.acknowledgedIds),
    };
  }

  async storeSnapshot(
    snapshot: Snapshot,
    { requestedAtMs, acknowledgedIds }: SnapshotRequest,
  ): Promise<void> {
    const data = applySnapshot(this.copy.data, snapshot);
    if (snapshot.rolledBack) this.collectDisplacedWrites(data);
    const sample = {
      serverTimeMs: Date.parse(snapshot.serverTime),
      requestedAtMs,
      receivedAtMs: this.clock.getTimeMs(),
    };
    this.copy = {
      data,
      cursor: snapshot.cursor,
      isComplete: true,
      serverTimeMs: sample.serverTimeMs,
      deviceTimeMs: sample.receivedAtMs,
      clockOffsetMs: estimateClockOffset(this.copy.clockOffsetMs, sample),
    };
    const needsReplay = snapshot.rolledBack || this.areAcknowledgementsStale;
    this.areAcknowledgementsStale = false;
    if (needsReplay) this.acknowledgedIds.clear();
    this.removeSettledWrites(snapshot, needsReplay ? new Set() : acknowledgedIds);
    if (needsReplay) this.onUnsentWrites?.();
    await this.saveTask.run();
  }

  /** Dismisses the refusals that the user has read, and the count of corrupt writes. */
  dismissRefusals(readWrites: StoredWrite[] = this.store.getState().refusedWrites): void {
    const refusedWrites = excludeWrites(this.store.getState().refusedWrites, readWrites);
    this.store.setState({ refusedWrites, corruptWriteCount: 0 });
    void this.saveTask.run();
  }

  /** Also resends the edits that were refused because the restored database lacked their records. */
  resendDisplacedWrites(): void {
    const { displacedWrites, refusedWrites, pendingWrites } = this.store.getState();
    const dependentWrites = listDependentWrites(refusedWrites, displacedWrites);
    this.store.setState({
      displacedWrites: [],
      refusedWrites: excludeWrites(refusedWrites, dependentWrites),
    });
    const writes = excludeWrites([...displacedWrites, ...dependentWrites], pendingWrites);
    this.appendWrites(writes.map((write) => ({ ...write, sequence: this.getNextSequence() })));
  }

  discardDisplacedWrites(): void {
    this.store.setState({ displacedWrites: [] });
    void this.saveTask.run();
  }

  private collectDisplacedWrites(restoredData: HouseholdData): void {
    const lostWrites = listDisplacedWrites(this.copy.data, restoredData, this.scope).map(
      ({ write, editedAt }) => this.buildStoredWrite(write, editedAt),
    );
    const offeredWrites = lostWrites.filter((write) => !restoresPrivacy(write));
    // The same restore is noticed twice if the app was killed before it saved the new copy.
    const displacedWrites = removeDuplicateWrites([
      ...this.store.getState().displacedWrites,
      ...offeredWrites,
    ]);
    this.store.setState({ displacedWrites });
    this.appendWrites(lostWrites.filter(restoresPrivacy));
  }

  /** Removes the writes that the server is now known to have. */
  private removeSettledWrites(snapshot: Snapshot, confirmedIds: ReadonlySet<string>): void {
    const { pendingWrites, displacedWrites } = this.store.getState();
    const removedIds = new Set(snapshot.removed.map(({ id }) => id));
    // A record's removal proves that its create arrived, even if the response did not.
    const isSettled = ({ id, write }: StoredWrite): boolean =>
      confirmedIds.has(id) || (write.type === 'create' && removedIds.has(write.id));
    for (const id of confirmedIds) this.acknowledgedIds.delete(id);
    this.replacePendingWrites(pendingWrites.filter((write) => !isSettled(write)));
    const missingWrites = displacedWrites.filter(({ write }) => isStillMissing(write, this.copy.data));
    if (missingWrites.length < displacedWrites.length)
      this.store.setState({ displacedWrites: missingWrites });
  }

  private getNextSequence(): number {
    this.lastSequence = Math.max(this.lastSequence + 1, this.clock.getTimeMs());
    return this.lastSequence;
  }

  private buildStoredWrite(write: Write, editedAt: IsoInstant): StoredWrite {
    const label = describeWrite(write, this.getData());
    return { id: this.createId(), sequence: this.getNextSequence(), editedAt, label, write };
  }

  private appendWrites(writes: StoredWrite[]): void {
    const { data, pendingWrites } = this.store.getState();
    this.store.setState({
      data: applyWrites(data, writes, this.scope),
      pendingWrites: [...pendingWrites, ...writes],
    });
    void this.saveTask.run();
    this.onUnsentWrites?.();
  }

  private replacePendingWrites(pendingWrites: StoredWrite[]): void {
    this.lastSequence = Math.max(this.lastSequence, pendingWrites[pendingWrites.length - 1]?.sequence ?? 0);
    this.store.setState({ data: applyWrites(this.copy.data, pendingWrites, this.scope), pendingWrites });
  }

  /** A storage failure is shown to the user and retried. The app keeps working from memory. */
  private async saveState(): Promise<void> {
    const status = await this.storage.save({ ...this.store.getState(), copy: this.copy });
    const { isStorageFailing, isStoredCopyPartial } = this.store.getState();
    if (status.isStorageFailing !== isStorageFailing || status.isStoredCopyPartial !== isStoredCopyPartial)
      this.store.setState(status);
    if (status.isStorageFailing) throw new Error('The write queue was not stored');
  }
}
