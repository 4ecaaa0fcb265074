import { getAssigneeId } from '@fridgeside/shared/chores/schedule';
import { formatInstant } from '@fridgeside/shared/dates/zones';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import type { Chore, ChoreCompletion, ChoreContent, IsoDate, IsoInstant } from '@fridgeside/shared/records';
import { createNotFoundError } from '../errors';
import type { UserWrite, Write } from '../middleware/writes';
import { createRecord, editRecord, getRow, toggleChildRecord } from './records';
import { filterMemberIds, resolveMemberId } from './references';

type ChoreChanges = Partial<ChoreContent>;

interface CompletionInput {
  date: IsoDate;
  doneBy?: string | null;
  doneAt?: IsoInstant;
}

async function resolveReferences<Input extends ChoreChanges>(write: Write, changes: Input): Promise<Input> {
  const resolved = { ...changes };
  if (changes.assigneeId) resolved.assigneeId = await resolveMemberId(write, changes.assigneeId);
  if (changes.rotationIds) resolved.rotationIds = await filterMemberIds(write, changes.rotationIds);
  return resolved;
}

export async function createChore(
  write: UserWrite,
  { id, ...input }: ChoreChanges & Pick<ChoreContent, 'title' | 'dueDate'> & { id?: string },
): Promise<Chore> {
  const changes = await resolveReferences(write, input);
  const fields = { ...RECORD_DEFAULTS.chores, ...changes, createdBy: write.userId };
  return createRecord(write, 'chores', { id, changes, fields });
}

export async function editChore(write: Write, id: string, changes: ChoreChanges): Promise<Chore> {
  return editRecord(write, 'chores', id, await resolveReferences(write, changes));
}

export async function setCompletion(
  write: Write,
  choreId: string,
  { date, doneBy: requestedMemberId = null, doneAt = formatInstant(write.stamp) }: CompletionInput,
  isDone: boolean,
): Promise<ChoreCompletion | undefined> {
  const choreRow = await getRow(write, 'chores', choreId);
  if (choreRow.isDeleted) throw createNotFoundError();
  const doneBy =
    (await resolveMemberId(write, requestedMemberId)) ??
    getAssigneeId(choreRow.record, date) ??
    write.memberId;
  return toggleChildRecord(write, 'completions', { choreId, date, doneBy, doneAt }, isDone);
}
