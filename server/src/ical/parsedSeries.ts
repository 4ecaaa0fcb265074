import type { ParsedEvent, SeriesContent } from './types';

// What a device stores for a row besides its text: ids, instants, flags and JSON punctuation.
export const STORED_EVENT_BYTES = 265;
export const STORED_ID_BYTES = 39;
export const STORED_EXCEPTION_BYTES = 130;

/** The main event, if any, and the parts. */
export function listSeriesEvents({ main, parts }: Pick<SeriesContent, 'main' | 'parts'>): ParsedEvent[] {
  return main ? [main, ...parts] : parts;
}

/** The events as a person counts them: a series once, with its overrides. */
export function listCountedEvents({ main, parts }: SeriesContent): ParsedEvent[] {
  return main ? [main] : parts;
}

/** Estimates how much of a device's store the series takes, without members. */
export function estimateStoredBytes(series: Pick<SeriesContent, 'main' | 'parts' | 'skippedDates'>): number {
  let byteCount = series.skippedDates.length * STORED_EXCEPTION_BYTES + series.parts.length * STORED_ID_BYTES;
  for (const { title, notes, locationText, rrule, timeZone } of listSeriesEvents(series)) {
    const textJson = JSON.stringify([title, notes, locationText, rrule, timeZone].join(''));
    byteCount += STORED_EVENT_BYTES + Buffer.byteLength(textJson);
  }
  return byteCount;
}
