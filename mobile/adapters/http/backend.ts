import type { Device, Snapshot } from '@fridgeside/shared/wire';
import type { Backend, BackendConnection } from '../../src/api/backend';
import { UnreachableError } from '../../src/api/errors';
import { createCalendarExchangeBackend } from './calendarExchange';
import { createRequestSender, getAuthorizationHeaders, REQUEST_TIMEOUT_MS } from './client';
import { createHolidayBackend } from './holidays';
import { readEventStream, type StreamingFetch } from './stream';
import { buildWriteRequest } from './writeRequests';

// A snapshot can be megabytes, so after a timeout the next attempt gets longer.
const MAX_SNAPSHOT_TIMEOUT_MS = 8 * REQUEST_TIMEOUT_MS;

export function createHttpBackend(connection: BackendConnection, fetchStream: StreamingFetch): Backend {
  const sendRequest = createRequestSender(connection);
  const getInvitePath = (code: string): string => `/invites/${encodeURIComponent(code)}`;
  let snapshotTimeoutMs = REQUEST_TIMEOUT_MS;

  async function getSnapshot(
    householdId: string,
    cursor: string | null,
    signal: AbortSignal,
  ): Promise<Snapshot> {
    const request = {
      url: `/households/${householdId}/snapshot`,
      params: { since: cursor },
      timeout: snapshotTimeoutMs,
      signal,
    };
    try {
      const snapshot = await sendRequest<Snapshot>(request);
      snapshotTimeoutMs = REQUEST_TIMEOUT_MS;
      return snapshot;
    } catch (error) {
      if (error instanceof UnreachableError && error.reason === 'timeout') {
        snapshotTimeoutMs = Math.min(2 * snapshotTimeoutMs, MAX_SNAPSHOT_TIMEOUT_MS);
      }
      throw error;
    }
  }

  return {
    ...createHolidayBackend(sendRequest),
    getSnapshot,
    sendWrite: (householdId, stampedWrite, signal) =>
      sendRequest({ ...buildWriteRequest(householdId, stampedWrite), signal }),
    readStream: (householdId, handlers, signal) =>
      readEventStream(
        fetchStream,
        `${connection.serverUrl}/households/${householdId}/stream`,
        { headers: getAuthorizationHeaders(connection.token), signal },
        handlers,
      ),

    checkHealth: () => sendRequest({ url: '/health' }),
    requestCode: (email) => sendRequest({ method: 'POST', url: '/auth/code', data: { email } }),
    verifyCode: (data) => sendRequest({ method: 'POST', url: '/auth/verify', data }),
    signOut: () => sendRequest({ method: 'POST', url: '/auth/sign-out' }),
    getAccount: () => sendRequest({ url: '/me' }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/me' }),
    listDevices: async () => (await sendRequest<{ devices: Device[] }>({ url: '/devices' })).devices,
    revokeDevice: (deviceId) => sendRequest({ method: 'DELETE', url: `/devices/${deviceId}` }),

    createHousehold: (data) => sendRequest({ method: 'POST', url: '/households', data }),
    updateHousehold: (householdId, data) =>
      sendRequest({ method: 'PATCH', url: `/households/${householdId}`, data }),
    deleteHousehold: (householdId) => sendRequest({ method: 'DELETE', url: `/households/${householdId}` }),
    exportHousehold: (householdId) => sendRequest({ url: `/households/${householdId}/export` }),
    removeMember: (memberId) => sendRequest({ method: 'DELETE', url: `/members/${memberId}` }),
    createInvite: () => sendRequest({ method: 'POST', url: '/invites' }),
    getInvite: (code) => sendRequest({ url: getInvitePath(code) }),
    cancelInvite: (code) => sendRequest({ method: 'DELETE', url: getInvitePath(code) }),
    acceptInvite: (code, data) => sendRequest({ method: 'POST', url: `${getInvitePath(code)}/join`, data }),
    startKiosk: (data) => sendRequest({ method: 'POST', url: '/kiosk/start', data }),
    updateKiosk: (data) => sendRequest({ method: 'PATCH', url: '/kiosk', data }),

    ...createCalendarExchangeBackend(sendRequest),
  };
}
