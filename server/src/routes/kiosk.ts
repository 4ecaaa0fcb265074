import { kioskChangesSchema, kioskStartSchema } from '@fridgeside/shared/schemas/households';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getHousehold, updateKioskSettings } from '../db/households';
import { insertSession } from '../db/sessions';
import { parseInput } from '../middleware/input';
import { createWriteHandler } from '../middleware/writes';
import { consumeRateLimit } from '../services/rateLimits';
import { generateToken, hashSecret } from '../services/secrets';

export function createKioskRouter(context: ServerContext): Router {
  const router = Router();

  router.post(
    '/start',
    createWriteHandler(context, 'owner', async (write, request) => {
      const { deviceName, ...changes } = parseInput(kioskStartSchema, request.body);
      const token = generateToken();
      await consumeRateLimit(write.client, 'kioskStartsPerUser', write.userId);
      await updateKioskSettings(write, changes);
      await insertSession(write.client, {
        tokenHash: hashSecret(token),
        userId: null,
        householdId: write.householdId,
        name: deviceName || 'Wall tablet',
      });
      return { token };
    }),
  );

  router.patch(
    '/',
    createWriteHandler(context, 'owner', async (write, request) => {
      await updateKioskSettings(write, parseInput(kioskChangesSchema, request.body));
      return getHousehold(write.client, write.householdId);
    }),
  );

  return router;
}
