import { addDays } from '../dates/days';
import { getZonedDate } from '../dates/zones';
import { COMPLETION_HISTORY_DAYS } from '../limits';
import type { Chore, ChoreCompletion, ChoreContent, IsoDate } from '../records';
import { compareStrings } from '../text';
import { getAssigneeId, getNextDueDate, hasRotation, listDueDates } from './schedule';

// A device may have dropped the completion of an older occurrence. The margin covers time zone differences.
const MAX_LATE_DAYS = COMPLETION_HISTORY_DAYS - 2;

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

/** Maps a chore id to its completion with the greatest date. Only a one-off chore's can be after `today`. */
export function indexLatestCompletions(
  chores: Chore[],
  completions: Iterable<ChoreCompletion>,
  today: IsoDate,
): Map<string, ChoreCompletion> {
  const oneOffIds = new Set(chores.filter(({ repeat }) => repeat === 'none').map(({ id }) => id));
  const latestByChoreId = new Map<string, ChoreCompletion>();
  for (const completion of completions) {
    if (completion.date > today && !oneOffIds.has(completion.choreId)) continue;
    const previousCompletion = latestByChoreId.get(completion.choreId);
    if (!previousCompletion || completion.date > previousCompletion.date)
      latestByChoreId.set(completion.choreId, completion);
  }
  return latestByChoreId;
}

function findLatestDueDate(chore: ChoreContent, today: IsoDate): IsoDate | undefined {
  if (chore.repeat === 'none') return chore.dueDate <= today ? chore.dueDate : undefined;
  const lookbackDayCount = chore.repeat === 'weekly' ? Math.min(7 * chore.intervalWeeks, MAX_LATE_DAYS) : 0;
  return listDueDates(chore, addDays(today, -lookbackDayCount), today).pop();
}

/** The date of the occurrence to do next: a late one, today's, or else the first after `today`. */
export function getOpenDate(chore: ChoreContent, lastDoneDate: IsoDate | null, today: IsoDate): IsoDate {
  const date = findLatestDueDate(chore, today);
  const isOpen = date !== undefined && (lastDoneDate === null || lastDoneDate < date);
  return isOpen ? date : getNextDueDate(chore, addDays(today, 1));
}

export function createOccurrence(
  chore: Chore,
  date: IsoDate,
  latestCompletion: ChoreCompletion | undefined,
): ChoreOccurrence {
  const completion = latestCompletion && latestCompletion.date >= date ? latestCompletion : null;
  // A completed turn stays with its member when the rotation is edited afterwards.
  const doneBy = hasRotation(chore) ? chore.rotationIds.find((id) => id === completion?.doneBy) : undefined;
  return { chore, date, assigneeId: doneBy ?? getAssigneeId(chore, date), completion };
}

export function wasCompletedOn(completion: ChoreCompletion, date: IsoDate, timeZone: string): boolean {
  return getZonedDate(Date.parse(completion.doneAt), timeZone) === date;
}

/** The chore's latest occurrence, if it is due today, is still open, or was ticked today. */
export function findDueOccurrence(
  chore: Chore,
  latestCompletion: ChoreCompletion | undefined,
  today: IsoDate,
  timeZone: string,
): ChoreOccurrence | undefined {
  const date = findLatestDueDate(chore, today);
  if (date === undefined) return undefined;
  const occurrence = createOccurrence(chore, date, latestCompletion);
  const { completion } = occurrence;
  const isShown = !completion || completion.date === today || wasCompletedOn(completion, today, timeZone);
  return isShown ? occurrence : undefined;
}

/** Ignores completions, so that a tick never moves a row. */
export function compareChoreOccurrences(left: ChoreOccurrence, right: ChoreOccurrence): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.chore.title.toLowerCase(), right.chore.title.toLowerCase()) ||
    compareStrings(left.chore.id, right.chore.id)
  );
}

/** Lists the chores that show on `today`. An occurrence is late when its date precedes today. */
export function listDueChores(source: ChoreSource, today: IsoDate): ChoreOccurrence[] {
  const chores = Array.from(source.chores);
  const latestByChoreId = indexLatestCompletions(chores, source.completions, today);
  return chores
    .flatMap((chore) => findDueOccurrence(chore, latestByChoreId.get(chore.id), today, source.timeZone) ?? [])
    .sort(compareChoreOccurrences);
}

export function countCompleted(occurrences: ChoreOccurrence[]): number {
  return occurrences.filter(({ completion }) => completion !== null).length;
}

export function getDoneChoreIds(occurrences: ChoreOccurrence[]): Set<string> {
  return new Set(occurrences.filter(({ completion }) => completion !== null).map(({ chore }) => chore.id));
}

/** doneChoreIds can be older than `occurrences`, so that a tick does not move its row. */
export function sortDoneLast(
  occurrences: ChoreOccurrence[],
  doneChoreIds: ReadonlySet<string>,
): ChoreOccurrence[] {
  const getRank = ({ chore }: ChoreOccurrence): number => Number(doneChoreIds.has(chore.id));
  return [...occurrences].sort((left, right) => getRank(left) - getRank(right));
}
