import { idSchema, instantSchema } from '@fridgeside/shared/schemas/fields';
import type { Request, RequestHandler } from 'express';
import type { PoolClient } from 'pg';
import * as z from 'zod/mini';
import type { ServerContext } from '../context';
import type { BegunWrite, HouseholdTransaction } from '../db/revisions';
import type { ViewerRole } from '../db/sessions';
import { commitWrite, GroupCommitQueue } from '../db/writeTransactions';
import { authorizeViewer, getTokenHash, type ViewerByMinimumRole } from './access';
import { parseInput } from './input';

export type Write<MinimumRole extends ViewerRole = 'kiosk'> = HouseholdTransaction &
  ViewerByMinimumRole[MinimumRole];
export type UserWrite = Write<'adult'>;

/** Resolves to the response body, or to nothing for a 204. */
type WriteAction<MinimumRole extends ViewerRole> = (
  write: Write<MinimumRole>,
  request: Request,
) => Promise<unknown>;

interface WriteOptions {
  changesAccess?: boolean;
  /** Lets simultaneous requests share a transaction. The action must take a few batched statements. */
  usesGroupCommit?: boolean;
}

/** Null for a replay. */
type WriteResult = { householdId: string; revision: number; body: unknown } | null;

const writeHeadersSchema = z.object({
  'x-write-id': z.optional(idSchema),
  'x-edited-at': z.optional(instantSchema),
});

/**
 * The path of every write to a household: authenticate, lock the household, skip a replay,
 * run `action`, commit, signal the streams, respond.
 */
export function createWriteHandler<MinimumRole extends ViewerRole>(
  { pool, signals }: ServerContext,
  minimumRole: MinimumRole,
  action: WriteAction<MinimumRole>,
  { changesAccess = false, usesGroupCommit = false }: WriteOptions = {},
): RequestHandler {
  const queue = usesGroupCommit ? new GroupCommitQueue<WriteResult>(pool) : null;
  return async (request, response) => {
    const tokenHash = getTokenHash(request);
    const { 'x-write-id': writeId = null, 'x-edited-at': editedAt } = parseInput(
      writeHeadersSchema,
      request.headers,
    );

    async function applyWrite(client: PoolClient, begun: BegunWrite): Promise<WriteResult> {
      const { revision, nowMs } = begun;
      if (revision === null) {
        // A replay needs no role: it was authorized when it first ran, and the role may have changed since.
        authorizeViewer(begun, request, 'kiosk');
        return null;
      }
      const viewer = authorizeViewer(begun, request, minimumRole);
      const stamp = editedAt ? Math.min(Date.parse(editedAt), nowMs) : nowMs;
      const { householdId } = viewer;
      const body = await action({ ...viewer, client, householdId, revision, stamp }, request);
      return { householdId, revision, body };
    }

    const write = { tokenHash, writeId, apply: applyWrite };
    const committed = await (queue ? queue.enqueueWrite(write) : commitWrite(pool, write));
    if (committed) signals.publishRevision(committed.householdId, committed.revision);
    if (committed && changesAccess) signals.publishAccessChange(committed.householdId);
    if (committed?.body === undefined) response.status(204).end();
    else response.json(committed.body);
  };
}
