import type { RecordKind } from '@fridgeside/shared/records';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { getIdParam } from '../middleware/input';
import { createWriteHandler } from '../middleware/writes';
import { deleteRecord, restoreRecord } from '../services/records';

/** Adds delete and its undo for a kind that every adult may change. */
export function addDeletionRoutes(router: Router, context: ServerContext, kind: RecordKind): void {
  router.delete(
    '/:id',
    createWriteHandler(context, 'adult', (write, request) => deleteRecord(write, kind, getIdParam(request))),
  );

  router.post(
    '/:id/restore',
    createWriteHandler(context, 'adult', (write, request) => restoreRecord(write, kind, getIdParam(request))),
  );
}
