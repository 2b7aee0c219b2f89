import { isNotNull } from 'drizzle-orm';

import type { Reader } from '@/lib/database/database';
import { uploadQueue, type RejectionReason } from '@/lib/database/schema/sync';
import { getStoredRecords } from '@/lib/database/stored-records';
import { listWaitingEntries, type QueueEntry } from '@/lib/database/upload-queue';
import type { Athlete, Session, Share } from '@/lib/records';

/** The queue entries of one athlete profile, one share, or one session with its descendants. */
export type PendingUpload = {
  id: string;
  /** Null for the dismissal of a conflict. */
  athlete: Athlete | null;
  session: Session | null;
  share: Share | null;
  trialCount: number;
  rejectionReason: RejectionReason | null;
};

/** Groups up to `entryLimit` rejected entries, then as many waiting ones, each oldest first. */
export async function listPendingUploads(
  reader: Reader,
  entryLimit: number,
): Promise<PendingUpload[]> {
  const entries = [
    ...(await listRejectedEntries(reader, entryLimit)),
    ...(await listWaitingEntries(reader, entryLimit)),
  ];
  const recordIds = entries.map((entry) => entry.recordId);
  const trials = await getStoredRecords(reader, 'trial', recordIds);
  const groupIds = [...new Set(recordIds.map((id) => trials.get(id)?.sessionId ?? id))];
  const sessions = await getStoredRecords(reader, 'session', groupIds);
  const shares = await getStoredRecords(reader, 'share', groupIds);
  const getAthleteId = (id: string) => (sessions.get(id) ?? shares.get(id))?.athleteId ?? id;
  const athletes = await getStoredRecords(reader, 'athlete', groupIds.map(getAthleteId));

  const uploads = new Map<string, PendingUpload>();
  for (const { recordId, recordType, rejectionReason } of entries) {
    const id = trials.get(recordId)?.sessionId ?? recordId;
    const upload = uploads.get(id) ?? {
      id,
      athlete: athletes.get(getAthleteId(id)) ?? null,
      session: sessions.get(id) ?? null,
      share: shares.get(id) ?? null,
      trialCount: 0,
      rejectionReason,
    };
    if (recordType === 'trial') upload.trialCount += 1;
    uploads.set(id, upload);
  }
  return [...uploads.values()];
}

function listRejectedEntries({ db }: Reader, limit: number): Promise<QueueEntry[]> {
  return db
    .select()
    .from(uploadQueue)
    .where(isNotNull(uploadQueue.rejectionReason))
    .orderBy(uploadQueue.position)
    .limit(limit);
}
