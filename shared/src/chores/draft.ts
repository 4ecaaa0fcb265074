import { formatDay, getWeekday, parseDay } from '../dates/days';
import type { ChoreContent, IsoDate } from '../records';
import { getOpenDate } from './dueChores';
import { applyTurnOrder, getNextDueDate, hasRotation, isPaused, listTurnOrder } from './schedule';

/**
 * A stored chore counts its dates and turns from its first occurrence. A draft is the same chore as
 * a person edits it: dueDate is the next date to do, and rotationIds starts with the member who has it.
 */
export type ChoreDraft = ChoreContent;

/** The state in which an editor opened. */
export interface DraftContext {
  stored: ChoreContent;
  /** The date of the chore's latest completion. */
  lastDoneDate: IsoDate | null;
  today: IsoDate;
}

type Schedule = Pick<ChoreContent, 'dueDate' | 'repeat' | 'weekdays' | 'intervalWeeks'>;

export function listChoreWeekdays({ weekdays, dueDate }: Schedule): number[] {
  return weekdays.length > 0 ? [...weekdays].sort() : [getWeekday(parseDay(dueDate))];
}

/** The first date on or after `from` that is one of `weekdays`, which must not be empty. */
export function alignToWeekdays(from: IsoDate, weekdays: number[]): IsoDate {
  const day = parseDay(from);
  return formatDay(day + Math.min(...weekdays.map((weekday) => (weekday - getWeekday(day) + 7) % 7)));
}

/** The canonical form, in which equal schedules have equal fields. */
function normalizeSchedule(schedule: Schedule): Schedule {
  const { dueDate, repeat, intervalWeeks } = schedule;
  if (repeat !== 'weekly') return { dueDate, repeat, weekdays: [], intervalWeeks: 1 };
  const weekdays = listChoreWeekdays(schedule);
  return {
    dueDate: alignToWeekdays(dueDate, weekdays),
    repeat,
    weekdays: weekdays.length > 1 ? weekdays : [],
    intervalWeeks,
  };
}

export function createChoreDraft({ stored, lastDoneDate, today }: DraftContext): ChoreDraft {
  const { title, emoji, repeat, weekdays, intervalWeeks } = stored;
  const openDate = getOpenDate(stored, lastDoneDate, today);
  const rotationIds = listTurnOrder(stored, openDate);
  const dates = isPaused(stored, today)
    ? { dueDate: getNextDueDate({ ...stored, pausedUntil: null }, today), pausedUntil: stored.pausedUntil }
    : { dueDate: openDate, pausedUntil: null };
  const assigneeId = rotationIds[0] ?? stored.assigneeId;
  return { title, emoji, repeat, weekdays, intervalWeeks, rotationIds, assigneeId, ...dates };
}

function resolvePausedUntil(
  draft: ChoreDraft,
  { stored, today }: DraftContext,
  isRescheduled: boolean,
): IsoDate | null {
  if (draft.repeat === 'none') return null;
  if (draft.pausedUntil !== null || isRescheduled) return draft.pausedUntil;
  // Clearing the field would turn an occurrence that the pause skipped into a late one.
  return isPaused(stored, today) ? today : stored.pausedUntil;
}

/** Converts a draft to the content to store. An unchanged schedule keeps its first date, and so its history. */
export function resolveChoreDraft(draft: ChoreDraft, context: DraftContext): ChoreContent {
  const { stored, lastDoneDate, today } = context;
  const schedule = normalizeSchedule(draft);
  const isRescheduled =
    JSON.stringify(schedule) !== JSON.stringify(normalizeSchedule(createChoreDraft(context)));
  const { dueDate, weekdays, intervalWeeks } = isRescheduled ? schedule : stored;
  const pausedUntil = resolvePausedUntil(draft, context, isRescheduled);
  const content = { ...draft, dueDate, weekdays, intervalWeeks, pausedUntil, rotationIds: [] };
  if (!hasRotation(draft)) return content;
  return applyTurnOrder(content, draft.rotationIds, getOpenDate(content, lastDoneDate, today));
}

/** The earliest date to which choosing other weekdays can move the draft's dueDate. */
export function getEarliestDueDate(context: DraftContext): IsoDate {
  const { stored, today } = context;
  const { dueDate } = createChoreDraft(context);
  const isDueEveryWeek = stored.repeat !== 'none' && stored.intervalWeeks === 1 && stored.dueDate <= today;
  return isDueEveryWeek && today < dueDate ? today : dueDate;
}
