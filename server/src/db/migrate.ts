import { runner } from 'node-pg-migrate';
import type { Client } from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createClient } from './connection';

// SQL_ASCII stores UTF-8 unchanged. Any other encoding would fail every write that holds an emoji.
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

async function requireSupportedEncoding(client: Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('SHOW server_encoding');
  const encoding = rows[0]?.server_encoding ?? '';
  if (!SUPPORTED_ENCODINGS.includes(encoding)) throw new Error(`its encoding is ${encoding}, not UTF8`);
}

/** Processes that start together wait on one advisory lock, so each migration runs once. */
async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const client = createClient(databaseUrl, (error) => logger.warn({ error }, 'migration connection lost'));
  await client.connect();
  try {
    await requireSupportedEncoding(client);
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) logger.info({ migration: name }, 'migration applied');
  } finally {
    await client.end();
  }
}

export function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  return applyMigrations(databaseUrl, logger).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL cannot be opened: ${cause.message || cause.code}`, {
      cause,
    });
  });
}
