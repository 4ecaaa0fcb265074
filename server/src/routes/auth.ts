import { codeRequestSchema, codeVerificationSchema } from '@fridgeside/shared/schemas/accounts';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { deleteSession } from '../db/sessions';
import { requireSession } from '../middleware/access';
import { parseInput } from '../middleware/input';
import { getNetworkKey } from '../services/addresses';
import { sendSignInCode, verifySignInCode } from '../services/signIn';

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/code', async (request, response) => {
    await sendSignInCode(
      context,
      parseInput(codeRequestSchema, request.body).email,
      getNetworkKey(request.ip ?? ''),
    );
    response.status(204).end();
  });

  router.post('/verify', async (request, response) => {
    response.json(await verifySignInCode(context, parseInput(codeVerificationSchema, request.body)));
  });

  router.post('/sign-out', async (request, response) => {
    const viewer = await requireSession(context, request);
    await deleteSession(context.pool, viewer.sessionId);
    context.signals.publishAccessChange(viewer.householdId);
    response.status(204).end();
  });

  return router;
}
