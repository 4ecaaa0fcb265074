import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { CONNECT_TIMEOUT_MS } from './connection';

/** Processes that start together wait on one advisory lock, so each migration runs once. */
export async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  }).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL cannot be opened: ${cause.message || cause.code}`, {
      cause,
    });
  });
  for (const { name } of migrations) logger.info({ migration: name }, 'migration applied');
}
