import type { Household } from '@fridgeside/shared/records';
import type { KioskChanges, NewHousehold } from '@fridgeside/shared/schemas/households';
import { createHouseholdNotFoundError } from '../errors';
import { queryRow, runQuery, type Queryable } from './connection';
import type { HouseholdTransaction } from './revisions';

/** Arguments for json_build_object, over the alias `household`. The PIN hash is deliberately absent. */
export const HOUSEHOLD_JSON_FIELDS = `
  'id', household.id, 'name', household.name, 'timeZone', household.time_zone, 'ownerId', household.owner_id,
  'countryCode', household.country_code, 'kioskLockdown', household.kiosk_lockdown,
  'kioskPinSet', household.kiosk_pin_hash IS NOT NULL`;

export async function getHousehold(database: Queryable, householdId: string): Promise<Household> {
  const [row] = await runQuery<{ household: Household }>(
    database,
    `SELECT json_build_object(${HOUSEHOLD_JSON_FIELDS}) AS household FROM households household WHERE id = $1`,
    [householdId],
  );
  if (!row) throw createHouseholdNotFoundError();
  return row.household;
}

/** Returns the new household's id. */
export async function insertHousehold(
  database: Queryable,
  ownerId: string,
  input: NewHousehold,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    'INSERT INTO households (name, time_zone, owner_id, country_code) VALUES ($1, $2, $3, $4) RETURNING id',
    [input.name, input.timeZone, ownerId, input.countryCode],
  );
  return id;
}

export async function updateHousehold(
  { client, householdId }: HouseholdTransaction,
  household: Household,
): Promise<void> {
  await runQuery(
    client,
    'UPDATE households SET name = $2, time_zone = $3, owner_id = $4, country_code = $5 WHERE id = $1',
    [householdId, household.name, household.timeZone, household.ownerId, household.countryCode],
  );
}

export async function updateKioskSettings(
  { client, householdId }: HouseholdTransaction,
  changes: KioskChanges,
): Promise<void> {
  await runQuery(
    client,
    `UPDATE households
     SET kiosk_pin_hash = coalesce($2, kiosk_pin_hash), kiosk_lockdown = coalesce($3, kiosk_lockdown)
     WHERE id = $1`,
    [householdId, changes.pinHash, changes.lockdown],
  );
}

/** Cascades to every record, invite and kiosk session of the household. */
export async function deleteHousehold({ client, householdId }: HouseholdTransaction): Promise<void> {
  await runQuery(client, 'DELETE FROM households WHERE id = $1', [householdId]);
}
