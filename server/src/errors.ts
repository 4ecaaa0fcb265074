import { HOUSEHOLD_NOT_FOUND_CODE } from '@fridgeside/shared/wire';

interface ApiErrorOptions {
  field?: string;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An error response. The message is user-facing. */
export class ApiError extends Error {
  readonly field?: string;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, { cause: options.cause });
    this.field = options.field;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createInputError(message: string, field?: string): ApiError {
  return new ApiError(400, 'invalid_input', message, { field });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Please sign in again.');
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

/** Identical for a missing record and a hidden one, so that the response reveals nothing. */
export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', 'It is no longer there.');
}

export function createHouseholdNotFoundError(): ApiError {
  return new ApiError(404, HOUSEHOLD_NOT_FOUND_CODE, 'You are not in this household.');
}

export function createTooLargeError(): ApiError {
  return new ApiError(413, 'too_large', 'This is too large to send.');
}

export function createQuotaError(): ApiError {
  return new ApiError(
    413,
    'household_full',
    'This household is full. Delete old events or long notes first.',
  );
}

export function createUnavailableError(cause?: unknown): ApiError {
  return new ApiError(503, 'unavailable', 'The server is not available right now. Try again soon.', {
    cause,
  });
}
