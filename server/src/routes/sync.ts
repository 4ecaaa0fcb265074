import { Router } from 'express';
import type { ServerContext } from '../context';
import { listStreamAccess } from '../db/sessions';
import { createHouseholdNotFoundError } from '../errors';
import { acceptSession, authorizeViewer, getTokenHash, requireRole } from '../middleware/access';
import { readSnapshot, serializeSnapshot } from '../services/snapshots';

export function createSyncRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/:householdId/snapshot', async (request, response) => {
    const { since } = request.query;
    const snapshot = await readSnapshot(
      context,
      getTokenHash(request),
      typeof since === 'string' ? since : '',
    );
    const authorizedSnapshot = authorizeViewer(acceptSession(context, snapshot), request, 'kiosk');
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(serializeSnapshot(authorizedSnapshot));
  });

  router.get('/:householdId/stream', async (request, response) => {
    const viewer = await requireRole(context, request, 'kiosk');
    const [access] = await listStreamAccess(context.pool, [viewer.sessionId]);
    if (access?.householdId !== viewer.householdId) throw createHouseholdNotFoundError();
    context.streams.openStream(access, response);
  });

  return router;
}
