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
export interface ParsedSeries {
  uid: string;
  /** Null if the series is cancelled or the file holds only its overrides. */
  main: ParsedEvent | null;
  isCancelled: boolean;
  skippedDates: IsoDate[];
  parts: ParsedPart[];
  /** The last date that any occurrence can touch; MAX_DATE for an endless series. */
  lastDate: IsoDate;
}

export interface CalendarSummary {
  name: string | null;
  isTruncated: boolean;
  skipped: SkippedEntry[];
  warnings: string[];
}

export interface ParsedCalendar extends CalendarSummary {
  series: ParsedSeries[];
}

export interface ParseRequest {
  bytes: Uint8Array;
  /** The household's zone. */
  timeZone: string;
}

/** Series cross the thread boundary in batches, so that no single message blocks the event loop. */
export type WorkerMessage =
  | { type: 'batch'; series: ParsedSeries[] }
  | { type: 'summary'; summary: CalendarSummary }
  | { type: 'refusal'; status: number; code: string; message: string };
