import initSqlJs from 'sql.js';

import type { SqlDriver, SqlValue } from '@/lib/database/driver';

export type MemoryDriver = SqlDriver & { exportFile(): Uint8Array };

/** Real SQLite in memory. `close` keeps the data, so that a test can reopen it like a file. */
export async function createMemoryDriver(file?: Uint8Array): Promise<MemoryDriver> {
  const { Database } = await initSqlJs();
  const connection = new Database(file);

  return {
    async execute(statements) {
      connection.run(statements);
    },
    async query(statement, parameters) {
      const prepared = connection.prepare(statement, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (prepared.step()) rows.push(prepared.get() as SqlValue[]);
        return rows;
      } finally {
        prepared.free();
      }
    },
    async close() {},
    exportFile: () => connection.export(),
  };
}
