import { eventChangesSchema, eventSplitSchema } from '@fridgeside/shared/schemas/events';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getDateParam, getIdParam, parseInput } from '../middleware/input';
import { createWriteHandler } from '../middleware/writes';
import { deleteEvent, putEvent, restoreEvent, setException, splitEvent } from '../services/events';

export function createEventsRouter(context: ServerContext): Router {
  const router = Router();

  router.put(
    '/:id',
    createWriteHandler(context, 'adult', (write, request) =>
      putEvent(write, getIdParam(request), parseInput(eventChangesSchema, request.body), {
        mustExist: request.headers['if-match'] !== undefined,
      }),
    ),
  );

  router.delete(
    '/:id',
    createWriteHandler(context, 'adult', (write, request) =>
      deleteEvent(write, getIdParam(request), { withParts: request.query.withParts === 'true' }),
    ),
  );

  router.post(
    '/:id/restore',
    createWriteHandler(context, 'adult', (write, request) => restoreEvent(write, getIdParam(request))),
  );

  router.post(
    '/:id/split',
    createWriteHandler(context, 'adult', (write, request) =>
      splitEvent(write, getIdParam(request), parseInput(eventSplitSchema, request.body)),
    ),
  );

  router.put(
    '/:id/exceptions/:date',
    createWriteHandler(context, 'adult', (write, request) =>
      setException(write, getIdParam(request), getDateParam(request), true),
    ),
  );

  router.delete(
    '/:id/exceptions/:date',
    createWriteHandler(context, 'adult', async (write, request) => {
      await setException(write, getIdParam(request), getDateParam(request), false);
    }),
  );

  return router;
}
