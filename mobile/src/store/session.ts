import type { User } from '@fridgeside/shared/records';
import type { SecretStorage } from '../api/adapters';
import type { StoreScope } from './storage/scopedStorage';

const SESSION_KEY = 'fridgeside.v1.session';

/** The token is stored with the server that issued it, and is sent to no other. */
export type Session =
  | { type: 'signedOut'; serverUrl: string; token: null }
  | { type: 'user'; serverUrl: string; token: string; user: User; householdId: string | null }
  | { type: 'kiosk'; serverUrl: string; token: string; householdId: string };

export function createSignedOutSession(serverUrl: string): Session {
  return { type: 'signedOut', serverUrl, token: null };
}

export function getStoreScope(session: Session): StoreScope | null {
  if (session.type === 'signedOut' || session.householdId === null) return null;
  const userId = session.type === 'user' ? session.user.id : null;
  return { serverUrl: session.serverUrl, householdId: session.householdId, userId };
}

/** Returns null for a missing, unreadable or corrupt value. */
export async function readSecret<Value>(storage: SecretStorage, key: string): Promise<Partial<Value> | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Partial<Value> | null;
  } catch {
    return null;
  }
}

export async function loadSession(storage: SecretStorage): Promise<Session | null> {
  const session = await readSecret<Session>(storage, SESSION_KEY);
  return session?.type && session.serverUrl ? (session as Session) : null;
}

/** If `session` does not fit, the previous one is removed, so that a restart cannot return to it. */
export function saveSession(storage: SecretStorage, session: Session): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session)).catch(() => storage.removeItem(SESSION_KEY));
}
