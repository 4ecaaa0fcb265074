import { Router } from 'express';
import type { ServerContext } from '../context';
import { deleteManagedSession, listManagedDevices } from '../db/sessions';
import { createNotFoundError } from '../errors';
import { requireUser } from '../middleware/access';
import { getIdParam } from '../middleware/input';

export function createDevicesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json({ devices: await listManagedDevices(context.pool, await requireUser(context, request)) });
  });

  router.delete('/:id', async (request, response) => {
    const viewer = await requireUser(context, request);
    if (!(await deleteManagedSession(context.pool, viewer, getIdParam(request)))) throw createNotFoundError();
    context.signals.publishAccessChange(viewer.householdId);
    response.status(204).end();
  });

  return router;
}
