import { and, desc, eq, exists, isNull, or, type SQL } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/database/database';
import { athletes, sessions } from '@/lib/database/schema/records';
import { conflicts } from '@/lib/database/schema/sync';
import { getStoredRecords } from '@/lib/database/stored-records';
import { enqueueRecords } from '@/lib/database/upload-queue';
import type { Athlete, Session } from '@/lib/records';

export type Conflict = typeof conflicts.$inferSelect;

/** A conflict with the records that it concerns, as they are now. */
export type ConflictDetail = Conflict & {
  athlete: Athlete | null;
  session: Session | null;
  currentVersion: Conflict['losingVersion'] | null;
};

/** Excludes the conflicts of an athlete or a session whose delete is waiting to be sent. */
export function isVisibleConflict({ db }: Reader): SQL | undefined {
  const hasAthlete = exists(
    db
      .select({ id: athletes.id })
      .from(athletes)
      .where(and(eq(athletes.id, conflicts.athleteId), eq(athletes.deleted, false))),
  );
  const hasSession = exists(
    db
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(eq(sessions.id, conflicts.sessionId), eq(sessions.deleted, false))),
  );
  return or(
    eq(conflicts.reason, 'deleted_elsewhere'),
    and(hasAthlete, or(isNull(conflicts.sessionId), hasSession)),
  );
}

/** Newest first. */
export async function listConflictDetails(
  reader: Reader,
  limit: number,
): Promise<ConflictDetail[]> {
  const rows = await reader.db
    .select()
    .from(conflicts)
    .where(isVisibleConflict(reader))
    .orderBy(desc(conflicts.createdAt), conflicts.id)
    .limit(limit);
  const athleteIds = rows.map((row) => row.athleteId);
  const sessionIds = rows.flatMap((row) => row.sessionId ?? []);
  const recordIds = rows.map((row) => row.recordId);
  const records = {
    athlete: await getStoredRecords(reader, 'athlete', athleteIds),
    session: await getStoredRecords(reader, 'session', sessionIds),
    trial: await getStoredRecords(reader, 'trial', recordIds),
  };

  return rows.map((conflict) => ({
    ...conflict,
    athlete: records.athlete.get(conflict.athleteId) ?? null,
    session: records.session.get(conflict.sessionId ?? '') ?? null,
    currentVersion: records[conflict.recordType].get(conflict.recordId) ?? null,
  }));
}

export async function getConflict({ db }: Reader, conflictId: string): Promise<Conflict | null> {
  const [conflict] = await db.select().from(conflicts).where(eq(conflicts.id, conflictId));
  return conflict ?? null;
}

export async function saveConflict({ db }: Transaction, conflict: Conflict): Promise<void> {
  await db
    .insert(conflicts)
    .values(conflict)
    .onConflictDoUpdate({ target: conflicts.id, set: conflict });
}

/** Stores a losing version that exists only on this device. */
export function saveLocalConflict(
  transaction: Transaction,
  { reason, recordType, losingVersion }: Pick<Conflict, 'reason' | 'recordType' | 'losingVersion'>,
): Promise<void> {
  return saveConflict(transaction, {
    id: transaction.createId(),
    reason,
    recordType,
    recordId: losingVersion.id,
    athleteId: 'athleteId' in losingVersion ? losingVersion.athleteId : losingVersion.id,
    sessionId: getSessionId(losingVersion),
    losingVersion,
    keptSessions: [],
    createdAt: transaction.timestamp,
    changedAt: null,
  });
}

/** Deletes the losing version here and, through the queue, on the server. */
export async function dismissConflict(transaction: Transaction, conflictId: string): Promise<void> {
  const conflict = await getConflict(transaction, conflictId);
  if (conflict?.changedAt) await enqueueRecords(transaction, 'conflict', [conflictId]);
  await transaction.db.delete(conflicts).where(eq(conflicts.id, conflictId));
}

export function getSessionId(record: Conflict['losingVersion']): string | null {
  if ('sessionId' in record) return record.sessionId;
  return 'athleteId' in record ? record.id : null;
}
