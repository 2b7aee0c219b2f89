import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { QueryResultRow } from 'pg';

import { createMailbox, type Mailbox } from './mailbox';
import { getNodeBinaryPath, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';
import { createDatabaseIfMissing, queryDatabase } from './postgres';
import { createServerProcess, type ServerProcess } from './server-process';
import { SetupError } from './setup-error';

type BackendOptions = {
  databaseUrl: string;
  /** Holds caught mail and queued attachments. */
  dataDirectory: string;
  apiHost: string;
  ports: { api: number; smtp: number; mailbox: number };
  uvicornArgs: string[];
  /** The server's environment variables. */
  settings: Record<string, string>;
  onApiOutput?(text: string): void;
};

/** The real API with its database and a mail catcher. */
export type Backend = {
  apiUrl: string;
  databaseUrl: string;
  mailbox: Mailbox;
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  getApiOutput(): string;
  startApi(): Promise<void>;
  stopApi(signal?: NodeJS.Signals): Promise<void>;
  /** SMTP and the mailbox share one process. Caught mail survives a restart. */
  startSmtp(): Promise<void>;
  stopSmtp(): Promise<void>;
  stop(): Promise<void>;
};

/** Creates the database if it is missing, migrates it, and starts uvicorn and maildev. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, ports } = options;
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
  const mailboxUrl = `http://${LOOPBACK_HOST}:${ports.mailbox}`;

  assertVirtualEnvironmentExists();
  await createDatabaseIfMissing(databaseUrl);
  await mkdir(options.dataDirectory, { recursive: true });

  const api = createApiProcess(options, apiUrl);
  const smtp = createMaildevProcess(options, mailboxUrl);
  async function stop() {
    await Promise.all([api.stop(), smtp.stop()]);
  }

  try {
    await Promise.all([migrateDatabase(databaseUrl), smtp.start()]);
    await api.start();
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    apiUrl,
    databaseUrl,
    mailbox: createMailbox(mailboxUrl),
    query: (sql, values) => queryDatabase(databaseUrl, sql, values),
    getApiOutput: api.getOutput,
    startApi: api.start,
    stopApi: api.stop,
    startSmtp: smtp.start,
    stopSmtp: smtp.stop,
    stop,
  };
}

function assertVirtualEnvironmentExists(): void {
  if (existsSync(PYTHON_PATH)) return;
  throw new SetupError(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 0 -r server/requirements-dev.txt',
  );
}

async function migrateDatabase(databaseUrl: string): Promise<void> {
  await promisify(execFile)(PYTHON_PATH, ['-m', 'alembic', 'upgrade', 'head'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

function createApiProcess(options: BackendOptions, apiUrl: string): ServerProcess {
  return createServerProcess({
    name: 'uvicorn',
    command: PYTHON_PATH,
    args: [
      '-m',
      'uvicorn',
      'saltus.main:app',
      `--host=${options.apiHost}`,
      `--port=${options.ports.api}`,
      '--timeout-graceful-shutdown=2',
      '--no-access-log',
      // While sql.js blocks its event loop, a Node client misses the close of an idle socket.
      '--timeout-keep-alive=3600',
      ...options.uvicornArgs,
    ],
    cwd: SERVER_DIRECTORY,
    environment: {
      DATABASE_URL: options.databaseUrl,
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(options.ports.smtp),
      SMTP_TLS: 'none',
      ATTACHMENT_DIRECTORY: path.join(options.dataDirectory, 'attachments'),
      ...options.settings,
    },
    healthUrl: `${apiUrl}/health`,
    onOutput: options.onApiOutput,
  });
}

function createMaildevProcess(options: BackendOptions, mailboxUrl: string): ServerProcess {
  return createServerProcess({
    name: 'maildev',
    command: getNodeBinaryPath('maildev'),
    args: [
      `--ip=${LOOPBACK_HOST}`,
      `--smtp=${options.ports.smtp}`,
      `--web-ip=${LOOPBACK_HOST}`,
      `--web=${options.ports.mailbox}`,
      `--mail-directory=${path.join(options.dataDirectory, 'mail')}`,
    ],
    cwd: ROOT_DIRECTORY,
    healthUrl: `${mailboxUrl}/api/healthz`,
  });
}
