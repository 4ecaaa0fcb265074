import { addDays } from '../dates/days';
import type { Chore, ChoreCompletion, IsoDate } from '../records';
import {
  compareChoreOccurrences,
  createOccurrence,
  findDueOccurrence,
  indexLatestCompletions,
  wasCompletedOn,
  type ChoreOccurrence,
  type ChoreSource,
} from './dueChores';
import { getAssigneeId, getNextDueDate, hasRotation, isPaused } from './schedule';

const STATUS_ORDER = ['due', 'upcoming', 'paused', 'finished'] as const;

/** A chore with the one occurrence that represents it in a list of all chores. */
export interface ChoreEntry extends ChoreOccurrence {
  /** `due` includes late. `finished` is a one-off chore that was ticked before today. */
  status: (typeof STATUS_ORDER)[number];
}

function createEntry(
  chore: Chore,
  latestCompletion: ChoreCompletion | undefined,
  today: IsoDate,
  timeZone: string,
): ChoreEntry {
  const dueOccurrence = findDueOccurrence(chore, latestCompletion, today, timeZone);
  if (dueOccurrence) return { ...dueOccurrence, status: 'due' };
  const occurrence = createOccurrence(chore, getNextDueDate(chore, addDays(today, 1)), latestCompletion);
  if (isPaused(chore, today)) return { ...occurrence, status: 'paused' };
  const isFinished = occurrence.completion && !wasCompletedOn(occurrence.completion, today, timeZone);
  return { ...occurrence, status: isFinished ? 'finished' : 'upcoming' };
}

function compareEntries(left: ChoreEntry, right: ChoreEntry): number {
  if (left.status !== right.status)
    return STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status);
  return left.status === 'finished'
    ? compareChoreOccurrences(right, left)
    : compareChoreOccurrences(left, right);
}

/** Lists every chore once, by status and then by date. Finished chores come newest first. */
export function listChoreEntries(source: ChoreSource, today: IsoDate): ChoreEntry[] {
  const chores = Array.from(source.chores);
  const latestByChoreId = indexLatestCompletions(chores, source.completions, today);
  return chores
    .map((chore) => createEntry(chore, latestByChoreId.get(chore.id), today, source.timeZone))
    .sort(compareEntries);
}

function findNextTurn({ chore, date, status }: ChoreEntry, memberId: string): ChoreEntry | undefined {
  if (!hasRotation(chore) || !chore.rotationIds.includes(memberId)) return undefined;
  let turnDate = date;
  for (let turnCount = 0; turnCount < chore.rotationIds.length; turnCount++) {
    turnDate = getNextDueDate(chore, addDays(turnDate, 1));
    if (getAssigneeId(chore, turnDate) === memberId) break;
  }
  const turnStatus = status === 'paused' ? 'paused' : 'upcoming';
  return { chore, date: turnDate, assigneeId: memberId, completion: null, status: turnStatus };
}

/** A member's own entries, plus their next turn at each chore that is now with another member. */
export function listMemberEntries(entries: ChoreEntry[], memberId: string): ChoreEntry[] {
  return entries
    .flatMap((entry) => (entry.assigneeId === memberId ? entry : (findNextTurn(entry, memberId) ?? [])))
    .sort(compareEntries);
}
