import type { PoolClient } from 'pg';
import { queryRow, runQuery, type Queryable } from './connection';

interface BucketUsage {
  hitCount: number;
  secondsUntilNextExpiry: number;
}

/** Locks the bucket until commit, so that concurrent requests in any process count one after another. */
export async function lockBucket(client: PoolClient, bucketHash: Buffer): Promise<BucketUsage> {
  await runQuery(client, 'SELECT pg_advisory_xact_lock($1::bigint)', [
    bucketHash.readBigInt64BE().toString(),
  ]);
  return queryRow<BucketUsage>(
    client,
    `SELECT count(*)::integer AS "hitCount",
            coalesce(ceil(extract(epoch FROM min(expires_at) - now())), 0)::integer AS "secondsUntilNextExpiry"
     FROM rate_limit_hits WHERE bucket_hash = $1 AND expires_at > now()`,
    [bucketHash],
  );
}

/** Returns the hit's id. */
export async function insertHit(
  database: Queryable,
  bucketHash: Buffer,
  windowSeconds: number,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    'INSERT INTO rate_limit_hits (bucket_hash, expires_at) VALUES ($1, now() + make_interval(secs => $2)) RETURNING id',
    [bucketHash, windowSeconds],
  );
  return id;
}

export async function deleteHits(database: Queryable, hitIds: string[]): Promise<void> {
  await runQuery(database, 'DELETE FROM rate_limit_hits WHERE id = ANY($1)', [hitIds]);
}
