import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { Option } from '../../../components/form/OptionSheet';
import { formatClockTime } from '../../../lib/dateFormats';
import { formatCount } from '../../../lib/plurals';
import { ALL_DAY_REMINDER_TIME } from '../../../reminders/planReminders';

const ALL_DAY_CHOICES = [0, minutesInDay, 2 * minutesInDay, 7 * minutesInDay];
const TIMED_CHOICES = [5, 15, 30, minutesInHour, 2 * minutesInHour, ...ALL_DAY_CHOICES];
// An all-day event's reminder counts back from 09:00, so this is 18:00 on the day before.
const EVENING_BEFORE_MINUTES = 15 * minutesInHour;

function formatLeadTime(minutes: number): string {
  if (minutes % (7 * minutesInDay) === 0) return formatCount(minutes / (7 * minutesInDay), 'week');
  if (minutes % minutesInDay === 0) return formatCount(minutes / minutesInDay, 'day');
  if (minutes % minutesInHour === 0) return formatCount(minutes / minutesInHour, 'hour');
  return formatCount(minutes, 'minute');
}

function formatReminder(minutes: number, allDay: boolean, uses24HourClock: boolean): string {
  if (!allDay) return minutes === 0 ? 'At the start' : `${formatLeadTime(minutes)} before`;
  if (minutes === EVENING_BEFORE_MINUTES)
    return `The evening before, ${formatClockTime('18:00', uses24HourClock)}`;
  const timeText = formatClockTime(ALL_DAY_REMINDER_TIME, uses24HourClock);
  if (minutes === 0) return `On the day, ${timeText}`;
  return `${formatLeadTime(minutes)} before${minutes % minutesInDay === 0 ? ',' : ''} ${timeText}`;
}

/** Includes currentMinutes, which an import or the other kind of event may have set to any value. */
export function listReminderOptions(
  currentMinutes: number | null,
  allDay: boolean,
  uses24HourClock: boolean,
): Option<number | null>[] {
  const choices = new Set(allDay ? [...ALL_DAY_CHOICES, EVENING_BEFORE_MINUTES] : TIMED_CHOICES);
  if (currentMinutes !== null) choices.add(currentMinutes);
  const options = [...choices]
    .sort((left, right) => left - right)
    .map((value) => ({ value, label: formatReminder(value, allDay, uses24HourClock) }));
  return [{ value: null, label: 'None' }, ...options];
}
