import { QueryClient } from '@tanstack/react-query';
import { BackendError } from '../api/errors';

const MAX_RETRY_COUNT = 1;

function shouldRetry(retryCount: number, error: Error): boolean {
  return retryCount < MAX_RETRY_COUNT && !(error instanceof BackendError && error.status < 500);
}

/** Serves the requests that need the server, such as invites and devices. Offline, they fail instead of pausing. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetry, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}
