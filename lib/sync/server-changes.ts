import type { ApiSchemas } from '@/lib/api/types';
import { saveConflict, type Conflict } from '@/lib/database/conflicts';
import type { Transaction } from '@/lib/database/database';
import { clearRejections } from '@/lib/database/upload-queue';
import { upsertRows } from '@/lib/database/upsert-rows';
import type { RecordType, StoredRecord } from '@/lib/records';
import { normalizeSearchText } from '@/lib/search-text';
import { RECORD_TYPES, type ServerChange } from '@/lib/sync/types';

type ServerRecord = Exclude<ServerChange, { type: 'conflict' }>['record'];

/** Stores the server's versions, and lets the rejected children of those records be sent again. */
export async function storeServerChanges(
  transaction: Transaction,
  changes: ServerChange[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rows = changes
      .filter((change) => change.type === type)
      .map(({ record }) => toStoredRecord(record as ServerRecord));
    await upsertRows(transaction, type, rows);
  }
  for (const change of changes) {
    if (change.type === 'conflict') await saveConflict(transaction, toConflict(change.record));
  }

  const parents = changes.filter(({ type }) => type === 'athlete' || type === 'session');
  await clearRejections(
    transaction,
    parents.map(({ record }) => record.id),
  );
}

function toStoredRecord(record: ServerRecord): StoredRecord<RecordType> {
  if ('name' in record) return { ...record, searchName: normalizeSearchText(record.name) };
  return record as StoredRecord<RecordType>;
}

function toConflict(conflict: ApiSchemas['Conflict']): Conflict {
  const { id, reason, recordType, recordId, athleteId, changedAt } = conflict;
  const losingVersion = toStoredRecord(conflict.losingVersion) as Conflict['losingVersion'];
  return {
    id,
    reason,
    recordType,
    recordId,
    athleteId,
    sessionId: getSessionId(losingVersion),
    losingVersion,
    keptSessions: [],
    createdAt: changedAt,
    changedAt,
  };
}

export function getSessionId(record: Conflict['losingVersion']): string | null {
  if ('sessionId' in record) return record.sessionId;
  return 'athleteId' in record ? record.id : null;
}
