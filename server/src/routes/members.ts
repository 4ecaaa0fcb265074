import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import { memberChangesSchema, newMemberSchema } from '@fridgeside/shared/schemas/households';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getIdParam, parseInput } from '../middleware/input';
import { createWriteHandler } from '../middleware/writes';
import { editMember, removeMember } from '../services/members';
import { createRecord } from '../services/records';

export function createMembersRouter(context: ServerContext): Router {
  const router = Router();

  router.post(
    '/',
    createWriteHandler(context, 'owner', (write, request) => {
      const { id, ...changes } = parseInput(newMemberSchema, request.body);
      return createRecord(write, 'members', {
        id,
        changes,
        fields: { ...RECORD_DEFAULTS.members, ...changes },
      });
    }),
  );

  router.patch(
    '/:id',
    createWriteHandler(context, 'adult', (write, request) =>
      editMember(write, getIdParam(request), parseInput(memberChangesSchema, request.body)),
    ),
  );

  router.delete(
    '/:id',
    createWriteHandler(context, 'adult', (write, request) => removeMember(write, getIdParam(request)), {
      changesAccess: true,
    }),
  );

  return router;
}
