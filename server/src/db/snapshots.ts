import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import type { RecordKind } from '@fridgeside/shared/records';
import { buildLookupStatement, runBatchedLookup } from './batchedQueries';
import { queryRow, runQuery, type Queryable } from './connection';
import { HOUSEHOLD_JSON_FIELDS } from './households';
import { buildVisibleCondition, RECORD_SQL } from './recordSql';
import { formatInstantSql, RECORD_TABLES } from './recordTables';
import { VIEWER_SELECT_LIST, type HouseholdUser, type SessionViewer } from './sessions';

export interface Cursor {
  revision: string;
  tag: string;
  /** The member's id, or the household's for a kiosk. */
  viewerKey: string;
}

/** Only the viewer's fields are set when the viewer has no household. */
interface SnapshotHead extends SessionViewer {
  cursor: string;
  serverTime: string;
  householdJson: string;
}

export interface SnapshotBody extends SnapshotHead {
  isFull: boolean;
  isRolledBack: boolean;
  /** The record lists and `removed`, as the members of a JSON object. Null if they exceed maxBytes. */
  listsJson: string | null;
}

const VIEWER_KEY_SQL = 'coalesce(viewer.member_id, viewer.household_id)::text';
const CAN_CONTINUE_SQL = `
  (${VIEWER_KEY_SQL} = $4 AND known.tag = $3 AND known.revision >= household.min_cursor_revision) IS TRUE`;
const CHANGED_SQL = 'record.household_id = viewer.household_id AND record.revision > viewer.since';

const HEAD_SELECT_LIST = `
  ${VIEWER_SELECT_LIST},
  concat_ws('.', household.revision, household.revision_tag, ${VIEWER_KEY_SQL}) AS cursor,
  ${formatInstantSql('clock_timestamp()')} AS "serverTime",
  CASE WHEN viewer.role = 'kiosk'
    THEN json_build_object(${HOUSEHOLD_JSON_FIELDS}, 'kioskPinHash', household.kiosk_pin_hash)
    ELSE json_build_object(${HOUSEHOLD_JSON_FIELDS})
  END::text AS "householdJson"`;

function buildListSql(name: string, rowsSql: string): string {
  return `'"${name}":[' || (SELECT coalesce(string_agg(row_to_json(fields)::text, ','), '') FROM (${rowsSql}) fields) || ']'`;
}

function buildChangedRowsSql(kind: RecordKind): string {
  return `SELECT ${RECORD_SQL[kind].selectList} FROM ${kind} record
          WHERE ${CHANGED_SQL} AND ${buildVisibleCondition(kind)}`;
}

function buildRemovedRowsSql(kind: RecordKind): string {
  const { privacy, parentSql = 'true' } = RECORD_TABLES[kind];
  const removedSql = privacy
    ? `NOT (${buildVisibleCondition(kind)}) AND (${privacy.privilegedSql} OR record.unshared_revision > viewer.since)`
    : `record.deleted_at IS NOT NULL AND ${parentSql}`;
  return `SELECT '${kind}' AS kind, ${RECORD_SQL[kind].keyExpression} AS id FROM ${kind} record
          WHERE viewer.since > 0 AND ${CHANGED_SQL} AND ${removedSql}`;
}

const RECORD_LISTS_SQL = RECORD_KINDS.map((kind) => buildListSql(kind, buildChangedRowsSql(kind))).join(', ');
const LISTS_SQL = [
  RECORD_LISTS_SQL,
  buildListSql('removed', RECORD_KINDS.map(buildRemovedRowsSql).join(' UNION ALL ')),
].join(', ');

const HEAD_STATEMENT = buildLookupStatement(
  '"tokenHash" text',
  `SELECT ${HEAD_SELECT_LIST}
   FROM viewers viewer LEFT JOIN households household ON household.id = viewer.household_id
   WHERE viewer.token_hash = decode("tokenHash", 'hex')`,
);

// One statement reads one consistent state. `since` is 0 when the cursor cannot be continued.
// OFFSET 0 keeps the planner from inlining `lists`, which would build it twice.
const BODY_STATEMENT = `
  WITH viewer AS MATERIALIZED (
    SELECT viewer.*,
           CASE WHEN ${CAN_CONTINUE_SQL} THEN known.revision ELSE 0 END AS since,
           ${CAN_CONTINUE_SQL} AS includes_history,
           (${VIEWER_KEY_SQL} = $4 AND (household.revision < $2 OR known.tag <> $3)) IS TRUE AS is_rolled_back
    FROM viewers viewer
    LEFT JOIN households household ON household.id = viewer.household_id
    LEFT JOIN revisions known ON known.household_id = household.id AND known.revision = $2
    WHERE viewer.token_hash = $1)
  SELECT ${HEAD_SELECT_LIST}, viewer.since = 0 AS "isFull", viewer.is_rolled_back AS "isRolledBack",
         (SELECT lists FROM (SELECT concat_ws(',', ${LISTS_SQL}) AS lists OFFSET 0) built
          WHERE octet_length(lists) <= $5::float8) AS "listsJson"
  FROM viewer LEFT JOIN households household ON household.id = viewer.household_id`;

const EXPORT_STATEMENT = `
  SELECT concat_ws(',', ${RECORD_LISTS_SQL}) AS "listsJson"
  FROM (SELECT $1::uuid AS household_id, $2::uuid AS user_id, 0 AS since, true AS includes_history) viewer`;

/** Every record that the user may see, with the whole completion history, as the members of a JSON object. */
export async function readExportLists(database: Queryable, viewer: HouseholdUser): Promise<string> {
  const values = [viewer.householdId, viewer.userId];
  return (await queryRow<{ listsJson: string }>(database, EXPORT_STATEMENT, values)).listsJson;
}

export function readSnapshotHead(database: Queryable, tokenHash: Buffer): Promise<SnapshotHead | undefined> {
  return runBatchedLookup(database, HEAD_STATEMENT, { tokenHash: tokenHash.toString('hex') });
}

export async function readSnapshotBody(
  database: Queryable,
  tokenHash: Buffer,
  cursor: Cursor | null,
  maxBytes: number,
): Promise<SnapshotBody | undefined> {
  const values = [tokenHash, cursor?.revision, cursor?.tag, cursor?.viewerKey, maxBytes];
  const [body] = await runQuery<SnapshotBody>(database, BODY_STATEMENT, values);
  return body;
}
