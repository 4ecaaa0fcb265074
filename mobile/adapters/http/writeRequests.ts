import type { AxiosRequestConfig } from 'axios';
import type { StampedWrite, Write } from '../../src/api/writes';

function getRouteRequest(write: Write): AxiosRequestConfig {
  switch (write.type) {
    case 'create':
      return write.kind === 'events'
        ? { method: 'PUT', url: `/events/${write.id}`, data: write.content }
        : { method: 'POST', url: `/${write.kind}`, data: { id: write.id, ...write.content } };
    case 'update':
      return write.kind === 'events'
        ? { method: 'PUT', url: `/events/${write.id}`, data: write.changes, headers: { 'If-Match': '*' } }
        : { method: 'PATCH', url: `/${write.kind}/${write.id}`, data: write.changes };
    case 'delete':
      return {
        method: 'DELETE',
        url: `/${write.kind}/${write.id}`,
        params: write.kind === 'events' ? { withParts: true } : undefined,
      };
    case 'restore':
      return { method: 'POST', url: `/${write.kind}/${write.id}/restore` };
    case 'splitEvent':
      return {
        method: 'POST',
        url: `/events/${write.id}/split`,
        data: { date: write.date, scope: write.scope, event: write.part },
      };
    case 'setException':
      return {
        method: write.isSkipped ? 'PUT' : 'DELETE',
        url: `/events/${write.eventId}/exceptions/${write.date}`,
      };
    case 'setCompletion':
      return write.completion
        ? {
            method: 'POST',
            url: `/chores/${write.choreId}/completions`,
            data: { date: write.date, ...write.completion },
          }
        : { method: 'DELETE', url: `/chores/${write.choreId}/completions/${write.date}` };
    case 'setDinner':
      return { method: 'PUT', url: `/meals/${write.date}`, data: { dinner: write.dinner } };
    case 'clearGroceries':
      return { method: 'POST', url: '/groceries/clear', data: { ids: write.ids } };
  }
}

export function buildWriteRequest(
  householdId: string,
  { id, editedAt, write }: StampedWrite,
): AxiosRequestConfig {
  const request = getRouteRequest(write);
  // X-Household-Id stops a queued write from landing in a household that the user has joined since.
  const headers = {
    ...request.headers,
    'X-Write-Id': id,
    'X-Edited-At': editedAt,
    'X-Household-Id': householdId,
  };
  return { ...request, headers };
}
