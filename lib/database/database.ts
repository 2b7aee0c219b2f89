import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlDriver } from '@/lib/database/driver';
import { migrateDatabase } from '@/lib/database/migrate';
import migrations from '@/lib/database/migrations/bundle.json';
import { syncState } from '@/lib/database/schema/sync';
import { runInTransaction } from '@/lib/database/transaction';
import { createMutex } from '@/lib/mutex';
import type { Unsubscribe } from '@/lib/services';

// A negative cache_size is in KiB. The default of 2 MiB does not hold what one screen reads.
const CONNECTION_SETTINGS =
  'PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000; PRAGMA cache_size = -16384;';

/** Valid only inside the `read` or `write` callback that received it. */
export type Reader = {
  db: SqliteRemoteDatabase;
  driver: SqlDriver;
  assessorId: string;
};

export type Transaction = Reader & {
  /** Device time at the start of the transaction. */
  timestamp: string;
  createId(): string;
};

export type WriteOrigin = 'local' | 'sync';

/**
 * One account's SQLite file. Operations run one at a time, so a callback must not call `read` or
 * `write` again (it would wait for itself), nor wait for the network.
 */
export type Database = {
  assessorId: string;
  read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    origin?: WriteOrigin,
  ): Promise<Result>;
  /** Calls `listener` after each commit. */
  subscribe(listener: (origin: WriteOrigin) => void): Unsubscribe;
  close(): Promise<void>;
};

type DatabaseOptions = {
  driver: SqlDriver;
  assessorId: string;
  createId(): string;
  getCurrentTime?(): Date;
};

/** Migrates the file and takes ownership of `driver`, which is closed if opening fails. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { driver, assessorId, createId, getCurrentTime = () => new Date() } = options;
  const reader: Reader = { db: createQueryBuilder(driver), driver, assessorId };
  const runExclusive = createMutex();
  const listeners = new Set<(origin: WriteOrigin) => void>();

  try {
    await driver.execute(CONNECTION_SETTINGS);
    await migrateDatabase(driver, migrations);
    if ((await reader.db.$count(syncState)) === 0) {
      await reader.db.insert(syncState).values({ deviceId: createId(), lastSequence: 0 });
    }
  } catch (error) {
    await driver.close();
    throw error;
  }

  return {
    assessorId,
    read: (operation) => runExclusive(() => operation(reader)),
    async write(operation, origin = 'local') {
      const result = await runExclusive(() =>
        runInTransaction(driver, () =>
          operation({ ...reader, timestamp: getCurrentTime().toISOString(), createId }),
        ),
      );
      listeners.forEach((listener) => listener(origin));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => runExclusive(() => driver.close()),
  };
}

function createQueryBuilder(driver: SqlDriver): SqliteRemoteDatabase {
  return drizzle(
    async (statement, parameters, method) => {
      const rows = await driver.query(statement, parameters);
      // For `get`, Drizzle expects the first row itself, or undefined, although its type says array.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from its third argument; the second is an optional batch callback.
    undefined,
    { casing: 'snake_case' },
  );
}
