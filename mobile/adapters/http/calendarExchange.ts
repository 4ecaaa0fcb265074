import type { PublishedFeed } from '@fridgeside/shared/calendarExchange';
import type { AxiosRequestConfig } from 'axios';
import type { CalendarExchangeBackend, CalendarUpload } from '../../src/api/calendarExchange';
import type { SendRequest } from './client';

// The server may have to download and parse a large calendar before it answers.
const SLOW_REQUEST_TIMEOUT_MS = 90_000;
const MIN_UPLOAD_BYTES_PER_MS = 50;

function buildUploadRequest(url: string, { bytes, onProgress }: CalendarUpload): AxiosRequestConfig {
  return {
    method: 'POST',
    url,
    data: bytes,
    headers: { 'Content-Type': 'text/calendar' },
    timeout: SLOW_REQUEST_TIMEOUT_MS + Math.round(bytes.byteLength / MIN_UPLOAD_BYTES_PER_MS),
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
}

export function createCalendarExchangeBackend(sendRequest: SendRequest): CalendarExchangeBackend {
  const timeout = SLOW_REQUEST_TIMEOUT_MS;
  const getFeedPath = (householdId: string): string => `/households/${householdId}/feed`;
  return {
    previewImport: (upload) => sendRequest(buildUploadRequest('/imports/ics/preview', upload)),
    importCalendar: (upload, options) =>
      sendRequest({
        ...buildUploadRequest('/imports/ics', upload),
        params: { ...options, memberIds: options.memberIds.join(',') },
      }),
    exportCalendar: (householdId) =>
      sendRequest({ url: `/households/${householdId}/calendar.ics`, responseType: 'text', timeout }),

    createSubscription: (data) => sendRequest({ method: 'POST', url: '/subscriptions', data, timeout }),
    updateSubscription: (id, data) => sendRequest({ method: 'PATCH', url: `/subscriptions/${id}`, data }),
    deleteSubscription: (id) => sendRequest({ method: 'DELETE', url: `/subscriptions/${id}` }),
    refreshSubscription: (id) =>
      sendRequest({ method: 'POST', url: `/subscriptions/${id}/refresh`, timeout }),
    getSubscriptionDetails: (id) => sendRequest({ url: `/subscriptions/${id}/source` }),

    getPublishedFeed: async (householdId) =>
      (await sendRequest<{ feed: PublishedFeed | null }>({ url: getFeedPath(householdId) })).feed,
    publishFeed: (householdId) => sendRequest({ method: 'POST', url: getFeedPath(householdId) }),
    revokeFeed: (householdId) => sendRequest({ method: 'DELETE', url: getFeedPath(householdId) }),
  };
}
