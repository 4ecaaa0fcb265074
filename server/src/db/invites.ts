import { INVITE_LIFETIME_HOURS } from '@fridgeside/shared/limits';
import type { IsoInstant } from '@fridgeside/shared/records';
import { runQuery, type Queryable } from './connection';
import { formatInstantSql } from './recordTables';
import type { HouseholdTransaction } from './revisions';

export interface OpenInvite {
  householdId: string;
  householdName: string;
}

const OPEN_INVITE_SQL = 'code_hash = $1 AND used_by IS NULL AND expires_at > now()';

/** Returns the invite's expiry, or undefined if createdBy no longer owns the household. */
export async function insertInvite(
  database: Queryable,
  invite: { codeHash: Buffer; householdId: string; createdBy: string },
): Promise<IsoInstant | undefined> {
  const [row] = await runQuery<{ expiresAt: IsoInstant }>(
    database,
    `INSERT INTO invites (code_hash, household_id, created_by, expires_at)
     SELECT $1, id, owner_id, now() + make_interval(hours => $4)
     FROM households WHERE id = $2 AND owner_id = $3 FOR SHARE
     RETURNING ${formatInstantSql('expires_at')} AS "expiresAt"`,
    [invite.codeHash, invite.householdId, invite.createdBy, INVITE_LIFETIME_HOURS],
  );
  return row?.expiresAt;
}

export async function findOpenInvite(database: Queryable, codeHash: Buffer): Promise<OpenInvite | undefined> {
  const [invite] = await runQuery<OpenInvite>(
    database,
    `SELECT households.id AS "householdId", households.name AS "householdName"
     FROM invites JOIN households ON households.id = invites.household_id WHERE ${OPEN_INVITE_SQL}`,
    [codeHash],
  );
  return invite;
}

/** Returns false if the invite is no longer open. */
export async function consumeInvite(database: Queryable, codeHash: Buffer, userId: string): Promise<boolean> {
  const rows = await runQuery(
    database,
    `UPDATE invites SET used_by = $2 WHERE ${OPEN_INVITE_SQL} RETURNING used_by`,
    [codeHash, userId],
  );
  return rows.length > 0;
}

export async function deleteInvite(
  database: Queryable,
  householdId: string,
  codeHash: Buffer,
): Promise<void> {
  await runQuery(database, 'DELETE FROM invites WHERE household_id = $1 AND code_hash = $2', [
    householdId,
    codeHash,
  ]);
}

export async function deleteInvitesByCreator(
  { client, householdId }: HouseholdTransaction,
  userId: string,
): Promise<void> {
  await runQuery(client, 'DELETE FROM invites WHERE household_id = $1 AND created_by = $2', [
    householdId,
    userId,
  ]);
}
