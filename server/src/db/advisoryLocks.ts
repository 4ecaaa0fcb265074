import type { Logger } from 'pino';
import { createClient } from './connection';

/**
 * Runs `work` unless another process holds lockName, and returns whether it ran.
 * The lock has its own connection, so PostgreSQL releases it if this process dies.
 */
export async function runWithAdvisoryLock(
  { databaseUrl, logger }: { databaseUrl: string; logger: Logger },
  lockName: string,
  work: () => Promise<void>,
): Promise<boolean> {
  const client = createClient(databaseUrl, (error) =>
    logger.warn({ error, lockName }, 'advisory lock connection lost'),
  );
  await client.connect();
  try {
    const { rows } = await client.query<{ isLocked: boolean }>(
      'SELECT pg_try_advisory_lock(hashtext($1)) AS "isLocked"',
      [lockName],
    );
    if (!rows[0]?.isLocked) return false;
    await work();
    return true;
  } finally {
    await client.end();
  }
}
