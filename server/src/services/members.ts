import { getOpenDate } from '@fridgeside/shared/chores/dueChores';
import { hasRotation, removeAssignee } from '@fridgeside/shared/chores/schedule';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import type { Member } from '@fridgeside/shared/records';
import type { MemberContent } from '@fridgeside/shared/schemas/households';
import { removeMemberFromCalendars } from '../db/calendarAccess';
import { getHousehold } from '../db/households';
import { deleteInvitesByCreator } from '../db/invites';
import { findLastDoneDate, rewriteMemberEventRows, listOpenChoreRows } from '../db/members';
import { saveRows, type Row } from '../db/records';
import type { HouseholdTransaction } from '../db/revisions';
import { ApiError, createForbiddenError, createNotFoundError } from '../errors';
import type { Write } from '../middleware/writes';
import { mergeChanges, overwriteFields } from './merge';
import { getRow, saveLiveRow } from './records';

async function getManagedMemberRow(write: Write, id: string): Promise<Row<'members'>> {
  const row = await getRow(write, 'members', id);
  if (write.role !== 'owner' && write.memberId !== id) {
    throw createForbiddenError('Only the household’s owner can change other members.');
  }
  return row;
}

export async function editMember(write: Write, id: string, changes: Partial<MemberContent>): Promise<Member> {
  const row = await getManagedMemberRow(write, id);
  if (!row.record.active) throw createNotFoundError();
  return saveLiveRow(write, 'members', mergeChanges('members', row, changes, write.stamp));
}

async function unassignChores(transaction: HouseholdTransaction, memberId: string): Promise<void> {
  const { timeZone } = await getHousehold(transaction.client, transaction.householdId);
  const today = getZonedDate(transaction.stamp, timeZone);
  const unassignedRows: Row<'chores'>[] = [];
  for (const row of await listOpenChoreRows(transaction, memberId)) {
    const chore = row.record;
    const lastDoneDate = hasRotation(chore) ? await findLastDoneDate(transaction, chore.id, today) : null;
    const openDate = getOpenDate(chore, lastDoneDate, today);
    unassignedRows.push(overwriteFields(row, removeAssignee(chore, memberId, openDate)));
  }
  await saveRows(transaction, 'chores', unassignedRows);
}

function removeFromEvent(row: Row<'events'>, memberId: string): Row<'events'> {
  return overwriteFields(row, { memberIds: row.record.memberIds.filter((id) => id !== memberId) });
}

export async function deactivateMember(
  transaction: HouseholdTransaction,
  row: Row<'members'>,
): Promise<void> {
  const { id, userId } = row.record;
  await saveRows(transaction, 'members', [overwriteFields(row, { active: false })]);
  await unassignChores(transaction, id);
  await rewriteMemberEventRows(transaction, id, (eventRow) => removeFromEvent(eventRow, id));
  await removeMemberFromCalendars(transaction, row.record);
  // A former owner could otherwise rejoin with a code that they kept.
  if (userId !== null) await deleteInvitesByCreator(transaction, userId);
}

export async function removeMember(write: Write, id: string): Promise<void> {
  const row = await getManagedMemberRow(write, id);
  if (row.record.role === 'owner') {
    throw new ApiError(409, 'owner_cannot_leave', 'Make another adult the owner before you leave.');
  }
  await deactivateMember(write, row);
}
