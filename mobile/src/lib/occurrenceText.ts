import type { Observance } from '@fridgeside/shared/calendar/observances';
import type { Occurrence } from '@fridgeside/shared/calendar/occurrences';
import { joinAddressLines } from '@fridgeside/shared/contacts/placeText';
import { formatDay, parseDay } from '@fridgeside/shared/dates/days';
import { getZonedDateTime } from '@fridgeside/shared/dates/zones';
import type { Contact, EventContent, EventTiming, IsoDate } from '@fridgeside/shared/records';
import { formatClockTime, formatNearDate } from './dateFormats';

export interface ClockOptions {
  /** The household's zone. */
  timeZone: string;
  uses24HourClock: boolean;
}

/** The occurrence's time as seen on `date`: "All day", "4:00 – 4:45 PM", "from 19:00" or "until 07:00". */
export function formatOccurrenceTime(
  { event, startMs, endMs, firstDay, lastDay }: Occurrence<EventTiming>,
  date: IsoDate,
  { timeZone, uses24HourClock }: ClockOptions,
): string {
  if (event.allDay) return 'All day';
  const day = parseDay(date);
  const end = getZonedDateTime(endMs, timeZone);
  const endText = formatClockTime(end.time, uses24HourClock);
  if (day > firstDay) return end.date === date ? `until ${endText}` : 'All day';
  const startText = formatClockTime(getZonedDateTime(startMs, timeZone).time, uses24HourClock);
  if (day < lastDay) return `from ${startText}`;
  if (startMs === endMs) return startText;
  const [startDigits, startPeriod] = startText.split(' ');
  const sharesPeriod = startPeriod !== undefined && end.date === date && endText.endsWith(startPeriod);
  return `${sharesPeriod ? startDigits : startText} – ${endText}`;
}

/** The occurrence's whole extent with its dates, such as "Tue 16 Mar, 16:00 – 16:45". */
export function formatOccurrenceSpan(
  occurrence: Occurrence<EventTiming>,
  today: IsoDate,
  options: ClockOptions,
): string {
  const { event, firstDay, lastDay, startMs, endMs } = occurrence;
  if (firstDay === lastDay) {
    const date = formatDay(firstDay);
    return `${formatNearDate(date, today)}, ${event.allDay ? 'all day' : formatOccurrenceTime(occurrence, date, options)}`;
  }
  if (event.allDay)
    return [firstDay, lastDay].map((day) => formatNearDate(formatDay(day), today)).join(' – ');
  return [startMs, endMs]
    .map((epochMs) => getZonedDateTime(epochMs, options.timeZone))
    .map(
      ({ date, time }) => `${formatNearDate(date, today)}, ${formatClockTime(time, options.uses24HourClock)}`,
    )
    .join(' – ');
}

export function formatObservance(observance: Observance): string {
  if (observance.kind === 'holiday') return observance.name;
  return observance.age ? `${observance.name} turns ${observance.age}` : `${observance.name}’s birthday`;
}

/** The place's name, or else the event's own location on one line. Empty without either. */
export function formatEventLocation(
  { locationText }: Pick<EventContent, 'locationText'>,
  place: Contact | undefined,
): string {
  return place?.name ?? joinAddressLines(locationText ?? '');
}

/** Unique within one day's list. */
export function getOccurrenceKey({ event, seriesDay }: Occurrence): string {
  return `${event.id}:${seriesDay}`;
}
