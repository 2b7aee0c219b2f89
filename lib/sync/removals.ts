import { and, eq, inArray, ne, or, type SQL } from 'drizzle-orm';

import type { Transaction } from '@/lib/database/database';
import { inIds } from '@/lib/database/in-ids';
import {
  athletes,
  RECORD_TABLES,
  reports,
  sessions,
  shares,
  trials,
} from '@/lib/database/schema/records';
import { conflicts, uploadQueue } from '@/lib/database/schema/sync';
import type { RecordType } from '@/lib/records';
import { RECORD_TYPES, type Removal } from '@/lib/sync/types';
import { keepUnsyncedWork } from '@/lib/sync/unsynced-work';

/**
 * Erases records that the server deleted or no longer shares, with their descendants, queue entries
 * and conflicts. A removal of a trial or a report is implied by that of its session.
 */
export async function removeRecords(transaction: Transaction, removals: Removal[]): Promise<void> {
  if (removals.length === 0) return;
  const listIds = (type: Removal['type']) =>
    removals.filter((removal) => removal.type === type).map((removal) => removal.id);
  const athleteIds = listIds('athlete');
  const sessionIds = listIds('session');

  const conditions: Record<RecordType, SQL | undefined> = {
    athlete: inIds(athletes.id, athleteIds),
    session: or(inIds(sessions.athleteId, athleteIds), inIds(sessions.id, sessionIds)),
    trial: or(inIds(trials.athleteId, athleteIds), inIds(trials.sessionId, sessionIds)),
    report: or(inIds(reports.athleteId, athleteIds), inIds(reports.id, sessionIds)),
    share: or(inIds(shares.athleteId, athleteIds), inIds(shares.id, listIds('share'))),
  };
  await keepUnsyncedWork(transaction, conditions);
  for (const type of RECORD_TYPES) await eraseRecords(transaction, type, conditions[type]);

  await transaction.db
    .delete(conflicts)
    .where(
      and(
        ne(conflicts.reason, 'deleted_elsewhere'),
        or(
          inIds(conflicts.id, listIds('conflict')),
          inIds(conflicts.athleteId, athleteIds),
          inIds(conflicts.sessionId, sessionIds),
        ),
      ),
    );
}

/** Deletes the rows that match `condition`, or all rows without one, and their queue entries. */
export async function eraseRecords(
  { db }: Transaction,
  type: RecordType,
  condition?: SQL,
): Promise<void> {
  const table = RECORD_TABLES[type];
  const ids = db.select({ id: table.id }).from(table).where(condition);
  await db
    .delete(uploadQueue)
    .where(and(eq(uploadQueue.recordType, type), inArray(uploadQueue.recordId, ids)));
  await db.delete(table).where(condition);
}

/** The server never stored a share that it rejected, so there is nothing to revoke. */
export function cancelRejectedShare(transaction: Transaction, shareId: string): Promise<void> {
  return eraseRecords(transaction, 'share', eq(shares.id, shareId));
}
