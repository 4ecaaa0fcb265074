import type { IsoDate, RecordByKind, RecordKind } from './records';

/** The key of an exception or a completion. */
export function getChildKey(parentId: string, date: IsoDate): string {
  return `${parentId}:${date}`;
}

export function getParentId(childKey: string): string {
  return childKey.slice(0, childKey.indexOf(':'));
}

function getId(record: { id: string }): string {
  return record.id;
}

const KEY_GETTERS: { [Kind in RecordKind]: (record: RecordByKind[Kind]) => string } = {
  members: getId,
  contacts: getId,
  subscriptions: getId,
  events: getId,
  exceptions: (exception) => getChildKey(exception.eventId, exception.date),
  chores: getId,
  completions: (completion) => getChildKey(completion.choreId, completion.date),
  groceries: getId,
  purchases: getId,
  meals: (meal) => meal.date,
};

/** Ordered so that a kind follows the kinds that it references. */
export const RECORD_KINDS = Object.keys(KEY_GETTERS) as RecordKind[];

/** Kinds whose records are removed with their parent record. */
export const CHILD_KINDS: Partial<Record<RecordKind, 'exceptions' | 'completions'>> = {
  events: 'exceptions',
  chores: 'completions',
};

/** The identifier that a snapshot's `removed` list uses for the record. */
export function getRecordKey<Kind extends RecordKind>(kind: Kind, record: RecordByKind[Kind]): string {
  return KEY_GETTERS[kind](record);
}
