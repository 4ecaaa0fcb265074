import type { EventTiming, IsoDate, IsoInstant } from './records';

export interface AgendaOccurrence extends Pick<EventTiming, 'allDay' | 'start' | 'end'> {
  eventId: string;
  title: string;
}

export interface SkippedEntry {
  title: string;
  /** User-facing. */
  reason: string;
}

interface FileProblems {
  skipped: SkippedEntry[];
  /** User-facing notes on what may have been misread. */
  warnings: string[];
}

/** A repeating event counts once, with its changed occurrences. */
export interface ImportResult extends FileProblems {
  /** The events that were read, whether new, updated or already there. */
  imported: number;
  added: number;
  updated: number;
}

export interface ImportPreview extends FileProblems {
  name: string | null;
  eventCount: number;
  /** Events that the file marks private. */
  privateCount: number;
  /** The next few events, or the latest if all are past. */
  samples: { title: string; date: IsoDate; repeats: boolean }[];
  /** False if the household's events would then exceed their share of a device's store. */
  fitsDevice: boolean;
  /** What remains without the events that ended before `from`. Null if the file has no old events. */
  recent: { from: IsoDate; eventCount: number; fitsDevice: boolean } | null;
}

export interface PublishedFeed {
  /** A user id. */
  createdBy: string;
  createdAt: IsoInstant;
  /** Present only in the response that creates the feed, because the token is stored hashed. */
  url?: string;
}
