import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST } from './ports';
import { DATABASE_URL, dropDatabase, replaceDatabaseName } from './postgres';
import { startBackend, type Backend } from './start-backend';
import { SetupError } from './setup-error';

const UNREACHABLE_RATE_LIMIT = '1000000';

const TEST_SETTINGS = {
  JWT_SECRET: randomBytes(32).toString('hex'),
  BCRYPT_COST: '4',
  MAIL_RETRY_SECONDS: '0.2',
  RATE_LIMIT_CLIENT_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
  RATE_LIMIT_ADDRESS_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
  RATE_LIMIT_CODE_MAILS_PER_HOUR: UNREACHABLE_RATE_LIMIT,
  RATE_LIMIT_INVITATIONS_PER_HOUR: UNREACHABLE_RATE_LIMIT,
  RATE_LIMIT_REPORT_MAILS_PER_HOUR: UNREACHABLE_RATE_LIMIT,
};

type TestBackendOptions = {
  workerCount?: number;
  /** Replaces DATABASE_URL as the PostgreSQL server to create the database on. */
  postgresUrl?: string;
  /** Overrides the server's environment variables. */
  settings?: Record<string, string>;
};

/** Starts a backend on a new database and free loopback ports. `stop` also deletes its data. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<Backend> {
  const name = `saltus_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(options.postgresUrl ?? DATABASE_URL, name);
  const dataDirectory = path.join(tmpdir(), name);

  async function deleteData() {
    await rm(dataDirectory, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  }

  try {
    const backend = await startBackend({
      databaseUrl,
      dataDirectory,
      apiHost: LOOPBACK_HOST,
      ports: {
        api: await findFreePort(),
        smtp: await findFreePort(),
        mailbox: await findFreePort(),
      },
      uvicornArgs: [`--workers=${options.workerCount ?? 1}`],
      settings: { ...TEST_SETTINGS, ...options.settings },
    });
    return { ...backend, stop: () => backend.stop().then(deleteData) };
  } catch (error) {
    // A SetupError precedes the creation of any data.
    if (!(error instanceof SetupError)) await deleteData();
    throw error;
  }
}
