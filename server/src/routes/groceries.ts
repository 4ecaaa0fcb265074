import {
  groceryChangesSchema,
  groceryClearSchema,
  newGrocerySchema,
} from '@fridgeside/shared/schemas/groceries';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getIdParam, parseInput } from '../middleware/input';
import { createWriteHandler } from '../middleware/writes';
import { addGroceryItem, clearGroceryItems, editGroceryItem } from '../services/groceries';
import { addDeletionRoutes } from './deletion';

export function createGroceriesRouter(context: ServerContext): Router {
  const router = Router();

  router.post(
    '/',
    createWriteHandler(
      context,
      'kiosk',
      (write, request) => addGroceryItem(write, parseInput(newGrocerySchema, request.body)),
      { usesGroupCommit: true },
    ),
  );

  router.patch(
    '/:id',
    createWriteHandler(
      context,
      'kiosk',
      (write, request) =>
        editGroceryItem(write, getIdParam(request), parseInput(groceryChangesSchema, request.body)),
      { usesGroupCommit: true },
    ),
  );

  router.post(
    '/clear',
    createWriteHandler(context, 'adult', (write, request) =>
      clearGroceryItems(write, parseInput(groceryClearSchema, request.body).ids),
    ),
  );

  addDeletionRoutes(router, context, 'groceries');
  return router;
}
