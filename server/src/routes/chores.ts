import { choreChangesSchema, completionSchema, newChoreSchema } from '@fridgeside/shared/schemas/chores';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getDateParam, getIdParam, parseInput } from '../middleware/input';
import { createWriteHandler } from '../middleware/writes';
import { createChore, editChore, setCompletion } from '../services/chores';
import { addDeletionRoutes } from './deletion';

export function createChoresRouter(context: ServerContext): Router {
  const router = Router();

  router.post(
    '/',
    createWriteHandler(context, 'adult', (write, request) =>
      createChore(write, parseInput(newChoreSchema, request.body)),
    ),
  );

  router.patch(
    '/:id',
    createWriteHandler(context, 'adult', (write, request) =>
      editChore(write, getIdParam(request), parseInput(choreChangesSchema, request.body)),
    ),
  );

  router.post(
    '/:id/completions',
    createWriteHandler(context, 'kiosk', (write, request) =>
      setCompletion(write, getIdParam(request), parseInput(completionSchema, request.body), true),
    ),
  );

  router.delete(
    '/:id/completions/:date',
    createWriteHandler(context, 'kiosk', async (write, request) => {
      await setCompletion(write, getIdParam(request), { date: getDateParam(request) }, false);
    }),
  );

  addDeletionRoutes(router, context, 'chores');
  return router;
}
