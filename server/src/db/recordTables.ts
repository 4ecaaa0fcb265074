import { COMPLETION_HISTORY_DAYS } from '@fridgeside/shared/limits';
import type { RecordByKind, RecordKind } from '@fridgeside/shared/records';

type ColumnType =
  'uuid' | 'uuid[]' | 'text' | 'boolean' | 'integer' | 'integer[]' | 'float8' | 'date' | 'timestamp';

export interface ColumnDefinition {
  type: ColumnType;
  /** Default: the field name in snake case. */
  name?: string;
  /** The SQL that produces the field's wire value. */
  readSql?: string;
}

type Field<Kind extends RecordKind> = Exclude<keyof RecordByKind[Kind], 'householdId' | 'updatedAt'> & string;

/** Describes the table that is named after a record kind. SQL fragments refer to `record` and `viewer`. */
export interface RecordTable<FieldName extends string = string> {
  keyFields: FieldName[];
  columns: Record<FieldName, ColumnType | ColumnDefinition>;
  /**
   * For a table with an unshared_revision column: everyone sees the rows that match sharedSql,
   * and a viewer who matches privilegedSql sees the others too.
   */
  privacy?: { sharedSql: string; privilegedSql: string };
  /** Restricts a child table to rows whose parent the viewer holds. */
  parentSql?: string;
}

export function formatInstantSql(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function defineEventBoundary(name: string): ColumnDefinition {
  const dateSql = `to_char(record.${name} AT TIME ZONE 'UTC', 'YYYY-MM-DD')`;
  const readSql = `CASE WHEN record.all_day THEN ${dateSql} ELSE ${formatInstantSql(`record.${name}`)} END`;
  return { type: 'timestamp', name, readSql };
}

const CREATOR_PRIVACY = {
  sharedSql: `record.visibility = 'family'`,
  privilegedSql: 'record.created_by = viewer.user_id',
};

export const RECORD_TABLES: { [Kind in RecordKind]: RecordTable<Field<Kind>> } = {
  members: {
    keyFields: ['id'],
    columns: { id: 'uuid', userId: 'uuid', name: 'text', colour: 'text', role: 'text', active: 'boolean' },
  },
  events: {
    keyFields: ['id'],
    columns: {
      id: 'uuid',
      title: 'text',
      allDay: 'boolean',
      start: defineEventBoundary('starts_at'),
      end: defineEventBoundary('ends_at'),
      rrule: 'text',
      recurrenceEnd: 'date',
      timeZone: 'text',
      memberIds: 'uuid[]',
      placeId: 'uuid',
      locationText: 'text',
      visibility: 'text',
      notes: 'text',
      reminderMinutes: 'integer',
      createdBy: 'uuid',
      seriesId: 'uuid',
      subscriptionId: 'uuid',
    },
    privacy: CREATOR_PRIVACY,
  },
  subscriptions: {
    keyFields: ['id'],
    columns: {
      id: 'uuid',
      name: 'text',
      memberIds: 'uuid[]',
      visibility: 'text',
      createdBy: 'uuid',
      refreshedAt: 'timestamp',
      refreshError: 'text',
      omittedCount: 'integer',
    },
    privacy: CREATOR_PRIVACY,
  },
  exceptions: {
    keyFields: ['eventId', 'date'],
    columns: { eventId: 'uuid', date: 'date', kind: 'text' },
    parentSql: `EXISTS (
      SELECT FROM events parent
      WHERE parent.id = record.event_id AND parent.household_id = record.household_id
        AND parent.deleted_at IS NULL AND (parent.visibility = 'family' OR parent.created_by = viewer.user_id))`,
  },
  chores: {
    keyFields: ['id'],
    columns: {
      id: 'uuid',
      title: 'text',
      assigneeId: 'uuid',
      dueDate: 'date',
      repeat: 'text',
      weekdays: 'integer[]',
      intervalWeeks: 'integer',
      rotationIds: 'uuid[]',
      pausedUntil: 'date',
      emoji: 'text',
      createdBy: 'uuid',
    },
  },
  completions: {
    keyFields: ['choreId', 'date'],
    columns: { choreId: 'uuid', date: 'date', doneBy: 'uuid', doneAt: 'timestamp' },
    // The extra day covers households west of the database's zone.
    parentSql: `EXISTS (
      SELECT FROM chores parent
      WHERE parent.id = record.chore_id AND parent.household_id = record.household_id
        AND parent.deleted_at IS NULL
        AND (viewer.includes_history OR parent.repeat = 'none'
          OR record.date >= current_date - ${COMPLETION_HISTORY_DAYS + 1}))`,
  },
  groceries: {
    keyFields: ['id'],
    columns: { id: 'uuid', text: 'text', checked: 'boolean', sortKey: 'text', addedBy: 'uuid' },
  },
  purchases: { keyFields: ['id'], columns: { id: 'uuid', text: 'text', purchaseCount: 'integer' } },
  meals: { keyFields: ['date'], columns: { date: 'date', dinner: 'text', updatedBy: 'uuid' } },
  contacts: {
    keyFields: ['id'],
    columns: {
      id: 'uuid',
      kind: 'text',
      name: 'text',
      phone: 'text',
      address: 'text',
      lat: 'float8',
      lng: 'float8',
      note: 'text',
      birthday: 'text',
    },
    privacy: { sharedSql: `record.kind = 'place'`, privilegedSql: 'viewer.user_id IS NOT NULL' },
  },
};
