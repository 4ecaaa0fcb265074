import type { RecordByKind, RecordKind } from '@fridgeside/shared/records';

type StoredRecord = RecordByKind[RecordKind];
type RecordMap = ReadonlyMap<string, StoredRecord>;

const RECORDS_PER_PART = 64;
// At most three UTF-8 bytes per code unit, so a part stays under 1 MB.
const MAX_PART_LENGTH = 330_000;

/** Field names are stored once per part, which halves the size of the copy. */
interface CopyPart {
  /** Identifies the save that wrote the part. */
  tag: string;
  fields: string[];
  rows: unknown[][];
}

interface SerializedParts {
  partCount: number;
  jsonByIndex: Map<number, string>;
}

/** FNV-1a. */
function getPartIndex(recordKey: string, partCount: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < recordKey.length; index++)
    hash = Math.imul(hash ^ recordKey.charCodeAt(index), 0x01000193);
  return (hash >>> 8) % partCount;
}

function serializePart(records: StoredRecord[], tag: string): string {
  const fields = [...new Set(records.flatMap((record) => Object.keys(record)))];
  const rows = records.map((record) => fields.map((field) => record[field as keyof StoredRecord]));
  return JSON.stringify({ tag, fields, rows } satisfies CopyPart);
}

export function isCopyPart(value: unknown): value is CopyPart {
  const { fields, rows } = (value ?? {}) as Partial<CopyPart>;
  return Array.isArray(fields) && Array.isArray(rows) && rows.every((row) => row?.length === fields.length);
}

export function deserializePart({ fields, rows }: CopyPart): StoredRecord[] {
  return rows.map((row) => {
    const record: Record<string, unknown> = {};
    fields.forEach((field, index) => (record[field] = row[index]));
    return record as unknown as StoredRecord;
  });
}

function listChangedIndexes(saved: RecordMap, current: RecordMap, partCount: number): number[] {
  const indexes = new Set<number>();
  current.forEach((record, key) => {
    if (saved.get(key) !== record) indexes.add(getPartIndex(key, partCount));
  });
  saved.forEach((_record, key) => {
    if (!current.has(key)) indexes.add(getPartIndex(key, partCount));
  });
  return [...indexes];
}

/** Serializes the parts in which `current` differs from `saved`, or all of them when `saved` is null. */
export function serializeChangedParts(
  saved: RecordMap | null,
  current: RecordMap,
  partCount: number,
  tag: string,
): SerializedParts {
  if (current.size > partCount * RECORDS_PER_PART)
    return serializeChangedParts(null, current, 2 * partCount, tag);
  const indexes = saved ? listChangedIndexes(saved, current, partCount) : [...Array(partCount).keys()];
  const recordsByIndex = new Map(indexes.map((index): [number, StoredRecord[]] => [index, []]));
  current.forEach((record, key) => recordsByIndex.get(getPartIndex(key, partCount))?.push(record));
  const jsonByIndex = new Map<number, string>();
  for (const [index, records] of recordsByIndex) {
    const json = serializePart(records, tag);
    if (json.length > MAX_PART_LENGTH && records.length > 1)
      return serializeChangedParts(null, current, 2 * partCount, tag);
    jsonByIndex.set(index, json);
  }
  return { partCount, jsonByIndex };
}
