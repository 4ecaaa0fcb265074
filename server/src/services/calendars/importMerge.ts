import type { SkippedEntry } from '@fridgeside/shared/calendarExchange';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import type { Visibility } from '@fridgeside/shared/records';
import { listDirectPartRows, listErasedIds } from '../../db/imports';
import { findRowsById, type Row } from '../../db/records';
import type { HouseholdTransaction } from '../../db/revisions';
import type { HouseholdUser } from '../../db/sessions';
import type { ParsedEvent, ParsedPart, ParsedSeries } from '../../ical/types';
import { getStampName, overwriteFields, type Changes } from '../merge';
import { buildRow } from '../records';
import { getImportedPartId, type IdentifiedSeries } from './importIdentity';
import {
  applySourceFields,
  groupRows,
  hasUserEdits,
  inheritSeriesEdits,
  listExceptionChanges,
  loadExceptionRowsByEventId,
  pickSourceFields,
} from './sourceRows';

const KEPT_REASON = 'The file cancels it. It was kept because someone had changed it here.';
const DELETED_WARNING = 'Some of these events were deleted here earlier, and they stay deleted.';
const PRIVATE_WARNING =
  'Some of these events were already private, and they stay private. Open one to share it.';

export interface MergeSettings extends HouseholdUser {
  timeZone: string;
  visibility: Visibility;
  memberIds: string[];
}

interface StoredRows {
  eventsById: Map<string, Row<'events'>>;
  partsBySeriesId: Map<string | null, Row<'events'>[]>;
  exceptionsByEventId: Map<string | null, Row<'exceptions'>[]>;
  erasedIds: Set<string>;
}

interface MergeContext {
  transaction: HouseholdTransaction;
  settings: MergeSettings;
  stored: StoredRows;
}

/** The rows that one series changes. */
interface SeriesChanges {
  events: Row<'events'>[];
  exceptions: Row<'exceptions'>[];
  skipped: SkippedEntry[];
}

/** Loads every row that merging `batch` can touch. */
export async function loadStoredRows(
  transaction: HouseholdTransaction,
  batch: IdentifiedSeries[],
): Promise<StoredRows> {
  const seriesIds = batch.map(({ id }) => id);
  const exceptionsByEventId = await loadExceptionRowsByEventId(transaction, seriesIds);
  const ids = batch.flatMap((series) => [
    series.id,
    ...listPossiblePartIds(series, exceptionsByEventId.get(series.id) ?? []),
  ]);
  const rows = await findRowsById(transaction, 'events', ids);
  return {
    eventsById: new Map(rows.map((row) => [row.record.id, row])),
    partsBySeriesId: groupRows(
      await listDirectPartRows(transaction, seriesIds),
      ({ record }) => record.seriesId,
    ),
    exceptionsByEventId,
    erasedIds: new Set(await listErasedIds(transaction, ids)),
  };
}

/** A private override has no seriesId, so it is found through the date that it replaces. */
function listPossiblePartIds(series: IdentifiedSeries, exceptionRows: Row<'exceptions'>[]): string[] {
  const keys = new Set([
    ...series.parts.map(({ key }) => key),
    ...series.skippedDates,
    ...exceptionRows.map(({ record }) => record.date),
  ]);
  return [...keys].map((key) => getImportedPartId(series.id, key));
}

function wasDeletedByUser({ eventsById, erasedIds }: StoredRows, id: string): boolean {
  const row = eventsById.get(id);
  return row ? row.isDeleted && hasUserEdits(row) : erasedIds.has(id);
}

/** Explains why events of `batch` will not appear as the import asks. */
export function listMergeWarnings(
  stored: StoredRows,
  settings: MergeSettings,
  batch: IdentifiedSeries[],
): string[] {
  return batch.flatMap(({ id, main }) => {
    if (!main) return [];
    if (wasDeletedByUser(stored, id)) return DELETED_WARNING;
    const isFamilyRequested = settings.visibility === 'family' && !main.isPrivate;
    return isFamilyRequested && stored.eventsById.get(id)?.record.visibility === 'private'
      ? PRIVATE_WARNING
      : [];
  });
}

/** Returns the stored row itself if nothing changes. Visibility only ever narrows. */
function mergeEvent(
  { transaction, settings, stored }: MergeContext,
  id: string,
  event: ParsedEvent,
  visibility: Visibility,
): Row<'events'> {
  const { memberIds, userId } = settings;
  const fields: Changes<'events'> & ReturnType<typeof pickSourceFields> = pickSourceFields(event);
  if (memberIds.length > 0) fields.memberIds = memberIds;
  if (visibility === 'private') fields.visibility = visibility;
  const storedRow = stored.eventsById.get(id);
  const row = storedRow
    ? applySourceFields(storedRow, fields, transaction.stamp)
    : buildRow<'events'>(transaction, { id, createdBy: userId, ...RECORD_DEFAULTS.events, ...fields });
  // The file's own marking beats even a person's edit, because the file may now hold new private text.
  return event.isPrivate && row.record.visibility !== 'private'
    ? overwriteFields(row, { visibility: 'private' })
    : row;
}

function mergeMain(
  context: MergeContext,
  id: string,
  main: ParsedEvent,
  series: ParsedSeries,
): Row<'events'> {
  // Only a rule and the dates of exceptions depend on the source's zone.
  const needsZone = main.rrule !== null || series.skippedDates.length > 0;
  const timeZone = needsZone && main.timeZone !== context.settings.timeZone ? main.timeZone : null;
  return mergeEvent(context, id, { ...main, timeZone }, context.settings.visibility);
}

function mergePart(
  context: MergeContext,
  id: string,
  part: ParsedPart,
  mainRow?: Row<'events'>,
): Row<'events'> {
  const visibility = mainRow?.record.visibility ?? context.settings.visibility;
  const isAttached = Boolean(context.stored.eventsById.get(id)?.record.seriesId);
  const isPrivate = part.isPrivate || (isAttached && visibility === 'private');
  const row = mergeEvent(context, id, { ...part, isPrivate, timeZone: null }, visibility);
  // A part follows its series' visibility, so one that must stay private is detached.
  const followsSeries = mainRow && !part.isPrivate && row.record.visibility === visibility;
  const keepsLink = followsSeries && 'visibility' in row.stamps;
  const seriesId = followsSeries ? mainRow.record.id : null;
  return keepsLink || seriesId === row.record.seriesId ? row : overwriteFields(row, { seriesId });
}

/** True if a person has skipped, moved or split off the occurrence that `part` would replace. */
function isOccurrenceEdited(part: ParsedPart, editedDates: Set<string>, mainRow?: Row<'events'>): boolean {
  const isTimingEdited = mainRow !== undefined && getStampName('events', 'recurrenceEnd') in mainRow.stamps;
  const editedEnd = isTimingEdited ? mainRow.record.recurrenceEnd : null;
  return editedDates.has(part.key) || (editedEnd !== null && part.key > editedEnd);
}

/** Lists the live rows that an earlier import made for the series and that the file now drops or cancels. */
function listObsoleteRows({ stored }: MergeContext, series: IdentifiedSeries): Row<'events'>[] {
  const seriesId = series.id;
  // A file that holds only overrides says nothing about the rest of the series.
  const isWholeSeries = series.main !== null || series.isCancelled;
  const exceptionRows = isWholeSeries ? (stored.exceptionsByEventId.get(seriesId) ?? []) : [];
  const attachedRows = isWholeSeries ? (stored.partsBySeriesId.get(seriesId) ?? []) : [];
  const ids = [...listPossiblePartIds(series, exceptionRows), ...(series.isCancelled ? [seriesId] : [])];
  const rows = [
    ...ids.flatMap((id) => stored.eventsById.get(id) ?? []),
    ...attachedRows.filter((row) => !hasUserEdits(row)),
  ];
  const rowsById = new Map(rows.filter((row) => !row.isDeleted).map((row) => [row.record.id, row]));
  for (const { key } of series.parts) rowsById.delete(getImportedPartId(seriesId, key));
  return [...rowsById.values()];
}

export function mergeSeries(context: MergeContext, series: IdentifiedSeries): SeriesChanges {
  const seriesId = series.id;
  const { transaction, stored } = context;
  if (wasDeletedByUser(stored, seriesId)) return { events: [], exceptions: [], skipped: [] };
  const mainRow = series.main
    ? mergeMain(context, seriesId, series.main, series)
    : stored.eventsById.get(seriesId);
  const exceptionRows = stored.exceptionsByEventId.get(seriesId) ?? [];

  const editedDates = new Set(exceptionRows.filter(hasUserEdits).map(({ record }) => record.date));
  const partRows = series.parts.flatMap((part) => {
    const id = getImportedPartId(seriesId, part.key);
    const isSuperseded = !stored.eventsById.has(id) && isOccurrenceEdited(part, editedDates, mainRow);
    if (isSuperseded || wasDeletedByUser(stored, id)) return [];
    const partRow = mergePart(context, id, part, mainRow);
    return mainRow && !stored.eventsById.has(id)
      ? inheritSeriesEdits(partRow, mainRow, series.main)
      : partRow;
  });

  const obsoleteRows = listObsoleteRows(context, series);
  const keptRows = obsoleteRows.filter(hasUserEdits);
  const deletedRows = obsoleteRows
    .filter((row) => !hasUserEdits(row))
    .map((row) => ({ ...row, isDeleted: true }));

  // A kept override still replaces its occurrence.
  const keptIds = new Set(keptRows.map(({ record }) => record.id));
  const keptDates = exceptionRows
    .filter(
      (row) => !row.isDeleted && (!series.main || keptIds.has(getImportedPartId(seriesId, row.record.date))),
    )
    .map(({ record }) => record.date);
  const skippedDates = [...series.skippedDates, ...keptDates];

  const mergedRows = mainRow ? [mainRow, ...partRows] : partRows;
  return {
    events: [...mergedRows.filter((row) => row !== stored.eventsById.get(row.record.id)), ...deletedRows],
    exceptions: mainRow ? listExceptionChanges(transaction, seriesId, exceptionRows, skippedDates) : [],
    skipped: keptRows.map(({ record }) => ({ title: record.title, reason: KEPT_REASON })),
  };
}
