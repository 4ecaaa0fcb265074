import type { Member } from '@fridgeside/shared/records';
import { runQuery } from './connection';
import type { HouseholdTransaction } from './revisions';

const CREATOR_LEFT_MESSAGE = 'The person who added this calendar has left, so it no longer updates.';

/** Takes a departing member off subscriptions, marks their own as stopped, and revokes a feed that they published. */
export async function removeMemberFromCalendars(
  { client, householdId, revision }: HouseholdTransaction,
  member: Member,
): Promise<void> {
  await runQuery(
    client,
    `WITH revoked AS (DELETE FROM published_feeds WHERE household_id = $1 AND created_by = $4)
     UPDATE subscriptions
     SET member_ids = array_remove(member_ids, $3), revision = $2,
         refresh_error = CASE WHEN created_by = $4 THEN $5 ELSE refresh_error END
     WHERE household_id = $1 AND deleted_at IS NULL AND ($3 = ANY(member_ids) OR created_by = $4)`,
    [householdId, revision, member.id, member.userId, CREATOR_LEFT_MESSAGE],
  );
}

export async function eraseSubscriptionUrls(
  { client, householdId }: HouseholdTransaction,
  userId: string,
): Promise<void> {
  await runQuery(
    client,
    `DELETE FROM subscription_sources
     WHERE household_id = $1
       AND subscription_id IN (SELECT id FROM subscriptions WHERE household_id = $1 AND created_by = $2)`,
    [householdId, userId],
  );
}
