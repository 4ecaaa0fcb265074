import type { ServerContext } from '../context';
import { runTransaction } from '../db/connection';
import { raiseRevision, type HouseholdTransaction } from '../db/revisions';

/** Runs a write that no request made, such as a job's. Does nothing if the household is gone. */
export async function runServerWrite(
  { pool, signals }: ServerContext,
  householdId: string,
  action: (transaction: HouseholdTransaction) => Promise<void>,
): Promise<void> {
  const committed = await runTransaction(pool, async (client) => {
    const transaction = await raiseRevision(client, householdId);
    if (transaction) await action(transaction);
    return transaction;
  });
  if (committed) signals.publishRevision(householdId, committed.revision);
}
