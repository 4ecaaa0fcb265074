import type { IsoDate } from '@fridgeside/shared/records';
import { rewriteRows, selectRows, type Row, type RowRewriter } from './records';
import type { HouseholdTransaction } from './revisions';

export function listActiveMemberRows(transaction: HouseholdTransaction): Promise<Row<'members'>[]> {
  return selectRows(transaction, 'members', 'record.active');
}

/** Finds a current or former membership. */
export async function findUserMemberRow(
  transaction: HouseholdTransaction,
  userId: string,
): Promise<Row<'members'> | undefined> {
  const [row] = await selectRows(transaction, 'members', 'record.user_id = $2', [userId]);
  return row;
}

export function rewriteMemberEventRows(
  transaction: HouseholdTransaction,
  memberId: string,
  rewriteRow: RowRewriter<'events'>,
): Promise<void> {
  return rewriteRows(transaction, 'events', '$2 = ANY(record.member_ids)', [memberId], rewriteRow);
}

/** Lists a member's chores, except the one-off chores that are done. */
export function listOpenChoreRows(
  transaction: HouseholdTransaction,
  memberId: string,
): Promise<Row<'chores'>[]> {
  return selectRows(
    transaction,
    'chores',
    `(record.assignee_id = $2 OR $2 = ANY(record.rotation_ids))
     AND (record.repeat <> 'none' OR NOT EXISTS (
       SELECT FROM completions
       WHERE chore_id = record.id AND household_id = $1 AND date >= record.due_date AND deleted_at IS NULL))`,
    [memberId],
  );
}

/** The date of the chore's latest completion on or before `today`. */
export async function findLastDoneDate(
  transaction: HouseholdTransaction,
  choreId: string,
  today: IsoDate,
): Promise<IsoDate | null> {
  const [row] = await selectRows(
    transaction,
    'completions',
    `record.chore_id = $2 AND record.date = (
       SELECT max(date) FROM completions
       WHERE chore_id = $2 AND household_id = $1 AND date <= $3 AND deleted_at IS NULL)`,
    [choreId, today],
  );
  return row?.record.date ?? null;
}
