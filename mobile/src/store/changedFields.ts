import { pickTiming } from '@fridgeside/shared/calendar/timing';
import { EVENT_TIMING_FIELDS } from '@fridgeside/shared/recordDefaults';
import type { EventContent } from '@fridgeside/shared/records';

/** An update holds only changed fields, so that it cannot undo someone else's edit of another field. */
export function pickChangedFields<Content extends object>(before: Content, after: Content): Partial<Content> {
  const entries = Object.entries(after).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Content]),
  );
  return Object.fromEntries(entries) as Partial<Content>;
}

export function hasChangedFields<Content extends object>(before: Content, after: Content): boolean {
  return Object.keys(pickChangedFields(before, after)).length > 0;
}

/** Includes the whole timing if any part of it changed, because the timing merges as one value. */
export function pickChangedEventFields(before: EventContent, after: EventContent): Partial<EventContent> {
  const changes = pickChangedFields(before, after);
  return EVENT_TIMING_FIELDS.some((field) => field in changes)
    ? { ...changes, ...pickTiming(after) }
    : changes;
}
