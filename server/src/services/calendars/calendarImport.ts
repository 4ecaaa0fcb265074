import type { ImportResult } from '@fridgeside/shared/calendarExchange';
import type { ImportOptions } from '@fridgeside/shared/schemas/calendarExchange';
import type { ServerContext } from '../../context';
import { makePartsPrivate } from '../../db/events';
import { getHousehold } from '../../db/households';
import { saveSeriesIdentities } from '../../db/importedSeries';
import { findUserMemberRow } from '../../db/members';
import { saveRows } from '../../db/records';
import type { HouseholdTransaction } from '../../db/revisions';
import type { HouseholdUser } from '../../db/sessions';
import { createHouseholdNotFoundError } from '../../errors';
import { listCountedEvents } from '../../ical/parsedSeries';
import { parseInWorker } from '../../ical/parseInWorker';
import { requireCapacity } from '../records';
import { filterMemberIds } from '../references';
import { runServerWrite } from '../serverWrites';
import { excludeOwnExports } from './calendarExport';
import { requireImportCapacity } from './importCapacity';
import { identifySeries, type IdentifiedSeries } from './importIdentity';
import { listMergeWarnings, loadStoredRows, mergeSeries, type MergeSettings } from './importMerge';

/** Saves one batch and adds its counts and notices to `result`. */
async function importBatch(
  transaction: HouseholdTransaction,
  requestedSettings: MergeSettings,
  batch: IdentifiedSeries[],
  result: ImportResult,
): Promise<void> {
  const memberRow = await findUserMemberRow(transaction, requestedSettings.userId);
  if (!memberRow?.record.active) throw createHouseholdNotFoundError();
  const settings = {
    ...requestedSettings,
    memberIds: await filterMemberIds(transaction, requestedSettings.memberIds),
  };
  const stored = await loadStoredRows(transaction, batch);
  result.warnings = [...new Set([...result.warnings, ...listMergeWarnings(stored, settings, batch)])];

  const changes = batch.flatMap((series) => {
    const { events, exceptions, skipped } = mergeSeries({ transaction, settings, stored }, series);
    result.skipped.push(...skipped);
    if (events.length + exceptions.length === 0) return [];
    const isNew =
      !stored.eventsById.has(series.id) && events.every(({ record }) => !stored.eventsById.has(record.id));
    result[isNew ? 'added' : 'updated'] += listCountedEvents(series).length || 1;
    return { series, events, exceptions };
  });

  const eventRows = changes.flatMap(({ events }) => events);
  const exceptionRows = changes.flatMap(({ exceptions }) => exceptions);
  const addedExceptionCount = exceptionRows.filter((row) => !row.isDeleted).length;
  if (addedExceptionCount > 0) await requireCapacity(transaction, 'exceptions', addedExceptionCount);
  await saveRows(transaction, 'events', eventRows);
  await saveRows(transaction, 'exceptions', exceptionRows);
  await saveSeriesIdentities(
    transaction,
    changes.map(({ series }) => series),
  );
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
  importer: HouseholdUser,
  bytes: Uint8Array,
  { from, ...options }: ImportOptions,
): Promise<ImportResult> {
  const { pool } = context;
  const { timeZone } = await getHousehold(pool, importer.householdId);
  const settings = { ...importer, ...options, timeZone };
  const calendar = await parseInWorker({ bytes, timeZone, from });
  const batches = await identifySeries(pool, importer, calendar, settings.memberIds);
  await requireImportCapacity(pool, settings, calendar.totals, excludeOwnExports(pool, importer, batches));

  const { totals, skipped, warnings } = calendar;
  const result = { imported: totals.eventCount, added: 0, updated: 0, skipped, warnings };
  for await (const batch of excludeOwnExports(pool, importer, batches)) {
    await runServerWrite(context, importer.householdId, (transaction) =>
      importBatch(transaction, settings, batch, result),
    );
  }
  return result;
}
