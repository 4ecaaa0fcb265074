const TIMING_FIELDS = ['allDay', 'start', 'end', 'rrule', 'recurrenceEnd', 'timeZone'];

export class Refusal extends Error {
  constructor(public status) {
    super(status === 404 ? 'It is no longer there.' : 'You cannot change this.');
  }
}

export function isAllowedForKiosk({ type, kind, changes }) {
  if (type === 'update') return kind === 'groceries' && Object.keys(changes).join() === 'checked';
  return type === 'setCompletion' || (type === 'create' && kind === 'groceries');
}

export function isLatest(row, stampName, stamp) {
  return stamp >= (row.stamps[stampName] ?? 0);
}

export function assignFields(row, fields) {
  row.record = { ...row.record, ...fields };
}

export function setStamp(row, stampName, stamp) {
  row.stamps = { ...row.stamps, [stampName]: stamp };
  assignFields(row, { updatedAt: new Date(Math.max(...Object.values(row.stamps))).toISOString() });
}

export function mergeExistence(row, exists, stamp) {
  if (!isLatest(row, 'existence', stamp)) return;
  row.exists = exists;
  setStamp(row, 'existence', stamp);
}

export function mergeFields(row, fields, stamp) {
  for (const [field, value] of Object.entries(fields)) {
    const stampName = row.kind === 'events' && TIMING_FIELDS.includes(field) ? 'timing' : field;
    if (!isLatest(row, stampName, stamp)) continue;
    assignFields(row, { [field]: value });
    setStamp(row, stampName, stamp);
  }
}

export function requireExistence(row) {
  if (!row.exists) throw new Refusal(404);
}

/** Whether the user may know of the row, deleted or not. A kiosk's userId is null. */
export function isPermitted({ kind, record }, userId) {
  if (kind === 'events' || kind === 'subscriptions')
    return record.visibility === 'family' || record.createdBy === userId;
  return kind !== 'contacts' || record.kind === 'place' || userId !== null;
}

/** Leaves out references to members and places that are gone. */
export function resolveReferences({ members, contacts }, fields) {
  const isMember = (id) => members.get(id)?.record.active;
  const place = contacts.get(fields.placeId);
  const resolvedFields = { ...fields };
  if (fields.placeId && !(place?.exists && place.record.kind === 'place')) resolvedFields.placeId = null;
  if (fields.assigneeId && !isMember(fields.assigneeId)) resolvedFields.assigneeId = null;
  if (fields.memberIds) resolvedFields.memberIds = fields.memberIds.filter(isMember);
  return resolvedFields;
}

/** A tick is credited to the named member, else to the assignee, else to its author. */
export function resolveDoneBy({ members, chores }, { choreId, completion }, userId) {
  if (members.has(completion?.doneBy)) return completion.doneBy;
  const author = [...members.values()].find(({ record }) => userId !== null && record.userId === userId);
  return chores.get(choreId)?.record.assigneeId ?? author?.record.id ?? null;
}
