import type { PoolClient } from 'pg';
import { buildLookupStatement, runBatchedLookup } from './batchedQueries';
import { queryRow } from './connection';
import type { Viewer } from './sessions';

/** An open transaction that holds a household's lock and its next revision. */
export interface HouseholdTransaction {
  client: PoolClient;
  householdId: string;
  revision: number;
  /** When the edit was made, in epoch milliseconds. */
  stamp: number;
}

interface RaisedRevision {
  revision: number | null;
  /** The database's clock, which all processes share. */
  nowMs: number;
}

export interface WriteIdentity {
  tokenHash: Buffer;
  writeId: string | null;
}

export type BegunWrite = Viewer & RaisedRevision;

const NOW_MS_SQL = 'floor(extract(epoch FROM clock_timestamp()) * 1000)::float8';

const BEGIN_WRITE_STATEMENT = buildLookupStatement(
  '"tokenHash" text, "writeId" uuid, "waitsForLock" boolean',
  `SELECT user_id AS "userId", household_id AS "householdId", member_id AS "memberId", role,
          revision::float8, ${NOW_MS_SQL} AS "nowMs"
   FROM begin_write(decode("tokenHash", 'hex'), "writeId", "waitsForLock")`,
);

/**
 * Returns undefined for an unknown token and, without waitsForLock, for a household that it cannot lock at once.
 * The revision is null when writeId has been committed before.
 */
export function beginWrite(
  client: PoolClient,
  { tokenHash, writeId }: WriteIdentity,
  { waitsForLock }: { waitsForLock: boolean },
): Promise<BegunWrite | undefined> {
  const input = { tokenHash: tokenHash.toString('hex'), writeId, waitsForLock };
  return runBatchedLookup(client, BEGIN_WRITE_STATEMENT, input);
}

/** Starts a write that has no token of the household. Returns null if the household does not exist. */
export async function raiseRevision(
  client: PoolClient,
  householdId: string,
): Promise<HouseholdTransaction | null> {
  const { revision, nowMs } = await queryRow<RaisedRevision>(
    client,
    `SELECT revision::float8, ${NOW_MS_SQL} AS "nowMs" FROM raise_revision($1, NULL) AS revision`,
    [householdId],
  );
  return revision === null ? null : { client, householdId, revision, stamp: nowMs };
}
