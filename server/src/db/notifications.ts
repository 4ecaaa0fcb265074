import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { CONNECT_TIMEOUT_MS, createClient, runQuery, type Queryable } from './connection';

const CHANNEL = 'household_changes';
const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 15_000;

interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  signal: AbortSignal;
  onPayload: (payload: string) => void;
  /** Called after each connect. Notifications sent while disconnected are lost. */
  onConnect: () => void;
}

export async function sendNotifications(database: Queryable, payloads: string[]): Promise<void> {
  await runQuery(database, `SELECT pg_notify('${CHANNEL}', payload) FROM unnest($1::text[]) AS payload`, [
    payloads,
  ]);
}

/** Rejects when the connection fails or options.signal aborts. */
async function listenOnConnection({
  databaseUrl,
  signal,
  onPayload,
  onConnect,
}: ListenerOptions): Promise<void> {
  const failure = new AbortController();
  const endSignal = AbortSignal.any([signal, failure.signal]);
  const client = createClient(databaseUrl, (error) => failure.abort(error), {
    application_name: 'fridgeside-listener',
    query_timeout: CONNECT_TIMEOUT_MS,
  });
  client.on('notification', ({ payload = '' }) => onPayload(payload));
  try {
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    onConnect();
    // A silently dropped connection emits no error, so it is probed. Repeating LISTEN has no effect.
    for (;;) {
      await sleep(PING_INTERVAL_MS, undefined, { signal: endSignal });
      await client.query(`LISTEN ${CHANNEL}`);
    }
  } finally {
    await client.end();
  }
}

/** Listens, reconnecting after every failure, until options.signal aborts. */
export async function listenForNotifications(options: ListenerOptions): Promise<void> {
  while (!options.signal.aborted) {
    try {
      await listenOnConnection(options);
    } catch (error) {
      if (options.signal.aborted) return;
      options.logger.warn({ error }, 'notification listener disconnected');
      await sleep(RECONNECT_DELAY_MS);
    }
  }
}
