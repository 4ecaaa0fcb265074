import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/server/database';
import { startMailbox } from './mailbox';
import { startInProcess } from './servers';

/** Connects for each query, because PostgreSQL copies a database only while no other session uses it. */
async function openDatabase(name) {
  const url = await ensureDatabase(name);
  async function runQuery(text, values = []) {
    const client = new pg.Client({ connectionString: url });
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }
  return { url, query: runQuery };
}

/** A real server whose database can be backed up once, and restored. It keeps its address throughout. */
export async function startRestorableServer(startInstance = startInProcess) {
  const liveName = `fridgeside_test_${randomBytes(6).toString('hex')}`;
  const backupName = `${liveName}_backup`;
  const database = await openDatabase(liveName);
  const mailbox = await startMailbox();
  let instance = await startInstance({ database, mailbox });
  const { url, port } = instance;
  return {
    url,
    database,
    async createBackup() {
      await instance.close();
      await database.query(`CREATE DATABASE ${backupName} TEMPLATE ${liveName}`);
      instance = await startInstance({ database, mailbox, port });
    },
    async restoreBackup() {
      await instance.close();
      instance = await startInstance({ database: await openDatabase(backupName), mailbox, port });
    },
    async close() {
      await instance.close();
      await Promise.all([mailbox.close(), dropDatabase(liveName), dropDatabase(backupName)]);
    },
  };
}
