import type { KeyValueStorage } from '../../api/adapters';
import { SerialQueue } from '../serialQueue';
import { CopyStorage, EMPTY_COPY, type StoredCopy } from './copyStorage';
import { ScopedStorage, type StoreScope } from './scopedStorage';
import { WriteStorage, type StoredWrite } from './writeStorage';

export interface StoredReplica {
  copy: StoredCopy;
  pendingWrites: StoredWrite[];
  refusedWrites: StoredWrite[];
  displacedWrites: StoredWrite[];
}

/** Everything that one scope keeps on the device. Operations run in the order of their calls. */
export class ReplicaStorage {
  private readonly operations = new SerialQueue();
  private readonly scoped: ScopedStorage;
  private readonly copy: CopyStorage;
  private readonly pending: WriteStorage;
  private readonly refused: WriteStorage;
  private readonly displaced: WriteStorage;
  /** The ids of the stored pending writes that this instance has saved or loaded. */
  private readonly knownWriteIds = new Set<string>();
  /** Writes that a snapshot holds. They stay stored until a copy that holds them is saved. */
  private confirmedWriteIds: string[] = [];

  constructor(storage: KeyValueStorage, scope: StoreScope, createId: () => string) {
    this.scoped = new ScopedStorage(storage, scope);
    this.copy = new CopyStorage(this.scoped, createId);
    this.pending = new WriteStorage(this.scoped, 'pending');
    this.refused = new WriteStorage(this.scoped, 'refused');
    this.displaced = new WriteStorage(this.scoped, 'displaced');
  }

  /** An unreadable part is treated as empty: the server has the copy, and the queue is read again on each retry. */
  async load(): Promise<StoredReplica> {
    const [copy, pendingWrites, refusedWrites, displacedWrites] = await Promise.all([
      this.copy.load().catch(() => EMPTY_COPY),
      this.loadNewPendingWrites(),
      this.refused.loadWrites().catch(() => []),
      this.displaced.loadWrites().catch(() => []),
    ]);
    return { copy, pendingWrites, refusedWrites, displacedWrites };
  }

  /** Returns the stored pending writes that this instance has not seen, such as another tab's. */
  loadNewPendingWrites(): Promise<StoredWrite[]> {
    return this.operations.run(async () => {
      const writes = await this.pending.loadWrites(this.knownWriteIds).catch(() => []);
      for (const { id } of writes) this.knownWriteIds.add(id);
      return writes;
    });
  }

  savePendingWrites(writes: StoredWrite[]): Promise<void> {
    for (const { id } of writes) this.knownWriteIds.add(id);
    return this.operations.run(() => this.saveWithEviction(this.pending, writes));
  }

  saveRefusal(write: StoredWrite): Promise<void> {
    return this.operations.run(async () => {
      await this.refused.saveWrites([write]);
      await this.removePendingWrites([write.id]);
    });
  }

  /** Saves displacedWrites first, because the new copy overwrites their only other source. */
  saveCopy(copy: StoredCopy, confirmedWriteIds: string[], displacedWrites: StoredWrite[]): Promise<void> {
    return this.operations.run(async () => {
      this.confirmedWriteIds = this.confirmedWriteIds.concat(confirmedWriteIds);
      await this.saveWithEviction(this.displaced, displacedWrites);
      await this.copy.save(copy);
      await this.removePendingWrites(this.confirmedWriteIds);
      this.confirmedWriteIds = [];
    });
  }

  removeRefusedWrites(): Promise<void> {
    return this.operations.run(() => this.refused.removeAll());
  }

  removeDisplacedWrites(): Promise<void> {
    return this.operations.run(() => this.displaced.removeAll());
  }

  removeCopy(): Promise<void> {
    return this.operations.run(() => this.copy.removeAll());
  }

  removeAll(): Promise<void> {
    return this.operations.run(() => this.scoped.removeByPrefix(''));
  }

  removeOtherScopes(): Promise<void> {
    return this.operations.run(() => this.scoped.removeOtherScopes());
  }

  private async removePendingWrites(ids: string[]): Promise<void> {
    await this.pending.removeWrites(ids);
    for (const id of ids) this.knownWriteIds.delete(id);
  }

  private async saveWithEviction(list: WriteStorage, writes: StoredWrite[]): Promise<void> {
    try {
      await list.saveWrites(writes);
    } catch {
      await this.copy.evictKind('events');
      await list.saveWrites(writes);
    }
  }
}
