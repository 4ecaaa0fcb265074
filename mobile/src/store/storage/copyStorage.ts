import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import type { Household, RecordKind } from '@fridgeside/shared/records';
import { DataDraft, EMPTY_DATA, type HouseholdData } from '../householdData';
import { deserializePart, isCopyPart, serializeChangedParts } from './copyParts';
import { COPY_KEY_PREFIX, type ScopedStorage } from './scopedStorage';

const MANIFEST_KEY = `${COPY_KEY_PREFIX}manifest`;
// Events are evicted first, because they are the one kind that can outgrow the device's storage.
const KINDS_WITHOUT_EVENTS = RECORD_KINDS.filter((kind) => kind !== 'events');
// Above this count, serializing events that did not fit is too slow to repeat on every snapshot.
const MAX_RETRIED_EVENT_COUNT = 500;

/** The server's state as of one snapshot. */
export interface StoredCopy {
  data: HouseholdData;
  cursor: string | null;
  /** False when `data` may not match `cursor`, so that only a full snapshot can update it. */
  isComplete: boolean;
  /** The server's and the device's clock when the snapshot arrived, in epoch milliseconds. */
  serverTimeMs: number;
  deviceTimeMs: number;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

/** The tag that each part must have. A mismatch reveals an interrupted or interleaved save. */
type PartTags = Partial<Record<RecordKind, string[]>>;

interface Manifest extends Omit<StoredCopy, 'data' | 'isComplete'> {
  household: Household | null;
  partTags: PartTags;
}

export const EMPTY_COPY: StoredCopy = {
  data: EMPTY_DATA,
  cursor: null,
  isComplete: false,
  serverTimeMs: 0,
  deviceTimeMs: 0,
  clockOffsetMs: 0,
};

function getKindPrefix(kind: RecordKind): string {
  return `${COPY_KEY_PREFIX}${kind}/`;
}

function getTagsByKey(partTags: PartTags): Map<string, string> {
  return new Map(
    RECORD_KINDS.flatMap((kind) =>
      (partTags[kind] ?? []).map((tag, index) => [getKindPrefix(kind) + index, tag] as const),
    ),
  );
}

function isManifest(value: unknown): value is Manifest {
  const { household, partTags, serverTimeMs, deviceTimeMs, clockOffsetMs } = (value ??
    {}) as Partial<Manifest>;
  const hasTags = typeof partTags === 'object' && Object.values(partTags ?? {}).every(Array.isArray);
  const hasTimes = [serverTimeMs, deviceTimeMs, clockOffsetMs].every(Number.isFinite);
  return Boolean(household?.timeZone && partTags && hasTags && hasTimes);
}

/** Stores the copy as small parts, and a manifest with the cursor last. Calls must not overlap. */
export class CopyStorage {
  /** True while kinds are left out for lack of space. */
  isPartial = false;
  /** What the stored parts are known to hold, for the kinds in savedTags. */
  private savedCopy: StoredCopy | null = null;
  private savedTags: PartTags = {};

  constructor(
    private readonly storage: ScopedStorage,
    private readonly createId: () => string,
  ) {}

  /** A damaged copy still yields its readable records. */
  async load(): Promise<StoredCopy> {
    const manifest = await this.readManifest();
    if (!manifest) return EMPTY_COPY;
    const { household, partTags, ...position } = manifest;
    const tagsByKey = getTagsByKey(partTags);
    const draft = new DataDraft({ ...EMPTY_DATA, household });
    const storedTags = await this.readParts([...tagsByKey.keys()], draft);
    const isComplete =
      RECORD_KINDS.every((kind) => partTags[kind]) &&
      [...tagsByKey.values()].every((tag, index) => tag === storedTags[index]);
    // An interrupted save can have moved records to parts that the manifest does not list.
    if (!isComplete) await this.readParts(await this.listUnlistedKeys(partTags), draft);
    const copy = { ...position, data: draft.data, isComplete };
    this.savedCopy = isComplete ? copy : null;
    this.savedTags = partTags;
    return copy;
  }

  /** Never rejects. Kinds that do not fit are removed, since their old parts can hold what is now private. */
  async save(copy: StoredCopy): Promise<void> {
    if (!copy.isComplete || copy === this.savedCopy) return;
    const { events } = copy.data;
    const areEventsOversized =
      this.isPartial && events === this.savedCopy?.data.events && events.size > MAX_RETRIED_EVENT_COUNT;
    const kindLists = areEventsOversized
      ? [KINDS_WITHOUT_EVENTS, []]
      : [RECORD_KINDS, KINDS_WITHOUT_EVENTS, []];
    for (const kinds of kindLists) {
      this.isPartial = kinds !== RECORD_KINDS;
      this.savedCopy = await this.saveKinds(copy, kinds).then(
        () => copy,
        () => null,
      );
      if (this.savedCopy) return;
    }
  }

  /** Frees space for a value that exists nowhere else, at the cost of parts that the server has. */
  async runWithEviction(writeValue: () => Promise<void>): Promise<void> {
    for (const evictedKinds of [['events'] as const, KINDS_WITHOUT_EVENTS]) {
      try {
        return await writeValue();
      } catch {
        this.savedCopy = null;
        await this.removeKinds(evictedKinds);
      }
    }
    await writeValue();
  }

  async removeAll(): Promise<void> {
    this.savedCopy = null;
    await this.storage.removeByPrefix(COPY_KEY_PREFIX);
  }

  /** Saves `kinds` and removes the others. */
  private async saveKinds(copy: StoredCopy, kinds: RecordKind[]): Promise<void> {
    const { data, isComplete: _isComplete, ...position } = copy;
    const storedTags = (await this.readManifest())?.partTags ?? {};
    // Another tab has saved when the tags differ, and then no stored part can be assumed.
    const savedData =
      JSON.stringify(storedTags) === JSON.stringify(this.savedTags) ? this.savedCopy?.data : undefined;
    await this.removeKinds(RECORD_KINDS.filter((kind) => !kinds.includes(kind)));
    const partTags: PartTags = {};
    for (const kind of kinds) partTags[kind] = await this.saveKind(kind, savedData, data, storedTags[kind]);
    if (data.events !== savedData?.events)
      await this.storage.removeKeys(await this.listUnlistedKeys(partTags));
    const manifest: Manifest = { ...position, household: data.household, partTags };
    await this.storage.writeEntries([[MANIFEST_KEY, JSON.stringify(manifest)]]);
    this.savedTags = partTags;
  }

  /** Returns the tags of the kind's parts. */
  private async saveKind(
    kind: RecordKind,
    savedData: HouseholdData | undefined,
    data: HouseholdData,
    storedTags: string[] = [],
  ): Promise<string[]> {
    const savedRecords = savedData && storedTags.length > 0 ? savedData[kind] : null;
    if (savedRecords === data[kind]) return storedTags;
    const tag = this.createId().slice(0, 8);
    const storedCount = Math.max(storedTags.length, 1);
    const { partCount, jsonByIndex } = serializeChangedParts(savedRecords, data[kind], storedCount, tag);
    const entries = [...jsonByIndex].map(([index, json]): [string, string] => [
      getKindPrefix(kind) + index,
      json,
    ]);
    // When parts split, records move to higher indexes. Writing those first keeps every record in some part.
    await this.storage.writeEntries(entries.reverse());
    return Array.from({ length: partCount }, (_, index) =>
      jsonByIndex.has(index) ? tag : (storedTags[index] ?? ''),
    );
  }

  private async removeKinds(kinds: readonly RecordKind[]): Promise<void> {
    for (const kind of kinds) await this.storage.removeByPrefix(getKindPrefix(kind));
  }

  /** Adds the parts' records to `draft`, and returns each part's tag, or null for an unreadable part. */
  private async readParts(keys: string[], draft: DataDraft): Promise<(string | null)[]> {
    const values = await this.storage.readValues(keys);
    return keys.map((key, index) => {
      const part = values[index];
      const kind = RECORD_KINDS.find((candidate) => key.startsWith(getKindPrefix(candidate)));
      if (!kind || !isCopyPart(part)) return null;
      draft.putLists({ [kind]: deserializePart(part) });
      return part.tag;
    });
  }

  private async listUnlistedKeys(partTags: PartTags): Promise<string[]> {
    const tagsByKey = getTagsByKey(partTags);
    const keys = await this.storage.listKeys(COPY_KEY_PREFIX);
    return keys.filter((key) => key !== MANIFEST_KEY && !tagsByKey.has(key));
  }

  private async readManifest(): Promise<Manifest | null> {
    const [value] = await this.storage.readValues([MANIFEST_KEY]);
    return isManifest(value) ? value : null;
  }
}
