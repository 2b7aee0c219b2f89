import type { PushResponse } from '@/lib/api/sync';
import type { Transaction } from '@/lib/database/database';
import { setTrialVersions } from '@/lib/database/stored-records';
import { updateSyncState } from '@/lib/database/sync-state';
import { clearEntries, hasWaitingEntry } from '@/lib/database/upload-queue';
import type { PushBatch } from '@/lib/sync/push-batch';
import { removeRecords } from '@/lib/sync/removals';
import { storeServerChanges } from '@/lib/sync/server-changes';
import type { PushedChange, Removal, ServerChange } from '@/lib/sync/types';

export async function applyResults(
  transaction: Transaction,
  batch: PushBatch,
  { epoch, nextSince, results }: PushResponse,
): Promise<void> {
  const outcomes = batch.entries.map((entry, index) => {
    const result = results[index];
    const change = batch.request.changes[index];
    if (!change || result?.id !== entry.recordId) {
      throw new Error(`results[${index}] does not match ${entry.recordType} id=${entry.recordId}`);
    }
    return { position: entry.position, change, result };
  });

  // Removal comes first, because it finds unsynced work through the queue.
  await removeRecords(
    transaction,
    outcomes.filter(({ result }) => result.record === null).map(({ change }) => toRemoval(change)),
  );
  const clearedPositions = await clearEntries(
    transaction,
    outcomes.map(({ position }) => position),
    batch.lastSequence,
  );

  const serverChanges: ServerChange[] = [];
  // Trials are most of a backup, and setting one column is much faster than storing whole rows.
  const trialIdsByVersion = new Map<string, string[]>();
  for (const { position, change, result } of outcomes) {
    if (result.conflict) serverChanges.push({ type: 'conflict', record: result.conflict });
    // An entry that was not cleared holds a later edit, which the stored version must not replace.
    if (!result.record || !clearedPositions.has(position)) continue;

    if (result.type === 'trial' && differsOnlyInVersion(result.record, change.record)) {
      const trialIds = trialIdsByVersion.get(result.record.changedAt) ?? [];
      trialIds.push(result.id);
      trialIdsByVersion.set(result.record.changedAt, trialIds);
    } else {
      serverChanges.push(result as ServerChange);
    }
  }
  for (const [changedAt, trialIds] of trialIdsByVersion) {
    await setTrialVersions(transaction, trialIds, changedAt);
  }
  await storeServerChanges(transaction, serverChanges);
  await updateSyncState(transaction, {
    epoch,
    ...(nextSince && { cursor: nextSince }),
    ...(nextSince &&
      !(await hasWaitingEntry(transaction)) && { lastSyncedAt: transaction.timestamp }),
  });
}

/** A trial or a report is only ever deleted together with its session. */
function toRemoval({ type, record }: PushedChange): Removal {
  return 'sessionId' in record
    ? { type: 'session', id: record.sessionId }
    : { type, id: record.id };
}

function differsOnlyInVersion(stored: object, pushed: Record<string, unknown>): boolean {
  return Object.entries(stored).every(
    ([key, value]) => key === 'changedAt' || value === pushed[key],
  );
}
