import { createApp } from '@fridgeside/server/app';
import { createLogger } from '@fridgeside/server/logger';
import { startServer } from '@fridgeside/server/server';
import { createCalendarFetcher } from '@fridgeside/server/services/calendars/calendarFetcher';
import { API_MARKER_HEADER } from '@fridgeside/shared/wire';
import cors from 'cors';
import express from 'express';
import { createDevRouter } from './devRouter';
import { TerminalMailer } from './terminalMailer';

const { DATABASE_URL = '', DEV_API_HOST = '', DEV_APP_ORIGIN = '', EXPO_PUBLIC_DEV_API_PORT } = process.env;
const port = Number(EXPO_PUBLIC_DEV_API_PORT);
const appPort = new URL(DEV_APP_ORIGIN).port;
const appOrigins = [DEV_APP_ORIGIN, `http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];
const mailer = new TerminalMailer();

await startServer({
  settings: { databaseUrl: DATABASE_URL, publicUrl: null, trustedProxyCount: 0, webAppDirectory: null },
  mailer,
  fetchCalendar: createCalendarFetcher(),
  logger: createLogger('warn'),
  host: DEV_API_HOST,
  port,
  createListener: (context) =>
    express()
      .use(cors({ origin: appOrigins, exposedHeaders: [API_MARKER_HEADER], maxAge: 3600 }))
      .use('/dev', createDevRouter(context, mailer, `http://127.0.0.1:${port}`))
      // Invite links name the API's address, and here Expo serves the app.
      .get(/^\/(app\b.*)?$/, (request, response) => response.redirect(DEV_APP_ORIGIN + request.originalUrl))
      .use(createApp(context)),
});
