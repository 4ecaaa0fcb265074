import {
  newSubscriptionSchema,
  subscriptionChangesSchema,
} from '@fridgeside/shared/schemas/calendarExchange';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/connection';
import { ApiError } from '../errors';
import { requireRole } from '../middleware/access';
import { getIdParam, parseInput } from '../middleware/input';
import { createWriteHandler } from '../middleware/writes';
import {
  downloadCalendar,
  isSourceError,
  refreshSubscription,
} from '../services/calendars/subscriptionRefresh';
import {
  createSubscription,
  deleteSubscription,
  editSubscription,
  getSubscriptionDetails,
  getVisibleSubscription,
} from '../services/calendars/subscriptions';
import { consumeRateLimit } from '../services/rateLimits';

export function createSubscriptionsRouter(context: ServerContext): Router {
  const router = Router();
  const { pool } = context;

  async function consumeFetchLimit(userId: string): Promise<void> {
    await runTransaction(pool, (client) => consumeRateLimit(client, 'calendarFetchesPerUser', userId));
  }

  router.post('/', async (request, response, next) => {
    const { householdId, userId } = await requireRole(context, request, 'adult');
    const input = parseInput(newSubscriptionSchema, request.body);
    await consumeFetchLimit(userId);
    // The download comes first, so that the household is not locked while a remote site answers.
    const calendar = await downloadCalendar(context, { householdId, url: input.url }).catch(
      (error: unknown) => {
        throw isSourceError(error)
          ? new ApiError(error.status, error.code, error.message, { field: 'url' })
          : error;
      },
    );
    const handleWrite = createWriteHandler(context, 'adult', (write) =>
      createSubscription(write, input, calendar),
    );
    await handleWrite(request, response, next);
  });

  router.patch(
    '/:id',
    createWriteHandler(context, 'adult', (write, request) =>
      editSubscription(write, getIdParam(request), parseInput(subscriptionChangesSchema, request.body)),
    ),
  );

  router.delete(
    '/:id',
    createWriteHandler(context, 'adult', (write, request) => deleteSubscription(write, getIdParam(request))),
  );

  router.get('/:id/source', async (request, response) => {
    const viewer = await requireRole(context, request, 'adult');
    response.json(await getSubscriptionDetails(pool, viewer, getIdParam(request)));
  });

  router.post('/:id/refresh', async (request, response) => {
    const viewer = await requireRole(context, request, 'adult');
    const subscription = await getVisibleSubscription(pool, viewer, getIdParam(request));
    await consumeFetchLimit(viewer.userId);
    await refreshSubscription(context, subscription);
    response.json(await getVisibleSubscription(pool, viewer, subscription.id));
  });

  return router;
}
