import { addDays } from '../dates/days';
import { getZonedDate } from '../dates/zones';
import type { Chore, ChoreCompletion, IsoDate } from '../records';
import { compareStrings } from '../text';
import { getAssigneeId, listDueDates } from './schedule';

export interface ChoreSource {
  chores: Iterable<Chore>;
  completions: Iterable<ChoreCompletion>;
  timeZone: string;
}

export interface ChoreOccurrence {
  chore: Chore;
  /** The date on which it is, or was, due. */
  date: IsoDate;
  assigneeId: string | null;
  completion: ChoreCompletion | null;
}

/** Maps a chore id to its completion with the greatest date on or before `today`. */
export function indexLatestCompletions(
  completions: Iterable<ChoreCompletion>,
  today: IsoDate,
): Map<string, ChoreCompletion> {
  const latestByChoreId = new Map<string, ChoreCompletion>();
  for (const completion of completions) {
    const latest = latestByChoreId.get(completion.choreId);
    if (completion.date <= today && (!latest || completion.date > latest.date)) {
      latestByChoreId.set(completion.choreId, completion);
    }
  }
  return latestByChoreId;
}

function findLatestDueDate(chore: Chore, today: IsoDate): IsoDate | undefined {
  if (chore.repeat === 'none') return chore.dueDate <= today ? chore.dueDate : undefined;
  const lookbackDayCount = chore.repeat === 'weekly' ? 7 * chore.intervalWeeks : 0;
  return listDueDates(chore, addDays(today, -lookbackDayCount), today).pop();
}

/**
 * Lists the chores that show on `today`: each chore's latest occurrence, if it is due today,
 * is still open, or was ticked today. An occurrence is late when its date precedes today.
 */
export function listDueChores(source: ChoreSource, today: IsoDate): ChoreOccurrence[] {
  const latestByChoreId = indexLatestCompletions(source.completions, today);
  const occurrences: ChoreOccurrence[] = [];
  for (const chore of source.chores) {
    const date = findLatestDueDate(chore, today);
    if (date === undefined) continue;
    const latest = latestByChoreId.get(chore.id);
    const completion = latest && latest.date >= date ? latest : null;
    const isShown =
      !completion ||
      completion.date === today ||
      getZonedDate(Date.parse(completion.doneAt), source.timeZone) === today;
    if (isShown) occurrences.push({ chore, date, assigneeId: getAssigneeId(chore, date), completion });
  }
  return occurrences.sort(
    (left, right) =>
      compareStrings(left.date, right.date) ||
      compareStrings(left.chore.title.toLowerCase(), right.chore.title.toLowerCase()) ||
      compareStrings(left.chore.id, right.chore.id),
  );
}
