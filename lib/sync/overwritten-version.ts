import { saveConflict } from '@/lib/database/conflicts';
import type { Transaction } from '@/lib/database/database';
import { getStoredRecord } from '@/lib/database/stored-records';
import type { StoredRecord } from '@/lib/records';
import { getSessionId } from '@/lib/sync/server-changes';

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

  const losingVersion: StoredRecord<'athlete' | 'session'> = stored;
  await saveConflict(transaction, {
    id: transaction.createId(),
    reason: 'concurrent_edit',
    recordType,
    recordId: stored.id,
    athleteId: 'athleteId' in losingVersion ? losingVersion.athleteId : losingVersion.id,
    sessionId: getSessionId(losingVersion),
    losingVersion,
    keptSessions: [],
    createdAt: transaction.timestamp,
    changedAt: null,
  });
}
