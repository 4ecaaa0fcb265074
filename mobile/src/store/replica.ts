import { formatInstant } from '@fridgeside/shared/dates/zones';
import type { IsoInstant } from '@fridgeside/shared/records';
import type { Snapshot } from '@fridgeside/shared/wire';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreAdapters } from '../api/adapters';
import type { Write } from '../api/writes';
import { applySnapshot } from './applySnapshot';
import { applyWrites } from './applyWrites';
import { describeWrite } from './describeWrite';
import { listDisplacedWrites, restoresPrivacy } from './displacedWrites';
import { EMPTY_DATA, type HouseholdData } from './householdData';
import { EMPTY_COPY, type StoredCopy } from './storage/copyStorage';
import { ReplicaStorage } from './storage/replicaStorage';
import type { StoreScope } from './storage/scopedStorage';
import { compareWrites, type StoredWrite } from './storage/writeStorage';

export interface ReplicaState {
  /** What screens show: the stored copy with pendingWrites laid on top. */
  data: HouseholdData;
  /** Includes acknowledged writes, until a snapshot requested after them has arrived. */
  pendingWrites: StoredWrite[];
  refusedWrites: StoredWrite[];
  /** What the server lost when it was restored from a backup, waiting for the user's decision. */
  displacedWrites: StoredWrite[];
  /** True while the latest attempt to write to the device's storage has failed. */
  isStorageFailing: boolean;
}

/** What was known when a snapshot was requested. */
export interface SnapshotRequest {
  cursor: string | null;
  acknowledgedIds: ReadonlySet<string>;
}

/** One household as this device knows it: the stored copy and the write queue. It never uses the network. */
export class Replica {
  readonly store: StoreApi<ReplicaState> = createStore<ReplicaState>(() => ({
    data: EMPTY_DATA,
    pendingWrites: [],
    refusedWrites: [],
    displacedWrites: [],
    isStorageFailing: false,
  }));
  readonly storage: ReplicaStorage;
  readonly createId: () => string;
  /** Called after writes join the queue. */
  onEnqueue?: () => void;
  private copy: StoredCopy = EMPTY_COPY;
  private readonly acknowledgedIds = new Set<string>();
  private lastSequence = 0;

  constructor(
    readonly scope: StoreScope,
    { storage, createId }: Pick<StoreAdapters, 'storage' | 'createId'>,
  ) {
    this.storage = new ReplicaStorage(storage, scope, createId);
    this.createId = createId;
  }

  async load(): Promise<void> {
    const { copy, pendingWrites, refusedWrites, displacedWrites } = await this.storage.load();
    this.copy = copy;
    this.store.setState({ refusedWrites, displacedWrites });
    this.replacePendingWrites(pendingWrites);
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
    const firstStampMs = this.getNextStampMs();
    this.appendWrites(
      writes.map((write, index) => this.buildStoredWrite(write, formatInstant(firstStampMs + index))),
    );
  }

  findUnsentWrite(): StoredWrite | undefined {
    return this.store.getState().pendingWrites.find(({ id }) => !this.acknowledgedIds.has(id));
  }

  countUnsentWrites(): number {
    return this.store.getState().pendingWrites.length - this.acknowledgedIds.size;
  }

  acknowledgeWrite(write: StoredWrite): void {
    this.acknowledgedIds.add(write.id);
  }

  refuseWrite(write: StoredWrite, refusalMessage: string): void {
    const { pendingWrites, refusedWrites } = this.store.getState();
    const refusedWrite = { ...write, refusalMessage };
    this.store.setState({ refusedWrites: [...refusedWrites, refusedWrite] });
    this.replacePendingWrites(pendingWrites.filter(({ id }) => id !== write.id));
    void this.trackStorage(this.storage.saveRefusal(refusedWrite));
  }

  /** Takes over the writes that another browser tab queued and may have closed without sending. */
  async adoptStoredWrites(): Promise<void> {
    const writes = await this.storage.loadNewPendingWrites();
    if (writes.length > 0)
      this.replacePendingWrites([...this.store.getState().pendingWrites, ...writes].sort(compareWrites));
  }

  createSnapshotRequest(): SnapshotRequest {
    return { cursor: this.copy.cursor, acknowledgedIds: new Set(this.acknowledgedIds) };
  }

  async storeSnapshot(snapshot: Snapshot, { acknowledgedIds }: SnapshotRequest): Promise<void> {
    const { pendingWrites, displacedWrites } = this.store.getState();
    const data = applySnapshot(this.copy.data, snapshot);
    const lostWrites = (snapshot.rolledBack ? listDisplacedWrites(this.copy.data, data) : []).map(
      ({ write, editedAt }) => this.buildStoredWrite(write, editedAt),
    );
    const offeredWrites = lostWrites.filter((write) => !restoresPrivacy(write));
    // A restored database may lack the acknowledged writes too, so they are sent again.
    const confirmedIds = snapshot.rolledBack ? new Set<string>() : acknowledgedIds;
    for (const id of acknowledgedIds) this.acknowledgedIds.delete(id);
    this.copy = {
      data,
      cursor: snapshot.cursor,
      serverTimeMs: Date.parse(snapshot.serverTime),
      deviceTimeMs: Date.now(),
    };
    this.replacePendingWrites(pendingWrites.filter(({ id }) => !confirmedIds.has(id)));
    if (snapshot.rolledBack) {
      this.store.setState({ displacedWrites: [...displacedWrites, ...offeredWrites] });
      this.appendWrites(lostWrites.filter(restoresPrivacy));
    }
    await this.trackStorage(this.storage.saveCopy(this.copy, [...confirmedIds], offeredWrites));
  }

  dismissRefusals(): void {
    this.store.setState({ refusedWrites: [] });
    void this.trackStorage(this.storage.removeRefusedWrites());
  }

  resendDisplacedWrites(): void {
    const { displacedWrites } = this.store.getState();
    this.appendWrites(displacedWrites.map((write) => ({ ...write, sequence: this.getNextSequence() })));
    this.discardDisplacedWrites();
  }

  discardDisplacedWrites(): void {
    this.store.setState({ displacedWrites: [] });
    void this.trackStorage(this.storage.removeDisplacedWrites());
  }

  /** The device's clock corrected to the server's, and later than everything that the user has seen. */
  private getNextStampMs(): number {
    const { serverTimeMs, deviceTimeMs } = this.copy;
    const latestPendingStamp = this.store
      .getState()
      .pendingWrites.reduce(
        (latest, { editedAt }) => (editedAt > latest ? editedAt : latest),
        formatInstant(serverTimeMs),
      );
    return Math.max(serverTimeMs + Date.now() - deviceTimeMs, Date.parse(latestPendingStamp) + 1);
  }

  private getNextSequence(): number {
    this.lastSequence = Math.max(this.lastSequence + 1, Date.now());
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
    void this.trackStorage(this.storage.savePendingWrites(writes));
    this.onEnqueue?.();
  }

  private replacePendingWrites(pendingWrites: StoredWrite[]): void {
    this.lastSequence = Math.max(this.lastSequence, pendingWrites[pendingWrites.length - 1]?.sequence ?? 0);
    this.store.setState({ data: applyWrites(this.copy.data, pendingWrites, this.scope), pendingWrites });
  }

  /** A storage failure is shown to the user. The app keeps working from memory. */
  private async trackStorage(operation: Promise<void>): Promise<void> {
    const isStorageFailing = await operation.then(
      () => false,
      () => true,
    );
    if (isStorageFailing !== this.store.getState().isStorageFailing)
      this.store.setState({ isStorageFailing });
  }
}
