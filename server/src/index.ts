import { existsSync } from 'node:fs';
import { config as loadDotenv } from 'dotenv';
import { createLogger } from './logger';
import { WEB_APP_DIRECTORY } from './paths';
import { startServer } from './server';
import { createCalendarFetcher } from './services/calendars/calendarFetcher';
import { createSmtpMailer } from './services/mailer';
import { parseEnvironment } from './settings';

// A hung database can block the graceful shutdown.
const FORCED_EXIT_DELAY_MS = 15_000;

async function runReleaseServer(): Promise<void> {
  loadDotenv({ quiet: true });
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const hasWebApp = existsSync(WEB_APP_DIRECTORY);
  if (!hasWebApp) logger.warn('the web app is not built, so only the API is served; run "npm run build"');
  const server = await startServer({
    settings: {
      databaseUrl: environment.DATABASE_URL,
      publicUrl: environment.PUBLIC_URL ? new URL(environment.PUBLIC_URL).origin : null,
      trustedProxyCount: environment.TRUST_PROXY,
      webAppDirectory: hasWebApp ? WEB_APP_DIRECTORY : null,
    },
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    fetchCalendar: createCalendarFetcher(),
    logger,
    host: environment.HOST,
    port: environment.PORT,
  });

  // npm forwards a terminal's signal, so the same signal can arrive twice.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => {
        logger.error({ signal }, 'shutdown timed out');
        process.exit(1);
      }, FORCED_EXIT_DELAY_MS).unref();
      closing ??= server.close().then(() => logger.info({ signal }, 'server stopped'));
    });
  }
  logger.info({ host: environment.HOST, port: server.port }, 'server listening');
}

try {
  await runReleaseServer();
} catch (error) {
  console.error(`Fridgeside cannot start:\n${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
