import { HOUSEHOLD_NOT_FOUND_CODE, type ErrorDetail } from '@fridgeside/shared/wire';

// These statuses say nothing about the write itself, so it is sent again later.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** The API's own error response. The message is user-facing. */
export class BackendError extends Error {
  readonly code: string;
  readonly field?: string;

  constructor(
    readonly status: number,
    detail: ErrorDetail,
    /** From the Retry-After header; 0 without one. */
    readonly retryAfterMs: number = 0,
  ) {
    super(detail.message);
    this.code = detail.code;
    this.field = detail.field;
  }
}

/** No response from the API: no network, a timeout, or a response from something else. */
export class UnreachableError extends Error {
  constructor(readonly reason: 'network' | 'timeout') {
    super(
      reason === 'timeout'
        ? 'The server took too long to answer. Try again.'
        : 'Cannot reach the server. Check your connection and try again.',
    );
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is BackendError {
  return error instanceof BackendError && statuses.includes(error.status);
}

export function isHouseholdGone(error: unknown): boolean {
  return error instanceof BackendError && error.code === HOUSEHOLD_NOT_FOUND_CODE;
}

export function isWriteRefusal(error: unknown): error is BackendError {
  if (!(error instanceof BackendError) || isHouseholdGone(error)) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  const isUserFacing = error instanceof BackendError || error instanceof UnreachableError;
  return isUserFacing ? error.message : 'Something went wrong. Try again.';
}
