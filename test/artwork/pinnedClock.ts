import { addDays } from '@fridgeside/shared/dates/days';
import { resolveZonedDateTime } from '@fridgeside/shared/dates/zones';

const THURSDAY = 4;

/** The latest Thursday at 15:20. A fixed date would age out of the server's history of chore completions. */
export function getPinnedTimeMs() {
  const yesterday = new Date(Date.now() - 24 * 60 * 60 * 1000);
  const daysSinceThursday = (yesterday.getUTCDay() - THURSDAY + 7) % 7;
  const date = addDays(yesterday.toISOString().slice(0, 10), -daysSinceThursday);
  return resolveZonedDateTime({ date, time: '15:20' }, 'America/New_York');
}
