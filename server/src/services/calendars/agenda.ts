import {
  formatOccurrenceRange,
  listOccurrences,
  type Occurrence,
} from '@fridgeside/shared/calendar/occurrences';
import { getSeries, listStartDays } from '@fridgeside/shared/calendar/series';
import type { AgendaOccurrence } from '@fridgeside/shared/calendarExchange';
import { getDateParts, getEpochDay, parseDay } from '@fridgeside/shared/dates/days';
import { MAX_AGENDA_OCCURRENCES, MAX_AGENDA_YEARS } from '@fridgeside/shared/limits';
import type { IsoDate } from '@fridgeside/shared/records';
import type { Queryable } from '../../db/connection';
import { listEventSchedules, type EventSchedule, type EventViewer } from '../../db/eventSchedules';
import { getHousehold } from '../../db/households';
import { ApiError, createInputError } from '../../errors';
import { iterateInTimeSlices } from '../batches';

// An agenda up to this size is one chunk, and so is wholly in time order.
const OCCURRENCES_PER_CHUNK = 10_000;

interface DateWindow {
  from: IsoDate;
  to: IsoDate;
}

function requireValidWindow({ from, to }: DateWindow): void {
  if (to < from) throw createInputError('The end cannot be before the start.', 'to');
  const { year, month, day } = getDateParts(parseDay(from));
  if (parseDay(to) > getEpochDay(year + MAX_AGENDA_YEARS, month, day)) {
    throw createInputError(`Ask for ${MAX_AGENDA_YEARS} years or less.`, 'to');
  }
}

async function requireBoundedSize(
  schedules: EventSchedule[],
  window: DateWindow,
  timeZone: string,
): Promise<void> {
  let occurrenceCount = 0;
  for await (const schedule of iterateInTimeSlices(schedules.filter(({ rrule }) => rrule !== null))) {
    const series = getSeries(schedule, timeZone);
    occurrenceCount += listStartDays(
      series,
      parseDay(window.from) - series.extraDayCount,
      parseDay(window.to),
    ).length;
    if (occurrenceCount > MAX_AGENDA_OCCURRENCES) {
      throw new ApiError(413, 'too_large', 'There are too many events in these dates. Ask for fewer days.');
    }
  }
}

function serializeOccurrences(occurrences: Occurrence<EventSchedule>[]): string {
  const items = occurrences
    .sort((left, right) => left.startMs - right.startMs)
    .map((occurrence): AgendaOccurrence => {
      const { id, title, allDay } = occurrence.event;
      return { eventId: id, title, allDay, ...formatOccurrenceRange(occurrence) };
    });
  return JSON.stringify(items).slice(1, -1);
}

async function* generateAgendaJson(
  schedules: EventSchedule[],
  { from, to }: DateWindow,
  timeZone: string,
): AsyncGenerator<string> {
  yield '{"occurrences":[';
  let chunk: Occurrence<EventSchedule>[] = [];
  for await (const schedule of iterateInTimeSlices(schedules)) {
    const exceptions = schedule.skippedDates.map((date) => ({ eventId: schedule.id, date }));
    for (const occurrence of listOccurrences({ events: [schedule], exceptions, timeZone }, from, to)) {
      if (chunk.length === OCCURRENCES_PER_CHUNK) {
        yield `${serializeOccurrences(chunk)},`;
        chunk = [];
      }
      chunk.push(occurrence);
    }
  }
  yield `${serializeOccurrences(chunk)}]}`;
}

/** Validates the request, then returns the JSON body in chunks, so that memory does not grow with the window. */
export async function openAgenda(
  database: Queryable,
  viewer: EventViewer,
  window: DateWindow,
): Promise<AsyncIterable<string>> {
  requireValidWindow(window);
  const { timeZone } = await getHousehold(database, viewer.householdId);
  const schedules = await listEventSchedules(database, viewer);
  await requireBoundedSize(schedules, window, timeZone);
  return generateAgendaJson(schedules, window, timeZone);
}
