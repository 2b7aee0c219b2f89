import { and, eq } from 'drizzle-orm';

import type { Transaction } from '@/lib/database/database';
import { RECORD_TABLES } from '@/lib/database/schema/records';
import { enqueueRecords } from '@/lib/database/upload-queue';
import { upsertRows } from '@/lib/database/upsert-rows';
import type { RecordType, StoredRecord } from '@/lib/records';

// Every local change of a synced record goes through this module, which stores the record and
// its queue entry in the caller's transaction.

export type NewRecord<Type extends RecordType> = Omit<
  StoredRecord<Type>,
  'ownerId' | 'updatedAt' | 'changedAt'
>;

export async function insertRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: NewRecord<Type>[],
): Promise<StoredRecord<Type>[]> {
  const rows = records.map((record) => stampNewRecord(transaction, record));
  await upsertRows(transaction, type, rows);
  await enqueueRecords(
    transaction,
    type,
    rows.map((row) => row.id),
  );
  return rows;
}

export async function insertRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  record: NewRecord<Type>,
): Promise<StoredRecord<Type>> {
  await insertRecords(transaction, type, [record]);
  return stampNewRecord(transaction, record);
}

/** Changes only the given fields, so that it keeps what another device changed meanwhile. */
export async function updateRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
  changes: Partial<Omit<NewRecord<Type>, 'id' | 'athleteId' | 'sessionId'>>,
): Promise<void> {
  const table: (typeof RECORD_TABLES)[RecordType] = RECORD_TABLES[type];
  const updatedRows = await transaction.db
    .update(table)
    .set({ ...changes, updatedAt: transaction.timestamp })
    .where(and(eq(table.id, id), eq(table.ownerId, transaction.assessorId)))
    .returning({ id: table.id });
  if (updatedRows.length === 0) {
    throw new Error(`${type} id=${id} does not exist or belongs to another assessor`);
  }
  await enqueueRecords(transaction, type, [id]);
}

function stampNewRecord<Type extends RecordType>(
  { assessorId, timestamp }: Transaction,
  record: NewRecord<Type>,
): StoredRecord<Type> {
  return {
    ...record,
    ownerId: assessorId,
    updatedAt: timestamp,
    changedAt: null,
  } as StoredRecord<Type>;
}
