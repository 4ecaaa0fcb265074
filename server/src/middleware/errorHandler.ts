import type { ErrorDetail } from '@fridgeside/shared/wire';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError, createInputError, createTooLargeError } from '../errors';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parsers mark a malformed request with a 4xx status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return createTooLargeError();
  if (status >= 400 && status < 500) return createInputError('The request could not be read.');
  return new ApiError(500, 'internal_error', 'Something went wrong on the server. Try again soon.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const { status, code, message, field, retryAfterSeconds } = convertToApiError(error);
    // The route pattern is logged instead of the URL, which can hold an invite code or a feed token.
    const route = (request.route as { path?: string } | undefined)?.path;
    const entry = {
      method: request.method,
      resource: route && request.path.split('/')[1],
      route,
      status,
      code,
    };
    if (status >= 500) logger.error({ ...entry, error }, 'request failed');
    else logger.info(entry, 'request refused');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message, field } satisfies ErrorDetail });
  };
}
