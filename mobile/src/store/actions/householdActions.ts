import type { HouseholdChanges } from '@fridgeside/shared/schemas/households';
import type { Backend } from '../../api/backend';
import type { SessionManager } from '../sessionManager';
import { flushWriteQueue, signOut } from './sessionActions';

type HouseholdRequest<Result> = (backend: Backend, householdId: string) => Promise<Result>;

/** These requests bypass the write queue, so the queue is flushed first to keep the user's order. */
async function sendAfterQueue<Result>(
  manager: SessionManager,
  sendRequest: HouseholdRequest<Result>,
): Promise<Result> {
  const { backend, household } = manager.store.getState();
  if (!household) throw new Error('sendAfterQueue needs an open household');
  if (household.replica.countUnsentWrites() > 0) await flushWriteQueue(household);
  return sendRequest(backend, household.replica.scope.householdId);
}

async function sendAndRefresh(manager: SessionManager, sendRequest: HouseholdRequest<void>): Promise<void> {
  await sendAfterQueue(manager, sendRequest);
  await manager.store.getState().household?.sync.syncNow();
}

/** For a request that ends the user's membership. The device's copy is wiped. */
async function sendAndCloseHousehold(
  manager: SessionManager,
  sendRequest: HouseholdRequest<void>,
): Promise<void> {
  await sendAfterQueue(manager, sendRequest);
  const { session } = manager.store.getState();
  if (session.type === 'user') await manager.replaceSession(session, { ...session, householdId: null });
}

export function updateHousehold(manager: SessionManager, changes: HouseholdChanges): Promise<void> {
  return sendAndRefresh(manager, (backend, householdId) => backend.updateHousehold(householdId, changes));
}

export function removeMember(manager: SessionManager, memberId: string): Promise<void> {
  return sendAndRefresh(manager, (backend) => backend.removeMember(memberId));
}

export function leaveHousehold(manager: SessionManager, ownMemberId: string): Promise<void> {
  return sendAndCloseHousehold(manager, (backend) => backend.removeMember(ownMemberId));
}

export function deleteHousehold(manager: SessionManager): Promise<void> {
  return sendAndCloseHousehold(manager, (backend, householdId) => backend.deleteHousehold(householdId));
}

export function exportHousehold(manager: SessionManager): Promise<object> {
  return sendAfterQueue(manager, (backend, householdId) => backend.exportHousehold(householdId));
}

export async function deleteAccount(manager: SessionManager): Promise<void> {
  const { backend, household } = manager.store.getState();
  if (household) await flushWriteQueue(household);
  await backend.deleteAccount();
  await signOut(manager);
}
