import { addDays, getFirstOfWeek, listDates } from '../dates/days';
import type { Chore, ChoreCompletion, IsoDate } from '../records';
import type { ChoreSource } from './dueChores';
import { getAssigneeId, listDueDates } from './schedule';

export interface DayProgress {
  date: IsoDate;
  doneCount: number;
  openCount: number;
}

/** A due date is open unless a completion is dated from it up to the next due date. */
function listOpenDates(chore: Chore, completions: ChoreCompletion[], from: IsoDate, to: IsoDate): IsoDate[] {
  return listDueDates(chore, from, to).filter((dueDate, index, dueDates) => {
    const nextDueDate = dueDates[index + 1];
    return !completions.some(
      ({ date }) => date >= dueDate && (nextDueDate === undefined || date < nextDueDate),
    );
  });
}

/** Maps a member id, or null for "Unassigned", to the seven days of today's week. Omits members with no chores in it. */
export function indexWeekProgress(
  source: Pick<ChoreSource, 'chores' | 'completions'>,
  today: IsoDate,
  firstWeekday: number,
): Map<string | null, DayProgress[]> {
  const from = getFirstOfWeek(today, firstWeekday);
  const to = addDays(from, 6);
  const completionsByChoreId = new Map<string, ChoreCompletion[]>();
  for (const completion of source.completions) {
    if (completion.date < from) continue;
    completionsByChoreId.set(completion.choreId, [
      ...(completionsByChoreId.get(completion.choreId) ?? []),
      completion,
    ]);
  }

  const daysByMemberId = new Map<string | null, DayProgress[]>();
  function incrementCount(memberId: string | null, date: IsoDate, field: 'doneCount' | 'openCount'): void {
    const days =
      daysByMemberId.get(memberId) ??
      listDates(from, 7).map((weekDate) => ({ date: weekDate, doneCount: 0, openCount: 0 }));
    const day = days.find((candidate) => candidate.date === date);
    if (!day) return;
    day[field]++;
    daysByMemberId.set(memberId, days);
  }

  for (const chore of source.chores) {
    const completions = completionsByChoreId.get(chore.id) ?? [];
    for (const { date, doneBy } of completions) {
      const assigneeId = getAssigneeId(chore, date);
      // An unassigned chore is listed under "Unassigned" whoever ticks it, so it counts there too.
      incrementCount(assigneeId === null ? null : (doneBy ?? assigneeId), date, 'doneCount');
    }
    for (const date of listOpenDates(chore, completions, from, to)) {
      incrementCount(getAssigneeId(chore, date), date, 'openCount');
    }
  }
  return daysByMemberId;
}
