import type { KeyValueStorage } from '../../api/adapters';
import { CopyStorage, EMPTY_COPY, type StoredCopy } from './copyStorage';
import { ScopedStorage, type StoreScope } from './scopedStorage';
import { excludeWrites, WriteStorage, type StoredWrite } from './writeStorage';

export interface WriteLists {
  /** Includes acknowledged writes, until a snapshot requested after them has arrived. */
  pendingWrites: StoredWrite[];
  refusedWrites: StoredWrite[];
  /** What the server lost when it was restored from a backup, waiting for the user's decision. */
  displacedWrites: StoredWrite[];
  /** The number of stored pending writes that could not be parsed. */
  corruptWriteCount: number;
}

export interface StorageStatus {
  /** True while some writes exist in memory only. */
  isStorageFailing: boolean;
  /** True while the copy does not fit in the device's storage. */
  isStoredCopyPartial: boolean;
}

interface StoredReplica extends WriteLists {
  copy: StoredCopy;
}

/** Everything that one scope keeps on the device. Calls must not overlap. */
export class ReplicaStorage {
  private readonly scoped: ScopedStorage;
  private readonly copy: CopyStorage;
  private readonly pending: WriteStorage;
  private readonly refused: WriteStorage;
  private readonly displaced: WriteStorage;

  constructor(storage: KeyValueStorage, scope: StoreScope, createId: () => string) {
    this.scoped = new ScopedStorage(storage, scope);
    this.copy = new CopyStorage(this.scoped, createId);
    this.pending = new WriteStorage(this.scoped, 'pending');
    this.refused = new WriteStorage(this.scoped, 'refused');
    this.displaced = new WriteStorage(this.scoped, 'displaced');
  }

  /** An unreadable part is treated as empty: the server has the copy, and the queue is read again on resume. */
  async load(): Promise<StoredReplica> {
    const [copy, pendingWrites, refusedWrites, displacedWrites] = await Promise.all([
      this.copy.load().catch(() => EMPTY_COPY),
      this.loadNewPendingWrites(),
      this.refused.loadNewWrites().catch(() => []),
      this.displaced.loadNewWrites().catch(() => []),
    ]);
    return {
      copy,
      pendingWrites,
      // An interrupted move between lists leaves a write in both.
      refusedWrites: excludeWrites(refusedWrites, pendingWrites),
      displacedWrites: excludeWrites(displacedWrites, pendingWrites),
      corruptWriteCount: this.pending.corruptIds.size,
    };
  }

  /** Returns the stored pending writes that this instance has not seen, such as another tab's. */
  loadNewPendingWrites(): Promise<StoredWrite[]> {
    return this.pending.loadNewWrites().catch(() => []);
  }

  /**
   * Stores whatever differs from the previous save. Writes are added before the copy is saved and removed
   * after it, so that an interruption at any point loses nothing.
   */
  async save(replica: StoredReplica): Promise<StorageStatus> {
    const areWritesSaved = await this.runWithEviction(() => this.saveNewWrites(replica)).then(
      () => true,
      () => false,
    );
    if (areWritesSaved) await this.copy.save(replica.copy);
    // A key that stays is removed by the next save, or replayed harmlessly after a restart.
    await this.removeOtherWrites(replica).catch(() => undefined);
    return { isStorageFailing: !areWritesSaved, isStoredCopyPartial: this.copy.isPartial };
  }

  runWithEviction(writeValue: () => Promise<void>): Promise<void> {
    return this.copy.runWithEviction(writeValue);
  }

  removeCopy(): Promise<void> {
    return this.copy.removeAll();
  }

  removeAll(): Promise<void> {
    return this.scoped.removeByPrefix('');
  }

  private async saveNewWrites(lists: WriteLists): Promise<void> {
    await this.pending.saveNewWrites(lists.pendingWrites);
    await this.refused.saveNewWrites(lists.refusedWrites);
    await this.displaced.saveNewWrites(lists.displacedWrites);
  }

  private async removeOtherWrites(lists: WriteLists): Promise<void> {
    await this.pending.removeOtherWrites(lists.pendingWrites);
    await this.refused.removeOtherWrites(lists.refusedWrites);
    await this.displaced.removeOtherWrites(lists.displacedWrites);
    if (lists.corruptWriteCount === 0) await this.pending.removeCorruptWrites();
  }
}
