import type { Transaction } from '@/lib/database/database';
import { insertRecord, insertRecords, updateRecord } from '@/lib/database/record-writes';
import { regenerateReport } from '@/lib/database/reports';
import { deleteSession, getSessionDetail, type SessionDetail } from '@/lib/database/sessions';
import { listSessionTrials, setTrialDiscarded } from '@/lib/database/trials';
import { calculateEnergyJ } from '@/lib/metrics/measures';
import type { Athlete, Session, Trial } from '@/lib/records';

export function updateSessionNotes(
  transaction: Transaction,
  sessionId: string,
  notes: string | null,
): Promise<void> {
  return updateRecord(transaction, 'session', sessionId, { notes });
}

export async function correctTrial(
  transaction: Transaction,
  trial: Pick<Trial, 'id' | 'sessionId'>,
  discarded: boolean,
): Promise<void> {
  await setTrialDiscarded(transaction, trial.id, discarded);
  await regenerateReport(transaction, trial.sessionId);
}

/** The report does not depend on body mass, so only the energy of each trial changes. */
export async function correctBodyMass(
  transaction: Transaction,
  sessionId: string,
  massKg: number,
): Promise<void> {
  await updateRecord(transaction, 'session', sessionId, { massKgAtTest: massKg });
  for (const { id, flightMs } of await listSessionTrials(transaction, sessionId)) {
    await updateRecord(transaction, 'trial', id, { energyJ: calculateEnergyJ(flightMs, massKg) });
  }
}

/** A mass that came from the wrong profile is replaced; one that was entered for the test stays. */
export function selectMovedMassKg(
  { session, athlete }: SessionDetail,
  targetAthlete: Pick<Athlete, 'massKg'>,
): number {
  return session.massKgAtTest === athlete.massKg ? targetAthlete.massKg : session.massKgAtTest;
}

/**
 * Copies the session under new ids and deletes the original, because a record's athlete decides
 * who may read it and never changes. Resolves to the id of the copy.
 */
export async function moveSession(
  transaction: Transaction,
  sessionId: string,
  targetAthlete: Pick<Athlete, 'id' | 'massKg' | 'ownerId'>,
): Promise<string> {
  if (targetAthlete.ownerId !== transaction.assessorId) {
    throw new Error(`athlete id=${targetAthlete.id} belongs to another assessor`);
  }
  const detail = await getSessionDetail(transaction, sessionId);
  if (!detail) throw new Error(`session id=${sessionId} does not exist`);

  const massKg = selectMovedMassKg(detail, targetAthlete);
  const original = {
    session: { ...detail.session, massKgAtTest: massKg },
    trials: detail.trials.map((trial) => ({
      ...trial,
      energyJ: calculateEnergyJ(trial.flightMs, massKg),
    })),
  };
  const copy = await insertSessionCopy(transaction, original, targetAthlete.id);
  await deleteSession(transaction, sessionId);
  return copy.id;
}

/** Stores and queues a session, its trials and its report under new ids. */
export async function insertSessionCopy(
  transaction: Transaction,
  { session, trials }: Pick<SessionDetail, 'session' | 'trials'>,
  athleteId: string,
): Promise<Session> {
  const copy = await insertRecord(transaction, 'session', {
    ...session,
    id: transaction.createId(),
    athleteId,
    deleted: false,
  });
  await insertRecords(
    transaction,
    'trial',
    trials.map((trial) => ({
      ...trial,
      id: transaction.createId(),
      sessionId: copy.id,
      athleteId,
    })),
  );
  await regenerateReport(transaction, copy.id);
  return copy;
}
