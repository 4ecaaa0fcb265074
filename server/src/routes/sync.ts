import { Router, type Request, type Response } from 'express';
import type { ServerContext } from '../context';
import { listStreamAccess } from '../db/sessions';
import { createHouseholdNotFoundError } from '../errors';
import { acceptSession, authorizeViewer, getTokenHash, requireRole } from '../middleware/access';
import { MAX_ORDINARY_RESPONSE_BYTES, sendJsonText, sendLargeResponse } from '../middleware/largeResponses';
import { readSnapshot, serializeSnapshotHead } from '../services/snapshots';

export function createSyncRouter(context: ServerContext): Router {
  const router = Router();

  /** Returns false, having sent nothing, if the records exceed maxBytes. */
  async function sendSnapshot(request: Request, response: Response, maxBytes: number): Promise<boolean> {
    const since = typeof request.query.since === 'string' ? request.query.since : '';
    const snapshot = await readSnapshot(context, getTokenHash(request), since, maxBytes);
    const authorizedSnapshot = authorizeViewer(acceptSession(context, snapshot), request, 'kiosk');
    if (authorizedSnapshot.listsJson === null) return false;
    sendJsonText(response, [
      '{',
      serializeSnapshotHead(authorizedSnapshot),
      ',',
      authorizedSnapshot.listsJson,
      '}',
    ]);
    return true;
  }

  router.get('/:householdId/snapshot', async (request, response) => {
    if (await sendSnapshot(request, response, MAX_ORDINARY_RESPONSE_BYTES)) return;
    await sendLargeResponse(response, async () => {
      await sendSnapshot(request, response, Infinity);
    });
  });

  router.get('/:householdId/stream', async (request, response) => {
    const viewer = await requireRole(context, request, 'kiosk');
    const [access] = await listStreamAccess(context.pool, [viewer.sessionId]);
    if (access?.householdId !== viewer.householdId) throw createHouseholdNotFoundError();
    context.streams.openStream(access, response);
    // Node sends the headers of a HEAD response only when it ends.
    if (request.method === 'HEAD') response.end();
  });

  return router;
}
