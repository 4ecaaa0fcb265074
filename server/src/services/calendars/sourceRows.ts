import { isDeepStrictEqual } from 'node:util';
import { pickTiming } from '@fridgeside/shared/calendar/timing';
import { formatInstant } from '@fridgeside/shared/dates/zones';
import type { IsoDate, RecordKind } from '@fridgeside/shared/records';
import { listExceptionRowsOfEvents } from '../../db/imports';
import type { Row } from '../../db/records';
import type { HouseholdTransaction } from '../../db/revisions';
import type { ParsedEvent } from '../../ical/types';
import { EXISTENCE_STAMP, getStampName, overwriteFields, type Changes } from '../merge';
import { buildRow } from '../records';

// Rows that come from a file or a feed are saved without stamps. A stamp therefore marks a person's edit,
// which the source never overrides.

/** Every direct edit sets the existence stamp. A visibility inherited from the series does not. */
export function hasUserEdits(row: Row<RecordKind>): boolean {
  return EXISTENCE_STAMP in row.stamps;
}

export function pickSourceFields(event: ParsedEvent): Omit<ParsedEvent, 'isPrivate'> {
  return { title: event.title, notes: event.notes, locationText: event.locationText, ...pickTiming(event) };
}

/** The live row with the unstamped fields of `fields` applied. Returns `row` itself if that changes nothing. */
export function applySourceFields(
  row: Row<'events'>,
  fields: Changes<'events'>,
  stamp: number,
): Row<'events'> {
  const changedEntries = Object.entries(fields).filter(
    ([field, value]) =>
      !(getStampName('events', field) in row.stamps) &&
      !isDeepStrictEqual(value, row.record[field as keyof typeof fields]),
  );
  if (changedEntries.length === 0 && !row.isDeleted) return row;
  const changes = { ...Object.fromEntries(changedEntries), updatedAt: formatInstant(stamp) };
  return { ...overwriteFields(row, changes), isDeleted: false };
}

/**
 * Gives a new part what people have set on its series: the members, the reminder, and each edited text
 * that the file has alike on the part and on sourceMain.
 */
export function inheritSeriesEdits(
  partRow: Row<'events'>,
  mainRow: Row<'events'>,
  sourceMain: ParsedEvent | null,
): Row<'events'> {
  const { memberIds, reminderMinutes } = mainRow.record;
  const record = { ...partRow.record, memberIds, reminderMinutes };
  const stamps = { ...partRow.stamps };
  for (const field of ['title', 'notes', 'locationText'] as const) {
    const stamp = mainRow.stamps[field];
    if (stamp === undefined || record[field] !== sourceMain?.[field]) continue;
    Object.assign(record, { [field]: mainRow.record[field] });
    stamps[field] = stamp;
  }
  if (mainRow.stamps.memberIds !== undefined) stamps.memberIds = mainRow.stamps.memberIds;
  return { ...partRow, record, stamps };
}

export function groupRows<Kind extends RecordKind>(
  rows: Row<Kind>[],
  getKey: (row: Row<Kind>) => string | null,
): Map<string | null, Row<Kind>[]> {
  const rowsByKey = new Map<string | null, Row<Kind>[]>(rows.map((row) => [getKey(row), []]));
  for (const row of rows) rowsByKey.get(getKey(row))?.push(row);
  return rowsByKey;
}

export async function loadExceptionRowsByEventId(
  transaction: HouseholdTransaction,
  eventIds: string[],
): Promise<Map<string | null, Row<'exceptions'>[]>> {
  return groupRows(await listExceptionRowsOfEvents(transaction, eventIds), ({ record }) => record.eventId);
}

/** The rows to save so that the source's exceptions of an event are exactly skippedDates. */
export function listExceptionChanges(
  transaction: HouseholdTransaction,
  eventId: string,
  storedRows: Row<'exceptions'>[],
  skippedDates: IsoDate[],
): Row<'exceptions'>[] {
  const missingDates = new Set(skippedDates);
  const changedRows = storedRows.flatMap((row) => {
    const isDeleted = !missingDates.delete(row.record.date);
    return hasUserEdits(row) || row.isDeleted === isDeleted ? [] : [{ ...row, isDeleted }];
  });
  const newRows = [...missingDates].map((date) =>
    buildRow<'exceptions'>(transaction, { eventId, date, kind: 'skip' }),
  );
  return [...changedRows, ...newRows];
}
