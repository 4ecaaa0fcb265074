import { profileSchema } from '@fridgeside/shared/schemas/households';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { deleteInvite } from '../db/invites';
import { requireRole, requireUser } from '../middleware/access';
import { getPublicUrl, parseInput } from '../middleware/input';
import { createInvite, getOpenInvite, hashInviteCode } from '../services/invites';
import { acceptInvite } from '../services/memberships';

export function createInvitesRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const viewer = await requireRole(context, request, 'owner');
    response.json(await createInvite(context, viewer, getPublicUrl(context.settings, request)));
  });

  router.get('/:code', async (request, response) => {
    const viewer = await requireUser(context, request);
    const { householdId, householdName } = await getOpenInvite(context, viewer.userId, request.params.code);
    response.json({ householdName, ...(householdId === viewer.householdId && { alreadyMember: true }) });
  });

  router.delete('/:code', async (request, response) => {
    const { householdId } = await requireRole(context, request, 'owner');
    await deleteInvite(context.pool, householdId, hashInviteCode(request.params.code));
    response.status(204).end();
  });

  router.post('/:code/join', async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(
      await acceptInvite(context, userId, request.params.code, parseInput(profileSchema, request.body)),
    );
  });

  return router;
}
