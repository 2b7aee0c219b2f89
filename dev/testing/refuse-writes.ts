import type { Database } from '@/lib/database/database';

/** Makes SQLite itself refuse every write, as it does on a full disk. */
export function setWritesRefused(database: Database, isRefused: boolean): Promise<void> {
  return database.read(({ driver }) => driver.execute(`PRAGMA query_only = ${isRefused}`));
}
