import { compareStrings } from '@fridgeside/shared/text';
import type { StampedWrite } from '../../api/writes';
import type { ScopedStorage } from './scopedStorage';

export interface StoredWrite extends StampedWrite {
  /** Orders the queue, across browser tabs too. */
  sequence: number;
  /** The user's own text for what the write is about. */
  label: string;
  /** The server's user-facing reason, on a refused write. */
  refusalMessage?: string;
}

export function compareWrites(left: StoredWrite, right: StoredWrite): number {
  return left.sequence - right.sequence || compareStrings(left.id, right.id);
}

function isStoredWrite(value: unknown): value is StoredWrite {
  const { id, editedAt, sequence, write } = (value ?? {}) as Partial<StoredWrite>;
  return Boolean(id && editedAt && sequence && write?.type);
}

/** A list of writes with one key each, so that two browser tabs never overwrite each other's. */
export class WriteStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: ScopedStorage,
    listName: 'pending' | 'refused' | 'displaced',
  ) {
    this.keyPrefix = `${listName}/`;
  }

  async loadWrites(excludedIds: ReadonlySet<string> = new Set()): Promise<StoredWrite[]> {
    const keys = await this.storage.listKeys(this.keyPrefix);
    const values = await this.storage.readValues(
      keys.filter((key) => !excludedIds.has(key.slice(this.keyPrefix.length))),
    );
    return values.filter(isStoredWrite).sort(compareWrites);
  }

  saveWrites(writes: StoredWrite[]): Promise<void> {
    return this.storage.writeEntries(
      writes.map((write) => [this.keyPrefix + write.id, JSON.stringify(write)]),
    );
  }

  removeWrites(ids: string[]): Promise<void> {
    return this.storage.removeKeys(ids.map((id) => this.keyPrefix + id));
  }

  removeAll(): Promise<void> {
    return this.storage.removeByPrefix(this.keyPrefix);
  }
}
