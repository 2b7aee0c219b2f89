import { ApiError } from '@/lib/api/api-error';
import type { PushResponse } from '@/lib/api/sync';
import type { ApiSchemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import { updateSyncState } from '@/lib/database/sync-state';
import { clearEntries, rejectEntry } from '@/lib/database/upload-queue';
import { adoptEpoch } from '@/lib/sync/epoch';
import { readPushBatch, type PushBatch } from '@/lib/sync/push-batch';
import { removeRecords } from '@/lib/sync/removals';
import { storeServerChanges } from '@/lib/sync/server-changes';
import type { PushedChange, Removal, ServerChange, SyncTarget } from '@/lib/sync/types';

/** Sends one batch. Resolves to the number of acknowledged changes, or null if none was waiting. */
export async function pushBatch({ database, api, signal }: SyncTarget): Promise<number | null> {
  const batch = await database.read(readPushBatch);
  if (batch.entries.length === 0) return null;

  try {
    const response = await api.push(batch.request, signal);
    await database.write((transaction) => applyResults(transaction, batch, response), 'sync');
    return batch.entries.length;
  } catch (error) {
    const { epoch, rejections } = (error instanceof ApiError && error.body) || {};
    if (epoch) {
      await database.write((transaction) => adoptEpoch(transaction, epoch), 'sync');
    } else if (rejections?.length) {
      await database.write((transaction) => markRejected(transaction, batch, rejections), 'sync');
    } else {
      throw error;
    }
    return 0;
  }
}

async function applyResults(
  transaction: Transaction,
  batch: PushBatch,
  { epoch, results }: PushResponse,
): Promise<void> {
  const outcomes = batch.entries.map((entry, index) => {
    const result = results[index];
    const change = batch.request.changes[index];
    if (!change || result?.id !== entry.recordId) {
      throw new Error(`results[${index}] does not answer ${entry.recordType} id=${entry.recordId}`);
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
  for (const { position, result } of outcomes) {
    // An entry that was not cleared holds a later edit, which the stored version must not replace.
    if (result.record && clearedPositions.has(position)) serverChanges.push(result as ServerChange);
    if (result.conflict) serverChanges.push({ type: 'conflict', record: result.conflict });
  }
  await storeServerChanges(transaction, serverChanges);
  await updateSyncState(transaction, { epoch });
}

/** A trial or a report is only ever deleted together with its session. */
function toRemoval({ type, record }: PushedChange): Removal {
  return 'sessionId' in record
    ? { type: 'session', id: record.sessionId }
    : { type, id: record.id };
}

async function markRejected(
  transaction: Transaction,
  batch: PushBatch,
  rejections: ApiSchemas['Rejection'][],
): Promise<void> {
  for (const { index, reason } of rejections) {
    const entry = batch.entries[index];
    const change = batch.request.changes[index];
    if (!entry || !change) throw new Error(`Rejection index=${index} is outside the batch`);
    await rejectEntry(transaction, entry, {
      rejectionReason: reason,
      awaitedParentId: getParentId(change),
    });
  }
}

function getParentId({ record }: PushedChange): string | null {
  if ('sessionId' in record) return record.sessionId;
  return 'athleteId' in record ? record.athleteId : null;
}
