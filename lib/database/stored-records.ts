import { getTableColumns } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/database/database';
import { inIds } from '@/lib/database/in-ids';
import { RECORD_TABLES, trials } from '@/lib/database/schema/records';
import type { RecordType, StoredRecord } from '@/lib/records';

/** Reads records by id, including deleted ones. */
export async function getStoredRecords<Type extends RecordType>(
  { db }: Reader,
  type: Type,
  ids: string[],
): Promise<Map<string, StoredRecord<Type>>> {
  if (ids.length === 0) return new Map();
  const table: (typeof RECORD_TABLES)[RecordType] = RECORD_TABLES[type];
  const columns = Object.entries(getTableColumns(table));
  const rows = await db.select().from(table).where(inIds(table.id, ids)).values();

  // Drizzle's own mapping inspects each column again for each row, which slows a large push.
  const records = new Map<string, StoredRecord<Type>>();
  for (const row of rows) {
    const record: Record<string, unknown> = {};
    columns.forEach(([key, column], index) => {
      record[key] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
    });
    records.set(record.id as string, record as StoredRecord<Type>);
  }
  return records;
}

export async function getStoredRecord<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<StoredRecord<Type> | null> {
  return (await getStoredRecords(reader, type, [id])).get(id) ?? null;
}

export async function setTrialVersions(
  { db }: Transaction,
  trialIds: string[],
  changedAt: string,
): Promise<void> {
  await db.update(trials).set({ changedAt }).where(inIds(trials.id, trialIds));
}
