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

/** The member who has the occurrence that is due on, or was last due before, `date`. */
export function getAssigneeId(chore: ChoreContent, date: IsoDate): string | null {
  if (chore.repeat === 'none' || chore.rotationIds.length < 2) return chore.assigneeId;
  const turnCount = countPatternDays(getChorePattern(chore), parseDay(date));
  return chore.rotationIds[Math.max(turnCount - 1, 0) % chore.rotationIds.length] ?? null;
}
