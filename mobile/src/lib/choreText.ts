import { listChoreWeekdays } from '@fridgeside/shared/chores/draft';
import type { ChoreOccurrence } from '@fridgeside/shared/chores/dueChores';
import type { ChoreEntry } from '@fridgeside/shared/chores/entries';
import { hasRotation } from '@fridgeside/shared/chores/schedule';
import { countDaysBetween } from '@fridgeside/shared/dates/days';
import type { ChoreContent, IsoDate } from '@fridgeside/shared/records';
import { formatNearDate, listWeekdays, WEEKDAY_NAMES } from './dateFormats';

const MONDAY = 1;
const DAY_OFFSET_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

export const SCHOOL_DAYS = [1, 2, 3, 4, 5];

export function formatDueDate(date: IsoDate, today: IsoDate): string {
  return DAY_OFFSET_NAMES[countDaysBetween(today, date)] ?? formatNearDate(date, today);
}

export function describeWeekInterval(intervalWeeks: number): string {
  if (intervalWeeks === 1) return 'Every week';
  return intervalWeeks === 2 ? 'Every other week' : `Every ${intervalWeeks} weeks`;
}

function describeWeekdays(weekdays: number[]): string {
  if (weekdays.join() === SCHOOL_DAYS.join()) return 'School days';
  const names = listWeekdays(MONDAY)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => WEEKDAY_NAMES[weekday] ?? '');
  return names.length === 1 ? `${names[0]}s` : names.map((name) => name.slice(0, 3)).join(', ');
}

/** Null for a one-off chore. */
function describeChoreRepeat(chore: ChoreContent): string | null {
  if (chore.repeat === 'none') return null;
  if (chore.repeat === 'daily') return 'Every day';
  const weekdays = describeWeekdays(listChoreWeekdays(chore));
  if (chore.intervalWeeks === 1) return weekdays;
  return `${weekdays}, ${describeWeekInterval(chore.intervalWeeks).toLowerCase()}`;
}

/** Null unless the occurrence is open and past its date. */
export function describeLateness({ date, completion }: ChoreOccurrence, today: IsoDate): string | null {
  return !completion && date < today ? `Late, due ${formatDueDate(date, today)}` : null;
}

function describeStatus({ chore, date, completion, status }: ChoreEntry, today: IsoDate): string | null {
  if (status === 'paused') return `Paused until ${formatDueDate(chore.pausedUntil ?? date, today)}`;
  const dueDate = formatDueDate(date, today);
  if (completion) return date === today ? 'Done' : `Done, due ${dueDate}`;
  return date < today ? null : `Due ${dueDate}`;
}

/** The line under a title on Chores. It follows the text of describeLateness. */
export function describeEntry(entry: ChoreEntry, today: IsoDate): string {
  const { chore } = entry;
  return [describeStatus(entry, today), describeChoreRepeat(chore), hasRotation(chore) && 'Taking turns']
    .filter(Boolean)
    .join(' · ');
}

/** The editor's sentence, such as "School days. Next due tomorrow." */
export function describeNextDue(chore: ChoreContent, openDate: IsoDate, today: IsoDate): string {
  const repeat = describeChoreRepeat(chore);
  const dueDate = formatDueDate(openDate, today);
  if (openDate < today) return `${repeat ? `${repeat}. ` : ''}Late: it was due ${dueDate}.`;
  return repeat ? `${repeat}. Next due ${dueDate}.` : `Due ${dueDate}.`;
}

export function describeTurns([firstName, ...laterNames]: string[]): string {
  return `${firstName}’s turn is next, then ${laterNames.join(', then ')}.`;
}
