import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { ensureDatabase } from './database';

const { resolve: resolveModule } = createRequire(import.meta.url);

async function findFreePort(firstPort: number): Promise<number> {
  const probe = createServer().listen(firstPort, 'localhost');
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return firstPort;
  } catch {
    return findFreePort(firstPort + 1);
  }
}

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** Starts the API and Expo's dev server, and stops both when either stops. */
async function runDevelopment(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const databaseUrl = process.env.DATABASE_URL || (await ensureDatabase('fridgeside_dev'));
  const apiPort = await findFreePort(Number(process.env.PORT ?? 3000));
  const appPort = await findFreePort(8081);
  const hostname = (isLan && findLanAddress()) || 'localhost';
  const appOrigin = `http://${hostname}:${appPort}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    DEV_API_HOST: isLan ? '0.0.0.0' : '127.0.0.1',
    DEV_APP_ORIGIN: appOrigin,
    EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Without this, Expo announces itself on the local network even with --localhost.
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const children = [
    [resolveModule('tsx/cli'), 'watch', '--clear-screen=false', 'server/index.ts'],
    [resolveModule('expo/bin/cli'), 'start', isLan ? '--lan' : '--localhost', '--port', String(appPort)],
  ].map((nodeArguments) =>
    spawn(process.execPath, nodeArguments, { env, stdio: ['ignore', 'inherit', 'inherit'] }),
  );

  const stopChildren = (): void => children.forEach((child) => child.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopChildren);
  for (const child of children) {
    child.on('exit', (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      stopChildren();
    });
  }
  console.log(`\nFridgeside: ${appOrigin}`);
  if (isLan)
    console.log(`In Expo Go: exp://${hostname}:${appPort}\nAnyone on this network can use the test logins.`);
  console.log(`The API is on port ${apiPort}. Sign-in codes appear here and on Welcome.\n`);
}

try {
  await runDevelopment();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
