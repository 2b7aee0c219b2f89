import { and, eq, exists, or, type SQL, type SQLWrapper } from 'drizzle-orm';

import { getAthlete } from '@/lib/database/athletes';
import { saveConflict } from '@/lib/database/conflicts';
import type { Reader, Transaction } from '@/lib/database/database';
import { athletes, sessions, trials } from '@/lib/database/schema/records';
import { conflicts, uploadQueue, type KeptSession } from '@/lib/database/schema/sync';
import { listSessionTrials } from '@/lib/database/trials';
import type { RecordType } from '@/lib/records';

/**
 * Before a removal, copies what the server never received into one conflict per athlete. A session
 * is kept whole, because its results depend on all of its trials. Nothing is kept beneath a delete
 * that was made on this device.
 */
export async function keepUnsyncedWork(
  transaction: Transaction,
  isRemoved: Record<'athlete' | 'session', SQL | undefined>,
): Promise<void> {
  const { db } = transaction;
  const editedAthletes = await db
    .select({ id: athletes.id })
    .from(athletes)
    .where(and(isRemoved.athlete, isQueued(transaction, 'athlete', athletes.id)));
  for (const athlete of editedAthletes) await addKeptSessions(transaction, athlete.id, []);

  const hasQueuedTrial = exists(
    db
      .select({ id: trials.id })
      .from(trials)
      .where(and(eq(trials.sessionId, sessions.id), isQueued(transaction, 'trial', trials.id))),
  );
  const unsyncedSessions = await db
    .select()
    .from(sessions)
    .where(
      and(
        isRemoved.session,
        eq(sessions.deleted, false),
        or(isQueued(transaction, 'session', sessions.id), hasQueuedTrial),
      ),
    );
  for (const session of unsyncedSessions) {
    const keptSession = { session, trials: await listSessionTrials(transaction, session.id) };
    await addKeptSessions(transaction, session.athleteId, [keptSession]);
  }
}

function isQueued({ db }: Reader, type: RecordType, idColumn: SQLWrapper): SQL {
  return exists(
    db
      .select({ position: uploadQueue.position })
      .from(uploadQueue)
      .where(and(eq(uploadQueue.recordId, idColumn), eq(uploadQueue.recordType, type))),
  );
}

async function addKeptSessions(
  transaction: Transaction,
  athleteId: string,
  keptSessions: KeptSession[],
): Promise<void> {
  const athlete = await getAthlete(transaction, athleteId);
  if (!athlete) return;
  const [existingConflict] = await transaction.db
    .select()
    .from(conflicts)
    .where(and(eq(conflicts.athleteId, athleteId), eq(conflicts.reason, 'deleted_elsewhere')));

  await saveConflict(transaction, {
    id: existingConflict?.id ?? transaction.createId(),
    reason: 'deleted_elsewhere',
    recordType: 'athlete',
    recordId: athleteId,
    athleteId,
    sessionId: null,
    losingVersion: athlete,
    keptSessions: [...(existingConflict?.keptSessions ?? []), ...keptSessions],
    createdAt: transaction.timestamp,
    changedAt: null,
  });
}
