import { boundaryDateSchema } from '@fridgeside/shared/schemas/fields';
import { Router } from 'express';
import * as z from 'zod/mini';
import type { ServerContext } from '../context';
import {
  deletePublishedFeed,
  findFeedHouseholdId,
  findPublishedFeed,
  replacePublishedFeed,
} from '../db/publishedFeeds';
import { createNotFoundError } from '../errors';
import { requireRole } from '../middleware/access';
import { getPublicUrl, parseInput } from '../middleware/input';
import { sendChunks } from '../middleware/largeResponses';
import { createWriteHandler } from '../middleware/writes';
import { openAgenda } from '../services/calendars/agenda';
import { openCalendarExport } from '../services/calendars/calendarExport';
import { generateToken, hashSecret } from '../services/secrets';

const agendaQuerySchema = z.object({ from: boundaryDateSchema, to: boundaryDateSchema });

/** The agenda, the export and the management of the published feed, under /households. */
export function createCalendarsRouter(context: ServerContext): Router {
  const router = Router();
  const { pool, settings } = context;

  router.get('/:householdId/agenda', async (request, response) => {
    const viewer = await requireRole(context, request, 'adult');
    const chunks = await openAgenda(pool, viewer, parseInput(agendaQuerySchema, request.query));
    await sendChunks(response.type('json'), chunks);
  });

  router.get('/:householdId/calendar.ics', async (request, response) => {
    const chunks = await openCalendarExport(pool, await requireRole(context, request, 'adult'));
    await sendChunks(response.attachment('fridgeside.ics'), chunks);
  });

  router.get('/:householdId/feed', async (request, response) => {
    const { householdId } = await requireRole(context, request, 'adult');
    response.json({ feed: await findPublishedFeed(pool, householdId) });
  });

  router.post(
    '/:householdId/feed',
    createWriteHandler(context, 'adult', async (write, request) => {
      const token = generateToken();
      const feed = await replacePublishedFeed(write.client, write, hashSecret(token));
      return { ...feed, url: `${getPublicUrl(settings, request)}/feeds/${token}/family.ics` };
    }),
  );

  router.delete(
    '/:householdId/feed',
    createWriteHandler(context, 'adult', (write) => deletePublishedFeed(write.client, write.householdId)),
  );

  return router;
}

/** The token in the path is the only credential. */
export function createFeedsRouter({ pool }: ServerContext): Router {
  const router = Router();

  router.get('/:token/family.ics', async (request, response) => {
    const householdId = await findFeedHouseholdId(pool, hashSecret(request.params.token));
    if (!householdId) throw createNotFoundError();
    const chunks = await openCalendarExport(pool, { householdId, userId: null });
    await sendChunks(response.type('ics'), chunks);
  });

  return router;
}
