import type { SqlDriver } from '@/lib/database/driver';

export async function runInTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk or an I/O error. ROLLBACK then fails, and its
    // error would hide the cause.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
