import { findRow, findRowsById } from '../db/records';
import type { HouseholdTransaction } from '../db/revisions';

// An offline write can name a member or a place that has gone since. The rest of the write is still kept.

/** Keeps the ids of the household's active members, in their given order. */
export async function filterMemberIds(
  transaction: HouseholdTransaction,
  memberIds: string[],
): Promise<string[]> {
  if (memberIds.length === 0) return [];
  const rows = await findRowsById(transaction, 'members', memberIds);
  return memberIds.filter((id) => rows.some(({ record }) => record.id === id && record.active));
}

export async function resolveMemberId(
  transaction: HouseholdTransaction,
  memberId: string | null,
): Promise<string | null> {
  const [activeId] = await filterMemberIds(transaction, memberId === null ? [] : [memberId]);
  return activeId ?? null;
}

export async function resolvePlaceId(
  transaction: HouseholdTransaction,
  placeId: string,
): Promise<string | null> {
  const row = await findRow(transaction, 'contacts', placeId);
  return row?.record.kind === 'place' && !row.isDeleted ? placeId : null;
}
