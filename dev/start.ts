/** `npm run dev`: starts the API, a mail catcher, the print service and Expo. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { getNodeBinaryPath, OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './backend/paths';
import { isPortFree } from './backend/ports';
import { DATABASE_URL } from './backend/postgres';
import { SetupError } from './backend/setup-error';
import { startBackend, type Backend } from './backend/start-backend';
import { EXPO_ENVIRONMENT } from './expo-cli';
import { startPrintService } from './print-service';
import { seedAccounts } from './seed/seed-accounts';
import { TEST_LOGINS } from './seed/test-logins';

const PORTS = { expo: 8081, api: 8000, print: 8001, smtp: 1025, mailbox: 1080 };

async function assertPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortFree(port)) continue;
    throw new SetupError(`Port ${port} (${name}) is in use. Stop the process that listens on it.`);
  }
}

function startDevelopmentBackend(): Promise<Backend> {
  return startBackend({
    databaseUrl: DATABASE_URL,
    dataDirectory: path.join(OUTPUT_DIRECTORY, 'dev'),
    // A phone on the same network reaches the API through the host that served its bundle.
    apiHost: '0.0.0.0',
    ports: PORTS,
    uvicornArgs: ['--reload', '--reload-dir=saltus', '--log-level=warning'],
    // A new secret invalidates only access tokens, which the app refreshes.
    settings: {
      JWT_SECRET: randomBytes(32).toString('hex'),
      CORS_ORIGINS: '*',
      LOG_LEVEL: 'WARNING',
    },
    onApiOutput: (text) => process.stdout.write(text),
  });
}

async function seedIfEmpty(backend: Backend): Promise<void> {
  const assessors = await backend.query('SELECT FROM accounts LIMIT 1');
  if (assessors.length > 0) return;
  console.log('Seeding the test accounts…');
  await seedAccounts(backend);
}

function printSummary(backend: Backend): void {
  const logins = TEST_LOGINS.map(({ email, password }) => `${email} / ${password}`);
  console.log(`
  App       http://localhost:${PORTS.expo}
  API       ${backend.apiUrl}/docs
  Mail      ${backend.mailbox.url}
  Sign in   ${logins.join('\n            ')}

  Ctrl-C stops everything.
`);
}

/** Expo owns the terminal, so that its QR code and keyboard commands work. */
async function runExpoServer(stopSignal: AbortSignal): Promise<void> {
  if (stopSignal.aborted) return;
  const expo = spawn(
    getNodeBinaryPath('expo'),
    ['start', 'dev', '--dev-client', `--port=${PORTS.expo}`, ...process.argv.slice(2)],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio: 'inherit' },
  );
  stopSignal.addEventListener('abort', () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  process.exitCode = exitCode ?? 0;
}

async function runDevelopment(stopSignal: AbortSignal): Promise<void> {
  await assertPortsAreFree();
  const printService = await startPrintService(PORTS.print);
  let backend: Backend | undefined;
  try {
    backend = await startDevelopmentBackend();
    await seedIfEmpty(backend);
    printSummary(backend);
    await runExpoServer(stopSignal);
  } finally {
    await Promise.all([backend?.stop(), printService.stop()]);
  }
}

const stopController = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopController.abort());
}

runDevelopment(stopController.signal).catch((error: unknown) => {
  // Ctrl-C also reaches the child processes, which fails a startup that is in progress.
  if (stopController.signal.aborted) return;
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
