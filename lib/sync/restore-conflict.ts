import { createAthlete, getAthlete } from '@/lib/database/athletes';
import { dismissConflict, getConflict, type Conflict } from '@/lib/database/conflicts';
import type { Transaction } from '@/lib/database/database';
import { updateRecord } from '@/lib/database/record-writes';
import { regenerateReport } from '@/lib/database/reports';
import { correctBodyMass, insertSessionCopy } from '@/lib/database/session-corrections';
import { getStoredRecord } from '@/lib/database/stored-records';
import type { Athlete } from '@/lib/records';
import { pickEditableFields } from '@/lib/sync/conflict-fields';

/** Makes the losing version the current one, as an ordinary edit, and dismisses the conflict. */
export async function restoreConflict(transaction: Transaction, conflictId: string): Promise<void> {
  const conflict = await getConflict(transaction, conflictId);
  if (!conflict) throw new Error(`conflict id=${conflictId} does not exist`);

  if (conflict.reason === 'deleted_elsewhere') await recreateKeptWork(transaction, conflict);
  else await applyLosingVersion(transaction, conflict);
  await dismissConflict(transaction, conflictId);
}

/** A delete is final for its ids, so the records return under new ones. */
async function recreateKeptWork(transaction: Transaction, conflict: Conflict): Promise<void> {
  const athlete =
    (await getAthlete(transaction, conflict.athleteId)) ??
    (await createAthlete(transaction, conflict.losingVersion as Athlete));
  for (const keptSession of conflict.keptSessions) {
    await insertSessionCopy(transaction, keptSession, athlete.id);
  }
}

async function applyLosingVersion(transaction: Transaction, conflict: Conflict): Promise<void> {
  const { recordType, recordId, sessionId, losingVersion } = conflict;
  if ('massKgAtTest' in losingVersion) {
    const session = await getStoredRecord(transaction, 'session', recordId);
    if (session?.massKgAtTest !== losingVersion.massKgAtTest) {
      await correctBodyMass(transaction, recordId, losingVersion.massKgAtTest);
    }
  }
  await updateRecord(transaction, recordType, recordId, pickEditableFields(losingVersion));
  if (sessionId !== null) await regenerateReport(transaction, sessionId);
}
