import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { formatCount } from '../../../lib/plurals';

/** The difference between the two instants as a clock without seconds shows them. */
function countClockMinutes(fromMs: number, toMs: number): number {
  return Math.floor(toMs / millisecondsInMinute) - Math.floor(fromMs / millisecondsInMinute);
}

export function formatAge(sinceMs: number, nowMs: number): string {
  const minuteCount = countClockMinutes(sinceMs, nowMs);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < minutesInHour) return `${formatCount(minuteCount, 'minute')} ago`;
  if (minuteCount < minutesInDay)
    return `${formatCount(Math.floor(minuteCount / minutesInHour), 'hour')} ago`;
  return `${formatCount(Math.floor(minuteCount / minutesInDay), 'day')} ago`;
}

/** Counts down during the last hour. */
export function formatNextBadge(startMs: number, nowMs: number): string {
  const minuteCount = Math.max(countClockMinutes(nowMs, startMs), 1);
  return minuteCount < minutesInHour ? `In ${minuteCount} min` : 'Next';
}
