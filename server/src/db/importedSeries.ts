import { runQuery, type Queryable } from './connection';
import type { HouseholdTransaction } from './revisions';

// Bounds the result for a file in which thousands of entries share a title and a start.
const MAX_MATCHES_PER_SERIES = 20;

export interface SeriesIdentity {
  id: string;
  contentKey: string;
}

function splitIntoColumns(identities: SeriesIdentity[]): [ids: string[], contentKeys: string[]] {
  return [identities.map(({ id }) => id), identities.map(({ contentKey }) => contentKey)];
}

export async function hasImportedSeries(database: Queryable, householdId: string): Promise<boolean> {
  const rows = await runQuery(database, 'SELECT FROM imported_series WHERE household_id = $1 LIMIT 1', [
    householdId,
  ]);
  return rows.length > 0;
}

/**
 * For each of `identities` whose id was never imported, lists the earlier imports with its contentKey.
 * An event of members other than memberIds is no match: two children's calendars can list the same event.
 */
export function listContentMatches(
  database: Queryable,
  householdId: string,
  identities: SeriesIdentity[],
  memberIds: string[],
): Promise<{ id: string; earlierId: string }[]> {
  return runQuery(
    database,
    `SELECT entry.id, earlier.series_id AS "earlierId"
     FROM unnest($2::uuid[], $3::uuid[]) entry (id, content_key), LATERAL (
       SELECT series_id FROM imported_series candidate
       WHERE household_id = $1 AND content_key = entry.content_key
         AND NOT EXISTS (SELECT FROM imported_series WHERE series_id = entry.id)
         AND NOT EXISTS (
           SELECT FROM events
           WHERE id = candidate.series_id AND household_id = $1
             AND member_ids <> '{}' AND $4::uuid[] <> '{}' AND NOT member_ids && $4)
       LIMIT ${MAX_MATCHES_PER_SERIES}) earlier`,
    [householdId, ...splitIntoColumns(identities), memberIds],
  );
}

export async function saveSeriesIdentities(
  { client, householdId }: HouseholdTransaction,
  identities: SeriesIdentity[],
): Promise<void> {
  if (identities.length === 0) return;
  await runQuery(
    client,
    `INSERT INTO imported_series (household_id, series_id, content_key)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[])
     ON CONFLICT (series_id, household_id) DO UPDATE SET content_key = excluded.content_key`,
    [householdId, ...splitIntoColumns(identities)],
  );
}

/** Call it before the user's private events are erased, since a contentKey can confirm a guess at a title. */
export async function erasePrivateIdentities(
  { client, householdId }: HouseholdTransaction,
  userId: string,
): Promise<void> {
  await runQuery(
    client,
    `DELETE FROM imported_series WHERE household_id = $1 AND series_id IN (
       SELECT id FROM events WHERE household_id = $1 AND created_by = $2 AND visibility = 'private')`,
    [householdId, userId],
  );
}
