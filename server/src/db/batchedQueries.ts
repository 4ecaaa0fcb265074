import { setImmediate } from 'node:timers/promises';
import { runQuery, type Queryable } from './connection';

interface Batch {
  inputs: object[];
  resultsByInputIndex: Promise<Map<number, unknown>>;
}

const openBatchesByDatabase = new WeakMap<Queryable, Map<string, Batch>>();

/** A batch collects inputs until the current turn of the event loop ends, and then runs. */
function getOpenBatch(database: Queryable, text: string): Batch {
  const openBatches = openBatchesByDatabase.get(database) ?? new Map<string, Batch>();
  const openBatch = openBatches.get(text);
  if (openBatch) return openBatch;

  const inputs: object[] = [];
  const resultsByInputIndex = setImmediate().then(async () => {
    openBatches.delete(text);
    const rows = await runQuery<{ inputIndex: number }>(database, text, [JSON.stringify(inputs)]);
    return new Map(rows.map(({ inputIndex, ...result }) => [inputIndex, result]));
  });
  const batch = { inputs, resultsByInputIndex };
  openBatchesByDatabase.set(database, openBatches.set(text, batch));
  return batch;
}

/** Runs a statement whose parameter is a JSON array. Simultaneous calls share one execution, and its failure. */
export async function runBatchedStatement(
  database: Queryable,
  text: string,
  inputs: object[],
): Promise<void> {
  const batch = getOpenBatch(database, text);
  for (const input of inputs) batch.inputs.push(input);
  await batch.resultsByInputIndex;
}

/** A statement for runBatchedLookup. selectSql returns at most one row, and reads inputColumnsSql from `input`. */
export function buildLookupStatement(inputColumnsSql: string, selectSql: string): string {
  // OFFSET 0 keeps selectSql an index lookup per input, where the planner could choose a join over the table.
  return `
    SELECT input.ordinality::integer - 1 AS "inputIndex", result.*
    FROM ROWS FROM (json_to_recordset($1) AS (${inputColumnsSql})) WITH ORDINALITY AS input,
         LATERAL (${selectSql} OFFSET 0) result`;
}

/** Simultaneous calls share one execution. It starts after the last of them, so no caller gets an older state. */
export async function runBatchedLookup<Row>(
  database: Queryable,
  text: string,
  input: object,
): Promise<Row | undefined> {
  const batch = getOpenBatch(database, text);
  const inputIndex = batch.inputs.push(input) - 1;
  return (await batch.resultsByInputIndex).get(inputIndex) as Row | undefined;
}
