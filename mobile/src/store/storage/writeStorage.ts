import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import { compareStrings } from '@fridgeside/shared/text';
import type { StampedWrite } from '../../api/writes';
import { EMPTY_DATA } from '../householdData';
import { describeWrite } from '../sync/describeWrite';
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

export function excludeWrites(writes: StoredWrite[], excludedWrites: StoredWrite[]): StoredWrite[] {
  const excludedIds = new Set(excludedWrites.map(({ id }) => id));
  return writes.filter(({ id }) => !excludedIds.has(id));
}

/** A malformed write would stop the app from starting, or block the queue. */
function isStoredWrite(value: unknown): value is StoredWrite {
  try {
    const { id, editedAt, sequence, write } = value as StoredWrite;
    if ('kind' in write && !RECORD_KINDS.includes(write.kind)) return false;
    // describeWrite returns undefined for an unknown type, and throws for missing content.
    return Boolean(id && Date.parse(editedAt) && sequence) && describeWrite(write, EMPTY_DATA) !== undefined;
  } catch {
    return false;
  }
}

/** A list of writes with one key each. It removes only keys that it knows, so another tab's are safe. */
export class WriteStorage {
  readonly corruptIds = new Set<string>();
  private readonly keyPrefix: string;
  /** False marks a write whose save failed, and whose key may or may not exist. */
  private readonly isSavedById = new Map<string, boolean>();

  constructor(
    private readonly storage: ScopedStorage,
    listName: 'pending' | 'refused' | 'displaced',
  ) {
    this.keyPrefix = `${listName}/`;
  }

  /** Returns the stored writes that this instance has neither saved nor loaded. */
  async loadNewWrites(): Promise<StoredWrite[]> {
    const keys = await this.storage.listKeys(this.keyPrefix);
    const ids = keys.map((key) => key.slice(this.keyPrefix.length)).filter((id) => !this.isSavedById.has(id));
    const values = await this.storage.readValues(ids.map((id) => this.keyPrefix + id));
    const writes: StoredWrite[] = [];
    ids.forEach((id, index) => {
      const value = values[index];
      if (isStoredWrite(value) && value.id === id) writes.push(value);
      else if (value !== undefined) this.corruptIds.add(id);
    });
    for (const { id } of writes) this.isSavedById.set(id, true);
    return writes.sort(compareWrites);
  }

  async saveNewWrites(writes: StoredWrite[]): Promise<void> {
    const newWrites = writes.filter(({ id }) => !this.isSavedById.get(id));
    for (const { id } of newWrites) this.isSavedById.set(id, false);
    await this.storage.writeEntries(
      newWrites.map((write) => [this.keyPrefix + write.id, JSON.stringify(write)]),
    );
    for (const { id } of newWrites) this.isSavedById.set(id, true);
  }

  async removeOtherWrites(keptWrites: StoredWrite[]): Promise<void> {
    const keptIds = new Set(keptWrites.map(({ id }) => id));
    const ids = [...this.isSavedById.keys()].filter((id) => !keptIds.has(id));
    await this.storage.removeKeys(ids.map((id) => this.keyPrefix + id));
    for (const id of ids) this.isSavedById.delete(id);
  }

  async removeCorruptWrites(): Promise<void> {
    await this.storage.removeKeys([...this.corruptIds].map((id) => this.keyPrefix + id));
    this.corruptIds.clear();
  }
}
