import { addDays, isValidDate } from '../dates/days';
import type { EventTiming, HouseholdEvent, IsoDate, Visibility } from '../records';

export type SplitScope = 'one' | 'following';

export interface TimingError {
  field: 'start' | 'end';
  /** User-facing. */
  message: string;
}

export function pickTiming({ allDay, start, end, rrule, recurrenceEnd, timeZone }: EventTiming): EventTiming {
  return { allDay, start, end, rrule, recurrenceEnd, timeZone };
}

/** Checks the rules that span fields. start and end must each be a valid date or a normalized instant. */
export function findTimingError(timing: Pick<EventTiming, 'allDay' | 'start' | 'end'>): TimingError | null {
  const mismatchedField = (['start', 'end'] as const).find((field) => isValidDate(timing[field]) !== timing.allDay);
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

/**
 * The fields that a part takes from its series. A private part of a family series is detached,
 * so that a later change of the series' visibility cannot publish it.
 */
export function getInheritedFields(
  series: HouseholdEvent,
  requestedVisibility: Visibility | undefined,
): Pick<HouseholdEvent, 'createdBy' | 'visibility' | 'seriesId'> {
  const visibility = requestedVisibility === 'private' ? 'private' : series.visibility;
  return { createdBy: series.createdBy, visibility, seriesId: visibility === series.visibility ? series.id : null };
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
