import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { CalendarFetcher } from './services/calendars/calendarFetcher';
import type { ChangeSignals } from './services/changeSignals';
import type { Mailer } from './services/mailer';
import type { StreamRegistry } from './services/streamRegistry';
import type { ServerSettings } from './settings';

/** The process-wide dependencies of routes, services and jobs. */
export interface ServerContext {
  settings: ServerSettings;
  pool: Pool;
  logger: Logger;
  mailer: Mailer;
  fetchCalendar: CalendarFetcher;
  signals: ChangeSignals;
  streams: StreamRegistry;
}
