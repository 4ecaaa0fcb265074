import { importOptionsSchema } from '@fridgeside/shared/schemas/calendarExchange';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { createUploadHandler } from '../middleware/calendarUpload';
import { parseInput } from '../middleware/input';
import { importCalendar } from '../services/calendars/calendarImport';
import { previewImport } from '../services/calendars/importPreview';

export function createImportsRouter(context: ServerContext): Router {
  const router = Router();

  router.post(
    '/ics',
    createUploadHandler(context, (viewer, bytes, { query }) => {
      const memberIds = String(query.memberIds ?? '')
        .split(',')
        .filter(Boolean);
      return importCalendar(context, viewer, bytes, parseInput(importOptionsSchema, { ...query, memberIds }));
    }),
  );

  router.post(
    '/ics/preview',
    createUploadHandler(context, (viewer, bytes) => previewImport(context.pool, viewer, bytes)),
  );

  return router;
}
