import { mealSchema } from '@fridgeside/shared/schemas/meals';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getDateParam, parseInput } from '../middleware/input';
import { createWriteHandler } from '../middleware/writes';
import { setDinner } from '../services/meals';

export function createMealsRouter(context: ServerContext): Router {
  return Router().put(
    '/:date',
    createWriteHandler(context, 'adult', (write, request) =>
      setDinner(write, getDateParam(request), parseInput(mealSchema, request.body).dinner),
    ),
  );
}
