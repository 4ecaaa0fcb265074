import type { KioskStart, MemberProfile, NewHousehold } from '@fridgeside/shared/schemas/households';
import type { Membership } from '@fridgeside/shared/wire';
import { hasStatus, UnreachableError } from '../../api/errors';
import { createSignedOutSession, type Session } from '../session';
import type { OpenHousehold, SessionManager } from '../sessionManager';

/** The token is already gone from the device, so a failure only leaves an unusable entry in the device list. */
async function revokeToken(manager: SessionManager, { serverUrl, token }: Session): Promise<void> {
  if (token === null) return;
  await manager.adapters
    .connectBackend({ serverUrl, token })
    .signOut()
    .catch(() => undefined);
}

/** On a kiosk, signing in ends the kiosk. Ticks that cannot be sent wait for the next kiosk on this device. */
export async function signIn(manager: SessionManager, email: string, code: string): Promise<void> {
  const { session, backend, household } = manager.store.getState();
  const result = await backend.verifyCode({ email, code, deviceName: manager.adapters.deviceName });
  await household?.sync.syncNow();
  const nextSession: Session = { type: 'user', serverUrl: session.serverUrl, ...result };
  await manager.replaceSession(manager.store.getState().session, nextSession, { keepsQueue: true });
  await revokeToken(manager, session);
}

/** Discards unsent writes. With nextServerUrl, Welcome then signs in to that server. */
export async function signOut(manager: SessionManager, nextServerUrl?: string): Promise<void> {
  const { session } = manager.store.getState();
  await manager.replaceSession(session, createSignedOutSession(nextServerUrl ?? session.serverUrl));
  await revokeToken(manager, session);
}

async function enterHousehold(manager: SessionManager, request: Promise<Membership>): Promise<void> {
  const { session } = manager.store.getState();
  if (session.type !== 'user') throw new Error(`Expected a user session, got ${session.type}`);
  try {
    const { household, member } = await request;
    const user = { ...session.user, displayName: member.name };
    await manager.replaceSession(session, { ...session, user, householdId: household.id });
  } catch (error) {
    // An earlier attempt may have succeeded and lost its response.
    if (!hasStatus(error, 409, 410) || session.householdId !== null) throw error;
    await manager.refreshAccount();
    if (!manager.store.getState().household) throw error;
  }
}

export function createHousehold(manager: SessionManager, household: NewHousehold): Promise<void> {
  return enterHousehold(manager, manager.store.getState().backend.createHousehold(household));
}

export function acceptInvite(manager: SessionManager, code: string, profile: MemberProfile): Promise<void> {
  return enterHousehold(manager, manager.store.getState().backend.acceptInvite(code, profile));
}

/** Sends the queue now. Rejects if any write stays unsent. */
export async function flushWriteQueue({ replica, sync }: OpenHousehold): Promise<void> {
  await sync.syncNow();
  if (replica.countUnsentWrites() > 0) throw new UnreachableError('network');
}

/** Sends the queue, stores the kiosk's token, then wipes the owner's data and revokes their token. */
export async function startKiosk(
  manager: SessionManager,
  settings: Omit<KioskStart, 'deviceName'>,
): Promise<void> {
  const { session, backend, household } = manager.store.getState();
  if (!household) throw new Error('startKiosk needs an open household');
  await flushWriteQueue(household);
  const { token } = await backend.startKiosk({ ...settings, deviceName: manager.adapters.deviceName });
  const { serverUrl, householdId } = household.replica.scope;
  const kioskSession: Session = { type: 'kiosk', serverUrl, token, householdId };
  try {
    // The owner can have made more edits while the request was open.
    await flushWriteQueue(household);
    await manager.kiosk.setPinHash(settings.pinHash);
  } catch (error) {
    void revokeToken(manager, kioskSession);
    throw error;
  }
  await manager.replaceSession(session, kioskSession);
  await revokeToken(manager, session);
}
