import { Router } from 'express';
import type { ServerContext } from '../context';
import { pingDatabase } from '../db/connection';
import { createUnavailableError } from '../errors';

const HEALTH_TIMEOUT_MS = 2000;

export function createHealthRouter({ pool }: ServerContext): Router {
  // Requests share one ping, so that polling a hung database does not use up the pool.
  let ping: Promise<void> | null = null;

  return Router().get('/', async (_request, response) => {
    const currentPing = (ping ??= pingDatabase(pool).finally(() => (ping = null)));
    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => reject(createUnavailableError()), HEALTH_TIMEOUT_MS);
      void currentPing.then(resolve, reject).finally(() => clearTimeout(timer));
    });
    response.json({ status: 'ok' });
  });
}
