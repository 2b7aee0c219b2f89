import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/lib/database/driver';
import { createStatementCache } from '@/lib/database/statement-cache';
import type { DatabaseFiles } from '@/lib/services';

const CACHED_STATEMENT_COUNT = 64;

export const databaseFiles: DatabaseFiles = {
  open: async (fileName) => createDriver(await openDatabaseAsync(fileName)),
  remove: (fileName) => deleteDatabaseAsync(fileName),
};

function createDriver(connection: SQLiteDatabase): SqlDriver {
  const statements = createStatementCache(
    (statement) => connection.prepareAsync(statement),
    CACHED_STATEMENT_COUNT,
  );

  return {
    execute: (statement) => connection.execAsync(statement),
    query: (statement, parameters) =>
      statements.run(statement, async (prepared) => {
        const result =
          await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return result.getAllAsync();
      }),
    async close() {
      await statements.clear();
      await connection.closeAsync();
    },
  };
}
