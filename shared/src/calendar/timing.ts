import { addDays, formatDay, isValidDate, MAX_DATE, MIN_DATE, parseDay } from '../dates/days';
import { convertFromWallMs, convertToWallMs, formatInstant } from '../dates/zones';
import type { EventTiming, HouseholdEvent, IsoDate, IsoInstant, Visibility } from '../records';
import { getSeries } from './series';

export type SplitScope = 'one' | 'following';

interface TimingError {
  field: 'start' | 'end';
  /** User-facing. */
  message: string;
}

export function pickTiming({ allDay, start, end, rrule, recurrenceEnd, timeZone }: EventTiming): EventTiming {
  return { allDay, start, end, rrule, recurrenceEnd, timeZone };
}

/** Checks the rules that span fields. start and end must each be a valid date or a normalized instant. */
export function findTimingError(timing: Pick<EventTiming, 'allDay' | 'start' | 'end'>): TimingError | null {
  const mismatchedField = (['start', 'end'] as const).find(
    (field) => isValidDate(timing[field]) !== timing.allDay,
  );
  if (mismatchedField) {
    const message = timing.allDay ? 'An all-day event takes dates without times.' : 'Give a date and a time.';
    return { field: mismatchedField, message };
  }
  return timing.end < timing.start ? { field: 'end', message: 'The end cannot be before the start.' } : null;
}

/** The timing of the series without its occurrences from `date` on. */
export function endSeriesBefore(timing: EventTiming, date: IsoDate): EventTiming {
  const lastDate = addDays(date, -1);
  const endsEarlier = timing.recurrenceEnd !== null && timing.recurrenceEnd < lastDate;
  return { ...pickTiming(timing), recurrenceEnd: endsEarlier ? timing.recurrenceEnd : lastDate };
}

function moveInstantToZone(epochMs: number, fromZone: string, toZone: string): IsoInstant {
  return formatInstant(convertFromWallMs(convertToWallMs(epochMs, fromZone), toZone));
}

/** A timed event's timing with the wall-clock times that it had in fromZone, read in toZone. */
export function moveTimingToZone(timing: EventTiming, fromZone: string, toZone: string): EventTiming {
  const start = moveInstantToZone(Date.parse(timing.start), fromZone, toZone);
  const end = moveInstantToZone(Date.parse(timing.end), fromZone, toZone);
  // UNTIL can be an instant, which would cut a different occurrence after the move. A date cannot.
  const lastStartDay = Math.min(
    getSeries({ ...timing, recurrenceEnd: null }, fromZone).lastStartDay,
    parseDay(MAX_DATE),
  );
  const untilDate = formatDay(Math.max(lastStartDay, parseDay(MIN_DATE))).replace(/-/g, '');
  const rrule = timing.rrule?.replace(/UNTIL=\w+Z/, `UNTIL=${untilDate}`) ?? null;
  return { ...pickTiming(timing), start, end: end < start ? start : end, rrule };
}

/**
 * The fields that a part takes from its series. A private part of a family series is detached,
 * so that a later change of the series' visibility cannot publish it.
 */
export function getInheritedFields(
  series: HouseholdEvent,
  requestedVisibility: Visibility | undefined,
): Pick<HouseholdEvent, 'createdBy' | 'visibility' | 'seriesId'> {
  const visibility = requestedVisibility === 'private' ? 'private' : series.visibility;
  return {
    createdBy: series.createdBy,
    visibility,
    seriesId: visibility === series.visibility ? series.id : null,
  };
}

/** Lists the events split from seriesId, directly or through other parts. */
export function listSeriesParts<Part extends Pick<HouseholdEvent, 'id' | 'seriesId'>>(
  events: Iterable<Part>,
  seriesId: string,
): Part[] {
  const candidates = Array.from(events).filter((event) => event.seriesId !== null);
  const parts: Part[] = [];
  const parentIds = new Set([seriesId]);
  for (const parentId of parentIds) {
    for (const part of candidates.filter((candidate) => candidate.seriesId === parentId)) {
      parts.push(part);
      parentIds.add(part.id);
    }
  }
  return parts;
}

/**
 * The id of the part that replaces one occurrence. Every device derives the same id, so that two people who edit
 * one occurrence edit one record. The date is added to the last 32 bits of the series' UUID.
 */
export function getOccurrencePartId(seriesId: string, date: IsoDate): string {
  const suffix = (parseInt(seriesId.slice(-8), 16) + Number(date.replace(/-/g, ''))) % 2 ** 32;
  return seriesId.slice(0, -8) + suffix.toString(16).padStart(8, '0');
}
