import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { formatElapsedTime } from '../../../lib/elapsedTime';

/** The difference between the two instants as a clock without seconds shows them. */
function countClockMinutes(fromMs: number, toMs: number): number {
  return Math.floor(toMs / millisecondsInMinute) - Math.floor(fromMs / millisecondsInMinute);
}

export function formatAge(sinceMs: number, nowMs: number): string {
  return formatElapsedTime(countClockMinutes(sinceMs, nowMs) * millisecondsInMinute);
}

/** Counts down during the last hour. */
export function formatNextBadge(startMs: number, nowMs: number): string {
  const minuteCount = Math.max(countClockMinutes(nowMs, startMs), 1);
  return minuteCount < minutesInHour ? `In ${minuteCount} min` : 'Next';
}
