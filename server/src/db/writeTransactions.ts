import { setImmediate } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import { createUnauthorizedError } from '../errors';
import { runTransaction } from './connection';
import { beginWrite, type BegunWrite, type WriteIdentity } from './revisions';

const MAX_GROUP_SIZE = 64;
// The next group waits no longer than this for the previous one, so that a hung connection stalls only its own.
const MAX_GROUP_WAIT_MS = 100;

interface RequestedWrite<Result> extends WriteIdentity {
  /** May run again after a rollback, so it must have no effect outside the transaction. */
  apply: (client: PoolClient, begun: BegunWrite) => Promise<Result>;
}

interface QueuedWrite<Result> extends RequestedWrite<Result> {
  resolve: (result: Promise<Result>) => void;
  reject: (error: unknown) => void;
}

/** One write failed before COMMIT was sent, so none of its group is stored. */
class GroupRollbackError extends Error {}

/** Runs a write in a transaction of its own. Resolves after the commit. */
export function commitWrite<Result>(pool: Pool, write: RequestedWrite<Result>): Promise<Result> {
  return runTransaction(pool, async (client) => {
    const begun = await beginWrite(client, write, { waitsForLock: true });
    if (!begun) throw createUnauthorizedError();
    return write.apply(client, begun);
  });
}

/**
 * Resolves to a fulfilled promise for each write that it applied. It skips a write whose household is locked,
 * because waiting would block the other households and could deadlock.
 */
async function applyGroup<Result>(
  client: PoolClient,
  writes: RequestedWrite<Result>[],
): Promise<(Promise<Result> | undefined)[]> {
  const begunWrites = await Promise.all(
    writes.map((write) => beginWrite(client, write, { waitsForLock: false })),
  );
  // Households run in step, so that they share statements. One household's writes run in revision order.
  const lastResultsByHouseholdId = new Map<string | null, Promise<unknown>>();
  const results = writes.map((write, index) => {
    const begun = begunWrites[index];
    if (!begun) return undefined;
    const previousResult = lastResultsByHouseholdId.get(begun.householdId) ?? Promise.resolve();
    const result = previousResult.then(() => write.apply(client, begun));
    lastResultsByHouseholdId.set(begun.householdId, result);
    return result;
  });
  // Every write must end first. A statement sent after the rollback would commit by itself.
  const failure = (await Promise.allSettled(results)).find((outcome) => outcome.status === 'rejected');
  if (failure) throw writes.length === 1 ? failure.reason : new GroupRollbackError();
  return results;
}

async function commitGroup<Result>(pool: Pool, writes: QueuedWrite<Result>[]): Promise<void> {
  try {
    const results = await runTransaction(pool, (client) => applyGroup(client, writes));
    writes.forEach((write, index) => write.resolve(results[index] ?? commitWrite(pool, write)));
  } catch (error) {
    for (const write of writes) {
      // A failed COMMIT may still have committed, so only a rollback makes a second attempt safe.
      if (error instanceof GroupRollbackError) write.resolve(commitWrite(pool, write));
      else write.reject(error);
    }
  }
}

/** Group commit: the writes that arrive during one transaction share the next. For short writes only. */
export class GroupCommitQueue<Result> {
  private readonly queuedWrites: QueuedWrite<Result>[] = [];
  private isDraining = false;

  constructor(private readonly pool: Pool) {}

  /** Has the same outcome as commitWrite. */
  enqueueWrite(write: RequestedWrite<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queuedWrites.push({ ...write, resolve, reject });
      if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.queuedWrites.length > 0) {
      // Lets the requests that are already on their sockets join this group.
      await setImmediate();
      let timer: NodeJS.Timeout | undefined;
      await Promise.race([
        commitGroup(this.pool, this.queuedWrites.splice(0, MAX_GROUP_SIZE)),
        new Promise((resolve) => (timer = setTimeout(resolve, MAX_GROUP_WAIT_MS))),
      ]);
      clearTimeout(timer);
    }
    this.isDraining = false;
  }
}
