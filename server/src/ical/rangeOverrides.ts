import { WEEKDAY_CODES } from '@fridgeside/shared/calendar/rule';
import { getRemainingRule, getSeries } from '@fridgeside/shared/calendar/series';
import { endSeriesBefore } from '@fridgeside/shared/calendar/timing';
import { formatDay, MAX_DATE, parseDay } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { EntryError } from './errors';
import type { ParsedEvent, SeriesContent } from './types';

/** What a RANGE=THISANDFUTURE override makes of a series from `date` on. */
export interface Continuation {
  date: IsoDate;
  /** How many days each occurrence moves. */
  dayShift: number;
  /** Null if the rest is cancelled. */
  event: ParsedEvent | null;
}

function shiftDate(date: IsoDate, dayShift: number): IsoDate {
  return formatDay(Math.min(parseDay(date) + dayShift, parseDay(MAX_DATE)));
}

/** A rule without BY parts follows its start. Weekdays turn together with WKST, so that they share the same weeks. */
function shiftRule(rrule: string, dayShift: number): string {
  if (dayShift === 0 || !rrule.includes('BY')) return rrule;
  if (!/FREQ=(DAILY|WEEKLY)/.test(rrule) || /BY(?!DAY)/.test(rrule)) {
    throw new EntryError(
      'It moves all later repeats to another day, so they are still shown on their old days.',
    );
  }
  const explicitRule = rrule.includes('WKST=') ? rrule : `${rrule};WKST=MO`;
  return explicitRule.replace(
    /\b[A-Z]{2}\b/g,
    (code) => WEEKDAY_CODES.at((WEEKDAY_CODES.indexOf(code) + dayShift) % 7) ?? code,
  );
}

/** `override` replaces the occurrence of `main` on `date`, and the later ones change alike. */
export function createContinuation(
  main: ParsedEvent,
  date: IsoDate,
  override: ParsedEvent,
  householdZone: string,
): Continuation {
  const timeZone = override.allDay ? null : main.timeZone;
  const dayShift = getSeries({ ...override, timeZone }, householdZone).startDay - parseDay(date);
  const remainingRule = getRemainingRule(main, householdZone, date);
  const event = {
    ...override,
    isPrivate: override.isPrivate || main.isPrivate,
    rrule: remainingRule && shiftRule(remainingRule, dayShift),
    recurrenceEnd: main.recurrenceEnd && shiftDate(main.recurrenceEnd, dayShift),
    timeZone,
  };
  return { date, dayShift, event };
}

/** Returns `content` up to the first continuation, then one series for each. `continuations` is in date order. */
export function splitAtContinuations(content: SeriesContent, continuations: Continuation[]): SeriesContent[] {
  if (continuations.length === 0) return [content];
  const endBefore = (event: ParsedEvent | null, dayShift: number, next?: Continuation): ParsedEvent | null =>
    event && next ? { ...event, ...endSeriesBefore(event, shiftDate(next.date, dayShift)) } : event;
  // A part is cancelled with, and as private as, the continuation that it falls in.
  const parts = content.parts.flatMap((part) => {
    const event = continuations.findLast(({ date }) => date <= part.key)?.event;
    if (event === null) return [];
    return event?.isPrivate ? { ...part, isPrivate: true } : part;
  });
  const continuedContents = continuations.map(({ date, dayShift, event }, index) => ({
    uid: `${content.uid}/${date}`,
    main: endBefore(event, dayShift, continuations[index + 1]),
    isCancelled: event === null,
    skippedDates: content.skippedDates
      .filter((skippedDate) => skippedDate >= date)
      .map((skippedDate) => shiftDate(skippedDate, dayShift)),
    parts: [],
  }));
  return [{ ...content, main: endBefore(content.main, 0, continuations[0]), parts }, ...continuedContents];
}
