import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import type { RecordKind } from '@fridgeside/shared/records';
import { buildLookupStatement } from './batchedQueries';
import { formatInstantSql, RECORD_TABLES, type ColumnDefinition, type RecordTable } from './recordTables';

interface Column extends Required<ColumnDefinition> {
  field: string;
}

/** The statements and fragments that every record table shares. */
interface RecordSql {
  /** A select list, over the alias `record`, with the wire format's names and values. */
  selectList: string;
  /** The record's key as a snapshot's `removed` list spells it. */
  keyExpression: string;
  /** A select list, over the alias `record`, with the fields of a Row. */
  rowSelectList: string;
  /** Looks up a Row by `householdId` and `keyValues`. */
  findStatement: string;
  /** Its parameter is a JSON array of records with `revision`, `stamps` and `isDeleted`. */
  upsertStatement: string;
}

function listColumns(table: RecordTable): Column[] {
  const definitions: RecordTable['columns'] = { ...table.columns, updatedAt: 'timestamp' };
  return Object.entries(definitions).map(([field, typeOrDefinition]) => {
    const definition = typeof typeOrDefinition === 'string' ? { type: typeOrDefinition } : typeOrDefinition;
    const name = field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    const readSql = definition.type === 'timestamp' ? formatInstantSql(`record.${name}`) : `record.${name}`;
    return { field, name, readSql, ...definition };
  });
}

function buildUpsertStatement(kind: RecordKind, columns: Column[], keyColumns: Column[]): string {
  const inputValues = columns.map(({ field, type }) =>
    type === 'timestamp' ? `"${field}" AT TIME ZONE 'UTC'` : `"${field}"`,
  );
  const inputTypes = columns.map(({ field, type }) => `"${field}" ${type}`);
  const assignments = columns
    .filter((column) => !keyColumns.includes(column))
    .map(({ name }) => `${name} = excluded.${name}`);
  return `
    INSERT INTO ${kind} AS record
      (household_id, revision, stamps, deleted_at, ${columns.map(({ name }) => name).join(', ')})
    SELECT "householdId", revision, stamps, CASE WHEN "isDeleted" THEN now() END, ${inputValues.join(', ')}
    FROM json_to_recordset($1)
      AS input ("householdId" uuid, revision bigint, stamps jsonb, "isDeleted" boolean, ${inputTypes.join(', ')})
    ON CONFLICT (household_id, ${keyColumns.map(({ name }) => name).join(', ')}) DO UPDATE
    SET revision = excluded.revision,
        stamps = excluded.stamps,
        deleted_at = CASE WHEN excluded.deleted_at IS NOT NULL THEN coalesce(record.deleted_at, now()) END,
        ${assignments.join(', ')}`;
}

function buildRecordSql(kind: RecordKind): RecordSql {
  const table: RecordTable = RECORD_TABLES[kind];
  const columns = listColumns(table);
  const keyColumns = columns.filter(({ field }) => table.keyFields.includes(field));
  const selectItems = columns.map(({ field, readSql }) => `${readSql} AS "${field}"`);
  const selectList = [...selectItems, 'record.household_id AS "householdId"'].join(', ');
  const rowSelectList = `(SELECT row_to_json(fields) FROM (SELECT ${selectList}) fields) AS record,
                         record.stamps, record.deleted_at IS NOT NULL AS "isDeleted"`;
  const keyConditions = keyColumns.map(
    ({ name, type }, index) => `record.${name} = input."keyValues"[${index + 1}]::${type}`,
  );
  return {
    selectList,
    keyExpression: keyColumns
      .map(({ name, type }) =>
        type === 'date' ? `to_char(record.${name}, 'YYYY-MM-DD')` : `record.${name}::text`,
      )
      .join(` || ':' || `),
    rowSelectList,
    findStatement: buildLookupStatement(
      '"householdId" uuid, "keyValues" text[]',
      `SELECT ${rowSelectList} FROM ${kind} record
       WHERE record.household_id = input."householdId" AND ${keyConditions.join(' AND ')}`,
    ),
    upsertStatement: buildUpsertStatement(kind, columns, keyColumns),
  };
}

export const RECORD_SQL = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, buildRecordSql(kind)]),
) as Record<RecordKind, RecordSql>;

/** Matches the undeleted rows of `record` that `viewer` may see. */
export function buildVisibleCondition(kind: RecordKind): string {
  const { privacy, parentSql } = RECORD_TABLES[kind];
  const privacySql = privacy && `(${privacy.sharedSql} OR ${privacy.privilegedSql}) IS TRUE`;
  return ['record.deleted_at IS NULL', privacySql, parentSql].filter(Boolean).join(' AND ');
}
