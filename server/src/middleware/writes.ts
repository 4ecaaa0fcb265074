import { idSchema, instantSchema } from '@fridgeside/shared/schemas/fields';
import type { Request, RequestHandler } from 'express';
import * as z from 'zod/mini';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/connection';
import { beginWrite, type HouseholdTransaction } from '../db/revisions';
import type { ViewerRole } from '../db/sessions';
import { createUnauthorizedError } from '../errors';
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
  { changesAccess = false }: { changesAccess?: boolean } = {},
): RequestHandler {
  return async (request, response) => {
    const tokenHash = getTokenHash(request);
    const { 'x-write-id': writeId = null, 'x-edited-at': editedAt } = parseInput(
      writeHeadersSchema,
      request.headers,
    );
    const committed = await runTransaction(pool, async (client) => {
      const begun = await beginWrite(client, tokenHash, writeId);
      if (!begun) throw createUnauthorizedError();
      const { revision, nowMs } = begun;
      if (revision === null) {
        // A replay needs no role: it was authorized when it first ran, and the role may have changed since.
        authorizeViewer(begun, request, 'kiosk');
        return null;
      }
      const viewer = authorizeViewer(begun, request, minimumRole);
      const stamp = editedAt ? Math.min(Date.parse(editedAt), nowMs) : nowMs;
      const transaction: HouseholdTransaction = { client, householdId: viewer.householdId, revision, stamp };
      return { ...transaction, body: await action({ ...viewer, ...transaction }, request) };
    });
    if (committed) signals.publishRevision(committed.householdId, committed.revision);
    if (committed && changesAccess) signals.publishAccessChange(committed.householdId);
    if (committed?.body === undefined) response.status(204).end();
    else response.json(committed.body);
  };
}
