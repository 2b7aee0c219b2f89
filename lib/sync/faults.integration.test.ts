import pg from 'pg';

import { startTestBackend, waitUntil, type Backend } from '@/dev/backend';
import { removeDriverName } from '@/dev/backend/postgres';
import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { startPostgresProxy, type PostgresProxy } from '@/dev/testing/postgres-proxy';
import { openSyncedPair, syncInOrder } from '@/dev/testing/sync-backend';
import { openSyncDevice } from '@/dev/testing/sync-device';
import { addSession, readConflicts, readRecords, readSummary } from '@/dev/testing/sync-steps';
import { isTransientError } from '@/lib/api/api-error';
import type { SqlDriver } from '@/lib/database/driver';

// More than one push batch and one pull page.
const TRIAL_COUNT = 1600;

let proxy: PostgresProxy;
let backend: Backend;

beforeAll(async () => {
  proxy = await startPostgresProxy();
  backend = await startTestBackend({ postgresUrl: proxy.url });
});

afterAll(async () => {
  await backend.stop();
  await proxy.stop();
});

/** Runs `injectFault` while the server is inside the transaction of the push that `send` makes. */
async function interruptPush<Response>(
  send: () => Promise<Response>,
  injectFault: () => Promise<void>,
): Promise<Response> {
  const client = new pg.Client(removeDriverName(backend.databaseUrl));
  // Stopping the proxy also drops this connection.
  client.on('error', () => undefined);
  await client.connect();
  await client.query('BEGIN; LOCK TABLE records IN SHARE MODE');

  async function injectWhenBlocked() {
    await waitUntil('the push waits for the lock', async () => {
      const waitingLocks =
        "SELECT FROM pg_locks WHERE NOT granted AND relation = 'records'::regclass";
      return (await backend.query(waitingLocks)).length > 0;
    });
    await injectFault();
    await client.end();
  }

  const response = send();
  await Promise.allSettled([response, injectWhenBlocked()]);
  return response;
}

it.each([
  ['the server is killed', () => backend.stopApi('SIGKILL'), () => backend.startApi()],
  ['PostgreSQL restarts', () => proxy.stop(), () => proxy.start()],
])('completes a backup after %s during a push', async (_fault, injectFault, recover) => {
  const { phone, tablet, athlete } = await openSyncedPair(backend);
  await addSession(phone, athlete, Array(TRIAL_COUNT).fill({}));
  const push = jest
    .fn(phone.api.push)
    .mockImplementationOnce(phone.api.push)
    .mockImplementationOnce((request) => interruptPush(() => phone.api.push(request), injectFault));

  const error = await phone.sync({ push }).catch((reason: unknown) => reason);
  const summaryAfterFault = await readSummary(phone);
  await recover();
  await syncInOrder(phone, tablet);

  expect(isTransientError(error)).toBe(true);
  expect(summaryAfterFault.waitingCount).toBe(TRIAL_COUNT + 1 - 500);
  expect((await readRecords(tablet)).trial).toHaveLength(TRIAL_COUNT + 3);
  expect(await readConflicts(tablet)).toEqual([]);
});

it('resumes a pull after the app is killed while it applies a page', async () => {
  const { account, phone, athlete } = await openSyncedPair(backend);
  await addSession(phone, athlete, Array(TRIAL_COUNT).fill({}));
  await phone.sync();
  const driver = await createMemoryDriver();
  let commitsUntilKill = Infinity;
  const failingDriver: SqlDriver = {
    ...driver,
    // SQLite discards a transaction that a killed process did not commit, as a rollback does.
    execute: (statements) =>
      statements === 'COMMIT' && (commitsUntilKill -= 1) < 0
        ? Promise.reject(new Error('Killed'))
        : driver.execute(statements),
  };
  const killedApp = await openSyncDevice(backend, account, { driver: failingDriver });
  commitsUntilKill = 1;
  await expect(killedApp.sync()).rejects.toThrow('Killed');

  const restartedApp = await openSyncDevice(backend, account, { driver });
  const pull = jest.fn(restartedApp.api.pull);
  await restartedApp.sync({ pull });

  expect(pull.mock.calls[0]?.[0].since).not.toBeNull();
  expect(await readRecords(restartedApp)).toEqual(await readRecords(phone));
});
