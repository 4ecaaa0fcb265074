import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import type { Household, RecordKind } from '@fridgeside/shared/records';
import { DataDraft, EMPTY_DATA, type HouseholdData } from '../householdData';
import { deserializePart, isCopyPart, serializeChangedParts } from './copyParts';
import type { ScopedStorage } from './scopedStorage';

const KEY_PREFIX = 'copy/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
// Events come last, because they are the one kind that can outgrow the device's storage.
const SAVE_ORDER: RecordKind[] = [...RECORD_KINDS.filter((kind) => kind !== 'events'), 'events'];

/** The server's state as of one snapshot. */
export interface StoredCopy {
  data: HouseholdData;
  /** Null asks for a full snapshot. */
  cursor: string | null;
  /** The server's and the device's clock when the snapshot arrived, in epoch milliseconds. */
  serverTimeMs: number;
  deviceTimeMs: number;
}

interface Manifest extends Omit<StoredCopy, 'data'> {
  household: Household | null;
  /** The tag that each part must have. A mismatch reveals an interrupted or interleaved save. */
  partTags: Partial<Record<RecordKind, string[]>>;
}

export const EMPTY_COPY: StoredCopy = { data: EMPTY_DATA, cursor: null, serverTimeMs: 0, deviceTimeMs: 0 };

function getPartKey(kind: RecordKind, index: number): string {
  return `${KEY_PREFIX}${kind}/${index}`;
}

function isManifest(value: unknown): value is Manifest {
  const { household, partTags, serverTimeMs, deviceTimeMs } = (value ?? {}) as Partial<Manifest>;
  const hasTags = typeof partTags === 'object' && Object.values(partTags ?? {}).every(Array.isArray);
  return Boolean(household?.timeZone && partTags && hasTags && serverTimeMs && deviceTimeMs);
}

/** Stores the copy as small parts, and a manifest with the cursor last. Calls must not overlap. */
export class CopyStorage {
  /** What the stored parts are known to hold. */
  private savedData: HouseholdData | null = null;
  private savedTags: Manifest['partTags'] = {};

  constructor(
    private readonly storage: ScopedStorage,
    private readonly createId: () => string,
  ) {}

  /** A damaged copy still yields its readable records, without a cursor. */
  async load(): Promise<StoredCopy> {
    const manifest = await this.readManifest();
    if (!manifest) return EMPTY_COPY;
    const { household, partTags, ...position } = manifest;
    const parts = RECORD_KINDS.flatMap((kind) =>
      (partTags[kind] ?? []).map((tag, index) => ({ kind, tag, index })),
    );
    const values = await this.storage.readValues(parts.map(({ kind, index }) => getPartKey(kind, index)));
    const draft = new DataDraft({ ...EMPTY_DATA, household });
    let isIntact = RECORD_KINDS.every((kind) => partTags[kind]);
    parts.forEach(({ kind, tag }, valueIndex) => {
      const value = values[valueIndex];
      const part = isCopyPart(value) ? value : null;
      if (part?.tag !== tag) isIntact = false;
      if (part) draft.putLists({ [kind]: deserializePart(part) });
    });
    this.savedData = isIntact ? draft.data : null;
    this.savedTags = partTags;
    return { ...position, data: draft.data, cursor: isIntact ? position.cursor : null };
  }

  async save({ data, ...position }: StoredCopy): Promise<void> {
    const partTags = { ...(await this.readManifest())?.partTags };
    // Another tab has saved when the tags differ, and then no stored part can be assumed.
    const baseData = JSON.stringify(partTags) === JSON.stringify(this.savedTags) ? this.savedData : null;
    const manifest: Manifest = { ...position, household: data.household, partTags };
    this.savedData = null;
    try {
      for (const kind of SAVE_ORDER) {
        if (data[kind] !== baseData?.[kind])
          partTags[kind] = await this.saveKind(kind, baseData, data, partTags[kind]);
      }
    } catch (error) {
      // The kinds that fitted stay readable offline.
      await this.writeManifest({ ...manifest, cursor: null });
      throw error;
    }
    await this.writeManifest(manifest);
    this.savedData = data;
    this.savedTags = partTags;
  }

  /** Frees space for queued writes, which exist nowhere else, at the cost of parts that the server has. */
  async evictKind(kind: RecordKind): Promise<void> {
    this.savedData = null;
    await this.storage.removeByPrefix(`${KEY_PREFIX}${kind}/`);
  }

  async removeAll(): Promise<void> {
    this.savedData = null;
    await this.storage.removeByPrefix(KEY_PREFIX);
  }

  /** Returns the tags of the kind's parts. */
  private async saveKind(
    kind: RecordKind,
    baseData: HouseholdData | null,
    data: HouseholdData,
    previousTags: string[] = [],
  ): Promise<string[]> {
    if (previousTags.length === 0) await this.storage.removeByPrefix(`${KEY_PREFIX}${kind}/`);
    const tag = this.createId().slice(0, 8);
    const previousCount = Math.max(previousTags.length, 1);
    const { partCount, jsonByIndex } = serializeChangedParts(
      baseData?.[kind] ?? null,
      data[kind],
      previousCount,
      tag,
    );
    await this.storage.writeEntries([...jsonByIndex].map(([index, json]) => [getPartKey(kind, index), json]));
    return Array.from({ length: partCount }, (_, index) =>
      jsonByIndex.has(index) ? tag : (previousTags[index] ?? ''),
    );
  }

  private async readManifest(): Promise<Manifest | null> {
    const [value] = await this.storage.readValues([MANIFEST_KEY]);
    return isManifest(value) ? value : null;
  }

  private writeManifest(manifest: Manifest): Promise<void> {
    return this.storage.writeEntries([[MANIFEST_KEY, JSON.stringify(manifest)]]);
  }
}
