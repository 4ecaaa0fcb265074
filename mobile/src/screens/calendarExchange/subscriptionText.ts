import type { Subscription } from '@fridgeside/shared/records';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { formatCount } from '../../lib/plurals';

const AGE_UNITS = [
  { name: 'day', lengthMs: millisecondsInDay },
  { name: 'hour', lengthMs: millisecondsInHour },
  { name: 'minute', lengthMs: millisecondsInMinute },
];

/** The age of the last good copy, such as "3 hours ago". */
export function formatCopyAge({ refreshedAt }: Subscription, nowMs: number): string {
  const ageMs = nowMs - Date.parse(refreshedAt);
  const unit = AGE_UNITS.find(({ lengthMs }) => ageMs >= lengthMs);
  return unit ? `${formatCount(Math.floor(ageMs / unit.lengthMs), unit.name)} ago` : 'just now';
}

export function describeSubscription(subscription: Subscription, nowMs: number): string {
  const age = formatCopyAge(subscription, nowMs);
  const status = subscription.refreshError ? `Not updating · last updated ${age}` : `Updated ${age}`;
  return subscription.visibility === 'private' ? `Private · ${status}` : status;
}
