import { Router } from 'express';
import type { ServerContext } from '../context';
import { pingDatabase } from '../db/connection';

export function createHealthRouter({ pool }: ServerContext): Router {
  return Router().get('/', async (_request, response) => {
    await pingDatabase(pool);
    response.json({ status: 'ok' });
  });
}
