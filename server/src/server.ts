import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import type { Logger } from 'pino';
import { createApp } from './app';
import type { ServerContext } from './context';
import { createPool } from './db/connection';
import { runMigrations } from './db/migrate';
import { createHttpServer } from './httpServer';
import { scheduleJobs } from './jobs';
import type { CalendarFetcher } from './services/calendars/calendarFetcher';
import { ChangeSignals } from './services/changeSignals';
import type { Mailer } from './services/mailer';
import { StreamRegistry } from './services/streamRegistry';
import type { ServerSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

interface ServerOptions {
  settings: ServerSettings;
  mailer: Mailer;
  fetchCalendar: CalendarFetcher;
  logger: Logger;
  host: string;
  port: number;
  createListener?: (context: ServerContext) => Express;
}

interface RunningServer {
  context: ServerContext;
  port: number;
  /** Lets running requests and jobs finish, then releases every resource. */
  close: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, mailer, fetchCalendar, logger, createListener = createApp } = options;
  await runMigrations(settings.databaseUrl, logger);
  const pool = createPool(settings.databaseUrl, logger);
  const streams = new StreamRegistry(pool, logger);
  const signals = new ChangeSignals(settings.databaseUrl, pool, streams, logger);
  const context: ServerContext = { settings, pool, logger, mailer, fetchCalendar, signals, streams };
  const stopJobs = scheduleJobs(context);
  const httpServer = createHttpServer(createListener(context));

  async function close(): Promise<void> {
    streams.close();
    const sweepTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    const forceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([new Promise((resolve) => httpServer.close(resolve)), stopJobs()]);
    clearInterval(sweepTimer);
    clearTimeout(forceTimer);
    await signals.close();
    await pool.end();
  }

  try {
    await once(httpServer.listen(options.port, options.host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  return { context, port: (httpServer.address() as AddressInfo).port, close };
}
