import type { SkippedEntry } from '@fridgeside/shared/calendarExchange';
import type { EventContent, EventTiming, IsoDate } from '@fridgeside/shared/records';

export interface EventText extends Pick<EventContent, 'title' | 'notes' | 'locationText'> {
  /** True if the entry's own CLASS is anything but PUBLIC. */
  isPrivate: boolean;
}

/** timeZone is the source's zone, and null for an all-day or floating event. */
export type ParsedEvent = EventText & EventTiming;

/** An override or an RDATE. It is also private if its series' main event is. */
export interface ParsedPart extends ParsedEvent {
  /** Unique in the series and stable between imports. For an override, the date that it replaces. */
  key: string;
}

/** The entries that share a UID. */
export interface SeriesContent {
  uid: string;
  /** Null if the series is cancelled or the file holds only its overrides. */
  main: ParsedEvent | null;
  isCancelled: boolean;
  skippedDates: IsoDate[];
  parts: ParsedPart[];
}

export interface ParsedSeries extends SeriesContent {
  /** As the file writes them. They identify the series when its UID changes. */
  titleAndStart: string;
  /** The last date that any occurrence can touch; MAX_DATE for an endless series. */
  lastDate: IsoDate;
}

export interface CalendarSummary {
  name: string | null;
  /** eventCount counts a series once, and rowCount each of its parts too. byteCount is their size on a device. */
  totals: { eventCount: number; rowCount: number; byteCount: number };
  isTruncated: boolean;
  skipped: SkippedEntry[];
  warnings: string[];
}

export interface ParsedCalendar extends CalendarSummary {
  /** Can be iterated many times. Keep only one batch at a time. */
  batches: Iterable<ParsedSeries[]>;
}

export interface ParseRequest {
  bytes: Uint8Array;
  /** The household's zone. */
  timeZone: string;
  /** Series that end before this date are omitted. */
  from?: IsoDate;
}

export type WorkerMessage =
  | { type: 'result'; packedBatches: Uint8Array[]; summary: CalendarSummary }
  | { type: 'refusal'; status: number; code: string; message: string };
