import type { ServerContext } from '../context';
import { deleteExpiredRows, eraseExpiredContent, listHouseholdsWithExpiredContent } from '../db/retention';
import { runServerWrite } from '../services/serverWrites';

export async function purgeExpiredData(context: ServerContext, signal: AbortSignal): Promise<void> {
  await deleteExpiredRows(context.pool);
  for (const householdId of await listHouseholdsWithExpiredContent(context.pool)) {
    if (signal.aborted) return;
    await runServerWrite(context, householdId, eraseExpiredContent);
  }
}
