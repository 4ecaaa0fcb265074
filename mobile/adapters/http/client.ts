import { API_MARKER_HEADER, type ErrorDetail } from '@fridgeside/shared/wire';
import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { BackendConnection } from '../../src/api/backend';
import { BackendError, UnreachableError } from '../../src/api/errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export type SendRequest = <Body = void>(config: AxiosRequestConfig) => Promise<Body>;

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** An error body is always JSON, but axios leaves it unparsed for a request that expects text. */
function readErrorDetail(body: unknown): ErrorDetail | undefined {
  try {
    const parsedBody = (typeof body === 'string' ? JSON.parse(body) : body) as { error?: ErrorDetail } | null;
    return parsedBody?.error;
  } catch {
    return undefined;
  }
}

export function createRequestSender({ serverUrl, token, onUnauthorized }: BackendConnection): SendRequest {
  const client = createAxios({
    baseURL: serverUrl,
    headers: getAuthorizationHeaders(token),
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    validateStatus: null,
  });

  return async <Body>(config: AxiosRequestConfig): Promise<Body> => {
    const deadlineMs = performance.now() + (config.timeout ?? REQUEST_TIMEOUT_MS);
    const response = await client.request<Body>(config).catch((error: unknown) => {
      // React Native on Android reports a timeout as a network error.
      const isTimeout =
        (isAxiosError(error) && error.code === 'ETIMEDOUT') || performance.now() >= deadlineMs;
      throw new UnreachableError(isTimeout ? 'timeout' : 'network');
    });
    // A captive portal can answer any request with 200 or 4xx, which must not confirm or drop a write.
    if (!response.headers[API_MARKER_HEADER]) throw new UnreachableError('network');
    if (response.status < 300) return response.data;
    const detail = readErrorDetail(response.data);
    if (!detail) throw new UnreachableError('network');
    if (response.status === 401) onUnauthorized?.();
    const retryAfterSeconds = Number(response.headers['retry-after']) || 0;
    throw new BackendError(response.status, detail, 1000 * retryAfterSeconds);
  };
}
