import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import { contactChangesSchema, newContactSchema } from '@fridgeside/shared/schemas/contacts';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getIdParam, parseInput } from '../middleware/input';
import { createWriteHandler } from '../middleware/writes';
import { editContact } from '../services/contacts';
import { createRecord } from '../services/records';
import { addDeletionRoutes } from './deletion';

export function createContactsRouter(context: ServerContext): Router {
  const router = Router();

  router.post(
    '/',
    createWriteHandler(context, 'adult', (write, request) => {
      const { id, ...changes } = parseInput(newContactSchema, request.body);
      return createRecord(write, 'contacts', {
        id,
        changes,
        fields: { ...RECORD_DEFAULTS.contacts, ...changes },
      });
    }),
  );

  router.patch(
    '/:id',
    createWriteHandler(context, 'adult', (write, request) =>
      editContact(write, getIdParam(request), parseInput(contactChangesSchema, request.body)),
    ),
  );

  addDeletionRoutes(router, context, 'contacts');
  return router;
}
