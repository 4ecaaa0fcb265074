import { WEB_APP_DIRECTORY } from '@fridgeside/server/paths';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createLogger } from '@fridgeside/server/logger';
import { startServer } from '@fridgeside/server/server';
import { createSmtpMailer } from '@fridgeside/server/services/mailer';
import { createCalendarSites } from './calendarSites';
import { createTestDatabase } from './database';
import { startMailbox } from './mailbox';

const SENDER = 'Fridgeside <hello@example.com>';
const MANIFEST = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const RELEASE_FLAGS = MANIFEST.scripts.start.split(' ').filter((word) => word.startsWith('--'));
const RELEASE_ARGUMENTS = [
  ...RELEASE_FLAGS,
  fileURLToPath(new URL('../../server/dist/index.js', import.meta.url)),
];
const SOURCE_ARGUMENTS = [
  '--import',
  'tsx',
  fileURLToPath(new URL('../../server/src/index.ts', import.meta.url)),
];

/** Runs the server in this process. */
export async function startInProcess({ database, mailbox, port = 0, webAppDirectory = null }) {
  const logLines = [];
  const { addSite, fetchCalendar } = createCalendarSites();
  const server = await startServer({
    settings: { databaseUrl: database.url, publicUrl: null, trustedProxyCount: 0, webAppDirectory },
    mailer: createSmtpMailer(mailbox.url, SENDER),
    fetchCalendar,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    host: '127.0.0.1',
    port,
  });
  return { ...server, url: `http://127.0.0.1:${server.port}`, logLines, addCalendarSite: addSite };
}

/** Runs the server in this process, serving the release web build. */
export function startWithWebApp(options) {
  return startInProcess({ ...options, webAppDirectory: WEB_APP_DIRECTORY });
}

/** Runs the release build, or with fromSource the same entry point unbuilt, as a child process. */
export async function startChildProcess({
  database,
  mailbox,
  port = 0,
  fromSource = false,
  environment = {},
}) {
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: SENDER,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: '',
    LOG_LEVEL: 'info',
  };
  const child = spawn(process.execPath, fromSource ? SOURCE_ARGUMENTS : RELEASE_ARGUMENTS, {
    env: { ...process.env, ...settings, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logLines = [];
  const listeningPort = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('server listening')) resolve(JSON.parse(line).port);
    });
    exited.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode} before listening`)),
    );
  });
  return {
    port: listeningPort,
    url: `http://127.0.0.1:${listeningPort}`,
    processId: child.pid,
    logLines,
    /** Resolves to the exit code. */
    async close(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** A server with its own empty database and mail server. */
export async function startTestServer(startInstance = startInProcess) {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const instance = await startInstance({ database, mailbox });
  return {
    ...instance,
    database,
    mailbox,
    async close() {
      await instance.close();
      await mailbox.close();
      await database.drop();
    },
  };
}
