import type { Account } from '@fridgeside/shared/wire';
import type { PoolClient } from 'pg';
import { queryRow, runQuery, type Queryable } from './connection';
import { formatInstantSql } from './recordTables';

/** Returns the id of the user with this address, creating the user if there is none. */
export async function upsertUser(database: Queryable, email: string): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET display_name = users.display_name RETURNING id`,
    [email],
  );
  return id;
}

/** Returns undefined for a deleted account. */
export async function findAccount(database: Queryable, userId: string): Promise<Account | undefined> {
  const [account] = await runQuery<Account>(
    database,
    `SELECT json_build_object('id', id, 'email', email, 'displayName', display_name,
                              'createdAt', ${formatInstantSql('created_at')}) AS user,
            (SELECT household_id FROM members WHERE user_id = $1 AND active) AS "householdId"
     FROM users WHERE id = $1 AND email IS NOT NULL`,
    [userId],
  );
  return account;
}

/** Serializes changes to a user's membership. Take this lock before any household's. */
export async function lockUser(client: PoolClient, userId: string): Promise<void> {
  await runQuery(client, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export async function updateDisplayName(
  database: Queryable,
  userId: string,
  displayName: string,
): Promise<void> {
  await runQuery(database, 'UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

/** Lists current and former households in id order, which is the order in which to lock them. */
export async function listUserHouseholdIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await runQuery<{ id: string }>(
    database,
    'SELECT household_id AS id FROM members WHERE user_id = $1 ORDER BY household_id',
    [userId],
  );
  return rows.map(({ id }) => id);
}

export async function eraseUser(database: Queryable, userId: string): Promise<void> {
  await runQuery(
    database,
    `WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = $1),
          deleted_codes AS (DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1))
     UPDATE users SET email = NULL, display_name = '' WHERE id = $1`,
    [userId],
  );
}
