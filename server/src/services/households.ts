import { moveTimingToZone } from '@fridgeside/shared/calendar/timing';
import type { Household } from '@fridgeside/shared/records';
import type { HouseholdChanges } from '@fridgeside/shared/schemas/households';
import { rewriteHouseholdZoneEventRows } from '../db/events';
import { deleteHousehold, getHousehold, updateHousehold } from '../db/households';
import { listActiveMemberRows } from '../db/members';
import { saveRows } from '../db/records';
import type { HouseholdTransaction } from '../db/revisions';
import { ApiError, createInputError } from '../errors';
import { overwriteFields } from './merge';

async function transferOwnership(transaction: HouseholdTransaction, ownerId: string): Promise<void> {
  const adultRows = (await listActiveMemberRows(transaction)).filter(({ record }) => record.role !== 'child');
  if (!adultRows.some(({ record }) => record.userId === ownerId)) {
    throw createInputError('The new owner must be an adult in this household.', 'ownerId');
  }
  await saveRows(
    transaction,
    'members',
    adultRows.map((row) => overwriteFields(row, { role: row.record.userId === ownerId ? 'owner' : 'adult' })),
  );
}

async function moveEventsToZone(
  transaction: HouseholdTransaction,
  fromZone: string,
  toZone: string,
): Promise<void> {
  await rewriteHouseholdZoneEventRows(transaction, (row) =>
    overwriteFields(row, moveTimingToZone(row.record, fromZone, toZone)),
  );
}

export async function editHousehold(
  transaction: HouseholdTransaction,
  changes: HouseholdChanges,
): Promise<Household> {
  const previous = await getHousehold(transaction.client, transaction.householdId);
  const household = { ...previous, ...changes };
  if (household.ownerId !== previous.ownerId) await transferOwnership(transaction, household.ownerId);
  if (household.timeZone !== previous.timeZone)
    await moveEventsToZone(transaction, previous.timeZone, household.timeZone);
  await updateHousehold(transaction, household);
  return household;
}

/** Deletes the household if its owner is its only adult. */
export async function deleteOwnHousehold(transaction: HouseholdTransaction): Promise<void> {
  if ((await listActiveMemberRows(transaction)).some(({ record }) => record.role === 'adult')) {
    throw new ApiError(
      409,
      'other_adults_remain',
      'Other adults use this household. Make one of them the owner first.',
    );
  }
  await deleteHousehold(transaction);
}
