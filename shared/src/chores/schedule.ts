import { parseRule, WEEKDAY_CODES } from '../calendar/rule';
import { countPatternDays, createDayPattern, listPatternDays, type DayPattern } from '../calendar/ruleDays';
import { formatDay, parseDay } from '../dates/days';
import type { ChoreContent, IsoDate } from '../records';

const patternsByChore = new WeakMap<ChoreContent, DayPattern>();

function buildChoreRule({ repeat, intervalWeeks, weekdays }: ChoreContent): string {
  if (repeat === 'daily') return 'FREQ=DAILY';
  const weeklyRule = `FREQ=WEEKLY;INTERVAL=${intervalWeeks}`;
  if (weekdays.length === 0) return weeklyRule;
  return `${weeklyRule};BYDAY=${weekdays.map((weekday) => WEEKDAY_CODES[weekday]).join(',')}`;
}

function getChorePattern(chore: ChoreContent): DayPattern {
  let pattern = patternsByChore.get(chore);
  if (!pattern) {
    pattern = createDayPattern(parseRule(buildChoreRule(chore)), parseDay(chore.dueDate));
    patternsByChore.set(chore, pattern);
  }
  return pattern;
}

/** Lists the dates from `from` to `to` inclusive on which the chore is due. */
export function listDueDates(chore: ChoreContent, from: IsoDate, to: IsoDate): IsoDate[] {
  if (chore.repeat === 'none') return chore.dueDate >= from && chore.dueDate <= to ? [chore.dueDate] : [];
  const firstDate = chore.pausedUntil !== null && chore.pausedUntil > from ? chore.pausedUntil : from;
  return listPatternDays(getChorePattern(chore), parseDay(firstDate), parseDay(to)).map(formatDay);
}

/** The first date on or after `from` on which a repeating chore is due. A one-off chore has only its dueDate. */
export function getNextDueDate(chore: ChoreContent, from: IsoDate): IsoDate {
  const firstDay = Math.max(parseDay(from), parseDay(chore.dueDate), parseDay(chore.pausedUntil ?? from));
  const [date] = listDueDates(chore, formatDay(firstDay), formatDay(firstDay + 7 * chore.intervalWeeks));
  return date ?? chore.dueDate;
}

export function isPaused(chore: ChoreContent, today: IsoDate): boolean {
  return chore.repeat !== 'none' && chore.pausedUntil !== null && chore.pausedUntil > today;
}

export function hasRotation(chore: ChoreContent): boolean {
  return chore.repeat !== 'none' && chore.rotationIds.length >= 2;
}

function getTurnIndex(chore: ChoreContent, date: IsoDate): number {
  const turnCount = countPatternDays(getChorePattern(chore), parseDay(date));
  return Math.max(turnCount - 1, 0) % chore.rotationIds.length;
}

/** The member who has the occurrence that is due on, or was last due before, `date`. */
export function getAssigneeId(chore: ChoreContent, date: IsoDate): string | null {
  return hasRotation(chore) ? (chore.rotationIds[getTurnIndex(chore, date)] ?? null) : chore.assigneeId;
}

function rotateIds(ids: string[], startIndex: number): string[] {
  return [...ids.slice(startIndex), ...ids.slice(0, startIndex)];
}

/** The rotation, starting from the member who has the occurrence on `date`. */
export function listTurnOrder(chore: ChoreContent, date: IsoDate): string[] {
  return hasRotation(chore) ? rotateIds(chore.rotationIds, getTurnIndex(chore, date)) : [];
}

/** The inverse of listTurnOrder: returns `chore` with the occurrence on `date` assigned to turnOrder[0]. */
export function applyTurnOrder(chore: ChoreContent, turnOrder: string[], date: IsoDate): ChoreContent {
  const rotationIds = rotateIds(turnOrder, -getTurnIndex({ ...chore, rotationIds: turnOrder }, date));
  return { ...chore, rotationIds, assigneeId: rotationIds[0] ?? null };
}

/** Takes a member off the chore. The others keep their order, starting with the occurrence on `date`. */
export function removeAssignee(chore: ChoreContent, memberId: string, date: IsoDate): ChoreContent {
  const turnOrder = listTurnOrder(chore, date).filter((id) => id !== memberId);
  if (turnOrder.length >= 2) return applyTurnOrder(chore, turnOrder, date);
  return { ...chore, assigneeId: turnOrder[0] ?? null, rotationIds: [] };
}
