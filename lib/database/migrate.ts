import type { SqlDriver } from '@/lib/database/driver';
import { runInTransaction } from '@/lib/database/transaction';

/** Applies the migrations that the file lacks. `user_version` counts the applied ones. */
export async function migrateDatabase(driver: SqlDriver, migrations: string[][]): Promise<void> {
  const rows = await driver.query('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(
      `user_version ${appliedCount} is newer than this release supports (${migrations.length})`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(driver, () =>
      driver.execute([...statements, `PRAGMA user_version = ${index + 1};`].join('\n')),
    );
  }
}
