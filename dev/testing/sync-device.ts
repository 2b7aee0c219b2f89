import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { Backend, Login } from '@/dev/backend';
import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { createSyncApi, type SyncApi } from '@/lib/api/sync';
import { loadAuth, type AccountConnection } from '@/lib/auth/auth';
import { openDatabase, type Database } from '@/lib/database/database';
import type { SqlDriver } from '@/lib/database/driver';
import { synchronize } from '@/lib/sync/synchronize';

export type SyncDevice = {
  database: Database;
  connection: AccountConnection;
  api: SyncApi;
  /** `overrides` replaces calls of `api` during this sync, to inject a fault. */
  sync(overrides?: Partial<SyncApi>): Promise<void>;
};

type SyncDeviceOptions = {
  /** Pass the driver of an earlier device to restart it. */
  driver?: SqlDriver;
  getCurrentTime?(): Date;
};

/** The app without its screens, signed in to a real server. It syncs only when told to. */
export async function openSyncDevice(
  { apiUrl }: Pick<Backend, 'apiUrl'>,
  { email, password }: Login,
  { driver, getCurrentTime }: SyncDeviceOptions = {},
): Promise<SyncDevice> {
  const auth = await loadAuth({
    server: { url: apiUrl, httpAdapter: 'http' },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
  });
  await auth.signIn({ email, password });
  const { account } = auth.store.getState();
  if (!account) throw new Error(`Signing in as email=${email} stored no account`);

  const connection = auth.createConnection(account.assessor.id);
  const api = createSyncApi(connection.client);
  const database = await openDatabase({
    driver: yieldBetweenTransactions(driver ?? (await createMemoryDriver())),
    assessorId: account.assessor.id,
    createId: randomUUID,
    getCurrentTime,
  });
  return {
    database,
    connection,
    api,
    sync: (overrides) => synchronize({ database, api: { ...api, ...overrides } }),
  };
}

/** A phone's driver yields to the event loop, which lets a request proceed during a transaction. */
function yieldBetweenTransactions(driver: SqlDriver): SqlDriver {
  return { ...driver, execute: (statements) => setImmediate(statements).then(driver.execute) };
}
