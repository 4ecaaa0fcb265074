import type { PublishedFeed } from '@fridgeside/shared/calendarExchange';
import { queryRow, runQuery, type Queryable } from './connection';
import { formatInstantSql } from './recordTables';

const FEED_SELECT_LIST = `created_by AS "createdBy", ${formatInstantSql('created_at')} AS "createdAt"`;

export async function findPublishedFeed(
  database: Queryable,
  householdId: string,
): Promise<PublishedFeed | null> {
  const [feed] = await runQuery<PublishedFeed>(
    database,
    `SELECT ${FEED_SELECT_LIST} FROM published_feeds WHERE household_id = $1`,
    [householdId],
  );
  return feed ?? null;
}

/** Revokes the household's previous token, if any. */
export function replacePublishedFeed(
  database: Queryable,
  { householdId, userId }: { householdId: string; userId: string },
  tokenHash: Buffer,
): Promise<PublishedFeed> {
  return queryRow<PublishedFeed>(
    database,
    `INSERT INTO published_feeds (household_id, token_hash, created_by) VALUES ($1, $2, $3)
     ON CONFLICT (household_id) DO UPDATE SET token_hash = $2, created_by = $3, created_at = now()
     RETURNING ${FEED_SELECT_LIST}`,
    [householdId, tokenHash, userId],
  );
}

export async function deletePublishedFeed(database: Queryable, householdId: string): Promise<void> {
  await runQuery(database, 'DELETE FROM published_feeds WHERE household_id = $1', [householdId]);
}

export async function findFeedHouseholdId(
  database: Queryable,
  tokenHash: Buffer,
): Promise<string | undefined> {
  const [row] = await runQuery<{ id: string }>(
    database,
    'SELECT household_id AS id FROM published_feeds WHERE token_hash = $1',
    [tokenHash],
  );
  return row?.id;
}
