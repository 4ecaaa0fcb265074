import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@fridgeside/shared/limits';
import { runQuery, type Queryable } from './connection';

const MAX_FAILURE_COUNT = 5;

export async function insertSignInCode(database: Queryable, email: string, codeHash: Buffer): Promise<void> {
  await runQuery(
    database,
    'INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))',
    [email, codeHash, SIGN_IN_CODE_LIFETIME_MINUTES],
  );
}

/** Deletes a matching unexpired code, and returns whether there was one. */
export async function consumeSignInCode(
  database: Queryable,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const rows = await runQuery(
    database,
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 AND expires_at > now() RETURNING id',
    [email, codeHash],
  );
  return rows.length > 0;
}

/** Counts a wrong try, and cancels all of the address's codes when one has MAX_FAILURE_COUNT of them. */
export async function recordCodeFailure(database: Queryable, email: string): Promise<void> {
  const codes = await runQuery<{ failureCount: number }>(
    database,
    `UPDATE sign_in_codes SET failure_count = failure_count + 1
     WHERE email = $1 AND expires_at > now() RETURNING failure_count AS "failureCount"`,
    [email],
  );
  if (codes.some(({ failureCount }) => failureCount >= MAX_FAILURE_COUNT)) {
    await runQuery(database, 'DELETE FROM sign_in_codes WHERE email = $1', [email]);
  }
}
