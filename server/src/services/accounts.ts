import type { Account } from '@fridgeside/shared/wire';
import type { ServerContext } from '../context';
import { runTransaction, type Queryable } from '../db/connection';
import { findUserMemberRow } from '../db/members';
import { saveRows } from '../db/records';
import { erasePrivateContent } from '../db/retention';
import { raiseRevision, type HouseholdTransaction } from '../db/revisions';
import { eraseUser, findAccount, listUserHouseholdIds, lockUser } from '../db/users';
import { createUnauthorizedError } from '../errors';
import { deleteOwnHousehold } from './households';
import { deactivateMember } from './members';
import { overwriteFields } from './merge';

const ERASED_MEMBER_NAME = 'Former member';

export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  const account = await findAccount(database, userId);
  if (!account) throw createUnauthorizedError();
  return account;
}

async function eraseMembership(transaction: HouseholdTransaction, userId: string): Promise<void> {
  const memberRow = await findUserMemberRow(transaction, userId);
  if (!memberRow) return;
  if (memberRow.record.role === 'owner') return deleteOwnHousehold(transaction);
  const anonymousRow = overwriteFields(memberRow, { name: ERASED_MEMBER_NAME });
  if (memberRow.record.active) await deactivateMember(transaction, anonymousRow);
  else await saveRows(transaction, 'members', [anonymousRow]);
  await erasePrivateContent(transaction, userId);
}

/** Erases the user's address, name, sessions and private events. Family records stay with their households. */
export async function deleteAccount({ pool, signals }: ServerContext, userId: string): Promise<void> {
  const householdIds = await runTransaction(pool, async (client) => {
    await lockUser(client, userId);
    const ids = await listUserHouseholdIds(client, userId);
    for (const householdId of ids) {
      const transaction = await raiseRevision(client, householdId);
      if (transaction) await eraseMembership(transaction, userId);
    }
    await eraseUser(client, userId);
    return ids;
  });
  for (const householdId of householdIds) signals.publishAccessChange(householdId);
}
