import type { Reader } from '@/lib/database/database';
import { inIds } from '@/lib/database/in-ids';
import { RECORD_TABLES } from '@/lib/database/schema/records';
import type { RecordType, StoredRecord } from '@/lib/records';

/** Reads records by id, including deleted ones. */
export async function getStoredRecords<Type extends RecordType>(
  { db }: Reader,
  type: Type,
  ids: string[],
): Promise<Map<string, StoredRecord<Type>>> {
  if (ids.length === 0) return new Map();
  const table: (typeof RECORD_TABLES)[RecordType] = RECORD_TABLES[type];
  const records = await db.select().from(table).where(inIds(table.id, ids));
  return new Map(records.map((record) => [record.id, record as StoredRecord<Type>]));
}

export async function getStoredRecord<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<StoredRecord<Type> | null> {
  return (await getStoredRecords(reader, type, [id])).get(id) ?? null;
}
