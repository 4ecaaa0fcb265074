import type { EditableKind, Write } from '../../api/writes';
import type { HouseholdData } from '../householdData';

function getRecordName(
  record: { title?: string; text?: string; name?: string } | undefined,
): string | undefined {
  return record?.title ?? record?.text ?? record?.name;
}

/** Names what a write is about, in the user's own text, for telling them that it was not saved. */
export function describeWrite(write: Write, data: HouseholdData): string {
  const findName = (kind: EditableKind, id: string): string => getRecordName(data[kind].get(id)) ?? 'An item';
  switch (write.type) {
    case 'create':
      return getRecordName(write.content) ?? findName(write.kind, write.id);
    case 'update':
      return getRecordName(write.changes) ?? findName(write.kind, write.id);
    case 'delete':
      return findName(write.kind, write.id);
    case 'restore':
      return getRecordName(write.records[write.kind]?.[0]) ?? findName(write.kind, write.id);
    case 'splitEvent':
      return write.part.title ?? findName('events', write.id);
    case 'setException':
      return findName('events', write.eventId);
    case 'setCompletion':
      return findName('chores', write.choreId);
    case 'setDinner':
      return write.dinner || 'Dinner';
    case 'clearGroceries':
      return 'Clear checked';
  }
}
