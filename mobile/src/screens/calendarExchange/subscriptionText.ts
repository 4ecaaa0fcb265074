import type { Subscription } from '@fridgeside/shared/records';
import { formatElapsedTime } from '../../lib/elapsedTime';

/** The age of the last good copy, such as "3 hours ago". */
export function formatCopyAge({ refreshedAt }: Subscription, nowMs: number): string {
  return formatElapsedTime(nowMs - Date.parse(refreshedAt));
}

export function describeSubscription(subscription: Subscription, nowMs: number): string {
  const age = formatCopyAge(subscription, nowMs);
  const status = subscription.refreshError ? `Not updating · last updated ${age}` : `Updated ${age}`;
  return subscription.visibility === 'private' ? `Private · ${status}` : status;
}
