import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Debian's default login is peer, which works only over the Unix socket. */
function buildLocalUrl(databaseName: string): string {
  const { PGPORT: port = '5432', PGUSER: user = userInfo().username, PGHOST } = process.env;
  const host =
    PGHOST ??
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`)) ??
    'localhost';
  return `postgres://${encodeURIComponent(user)}@${encodeURIComponent(host)}:${port}/${databaseName}`;
}

/** The address of a database on the server of DATABASE_URL, or else on the local server. */
function buildDatabaseUrl(databaseName: string): string {
  const configuredUrl = process.env.DATABASE_URL;
  return configuredUrl
    ? configuredUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`)
    : buildLocalUrl(databaseName);
}

function suggestFix(errorCode: string | undefined): string {
  const user = process.env.PGUSER ?? userInfo().username;
  if (process.env.DATABASE_URL)
    return 'Check DATABASE_URL. To run the tests, its role must be allowed to create databases.';
  switch (errorCode) {
    case 'ECONNREFUSED':
    case 'ENOENT':
      return `Start the server:\n\n  ${process.platform === 'darwin' ? 'brew services start postgresql' : 'sudo service postgresql start'}`;
    case '28000':
      return `Create your role:\n\n  sudo -u postgres createuser --createdb ${user}`;
    case '42501':
      return `Let your role create databases:\n\n  sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
    default:
      return 'Give the address:\n\n  export DATABASE_URL=postgres://user:password@localhost/fridgeside';
  }
}

async function runAsAdministrator(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({ connectionString: process.env.DATABASE_URL || buildLocalUrl('postgres') });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot use PostgreSQL: ${message || code}\n${suggestFix(code)}\n`);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and returns its address. A failure's message names its fix. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await runAsAdministrator(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0)
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
  });
  return buildDatabaseUrl(databaseName);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runAsAdministrator((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`),
  );
}
