import type { ClockTime } from '@fridgeside/shared/dates/zones';
import type { IsoDate } from '@fridgeside/shared/records';
import { format } from 'date-fns/format';

const DATE_PATTERNS = {
  long: 'EEEE d MMMM',
  short: 'EEE d MMM',
  shortWithYear: 'EEE d MMM yyyy',
  dayAndMonth: 'd MMM',
  dayOfMonth: 'd',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  month: 'MMMM',
  monthAndYear: 'MMMM yyyy',
};

type DateStyle = keyof typeof DATE_PATTERNS;

/** Indexed by weekday number. */
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** A Date whose fields read as `date` and `time` in the device's zone, for pickers and formatting only. */
export function convertToDeviceDate(date: IsoDate, time: ClockTime = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}

export function formatDate(date: IsoDate, style: DateStyle): string {
  return format(convertToDeviceDate(date), DATE_PATTERNS[style]);
}

/** Such as "Tue 16 Mar", with the year when it is not today's. */
export function formatNearDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');
}

export function formatClockTime(time: ClockTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The seven weekday numbers, starting from firstWeekday. */
export function listWeekdays(firstWeekday: number): number[] {
  return WEEKDAY_NAMES.map((_, index) => (firstWeekday + index) % 7);
}

/** The city in an IANA name: "New York" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
