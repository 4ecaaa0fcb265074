import { CHILD_KINDS, getParentId, getRecordKey, RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import type { Household, RecordByKind, RecordKind } from '@fridgeside/shared/records';
import type { RecordLists } from '@fridgeside/shared/wire';

export type RecordMaps = { [Kind in RecordKind]: ReadonlyMap<string, RecordByKind[Kind]> };

/** Immutable. An unchanged map or record keeps its identity, so screens can skip it. */
export interface HouseholdData extends RecordMaps {
  /** Null until the first snapshot. */
  household: Household | null;
}

export const EMPTY_DATA = {
  household: null,
  ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])),
} as HouseholdData;

/** Collects changes to a HouseholdData, copying each map at most once. */
export class DataDraft {
  readonly data: HouseholdData;

  constructor(private readonly base: HouseholdData) {
    this.data = { ...base };
  }

  putRecord<Kind extends RecordKind>(kind: Kind, record: RecordByKind[Kind]): void {
    this.getWritableMap(kind).set(getRecordKey(kind, record), record);
  }

  putLists(lists: Partial<RecordLists>): void {
    for (const kind of RECORD_KINDS) {
      for (const record of lists[kind] ?? []) this.putRecord(kind, record);
    }
  }

  /** Does nothing if the record is absent. */
  updateRecord<Kind extends RecordKind>(kind: Kind, key: string, changes: Partial<RecordByKind[Kind]>): void {
    const maps: RecordMaps = this.data;
    const record = maps[kind].get(key);
    if (record) this.putRecord(kind, { ...record, ...changes });
  }

  /** Removes the records with their exceptions or completions. */
  removeRecords(kind: RecordKind, keys: string[]): void {
    const presentKeys = new Set(keys.filter((key) => this.data[kind].has(key)));
    for (const key of presentKeys) this.getWritableMap(kind).delete(key);
    const childKind = CHILD_KINDS[kind];
    if (!childKind || presentKeys.size === 0) return;
    const childKeys = [...this.data[childKind].keys()].filter((key) => presentKeys.has(getParentId(key)));
    this.removeRecords(childKind, childKeys);
  }

  private getWritableMap<Kind extends RecordKind>(kind: Kind): Map<string, RecordByKind[Kind]> {
    const maps: RecordMaps = this.data;
    if (this.data[kind] === this.base[kind]) Object.assign(maps, { [kind]: new Map(maps[kind]) });
    return maps[kind] as Map<string, RecordByKind[Kind]>;
  }
}

/** Lists the records that `before` has and `after` lacks. */
export function listRemovedRecords(before: HouseholdData, after: HouseholdData): Partial<RecordLists> {
  const lists = RECORD_KINDS.filter((kind) => before[kind] !== after[kind]).map((kind) => [
    kind,
    [...before[kind]].filter(([key]) => !after[kind].has(key)).map(([, record]) => record),
  ]);
  return Object.fromEntries(lists) as Partial<RecordLists>;
}
