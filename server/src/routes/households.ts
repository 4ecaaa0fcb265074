import { householdChangesSchema, newHouseholdSchema } from '@fridgeside/shared/schemas/households';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getHousehold } from '../db/households';
import { readExportLists } from '../db/snapshots';
import { requireRole, requireUser } from '../middleware/access';
import { parseInput } from '../middleware/input';
import { sendJsonText, sendLargeResponse } from '../middleware/largeResponses';
import { createWriteHandler } from '../middleware/writes';
import { getAccount } from '../services/accounts';
import { deleteOwnHousehold, editHousehold } from '../services/households';
import { createHousehold } from '../services/memberships';

export function createHouseholdsRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await createHousehold(context, userId, parseInput(newHouseholdSchema, request.body)));
  });

  router.patch(
    '/:householdId',
    createWriteHandler(context, 'owner', (write, request) =>
      editHousehold(write, parseInput(householdChangesSchema, request.body)),
    ),
  );

  router.delete(
    '/:householdId',
    createWriteHandler(context, 'owner', deleteOwnHousehold, { changesAccess: true }),
  );

  router.get('/:householdId/export', async (request, response) => {
    const viewer = await requireRole(context, request, 'adult');
    const { user } = await getAccount(context.pool, viewer.userId);
    const household = await getHousehold(context.pool, viewer.householdId);
    await sendLargeResponse(response, async () => {
      const headJson = JSON.stringify({ exportedAt: new Date().toISOString(), user, household }).slice(1, -1);
      sendJsonText(response, ['{', headJson, ',', await readExportLists(context.pool, viewer), '}']);
    });
  });

  return router;
}
