import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/database/database';
import { updateRecord } from '@/lib/database/record-writes';
import { trials } from '@/lib/database/schema/records';
import type { Trial } from '@/lib/records';

export function listSessionTrials({ db }: Reader, sessionId: string): Promise<Trial[]> {
  return db.select().from(trials).where(eq(trials.sessionId, sessionId)).orderBy(trials.order);
}

export function setTrialDiscarded(
  transaction: Transaction,
  trialId: string,
  discarded: boolean,
): Promise<void> {
  return updateRecord(transaction, 'trial', trialId, {
    discarded,
    discardReason: discarded ? 'assessor' : null,
  });
}
