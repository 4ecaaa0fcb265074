import { getPartTiming } from '@fridgeside/shared/calendar/occurrences';
import { buildTiming, NO_REPEAT } from '@fridgeside/shared/calendar/repeatFields';
import { removeRuleBounds } from '@fridgeside/shared/calendar/rule';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { getOccurrencePartId, pickTiming, type SplitScope } from '@fridgeside/shared/calendar/timing';
import { formatDay } from '@fridgeside/shared/dates/days';
import type { EventContent, EventTiming, HouseholdEvent } from '@fridgeside/shared/records';
import type { Write } from '../api/writes';
import { hasChangedFields, pickChangedFields } from '../store/changedFields';
import { hasAnyOccurrence } from './editorValues';
import {
  hasEarlierStart,
  isDaySkipped,
  listRootEvents,
  listSeriesEvents,
  listSeriesScopes,
  type SeriesScope,
} from './seriesEvents';
import {
  findLastReachedPart,
  findShiftedEnd,
  hasEndChanged,
  hasTimingChanged,
  listMovedSkipDates,
  propagateTiming,
  type EventEdit,
} from './seriesTiming';

/** Leaves out visibility, which always applies to the whole series. */
function pickScopedChanges({ before, after }: EventEdit): Partial<EventContent> {
  const { visibility, ...changes } = pickChangedFields(before.details, after.details);
  return changes;
}

function omitEndChange(edit: EventEdit): EventEdit {
  const { end, lastDate } = edit.before.repeat;
  return { ...edit, after: { ...edit.after, repeat: { ...edit.after.repeat, end, lastDate } } };
}

/** An editor that shows Private saves as private, even if another device has shared the event since it opened. */
export function hasVisibilityChanged({ event, before, after }: EventEdit): boolean {
  const { visibility } = after.details;
  return (
    visibility !== before.details.visibility || (visibility === 'private' && event.visibility !== 'private')
  );
}

/** The scopes that make sense for the edit. There is always at least one. */
export function listEditScopes(edit: EventEdit): SeriesScope[] {
  const { event, before, after, timeZone } = edit;
  // The visibility and the end of the repeat belong to the series, so they leave nothing to choose.
  const hasScopedChanges =
    hasTimingChanged(omitEndChange(edit)) || Object.keys(pickScopedChanges(edit)).length > 0;
  if (!hasScopedChanges) return ['all'];
  if (event.rrule === null || !hasAnyOccurrence(after, timeZone)) return ['one'];
  if (!hasChangedFields(before.repeat, after.repeat)) {
    // Only a single event can move to a day that the repeat does not include.
    const { startDay } = getSeries(buildTiming(after, timeZone), timeZone);
    return formatDay(startDay) === after.times.startDate ? listSeriesScopes(edit) : ['one'];
  }
  // Turning the repeat off keeps the occurrences that came before.
  if (after.repeat.frequency === 'none') return ['following'];
  return listSeriesScopes(edit).filter((scope) => scope !== 'one');
}

function buildSkipWrites(
  source: HouseholdEvent,
  eventId: string,
  timing: EventTiming,
  edit: EventEdit,
): Write[] {
  if (timing.rrule === null) {
    // An exception left from the repeat would hide the single event that moves to its date.
    const { startDay } = getSeries(timing, edit.timeZone);
    const isHidden = isDaySkipped(edit.exceptions, source.id, startDay);
    return isHidden ? [{ type: 'setException', eventId, date: formatDay(startDay), isSkipped: false }] : [];
  }
  return listMovedSkipDates(source, timing, edit).map((date) => ({
    type: 'setException',
    eventId,
    date,
    isSkipped: true,
  }));
}

/** Undefined when the edit leaves the timing alone. */
function buildChangedTiming(edit: EventEdit, scope: SplitScope): EventTiming | undefined {
  if (!hasTimingChanged(edit)) return undefined;
  const { after, timeZone } = edit;
  if (scope === 'one') return buildTiming({ ...after, repeat: NO_REPEAT }, timeZone);
  const timing = buildTiming(after, timeZone);
  return { ...timing, recurrenceEnd: findShiftedEnd(edit.event, edit) ?? timing.recurrenceEnd };
}

function buildSplitWrites(edit: EventEdit, scope: SplitScope, partId: string): Write[] {
  const { event, date, timeZone } = edit;
  const timing = buildChangedTiming(edit, scope) ?? getPartTiming(event, timeZone, date, scope);
  const part = { ...pickScopedChanges(edit), ...timing, id: partId };
  const skipWrites = scope === 'following' ? buildSkipWrites(event, partId, timing, edit) : [];
  return [{ type: 'splitEvent', id: event.id, date, scope, part }, ...skipWrites];
}

function buildUpdateWrites(
  target: HouseholdEvent,
  timing: EventTiming | undefined,
  edit: EventEdit,
): Write[] {
  const changes = { ...pickScopedChanges(edit), ...timing };
  if (Object.keys(changes).length === 0) return [];
  const skipWrites = timing ? buildSkipWrites(target, target.id, timing, edit) : [];
  return [{ type: 'update', kind: 'events', id: target.id, changes }, ...skipWrites];
}

/** Changes the open event from the open occurrence on. */
function buildOpenEventWrites(edit: EventEdit, partId: string): Write[] {
  const { event } = edit;
  if (event.rrule !== null && hasEarlierStart(event, edit))
    return buildSplitWrites(edit, 'following', partId);
  return buildUpdateWrites(event, buildChangedTiming(edit, 'following'), edit);
}

/** Changes one occurrence of a repeating event. Another device may have split it off since the editor opened. */
function buildOccurrenceWrites(edit: EventEdit): Write[] {
  const partId = getOccurrencePartId(edit.event.id, edit.date);
  const part = edit.events.get(partId);
  if (part?.seriesId !== edit.event.id) return buildSplitWrites(edit, 'one', partId);
  return buildUpdateWrites(part, buildChangedTiming(edit, 'one'), edit);
}

function buildScopedWrites(edit: EventEdit, scope: SeriesScope, partId: string): Write[] {
  if (scope === 'one')
    return edit.event.rrule === null ? buildOpenEventWrites(edit, partId) : buildOccurrenceWrites(edit);
  const seriesEvents = listSeriesEvents(edit);
  const getStartDay = (event: HouseholdEvent): number => getSeries(event, edit.timeZone).startDay;
  const firstDay = Math.min(...seriesEvents.filter(({ rrule }) => rrule !== null).map(getStartDay));
  return seriesEvents.flatMap((target) => {
    const isFirstRecord = getStartDay(target) === firstDay;
    const isEarlier = hasEarlierStart(target, edit);
    const startsAtOpenOccurrence = scope === 'following' || (isFirstRecord && !isEarlier);
    if (target.id === edit.event.id && startsAtOpenOccurrence) return buildOpenEventWrites(edit, partId);
    if (scope === 'following' && isEarlier) return [];
    const timing = hasTimingChanged(edit) ? propagateTiming(target, edit, isFirstRecord) : undefined;
    return buildUpdateWrites(target, timing, edit);
  });
}

/** A new end of the repeat that reaches a later part goes to that part, which the open event would else overlap. */
function buildContentWrites(edit: EventEdit, scope: SeriesScope, partId: string): Write[] {
  const otherEdit = omitEndChange(edit);
  const lastPart = hasEndChanged(edit) ? findLastReachedPart(edit) : undefined;
  if (!lastPart) return buildScopedWrites(edit, scope, partId);
  const timing = propagateTiming(lastPart, otherEdit, false) ?? pickTiming(lastPart);
  const { recurrenceEnd } = buildTiming(edit.after, edit.timeZone);
  const changes = { ...timing, rrule: timing.rrule && removeRuleBounds(timing.rrule), recurrenceEnd };
  return [
    ...buildScopedWrites(otherEdit, scope, partId),
    { type: 'update', kind: 'events', id: lastPart.id, changes },
  ];
}

/**
 * The writes that save an edit: one, unless the series was split before or its skipped days move with it.
 * A series turns private before its other changes and turns public after them, so that the family never
 * receives text that was meant to be private.
 */
export function buildEditWrites(edit: EventEdit, scope: SeriesScope, partId: string): Write[] {
  const writes = buildContentWrites(edit, scope, partId);
  if (!hasVisibilityChanged(edit)) return writes;
  const { visibility } = edit.after.details;
  const rootIds = listRootEvents(listSeriesEvents(edit)).map(({ id }) => id);
  const [write] = writes;
  if (
    writes.length === 1 &&
    write?.type === 'update' &&
    write.kind === 'events' &&
    rootIds.every((id) => id === write.id)
  ) {
    return [{ ...write, changes: { ...write.changes, visibility } }];
  }
  const visibilityWrites = rootIds.map((id): Write => ({
    type: 'update',
    kind: 'events',
    id,
    changes: { visibility },
  }));
  return visibility === 'private' ? [...visibilityWrites, ...writes] : [...writes, ...visibilityWrites];
}
