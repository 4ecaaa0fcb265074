import { Router } from 'express';
import type { ServerContext } from '../context';
import { requireUser } from '../middleware/access';
import { deleteAccount, getAccount } from '../services/accounts';

export function createAccountRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await getAccount(context.pool, userId));
  });

  router.delete('/', async (request, response) => {
    const { userId } = await requireUser(context, request);
    await deleteAccount(context, userId);
    response.status(204).end();
  });

  return router;
}
