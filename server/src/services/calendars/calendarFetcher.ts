import type { AgentOptions } from 'node:https';
import {
  CALENDAR_FETCH_TIMEOUT_MS,
  MAX_CALENDAR_FILE_BYTES,
  MAX_CALENDAR_REDIRECTS,
} from '@fridgeside/shared/limits';
import type { AxiosResponse } from 'axios';
import type { RequestFilteringAgentOptions } from 'request-filtering-agent';
import { ApiError } from '../../errors';
import { createCalendarTooLargeError } from '../../ical/errors';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Downloads a calendar. Rejects with an ApiError, whose message never holds the URL. */
export type CalendarFetcher = (url: string, signal?: AbortSignal) => Promise<Uint8Array>;

interface FetcherOptions {
  timeoutMs?: number;
  agentOptions?: AgentOptions & RequestFilteringAgentOptions;
}

export function createFetchError(message: string): ApiError {
  return new ApiError(400, 'calendar_unavailable', message);
}

function describeStatus(status: number): string {
  if (status === 401 || status === 403)
    return 'The calendar’s site asks for a sign-in, or the address has expired.';
  if (status === 404 || status === 410) return 'There is no calendar at this address.';
  return `The calendar’s site answered with an error (${status}).`;
}

/** Sends one request. Redirects are not followed here, so that each hop gets the same checks. */
async function requestUrl(
  url: URL,
  agentOptions: FetcherOptions['agentOptions'],
  signal: AbortSignal,
): Promise<AxiosResponse<Buffer>> {
  if (url.protocol !== 'https:')
    throw createFetchError('The address leads to a site that does not use https.');
  // Loaded on first use, to keep them out of an idle server's memory.
  const [{ default: axios }, { RequestFilteringHttpsAgent }] = await Promise.all([
    import('axios'),
    import('request-filtering-agent'),
  ]);
  try {
    return await axios.get<Buffer>(url.href, {
      adapter: 'http',
      httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
      // A proxy from the environment would resolve the host itself, past the agent's filter.
      proxy: false,
      maxRedirects: 0,
      maxContentLength: MAX_CALENDAR_FILE_BYTES,
      responseType: 'arraybuffer',
      headers: { Accept: 'text/calendar, */*;q=0.5', 'User-Agent': 'Fridgeside' },
      validateStatus: null,
      signal,
    });
  } catch (error) {
    // The original error is dropped, because it holds the URL.
    if (signal.aborted) throw createFetchError('The calendar’s site took too long to answer.');
    if (axios.isAxiosError(error) && error.message.startsWith('maxContentLength'))
      throw createCalendarTooLargeError();
    throw createFetchError('The calendar’s site could not be reached. It must be a public https address.');
  }
}

async function followRedirects(
  firstUrl: string,
  agentOptions: FetcherOptions['agentOptions'],
  signal: AbortSignal,
): Promise<Uint8Array> {
  let baseUrl: string | undefined;
  let location = firstUrl;
  for (let redirectCount = 0; redirectCount <= MAX_CALENDAR_REDIRECTS; redirectCount++) {
    if (!URL.canParse(location, baseUrl)) throw createFetchError('This is not a valid address.');
    const url = new URL(location, baseUrl);
    const { status, headers, data } = await requestUrl(url, agentOptions, signal);
    if (status === 200) return data;
    if (!REDIRECT_STATUSES.includes(status) || !headers.location)
      throw createFetchError(describeStatus(status));
    baseUrl = url.href;
    location = String(headers.location);
  }
  throw createFetchError('The address redirects too many times.');
}

/** The timeout covers all hops and the body. Private and reserved IP addresses are refused at connection time. */
export function createCalendarFetcher({
  timeoutMs = CALENDAR_FETCH_TIMEOUT_MS,
  agentOptions,
}: FetcherOptions = {}): CalendarFetcher {
  return async (url, signal) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      return await followRedirects(
        url,
        agentOptions,
        signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
      );
    } finally {
      clearTimeout(timer);
    }
  };
}
