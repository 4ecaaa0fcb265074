import { randomUUID } from 'node:crypto';
import { getPartTiming } from '@fridgeside/shared/calendar/occurrences';
import { endSeriesBefore, findTimingError, getInheritedFields } from '@fridgeside/shared/calendar/timing';
import { isValidDate } from '@fridgeside/shared/dates/days';
import { EVENT_TIMING_FIELDS, RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import type {
  EventContent,
  EventException,
  EventTiming,
  HouseholdEvent,
  IsoDate,
} from '@fridgeside/shared/records';
import { newEventSchema, type EventSplit } from '@fridgeside/shared/schemas/events';
import { listExceptionRows, listPartRows } from '../db/events';
import { getHousehold } from '../db/households';
import { findRow, readInsertState, saveRows, type Row } from '../db/records';
import { createForbiddenError, createInputError, createNotFoundError } from '../errors';
import { parseInput } from '../middleware/input';
import type { UserWrite } from '../middleware/writes';
import { forceField, mergeChanges, mergeExistence, overwriteFields, wereDeletedTogether } from './merge';
import { insertRecord, saveMergedRow, toggleChildRecord } from './records';
import { filterMemberIds, resolvePlaceId } from './references';

type EventChanges = Partial<EventContent>;

function requireWritable(write: UserWrite, row: Row<'events'> | undefined): Row<'events'> {
  if (!row || (row.record.visibility === 'private' && row.record.createdBy !== write.userId)) {
    throw createNotFoundError();
  }
  if (row.record.subscriptionId !== null) {
    throw createForbiddenError('Events from a subscribed calendar cannot be changed.');
  }
  return row;
}

async function getWritableRow(write: UserWrite, id: string): Promise<Row<'events'>> {
  return requireWritable(write, await findRow(write, 'events', id));
}

function requireValidTiming(timing: EventTiming): void {
  const error = findTimingError(timing);
  if (error) throw createInputError(error.message, error.field);
}

/** Another adult may repeat the current visibility. It is dropped, so that its stamp cannot beat the creator's. */
function authorizeVisibility(write: UserWrite, event: HouseholdEvent, changes: EventChanges): EventChanges {
  if (event.createdBy === write.userId) return changes;
  const { visibility = event.visibility, ...otherChanges } = changes;
  if (visibility !== event.visibility) {
    throw createForbiddenError('Only the person who added this event can change who sees it.');
  }
  return otherChanges;
}

async function normalizeChanges(write: UserWrite, changes: EventChanges): Promise<EventChanges> {
  const normalized = { ...changes };
  if (changes.start !== undefined) normalized.allDay ??= isValidDate(changes.start);
  if (changes.memberIds) normalized.memberIds = await filterMemberIds(write, changes.memberIds);
  if (changes.placeId) normalized.placeId = await resolvePlaceId(write, changes.placeId);
  return normalized;
}

async function createEvent(write: UserWrite, id: string, changes: EventChanges): Promise<HouseholdEvent> {
  const fields = {
    ...RECORD_DEFAULTS.events,
    ...parseInput(newEventSchema, changes),
    id,
    createdBy: write.userId,
  };
  requireValidTiming(fields);
  return insertRecord(write, 'events', fields, changes);
}

async function editEvent(
  write: UserWrite,
  row: Row<'events'>,
  changes: EventChanges,
): Promise<HouseholdEvent> {
  let mergedRow = mergeChanges('events', row, authorizeVisibility(write, row.record, changes), write.stamp);
  requireValidTiming({ ...row.record, ...changes });
  const { id, visibility } = mergedRow.record;
  if (visibility !== row.record.visibility) {
    // A part whose own visibility changes stops following its series, which could otherwise publish it.
    mergedRow = overwriteFields(mergedRow, { seriesId: null });
    const partRows = await listPartRows(write, id);
    await saveRows(
      write,
      'events',
      partRows.map((partRow) => forceField(partRow, 'visibility', visibility, write.stamp)),
    );
  }
  return saveMergedRow(write, 'events', row, mergedRow);
}

export async function putEvent(
  write: UserWrite,
  id: string,
  requestedChanges: EventChanges,
  { mustExist }: { mustExist: boolean },
): Promise<HouseholdEvent> {
  const row = await findRow(write, 'events', id);
  const changes = await normalizeChanges(write, requestedChanges);
  const isNew = !row && !mustExist && !(await readInsertState(write, 'events', id)).isIdTaken;
  if (isNew) return createEvent(write, id, changes);
  return editEvent(write, requireWritable(write, row), changes);
}

export async function deleteEvent(
  write: UserWrite,
  id: string,
  { withParts }: { withParts: boolean },
): Promise<void> {
  const row = mergeExistence(await getWritableRow(write, id), false, write.stamp);
  const partRows = withParts && row.isDeleted ? await listPartRows(write, id) : [];
  const livePartRows = partRows.filter((partRow) => !partRow.isDeleted);
  await saveRows(write, 'events', [
    row,
    ...livePartRows.map((partRow) => mergeExistence(partRow, false, write.stamp)),
  ]);
}

export async function restoreEvent(write: UserWrite, id: string): Promise<HouseholdEvent> {
  const row = await getWritableRow(write, id);
  const partRows = (await listPartRows(write, id)).filter((partRow) => wereDeletedTogether(row, partRow));
  await saveRows(
    write,
    'events',
    partRows.map((partRow) => mergeExistence(partRow, true, write.stamp)),
  );
  return saveMergedRow(write, 'events', row, mergeExistence(row, true, write.stamp));
}

export async function setException(
  write: UserWrite,
  eventId: string,
  date: IsoDate,
  isSkipped: boolean,
): Promise<EventException | undefined> {
  if ((await getWritableRow(write, eventId)).isDeleted) throw createNotFoundError();
  return toggleChildRecord(write, 'exceptions', { eventId, date, kind: 'skip' }, isSkipped);
}

/** Keeps the occurrences that were deleted or moved from reappearing in the part. */
async function copyExceptions(
  write: UserWrite,
  seriesId: string,
  partId: string,
  from: IsoDate,
): Promise<void> {
  const rows = await listExceptionRows(write, seriesId, from);
  await saveRows(
    write,
    'exceptions',
    rows.map((row) => overwriteFields(row, { eventId: partId })),
  );
}

/**
 * With the scope "one", merges into the part if another device has already split off the same occurrence.
 * part.visibility overrides changes.visibility, so that a split never publishes anything.
 */
async function savePart(
  write: UserWrite,
  part: HouseholdEvent,
  changes: EventChanges,
  scope: EventSplit['scope'],
): Promise<HouseholdEvent> {
  const partChanges = { ...changes, visibility: part.visibility };
  // A detached part can have another visibility than its series, so nothing is merged into or out of one.
  const row = scope === 'one' && part.seriesId !== null ? await findRow(write, 'events', part.id) : undefined;
  if (row?.record.seriesId === part.seriesId)
    return editEvent(write, requireWritable(write, row), partChanges);
  return insertRecord(write, 'events', part, partChanges);
}

/** A skip without the part is a delete of the occurrence, which an older edit must not undo. */
async function rejectIfSkippedLater(
  write: UserWrite,
  seriesId: string,
  date: IsoDate,
  partId: string,
): Promise<void> {
  const skipRow = await findRow(write, 'exceptions', seriesId, date);
  if (!skipRow || mergeExistence(skipRow, false, write.stamp).isDeleted) return;
  if (!(await findRow(write, 'events', partId))) throw createNotFoundError();
}

/** A timing that only repeats the occurrence's own is no edit, so it must not undo another person's move. */
function omitUnchangedTiming(changes: EventChanges, timing: EventTiming): EventChanges {
  if (EVENT_TIMING_FIELDS.some((field) => changes[field] !== timing[field])) return changes;
  const { allDay, start, end, rrule, recurrenceEnd, timeZone, ...otherChanges } = changes;
  return otherChanges;
}

export async function splitEvent(write: UserWrite, id: string, split: EventSplit): Promise<HouseholdEvent> {
  const { id: partId = randomUUID(), ...requestedChanges } = split.event;
  const storedRow = await getWritableRow(write, id);
  let seriesRow = mergeExistence(storedRow, true, write.stamp);
  const series = seriesRow.record;
  const { timeZone } = await getHousehold(write.client, write.householdId);
  const partTiming = getPartTiming(series, timeZone, split.date, split.scope);
  const editedFields = omitUnchangedTiming(requestedChanges, partTiming);
  const changes = await normalizeChanges(write, authorizeVisibility(write, series, editedFields));
  const content = { ...series, ...partTiming, ...changes };
  const part = { ...content, ...getInheritedFields(series, changes.visibility), id: partId };
  parseInput(newEventSchema, part);
  requireValidTiming(part);
  if (split.scope === 'one') await rejectIfSkippedLater(write, id, split.date, partId);
  else {
    // The series ends even if its timing has a newer stamp; otherwise it would overlap the part.
    const timing = endSeriesBefore(series, split.date);
    seriesRow = overwriteFields(mergeChanges('events', seriesRow, timing, write.stamp), timing);
  }
  await saveMergedRow(write, 'events', storedRow, seriesRow);
  const storedPart = await savePart(write, part, changes, split.scope);
  if (split.scope === 'one') await setException(write, id, split.date, true);
  else await copyExceptions(write, id, partId, split.date);
  return storedPart;
}
