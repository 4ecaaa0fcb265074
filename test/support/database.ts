import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/server/database';

export async function createTestDatabase() {
  const name = `fridgeside_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  const pool = new pg.Pool({ connectionString: url, max: 2 });
  return {
    url,
    query: async (text, values = []) => (await pool.query(text, values)).rows,
    async drop() {
      await pool.end();
      await dropDatabase(name);
    },
  };
}
