import type { ParsedEvent, ParsedSeries } from './types';

// What a device stores for a row besides its text: ids, instants, flags and JSON punctuation.
export const STORED_EVENT_BYTES = 265;
export const STORED_ID_BYTES = 39;
export const STORED_EXCEPTION_BYTES = 130;

/** The main event, if any, and the parts. */
export function listSeriesEvents({ main, parts }: Pick<ParsedSeries, 'main' | 'parts'>): ParsedEvent[] {
  return main ? [main, ...parts] : parts;
}

/** The events as a person counts them: a series once, with its overrides. */
export function listCountedEvents({ main, parts }: ParsedSeries): ParsedEvent[] {
  return main ? [main] : parts;
}

export function countEvents(seriesList: ParsedSeries[]): number {
  return seriesList.reduce((count, series) => count + listCountedEvents(series).length, 0);
}

/** Estimates how much of a device's store the series takes, if each event refers to idCount other records. */
export function estimateStoredBytes(
  series: Pick<ParsedSeries, 'main' | 'parts' | 'skippedDates'>,
  idCount: number,
): number {
  let byteCount = series.skippedDates.length * STORED_EXCEPTION_BYTES + series.parts.length * STORED_ID_BYTES;
  for (const { title, notes, locationText, rrule, timeZone } of listSeriesEvents(series)) {
    const textJson = JSON.stringify([title, notes, locationText, rrule, timeZone].join(''));
    byteCount += STORED_EVENT_BYTES + idCount * STORED_ID_BYTES + Buffer.byteLength(textJson);
  }
  return byteCount;
}
