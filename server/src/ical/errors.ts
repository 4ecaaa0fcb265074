import { MAX_CALENDAR_FILE_MEGABYTES, RECORD_LIMITS } from '@fridgeside/shared/limits';
import { ApiError } from '../errors';

/** Skips one entry of a file. The message is user-facing. */
export class EntryError extends Error {}

export function createNotCalendarError(message: string): ApiError {
  return new ApiError(400, 'not_a_calendar', message);
}

export function createCalendarTooLargeError(): ApiError {
  return new ApiError(413, 'too_large', `This calendar is larger than ${MAX_CALENDAR_FILE_MEGABYTES} MB.`);
}

export function createTooManyEventsError(): ApiError {
  const limit = RECORD_LIMITS.events.toLocaleString('en');
  return new ApiError(413, 'too_many_records', `This calendar has more than ${limit} events.`);
}

export function createTooComplexError(): ApiError {
  return new ApiError(
    413,
    'too_complex',
    'This calendar is too complex to read. Try a shorter range of dates.',
  );
}
