import type { PullResponse } from '@/lib/api/sync';
import { saveLocalConflict } from '@/lib/database/conflicts';
import type { Transaction } from '@/lib/database/database';
import { getStoredRecord } from '@/lib/database/stored-records';
import { getSyncState, updateSyncState } from '@/lib/database/sync-state';
import {
  clearEntries,
  hasWaitingEntry,
  listEntriesByRecordId,
  type QueueEntry,
} from '@/lib/database/upload-queue';
import { awaitBoth } from '@/lib/sync/await-both';
import { adoptEpoch } from '@/lib/sync/epoch';
import { removeRecords } from '@/lib/sync/removals';
import { storeServerChanges } from '@/lib/sync/server-changes';
import type { ServerChange, SyncTarget } from '@/lib/sync/types';

// A landing waits for the transaction that applies one page.
export const PAGE_SIZE = 1000;

/**
 * Applies pages until the last one, and resolves to true if it got there. It stops early when
 * something waits to be sent. The next page is requested while the current one is applied.
 */
export async function pullPages(
  { database, api, signal }: SyncTarget,
  onApplied: (recordCount: number) => void,
): Promise<boolean> {
  const fetchPage = (since: string | null) => api.pull({ since, limit: PAGE_SIZE }, signal);

  async function storePage(page: PullResponse) {
    const isApplied = await database.write((transaction) => applyPage(transaction, page), 'sync');
    if (isApplied) onApplied(page.changes.length);
    return isApplied && !(await database.read(hasWaitingEntry));
  }

  let page = await fetchPage((await database.read(getSyncState)).cursor);
  while (page.hasMore) {
    const [nextPage, canContinue] = await awaitBoth(fetchPage(page.nextSince), storePage(page));
    if (!canContinue) return false;
    page = nextPage;
  }
  return storePage(page);
}

/** Resolves to false when the page is discarded. */
async function applyPage(transaction: Transaction, page: PullResponse): Promise<boolean> {
  const { epoch } = await getSyncState(transaction);
  if (epoch !== null && epoch !== page.epoch) {
    await adoptEpoch(transaction, page.epoch);
    return false;
  }

  const { changes, outdatedEntries } = await compareWithQueue(transaction, page.changes);
  // Only the server can decide between a waiting edit and another device's version.
  if (outdatedEntries.some((entry) => entry.rejectionReason === null)) return false;

  await removeRecords(transaction, page.removals);
  for (const entry of outdatedEntries) await keepRejectedVersion(transaction, entry);
  await storeServerChanges(transaction, changes);
  await updateSyncState(transaction, {
    cursor: page.nextSince,
    epoch: page.epoch,
    ...(!page.hasMore && { lastSyncedAt: transaction.timestamp }),
  });
  return true;
}

/** Finds the entries whose record changed on the server, and omits versions that were edited. */
async function compareWithQueue(transaction: Transaction, pulledChanges: ServerChange[]) {
  const entries = await listEntriesByRecordId(
    transaction,
    pulledChanges.map(({ record }) => record.id),
  );
  const entriesByKey = new Map(
    entries.map((entry) => [`${entry.recordType}/${entry.recordId}`, entry]),
  );

  const changes: ServerChange[] = [];
  const outdatedEntries: QueueEntry[] = [];
  for (const change of pulledChanges) {
    const entry = entriesByKey.get(`${change.type}/${change.record.id}`);
    if (entry?.baseChangedAt === change.record.changedAt) continue;
    if (entry) outdatedEntries.push(entry);
    changes.push(change);
  }
  return { changes, outdatedEntries };
}

async function keepRejectedVersion(transaction: Transaction, entry: QueueEntry): Promise<void> {
  await clearEntries(transaction, [entry.position], entry.sequence);
  const { recordType, recordId } = entry;
  if (recordType !== 'athlete' && recordType !== 'session' && recordType !== 'trial') return;
  const record = await getStoredRecord(transaction, recordType, recordId);
  if (!record) return;

  await saveLocalConflict(transaction, {
    reason: 'rejected_edit',
    recordType,
    losingVersion: record,
  });
}
