import type { ApiSchemas } from '@/lib/api/types';
import { getSessionId, saveConflict, type Conflict } from '@/lib/database/conflicts';
import type { Reader, Transaction } from '@/lib/database/database';
import { inIds } from '@/lib/database/in-ids';
import { regenerateReport } from '@/lib/database/reports';
import { recordings } from '@/lib/database/schema/recordings';
import { trials } from '@/lib/database/schema/records';
import { listSessionIds, listUnfinishedTeamTests } from '@/lib/database/team-tests';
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
  const correctedSessionIds = await listCorrectedSessionIds(transaction, changes);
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

  // After corrections on two devices, neither device's report covers the merged trials.
  for (const sessionId of correctedSessionIds) await regenerateReport(transaction, sessionId);
  // A device that finished a session of this one may have lacked its last trials.
  for (const sessionId of await listRecordedSessionIds(transaction, changes)) {
    await regenerateReport(transaction, sessionId);
  }
}

/** The sessions in `changes` that this device started and has not ended itself. */
async function listRecordedSessionIds(reader: Reader, changes: ServerChange[]): Promise<string[]> {
  const sessionIds = changes
    .filter(({ type }) => type === 'session')
    .map(({ record }) => record.id);
  if (sessionIds.length === 0) return [];
  const recordingRows = await reader.db.select().from(recordings);
  const teamTests = await listUnfinishedTeamTests(reader);
  const recordedIds = new Set([
    ...recordingRows.map(({ sessionId }) => sessionId),
    ...teamTests.flatMap(({ test }) => listSessionIds(test)),
  ]);
  return sessionIds.filter((sessionId) => recordedIds.has(sessionId));
}

/** The sessions in which `changes` discards or restores a stored trial. */
async function listCorrectedSessionIds({ db }: Reader, changes: ServerChange[]): Promise<string[]> {
  const discardedById = new Map<string, boolean>();
  for (const { type, record } of changes) {
    if (type === 'trial') discardedById.set(record.id, record.discarded);
  }
  if (discardedById.size === 0) return [];

  const storedTrials = await db
    .select({ id: trials.id, sessionId: trials.sessionId, discarded: trials.discarded })
    .from(trials)
    .where(inIds(trials.id, [...discardedById.keys()]));
  const correctedTrials = storedTrials.filter(
    ({ id, discarded }) => discarded !== discardedById.get(id),
  );
  return [...new Set(correctedTrials.map(({ sessionId }) => sessionId))];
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
