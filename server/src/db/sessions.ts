import type { Device } from '@fridgeside/shared/wire';
import { runQuery, type Queryable } from './connection';
import { formatInstantSql } from './recordTables';

export type ViewerRole = 'owner' | 'adult' | 'kiosk';

/** Who a token acts as. A kiosk has no userId; a user outside any household has only a userId. */
export interface Viewer {
  userId: string | null;
  householdId: string | null;
  memberId: string | null;
  role: ViewerRole | null;
}

export interface HouseholdUser {
  householdId: string;
  userId: string;
}

export interface SessionViewer extends Viewer {
  sessionId: string;
  isLastSeenStale: boolean;
}

export interface StreamAccess {
  sessionId: string;
  householdId: string;
  revision: number;
}

export const VIEWER_SELECT_LIST = `
  viewer.session_id AS "sessionId", viewer.user_id AS "userId", viewer.household_id AS "householdId",
  viewer.member_id AS "memberId", viewer.role, viewer.is_last_seen_stale AS "isLastSeenStale"`;

// A user manages their own sessions, and an owner also the household's kiosks.
const MANAGED_SESSION_SQL = `(user_id = $1 OR (household_id = $2 AND $3 = 'owner'))`;

export async function findViewer(database: Queryable, tokenHash: Buffer): Promise<SessionViewer | undefined> {
  const [viewer] = await runQuery<SessionViewer>(
    database,
    `SELECT ${VIEWER_SELECT_LIST} FROM viewers viewer WHERE token_hash = $1`,
    [tokenHash],
  );
  return viewer;
}

export async function insertSession(
  database: Queryable,
  session: { tokenHash: Buffer; userId: string | null; householdId: string | null; name: string },
): Promise<void> {
  await runQuery(
    database,
    'INSERT INTO sessions (token_hash, user_id, household_id, name) VALUES ($1, $2, $3, $4)',
    [session.tokenHash, session.userId, session.householdId, session.name],
  );
}

export async function updateLastSeen(database: Queryable, sessionId: string): Promise<void> {
  await runQuery(database, 'UPDATE sessions SET last_seen_at = now() WHERE id = $1', [sessionId]);
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await runQuery(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export function listManagedDevices(database: Queryable, viewer: SessionViewer): Promise<Device[]> {
  return runQuery<Device>(
    database,
    `SELECT id, user_id IS NULL AS kiosk, name, ${formatInstantSql('last_seen_at')} AS "lastSeenAt", id = $4 AS current
     FROM sessions WHERE ${MANAGED_SESSION_SQL} ORDER BY current DESC, last_seen_at DESC`,
    [viewer.userId, viewer.householdId, viewer.role, viewer.sessionId],
  );
}

/** Returns false if the viewer manages no such session. */
export async function deleteManagedSession(
  database: Queryable,
  viewer: Viewer,
  sessionId: string,
): Promise<boolean> {
  const rows = await runQuery(
    database,
    `DELETE FROM sessions WHERE id = $4 AND ${MANAGED_SESSION_SQL} RETURNING id`,
    [viewer.userId, viewer.householdId, viewer.role, sessionId],
  );
  return rows.length > 0;
}

/** Omits sessions that have ended or have no household. */
export function listStreamAccess(database: Queryable, sessionIds: string[]): Promise<StreamAccess[]> {
  return runQuery<StreamAccess>(
    database,
    `SELECT session_id AS "sessionId", household_id AS "householdId", households.revision::float8
     FROM viewers JOIN households ON households.id = viewers.household_id
     WHERE session_id = ANY($1)`,
    [sessionIds],
  );
}
