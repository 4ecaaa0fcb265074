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

/** Whether the household's events would stay within their share of a device's store. */
export interface DeviceFit {
  /** Assumes one member on each event. */
  fitsDevice: boolean;
  /** The most members that each event can have and still fit. */
  maxMemberCount: number;
}

export interface ImportPreview extends FileProblems, DeviceFit {
  name: string | null;
  eventCount: number;
  /** Events that the file marks private. */
  privateCount: number;
  /** The next few events, or the latest if all are past. */
  samples: { title: string; date: IsoDate; repeats: boolean }[];
  /** What remains without the events that ended before `from`. Null if the file has no old events. */
  recent: ({ from: IsoDate; eventCount: number } & DeviceFit) | null;
}

/** What only a subscription's creator may read. */
export interface SubscriptionDetails {
  url: string;
  /** The first unreadable entries of the last good copy. */
  skipped: SkippedEntry[];
}

export interface PublishedFeed {
  /** A user id. */
  createdBy: string;
  createdAt: IsoInstant;
  /** Present only in the response that creates the feed, because the token is stored hashed. */
  url?: string;
}
