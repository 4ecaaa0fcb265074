import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import { MAX_CALENDAR_FILE_BYTES } from '@fridgeside/shared/limits';
import express, { type Request, type RequestHandler, type Response } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { createCalendarTooLargeError } from '../ical/errors';
import { requireRole, type ViewerByMinimumRole } from './access';

const MAX_UPLOADS_PER_USER = 4;
const DISCARD_TIMEOUT_MS = 500;

const parseRawBody = promisify(express.raw({ type: () => true, limit: MAX_CALENDAR_FILE_BYTES }));
const uploadCountsByUserId = new Map<string, number>();

type UploadAction = (
  viewer: ViewerByMinimumRole['adult'],
  bytes: Uint8Array,
  request: Request,
) => Promise<unknown>;

async function readCalendarBody(request: Request, response: Response): Promise<Uint8Array> {
  if (Number(request.headers['content-length']) > MAX_CALENDAR_FILE_BYTES) {
    // express.raw would wait for the whole body. A short wait serves clients that cannot read while they send.
    await finished(request.resume(), { signal: AbortSignal.timeout(DISCARD_TIMEOUT_MS) }).catch(
      () => undefined,
    );
    throw createCalendarTooLargeError();
  }
  await parseRawBody(request, response);
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}

function changeUploadCount(userId: string, difference: number): number {
  const uploadCount = (uploadCountsByUserId.get(userId) ?? 0) + difference;
  if (uploadCount === 0) uploadCountsByUserId.delete(userId);
  else uploadCountsByUserId.set(userId, uploadCount);
  return uploadCount;
}

/** Authorizes an adult before reading the body, and bounds how many bodies one user keeps in memory. */
export function createUploadHandler(context: ServerContext, action: UploadAction): RequestHandler {
  return async (request, response) => {
    const viewer = await requireRole(context, request, 'adult');
    try {
      if (changeUploadCount(viewer.userId, 1) > MAX_UPLOADS_PER_USER) {
        throw new ApiError(429, 'busy', 'Wait for your other imports to finish.', { retryAfterSeconds: 10 });
      }
      response.json(await action(viewer, await readCalendarBody(request, response), request));
    } finally {
      changeUploadCount(viewer.userId, -1);
    }
  };
}
