import { getChildKey, RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import type { EventContent, IsoInstant, RecordByKind, RecordKind } from '@fridgeside/shared/records';
import type { EditableKind, Write } from '../../api/writes';
import { hasChangedFields, pickChangedEventFields, pickChangedFields } from '../changedFields';
import type { HouseholdData, RecordMaps } from '../householdData';
import type { Author } from './applyWrites';

interface DisplacedWrite {
  write: Write;
  /** The record's own stamp, so that the write loses to any edit made since. */
  editedAt: IsoInstant;
}

type WriteBuilder<Kind extends RecordKind> = (
  local: RecordByKind[Kind],
  restored?: RecordByKind[Kind],
) => Write | null;

const SERVER_SET_FIELDS = new Set([
  'id',
  'householdId',
  'updatedAt',
  'createdBy',
  'addedBy',
  'seriesId',
  'subscriptionId',
  'userId',
  'role',
  'active',
]);

function pickContent(record: object): object {
  return Object.fromEntries(Object.entries(record).filter(([field]) => !SERVER_SET_FIELDS.has(field)));
}

function buildRecordWrite(
  kind: EditableKind,
  local: RecordByKind[EditableKind],
  restored?: object,
): Write | null {
  const content = pickContent(local);
  if (!restored) return { type: 'create', kind, id: local.id, content } as Write;
  const changes =
    kind === 'events'
      ? pickChangedEventFields(restored as EventContent, content as EventContent)
      : pickChangedFields(restored, content);
  return Object.keys(changes).length > 0 ? { type: 'update', kind, id: local.id, changes } : null;
}

const WRITE_BUILDERS: { [Kind in RecordKind]?: WriteBuilder<Kind> } = {
  members: (local, restored) =>
    local.role === 'child' && local.active ? buildRecordWrite('members', local, restored) : null,
  contacts: (local, restored) => buildRecordWrite('contacts', local, restored),
  events: (local, restored) =>
    local.subscriptionId === null ? buildRecordWrite('events', local, restored) : null,
  chores: (local, restored) => buildRecordWrite('chores', local, restored),
  groceries: (local, restored) => buildRecordWrite('groceries', local, restored),
  exceptions: ({ eventId, date }, restored) =>
    restored ? null : { type: 'setException', eventId, date, isSkipped: true },
  completions: ({ choreId, date, doneBy, doneAt }, restored) =>
    restored ? null : { type: 'setCompletion', choreId, date, completion: { doneBy, doneAt } },
  meals: ({ date, dinner }, restored) =>
    dinner === (restored?.dinner ?? '') ? null : { type: 'setDinner', date, dinner },
};

function listKindWrites<Kind extends RecordKind>(
  kind: Kind,
  local: RecordMaps,
  restored: RecordMaps,
): DisplacedWrite[] {
  return [...local[kind]].flatMap(([key, record]) => {
    const write = WRITE_BUILDERS[kind]?.(record, restored[kind].get(key));
    return write ? [{ write, editedAt: record.updatedAt }] : [];
  });
}

function isAllowedForKiosk({ write }: DisplacedWrite): boolean {
  if (write.type === 'create') return write.kind === 'groceries';
  if (write.type === 'update') return Object.keys(write.changes).every((field) => field === 'checked');
  return write.type === 'setCompletion';
}

/** Lists the writes that put back what this device holds and a database restored from a backup lacks. */
export function listDisplacedWrites(
  local: HouseholdData,
  restored: HouseholdData,
  author: Author,
): DisplacedWrite[] {
  const writes = RECORD_KINDS.flatMap((kind) => listKindWrites(kind, local, restored));
  return author.userId === null ? writes.filter(isAllowedForKiosk) : writes;
}

export function removeDuplicateWrites<Item extends DisplacedWrite>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [JSON.stringify(item.write), item])).values()];
}

function lacksFields(record: object | undefined, fields: object): boolean {
  return !record || hasChangedFields(record, fields);
}

/** False once `data` has what a displaced write would put back, as when another device has resent it. */
export function isStillMissing(write: Write, data: HouseholdData): boolean {
  switch (write.type) {
    case 'create':
      return lacksFields(data[write.kind].get(write.id), write.content);
    case 'update':
      return lacksFields(data[write.kind].get(write.id), write.changes);
    case 'setException':
      return !data.exceptions.has(getChildKey(write.eventId, write.date));
    case 'setCompletion':
      return !data.completions.has(getChildKey(write.choreId, write.date));
    case 'setDinner':
      return data.meals.get(write.date)?.dinner !== write.dinner;
    default:
      return true;
  }
}

function listTargetIds(write: Write): string[] {
  if ('id' in write) return [write.id];
  if ('eventId' in write) return [write.eventId];
  return 'choreId' in write ? [write.choreId] : [];
}

/** Lists the candidates that edit a record which one of displacedWrites creates. */
export function listDependentWrites<Candidate extends DisplacedWrite>(
  candidates: Candidate[],
  displacedWrites: DisplacedWrite[],
): Candidate[] {
  const createdIds = new Set(
    displacedWrites.flatMap(({ write }) => (write.type === 'create' ? [write.id] : [])),
  );
  return candidates.filter(({ write }) => listTargetIds(write).some((id) => createdIds.has(id)));
}

/** An event that the backup has as family must turn private again without waiting for a tap. */
export function restoresPrivacy({ write }: DisplacedWrite): boolean {
  return write.type === 'update' && write.kind === 'events' && write.changes.visibility === 'private';
}
