import { randomUUID } from 'node:crypto';
import { listDayPlans } from '@fridgeside/shared/calendar/dayPlans';
import { formatOccurrenceRange, listOccurrences } from '@fridgeside/shared/calendar/occurrences';
import { formatDay, parseDay } from '@fridgeside/shared/dates/days';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import fc from 'fast-check';
import { formatOccurrenceTime } from '../../mobile/src/lib/occurrenceText';

/** Its clocks go forward on 14 March 2027 and back on 7 November. */
export const HOME_ZONE = 'America/New_York';

/** Covers both hemispheres, fractional offsets, a half-hour clock change and changes at midnight. */
export const ZONES = [
  HOME_ZONE,
  'UTC',
  'Europe/London',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const PROCESS_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'];

export const dateArbitrary = fc
  .integer({ min: parseDay('2015-01-01'), max: parseDay('2032-12-31') })
  .map(formatDay);

/** Node reads TZ again whenever it is assigned. */
export function setProcessZone(context, timeZone) {
  const originalZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = timeZone;
  context.after(() => (process.env.TZ = originalZone));
}

/** start and end are both dates, or both instants with any offset. */
export function buildEvent(start, end, fields = {}) {
  const allDay = !start.includes('T');
  const range = allDay
    ? { start, end }
    : { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
  return { ...RECORD_DEFAULTS.events, id: randomUUID(), title: 'Piano', allDay, ...range, ...fields };
}

export function listStarts(event, from, to, timeZone = HOME_ZONE) {
  return listOccurrences({ events: [event], exceptions: [], timeZone }, from, to).map(
    (occurrence) => formatOccurrenceRange(occurrence).start,
  );
}

/** Each day's rows as the app words them, such as "03-16 16:00 – 16:45 Piano". */
export function listRows({ events, exceptions = [] }, from = '2027-03-01', to = '2027-03-31') {
  const source = {
    events: events.values(),
    exceptions: exceptions.values(),
    holidays: [],
    contacts: [],
    timeZone: HOME_ZONE,
  };
  return listDayPlans(source, from, to).flatMap(({ date, occurrences }) =>
    occurrences.map((occurrence) => {
      const time = formatOccurrenceTime(occurrence, date, { timeZone: HOME_ZONE, uses24HourClock: true });
      return `${date.slice(5)} ${time} ${occurrence.event.title}`;
    }),
  );
}
