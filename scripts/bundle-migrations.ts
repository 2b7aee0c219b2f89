// Collects the SQL files of drizzle-kit in one JSON module, which every bundler can import.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'lib/database/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(
  join(MIGRATIONS_DIRECTORY, 'bundle.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
