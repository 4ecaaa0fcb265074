import type { ChoreOccurrence } from '@fridgeside/shared/chores/dueChores';
import { formatInstant } from '@fridgeside/shared/dates/zones';
import type { ContentByKind, DeletableKind, EditableKind, Write } from '../../api/writes';
import { listRemovedRecords } from '../householdData';
import type { Replica } from '../sync/replica';

export type Undo = () => void;

/** Queues nothing when `changes` is empty. */
export function updateRecord<Kind extends EditableKind>(
  replica: Replica,
  kind: Kind,
  id: string,
  changes: Partial<ContentByKind[Kind]>,
): void {
  if (Object.keys(changes).length > 0) replica.enqueue({ type: 'update', kind, id, changes } as Write);
}

export function deleteRecord(replica: Replica, kind: DeletableKind, id: string): Undo {
  const dataBefore = replica.getData();
  replica.enqueue({ type: 'delete', kind, id });
  const records = listRemovedRecords(dataBefore, replica.getData());
  return () => replica.enqueue({ type: 'restore', kind, id, records });
}

/** The assignee gets the credit, whoever ticks. */
export function toggleChore(
  replica: Replica,
  { chore, date, assigneeId, completion }: ChoreOccurrence,
): void {
  replica.enqueue({
    type: 'setCompletion',
    choreId: chore.id,
    date: completion?.date ?? date,
    completion: completion ? null : { doneBy: assigneeId, doneAt: formatInstant(Date.now()) },
  });
}
