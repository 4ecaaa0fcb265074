import { API_MARKER_HEADER } from '@fridgeside/shared/wire';
import { createParser } from 'eventsource-parser';
import type { StreamHandlers } from '../../src/api/backend';
import { UnreachableError } from '../../src/api/errors';

interface StreamRequest {
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** A fetch whose response body can be read as it arrives, which axios cannot do on phones. */
export type StreamingFetch = (
  url: string,
  request: StreamRequest,
) => Promise<Pick<Response, 'ok' | 'headers' | 'body'>>;

export async function readEventStream(
  fetchStream: StreamingFetch,
  url: string,
  request: StreamRequest,
  handlers: StreamHandlers,
): Promise<void> {
  const response = await fetchStream(url, {
    ...request,
    headers: { ...request.headers, Accept: 'text/event-stream' },
  });
  const reader =
    response.ok && response.headers.get(API_MARKER_HEADER) ? response.body?.getReader() : undefined;
  if (!reader) throw new UnreachableError('network');
  handlers.onOpen();
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent: ({ event }) => {
      if (event === 'changed') handlers.onChange();
    },
  });
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    handlers.onActivity();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
