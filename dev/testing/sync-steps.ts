import { buildAthleteProfile, buildTrial } from '@/dev/testing/builders';
import { ApiError } from '@/lib/api/api-error';
import { createAthlete, getAthlete, updateAthlete } from '@/lib/database/athletes';
import { getBackupSummary, type BackupSummary } from '@/lib/database/backup-summary';
import { listConflictDetails, type ConflictDetail } from '@/lib/database/conflicts';
import type { Database } from '@/lib/database/database';
import { insertRecords, updateRecord } from '@/lib/database/record-writes';
import { RECORD_TABLES } from '@/lib/database/schema/records';
import { createSession } from '@/lib/database/sessions';
import { listWaitingEntries, rejectEntry } from '@/lib/database/upload-queue';
import type {
  Athlete,
  AthleteProfile,
  RecordType,
  Session,
  StoredRecord,
  Trial,
} from '@/lib/records';

// Unlike the `store…` functions, these write as the app does, through the upload queue.

type Device = { database: Database };

export type DeviceRecords = { [Type in RecordType]: StoredRecord<Type>[] };

export const NO_RECORDS: DeviceRecords = {
  athlete: [],
  session: [],
  trial: [],
  report: [],
  share: [],
};

export const NOTHING_PENDING: BackupSummary = {
  waitingCount: 0,
  rejectedCount: 0,
  conflictCount: 0,
};

export function addAthlete(
  { database }: Device,
  profile?: Partial<AthleteProfile>,
): Promise<Athlete> {
  return database.write((transaction) => createAthlete(transaction, buildAthleteProfile(profile)));
}

export function editAthlete(
  { database }: Device,
  athlete: Athlete,
  changes: Partial<AthleteProfile>,
): Promise<void> {
  return database.write((transaction) => updateAthlete(transaction, athlete.id, changes));
}

/** Records a completed Manual session. */
export async function addSession(
  device: Device,
  { id: athleteId, massKg }: Athlete,
  trials: Partial<Trial>[] = [{}, {}, {}],
): Promise<Session> {
  const session = await device.database.write((transaction) =>
    createSession(transaction, {
      athleteId,
      protocol: 'manual',
      massKgAtTest: massKg,
      matId: null,
    }),
  );
  await addTrials(device, session, trials);
  await device.database.write((transaction) =>
    updateRecord(transaction, 'session', session.id, {
      status: 'completed',
      endedAt: transaction.timestamp,
    }),
  );
  return session;
}

export function addTrials(
  { database }: Device,
  { id: sessionId, athleteId }: Session,
  trials: Partial<Trial>[],
): Promise<Trial[]> {
  const rows = trials.map((trial, order) => buildTrial({ sessionId, athleteId, order, ...trial }));
  return database.write((transaction) => insertRecords(transaction, 'trial', rows));
}

export function readAthlete({ database }: Device, athlete: Athlete): Promise<Athlete | null> {
  return database.read((reader) => getAthlete(reader, athlete.id));
}

export function readSummary({ database }: Device): Promise<BackupSummary> {
  return database.read(getBackupSummary);
}

export function readConflicts({ database }: Device): Promise<ConflictDetail[]> {
  return database.read((reader) => listConflictDetails(reader, Number.MAX_SAFE_INTEGER));
}

/** Every stored row, including deleted ones, in id order. */
export function readRecords({ database }: Device): Promise<DeviceRecords> {
  return database.read(async ({ db }) => {
    const records: Record<string, unknown[]> = {};
    for (const [type, table] of Object.entries(RECORD_TABLES)) {
      records[type] = await db.select().from(table).orderBy(table.id);
    }
    return records as DeviceRecords;
  });
}

export function failRequest(): Promise<never> {
  return Promise.reject(new ApiError('The request was lost'));
}

/** Marks the oldest waiting change as invalid, as a refusal from the server does. */
export function rejectOldestEntry({ database }: Device): Promise<void> {
  return database.write(async (transaction) => {
    const [entry] = await listWaitingEntries(transaction, 1);
    if (!entry) throw new Error('The upload queue has no waiting entry');
    await rejectEntry(transaction, entry, { rejectionReason: 'invalid', awaitedParentId: null });
  });
}
