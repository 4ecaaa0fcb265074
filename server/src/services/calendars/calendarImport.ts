import type { ImportResult } from '@fridgeside/shared/calendarExchange';
import { MIN_DATE } from '@fridgeside/shared/dates/days';
import { RECORD_LIMITS } from '@fridgeside/shared/limits';
import type { ImportOptions } from '@fridgeside/shared/schemas/calendarExchange';
import type { ServerContext } from '../../context';
import { getHousehold } from '../../db/households';
import { makePartsPrivate } from '../../db/imports';
import { findUserMemberRow } from '../../db/members';
import { saveRows } from '../../db/records';
import type { HouseholdTransaction } from '../../db/revisions';
import { ApiError, createHouseholdNotFoundError } from '../../errors';
import { countEvents } from '../../ical/parsedSeries';
import { parseInWorker } from '../../ical/parseInWorker';
import type { ParsedSeries } from '../../ical/types';
import { splitIntoBatches } from '../batches';
import { requireCapacity } from '../records';
import { filterMemberIds } from '../references';
import { runServerWrite } from '../serverWrites';
import { excludeOwnExports } from './calendarExport';
import {
  getImportedEventId,
  loadStoredRows,
  mergeSeries,
  type Importer,
  type MergeSettings,
} from './importMerge';
import { measureOtherEvents } from './importPreview';

// Each batch is one transaction, so other writes wait for one batch at most.
const SERIES_PER_TRANSACTION = 400;

/** Saves one batch and adds its counts to `result`. */
async function importBatch(
  transaction: HouseholdTransaction,
  requestedSettings: MergeSettings,
  batch: ParsedSeries[],
  result: ImportResult,
): Promise<void> {
  const memberRow = await findUserMemberRow(transaction, requestedSettings.userId);
  if (!memberRow?.record.active) throw createHouseholdNotFoundError();
  const settings = {
    ...requestedSettings,
    memberIds: await filterMemberIds(transaction, requestedSettings.memberIds),
  };
  const seriesById = new Map(batch.map((series) => [getImportedEventId(settings, series.uid), series]));
  const stored = await loadStoredRows(transaction, seriesById);

  const changes = [...seriesById].map(([id, series]) => {
    const { events, exceptions, skipped } = mergeSeries({ transaction, settings, stored }, id, series);
    const isNew =
      !stored.eventsById.has(id) && events.every(({ record }) => !stored.eventsById.has(record.id));
    if (events.length + exceptions.length > 0)
      result[isNew ? 'added' : 'updated'] += countEvents([series]) || 1;
    result.skipped.push(...skipped);
    return { events, exceptions };
  });

  const eventRows = changes.flatMap(({ events }) => events);
  const exceptionRows = changes.flatMap(({ exceptions }) => exceptions);
  const addedExceptionCount = exceptionRows.filter((row) => !row.isDeleted).length;
  if (addedExceptionCount > 0) await requireCapacity(transaction, 'exceptions', addedExceptionCount);
  await saveRows(transaction, 'events', eventRows);
  await saveRows(transaction, 'exceptions', exceptionRows);
  const narrowedRows = eventRows.filter(
    ({ record }) =>
      record.visibility === 'private' && stored.eventsById.get(record.id)?.record.visibility === 'family',
  );
  await makePartsPrivate(
    transaction,
    narrowedRows.map(({ record }) => record.id),
  );
}

/** An interrupted import keeps its finished batches. Importing the file again completes it. */
export async function importCalendar(
  context: ServerContext,
  importer: Importer,
  bytes: Uint8Array,
  { from = MIN_DATE, ...options }: ImportOptions,
): Promise<ImportResult> {
  const { pool } = context;
  const { timeZone } = await getHousehold(pool, importer.householdId);
  const { series, skipped, warnings } = await parseInWorker({ bytes, timeZone });
  const selectedSeries = series.filter(({ lastDate }) => lastDate >= from);
  const seriesList = await excludeOwnExports(pool, importer, selectedSeries);

  const rowCount = seriesList.reduce((count, { main, parts }) => count + parts.length + (main ? 1 : 0), 0);
  if ((await measureOtherEvents(pool, importer, seriesList)).rowCount + rowCount > RECORD_LIMITS.events) {
    const limit = RECORD_LIMITS.events.toLocaleString('en');
    throw new ApiError(
      413,
      'too_many_records',
      `A household can hold up to ${limit} events. Leave out old ones.`,
    );
  }

  const result = { imported: countEvents(selectedSeries), added: 0, updated: 0, skipped, warnings };
  for (const batch of splitIntoBatches(seriesList, SERIES_PER_TRANSACTION)) {
    await runServerWrite(context, importer.householdId, (transaction) =>
      importBatch(transaction, { ...importer, ...options, timeZone }, batch, result),
    );
  }
  return result;
}
