import { endSeriesBefore, getInheritedFields, listSeriesParts } from '@fridgeside/shared/calendar/timing';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import { getChildKey } from '@fridgeside/shared/recordKeys';
import type { IsoInstant, RecordByKind, Visibility } from '@fridgeside/shared/records';
import type { EditableKind, StampedWrite, Write } from '../../api/writes';
import { DataDraft, type HouseholdData } from '../householdData';

export interface Author {
  householdId: string;
  /** Null for a kiosk. */
  userId: string | null;
}

interface CommonFields {
  householdId: string;
  updatedAt: IsoInstant;
}

type WriteOfType<Type extends Write['type']> = Extract<Write, { type: Type }>;

const AUTHOR_FIELDS: Partial<Record<EditableKind, string>> = {
  events: 'createdBy',
  chores: 'createdBy',
  groceries: 'addedBy',
};

function applyCreate(
  draft: DataDraft,
  write: WriteOfType<'create'>,
  commonFields: CommonFields,
  author: Author,
): void {
  const { kind, id, content } = write;
  // The copy already has the record, possibly with later edits, when only the response was lost.
  if (draft.data[kind].has(id)) return;
  const authorField = AUTHOR_FIELDS[kind];
  const authorFields = authorField ? { [authorField]: author.userId } : {};
  const record = { ...RECORD_DEFAULTS[kind], ...content, ...commonFields, ...authorFields, id };
  draft.putRecord(kind, record as RecordByKind[EditableKind]);
}

function applyVisibility(draft: DataDraft, eventId: string, visibility: Visibility): void {
  if (draft.data.events.get(eventId)?.visibility === visibility) return;
  draft.updateRecord('events', eventId, { seriesId: null });
  for (const part of listSeriesParts(draft.data.events.values(), eventId)) {
    draft.updateRecord('events', part.id, { visibility });
  }
}

function applyDelete(draft: DataDraft, { kind, id }: WriteOfType<'delete'>): void {
  const parts = kind === 'events' ? listSeriesParts(draft.data.events.values(), id) : [];
  draft.removeRecords(kind, [id, ...parts.map((part) => part.id)]);
}

function applySplit(
  draft: DataDraft,
  { id, date, scope, part }: WriteOfType<'splitEvent'>,
  commonFields: CommonFields,
): void {
  const series = draft.data.events.get(id);
  if (!series || draft.data.events.has(part.id)) return;
  draft.putRecord('events', {
    ...series,
    ...part,
    ...getInheritedFields(series, part.visibility),
    ...commonFields,
  });
  if (scope === 'one') {
    draft.putRecord('exceptions', { ...commonFields, eventId: id, date, kind: 'skip' });
    return;
  }
  draft.updateRecord('events', id, endSeriesBefore(series, date));
  for (const exception of [...draft.data.exceptions.values()]) {
    if (exception.eventId === id && exception.date >= date)
      draft.putRecord('exceptions', { ...exception, eventId: part.id });
  }
}

function applyWrite(draft: DataDraft, write: Write, commonFields: CommonFields, author: Author): void {
  switch (write.type) {
    case 'create':
      return applyCreate(draft, write, commonFields, author);
    case 'update':
      if (write.kind === 'events' && write.changes.visibility)
        applyVisibility(draft, write.id, write.changes.visibility);
      return draft.updateRecord(write.kind, write.id, { ...write.changes, ...commonFields });
    case 'delete':
      return applyDelete(draft, write);
    case 'restore':
      if (!draft.data[write.kind].has(write.id)) draft.putLists(write.records);
      return;
    case 'splitEvent':
      return applySplit(draft, write, commonFields);
    case 'setException': {
      const { eventId, date, isSkipped } = write;
      if (!isSkipped) return draft.removeRecords('exceptions', [getChildKey(eventId, date)]);
      return draft.putRecord('exceptions', { ...commonFields, eventId, date, kind: 'skip' });
    }
    case 'setCompletion': {
      const { choreId, date, completion } = write;
      if (!completion) return draft.removeRecords('completions', [getChildKey(choreId, date)]);
      return draft.putRecord('completions', { ...commonFields, choreId, date, ...completion });
    }
    case 'setDinner':
      return draft.putRecord('meals', {
        ...commonFields,
        date: write.date,
        dinner: write.dinner,
        updatedBy: author.userId ?? '',
      });
    case 'clearGroceries':
      return draft.removeRecords(
        'groceries',
        write.ids.filter((id) => draft.data.groceries.get(id)?.checked),
      );
  }
}

/** Lays writes over `base`, as the server is expected to apply them. */
export function applyWrites(
  base: HouseholdData,
  stampedWrites: StampedWrite[],
  author: Author,
): HouseholdData {
  if (stampedWrites.length === 0) return base;
  const draft = new DataDraft(base);
  for (const { write, editedAt } of stampedWrites) {
    applyWrite(draft, write, { householdId: author.householdId, updatedAt: editedAt }, author);
  }
  return draft.data;
}
