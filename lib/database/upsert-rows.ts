import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Transaction } from '@/lib/database/database';
import type { SqlValue } from '@/lib/database/driver';
import { RECORD_TABLES } from '@/lib/database/schema/records';
import type { RecordType, StoredRecord } from '@/lib/records';

// Keeps a statement under SQLite's limit of 32,766 bound variables.
const ROWS_PER_STATEMENT = 500;

/**
 * Stores whole records without queueing them. The statement is built here because Drizzle's
 * insert builder allocates an object per value, which dominates the time of a large pull.
 */
export async function upsertRows<Type extends RecordType>(
  { driver }: Transaction,
  type: Type,
  rows: StoredRecord<Type>[],
): Promise<void> {
  if (rows.length === 0) return;
  const table = RECORD_TABLES[type];
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  const placeholders = `(${columns.map(() => '?').join(',')})`;
  const assignments = columnNames.map((name) => `${name} = excluded.${name}`);

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch: Record<string, unknown>[] = rows.slice(
      startIndex,
      startIndex + ROWS_PER_STATEMENT,
    );
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        parameters.push(row[key] === null ? null : column.mapToDriverValue(row[key]));
      }
    }
    await driver.query(
      `insert into ${getTableName(table)} (${columnNames.join(',')})
       values ${batch.map(() => placeholders).join(',')}
       on conflict (id) do update set ${assignments.join(',')}`,
      parameters,
    );
  }
}
