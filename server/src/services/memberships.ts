import { randomUUID } from 'node:crypto';
import type { MemberProfile, NewHousehold } from '@fridgeside/shared/schemas/households';
import type { Membership } from '@fridgeside/shared/wire';
import type { PoolClient } from 'pg';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/connection';
import { getHousehold, insertHousehold } from '../db/households';
import { consumeInvite } from '../db/invites';
import { findUserMemberRow } from '../db/members';
import { raiseRevision, type HouseholdTransaction } from '../db/revisions';
import { lockUser, updateDisplayName } from '../db/users';
import { ApiError, createHouseholdNotFoundError } from '../errors';
import { getAccount } from './accounts';
import { createInviteGoneError, getOpenInvite, hashInviteCode } from './invites';
import { mergeChanges } from './merge';
import { buildRow, requireCapacity, saveLiveRow } from './records';

async function lockUserWithoutHousehold(client: PoolClient, userId: string): Promise<void> {
  await lockUser(client, userId);
  if ((await getAccount(client, userId)).householdId !== null) {
    throw new ApiError(409, 'already_in_household', 'You are already in a household.');
  }
}

/** A returning adult gets their former member id back. */
async function addAdult(
  transaction: HouseholdTransaction,
  { userId, role }: { userId: string; role: 'owner' | 'adult' },
  { displayName, colour }: MemberProfile,
): Promise<Membership> {
  const formerRow = await findUserMemberRow(transaction, userId);
  await requireCapacity(transaction, 'members');
  const profile = { name: displayName, colour };
  const id = formerRow?.record.id ?? randomUUID();
  const row = buildRow<'members'>(transaction, { id, userId, role, active: true, ...profile });
  const member = await saveLiveRow(
    transaction,
    'members',
    mergeChanges('members', row, profile, transaction.stamp),
  );
  await updateDisplayName(transaction.client, userId, displayName);
  return { household: await getHousehold(transaction.client, transaction.householdId), member };
}

export function createHousehold(
  { pool }: ServerContext,
  userId: string,
  input: NewHousehold,
): Promise<Membership> {
  return runTransaction(pool, async (client) => {
    await lockUserWithoutHousehold(client, userId);
    const transaction = await raiseRevision(client, await insertHousehold(client, userId, input));
    if (!transaction) throw createHouseholdNotFoundError();
    return addAdult(transaction, { userId, role: 'owner' }, input);
  });
}

export async function acceptInvite(
  context: ServerContext,
  userId: string,
  code: string,
  profile: MemberProfile,
): Promise<Membership> {
  const { householdId } = await getOpenInvite(context, userId, code);
  const { membership, revision } = await runTransaction(context.pool, async (client) => {
    await lockUserWithoutHousehold(client, userId);
    const transaction = await raiseRevision(client, householdId);
    if (!transaction || !(await consumeInvite(client, hashInviteCode(code), userId)))
      throw createInviteGoneError();
    return {
      membership: await addAdult(transaction, { userId, role: 'adult' }, profile),
      revision: transaction.revision,
    };
  });
  context.signals.publishRevision(householdId, revision);
  return membership;
}
