import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/lib/database/driver';
import type { DatabaseFiles } from '@/lib/services';

export const databaseFiles: DatabaseFiles = {
  open: async (fileName) => createDriver(await openDatabaseAsync(fileName)),
  remove: (fileName) => deleteDatabaseAsync(fileName),
};

function createDriver(connection: SQLiteDatabase): SqlDriver {
  return {
    execute: (statements) => connection.execAsync(statements),
    async query(statement, parameters) {
      const prepared = await connection.prepareAsync(statement);
      try {
        const result =
          await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement, finalizing rejects too and would hide the statement's error.
        await prepared.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => connection.closeAsync(),
  };
}
