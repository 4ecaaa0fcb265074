import { formatInstant } from '@fridgeside/shared/dates/zones';
import { EVENT_TIMING_FIELDS } from '@fridgeside/shared/recordDefaults';
import type { RecordByKind, RecordKind } from '@fridgeside/shared/records';
import type { Row } from '../db/records';

// The stamp of the latest edit or delete that decided whether the record exists.
export const EXISTENCE_STAMP = 'existence';
const TIMING_STAMP = 'timing';

export type Changes<Kind extends RecordKind> = Partial<RecordByKind[Kind]>;

export function getStampName(kind: RecordKind, field: string): string {
  return kind === 'events' && (EVENT_TIMING_FIELDS as readonly string[]).includes(field)
    ? TIMING_STAMP
    : field;
}

function isStale(row: Row<RecordKind>, stampName: string, stamp: number): boolean {
  return stamp < (row.stamps[stampName] ?? -Infinity);
}

/** Moving or checking a grocery item does not say that it is still needed. Every other edit does. */
function assertsExistence(kind: RecordKind, changes: Changes<RecordKind>): boolean {
  if (kind !== 'groceries') return Object.keys(changes).length > 0;
  const { text, checked } = changes as Changes<'groceries'>;
  return text !== undefined || checked === false;
}

/** Changes fields without stamps, for the side effects of another write. */
export function overwriteFields<Kind extends RecordKind>(row: Row<Kind>, changes: Changes<Kind>): Row<Kind> {
  return { ...row, record: { ...row.record, ...changes } };
}

function setStamp<Kind extends RecordKind>(row: Row<Kind>, stampName: string, stamp: number): Row<Kind> {
  const updatedAt = formatInstant(Math.max(stamp, Date.parse(row.record.updatedAt)));
  return { ...row, record: { ...row.record, updatedAt }, stamps: { ...row.stamps, [stampName]: stamp } };
}

/** Sets a field whatever its stamp, and keeps any edit older than `stamp` from undoing that. */
export function forceField<Kind extends RecordKind, Field extends keyof RecordByKind[Kind] & string>(
  row: Row<Kind>,
  field: Field,
  value: RecordByKind[Kind][Field],
  stamp: number,
): Row<Kind> {
  const stamps = { ...row.stamps, [field]: Math.max(stamp, row.stamps[field] ?? stamp) };
  return { ...row, record: { ...row.record, [field]: value }, stamps };
}

/** Deletes or restores the row, unless a later edit or delete has decided otherwise. */
export function mergeExistence<Kind extends RecordKind>(
  row: Row<Kind>,
  exists: boolean,
  stamp: number,
): Row<Kind> {
  if (isStale(row, EXISTENCE_STAMP, stamp)) return row;
  return { ...setStamp(row, EXISTENCE_STAMP, stamp), isDeleted: !exists };
}

/** Applies each field whose stored stamp is not newer. The result is still deleted if a delete wins. */
export function mergeChanges<Kind extends RecordKind>(
  kind: Kind,
  row: Row<Kind>,
  changes: Changes<Kind>,
  stamp: number,
): Row<Kind> {
  let mergedRow = assertsExistence(kind, changes) ? mergeExistence(row, true, stamp) : row;
  for (const [field, value] of Object.entries(changes)) {
    const stampName = getStampName(kind, field);
    if (value === undefined || isStale(row, stampName, stamp)) continue;
    mergedRow = setStamp(overwriteFields(mergedRow, { [field]: value } as Changes<Kind>), stampName, stamp);
  }
  return mergedRow;
}

export function wereDeletedTogether(left: Row<RecordKind>, right: Row<RecordKind>): boolean {
  return left.isDeleted && right.isDeleted && left.stamps[EXISTENCE_STAMP] === right.stamps[EXISTENCE_STAMP];
}
