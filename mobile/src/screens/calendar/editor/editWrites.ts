import { getPartTiming } from '@fridgeside/shared/calendar/occurrences';
import { buildTiming } from '@fridgeside/shared/calendar/repeatFields';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { getOccurrencePartId, type SplitScope } from '@fridgeside/shared/calendar/timing';
import type { EventContent, EventTiming, HouseholdEvent } from '@fridgeside/shared/records';
import type { Write } from '../../../api/writes';
import { hasChangedFields, pickChangedFields } from '../../../store/changedFields';
import { hasAnyOccurrence } from './editorValues';
import {
  hasEarlierStart,
  listRootEvents,
  listSeriesEvents,
  listSeriesScopes,
  type SeriesScope,
} from './seriesEvents';
import { carryTiming, hasTimingChanged, listMovedSkipDates, type EventEdit } from './seriesTiming';

/** Leaves out visibility, which always applies to the whole series. */
function pickScopedChanges({ before, after }: EventEdit): Partial<EventContent> {
  const { visibility, ...changes } = pickChangedFields(before.details, after.details);
  return changes;
}

/** The scopes that make sense for the edit. There is always at least one. */
export function listEditScopes(edit: EventEdit): SeriesScope[] {
  const { event, before, after, timeZone } = edit;
  const { end, lastDate } = before.repeat;
  const afterWithSameEnd = { ...after, repeat: { ...after.repeat, end, lastDate } };
  // The visibility and the end of the repeat belong to the series, so they leave nothing to choose.
  const hasScopedChanges =
    hasTimingChanged({ before, after: afterWithSameEnd }) || Object.keys(pickScopedChanges(edit)).length > 0;
  if (!hasScopedChanges) return ['all'];
  if (event.rrule === null || !hasAnyOccurrence(after, timeZone)) return ['one'];
  if (!hasChangedFields(before.repeat, after.repeat)) return listSeriesScopes(edit);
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
  const repeat = scope === 'one' ? { ...after.repeat, frequency: 'none' as const } : after.repeat;
  return buildTiming({ ...after, repeat }, timeZone);
}

function buildSplitWrites(edit: EventEdit, scope: SplitScope, partId: string): Write[] {
  const { event, date, timeZone } = edit;
  const timing = buildChangedTiming(edit, scope) ?? getPartTiming(event, timeZone, date, scope);
  const part = { ...pickScopedChanges(edit), ...timing, id: partId };
  return [
    { type: 'splitEvent', id: event.id, date, scope, part },
    ...buildSkipWrites(event, partId, timing, edit),
  ];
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
    const timing = hasTimingChanged(edit) ? carryTiming(target, edit, isFirstRecord) : undefined;
    return buildUpdateWrites(target, timing, edit);
  });
}

/**
 * The writes that save an edit: one, unless the series was split before or its skipped days move with it.
 * A series turns private before its other changes and turns public after them, so that the family never
 * receives text that was meant to be private.
 */
export function buildEditWrites(edit: EventEdit, scope: SeriesScope, partId: string): Write[] {
  const writes = buildScopedWrites(edit, scope, partId);
  const { visibility } = edit.after.details;
  if (visibility === edit.before.details.visibility) return writes;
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
