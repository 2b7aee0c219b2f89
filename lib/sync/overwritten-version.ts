import { saveLocalConflict } from '@/lib/database/conflicts';
import type { Transaction } from '@/lib/database/database';
import { getStoredRecord } from '@/lib/database/stored-records';
import type { StoredRecord } from '@/lib/records';

/**
 * Keeps the stored version as a conflict if `changes` would overwrite a value that was pulled
 * after an editor opened `openedVersion`. The server cannot detect this, because the edit is based
 * on the pulled version.
 */
export async function keepOverwrittenVersion<Type extends 'athlete' | 'session'>(
  transaction: Transaction,
  recordType: Type,
  openedVersion: StoredRecord<Type>,
  changes: Partial<StoredRecord<Type>>,
): Promise<void> {
  const stored = await getStoredRecord(transaction, recordType, openedVersion.id);
  if (!stored) return;
  const fields = Object.keys(changes) as (keyof StoredRecord<Type>)[];
  const overwritesPulledValue = fields.some(
    (field) => stored[field] !== openedVersion[field] && stored[field] !== changes[field],
  );
  if (!overwritesPulledValue) return;

  await saveLocalConflict(transaction, {
    reason: 'concurrent_edit',
    recordType,
    losingVersion: stored,
  });
}
