import { ApiError } from '@/lib/api/api-error';
import type { PushResponse } from '@/lib/api/sync';
import type { ApiSchemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import { rejectEntry } from '@/lib/database/upload-queue';
import { awaitBoth } from '@/lib/sync/await-both';
import { adoptEpoch } from '@/lib/sync/epoch';
import { readPushBatch, type PushBatch } from '@/lib/sync/push-batch';
import { applyResults } from '@/lib/sync/push-results';
import type { PushedChange, SyncTarget } from '@/lib/sync/types';

type AcknowledgedBatch = { batch: PushBatch; response: PushResponse };

/**
 * Sends the queue once from start to end, or until the server refuses a batch. One request is in
 * flight at a time; meanwhile the previous response is stored and the next batch is read.
 * Resolves to true when the last response showed that there is nothing to pull.
 */
export async function pushQueue(
  { database, api, signal }: SyncTarget,
  onAcknowledged: (changeCount: number) => void,
): Promise<boolean> {
  async function storeResponse(acknowledged?: AcknowledgedBatch) {
    if (!acknowledged) return;
    const { batch, response } = acknowledged;
    await database.write((transaction) => applyResults(transaction, batch, response), 'sync');
    onAcknowledged(batch.entries.length);
  }

  function readBatchAfter(batch?: PushBatch) {
    return database.read((reader) => readPushBatch(reader, batch?.entries.at(-1)?.position ?? 0));
  }

  let acknowledged: AcknowledgedBatch | undefined;
  let nextBatch: PushBatch | null = await readBatchAfter();
  while (nextBatch && nextBatch.entries.length > 0) {
    const batch: PushBatch = nextBatch;
    // The batch was read before the previous response, which can hold the epoch and a cursor.
    const epoch = acknowledged?.response.epoch ?? batch.request.epoch;
    const since = acknowledged?.response.nextSince ?? batch.request.since;
    try {
      const [response, followingBatch] = await awaitBoth(
        api.push({ ...batch.request, epoch, since }, signal),
        storeResponse(acknowledged).then(() => (batch.isLast ? null : readBatchAfter(batch))),
      );
      acknowledged = { batch, response };
      nextBatch = followingBatch;
    } catch (error) {
      const body = error instanceof ApiError ? error.body : null;
      if (!body?.epoch && !body?.rejections?.length) throw error;
      await database.write((transaction) => applyRefusal(transaction, batch, body), 'sync');
      return false;
    }
  }
  await storeResponse(acknowledged);
  return Boolean(acknowledged?.response.nextSince);
}

/** The server applied none of the batch. */
async function applyRefusal(
  transaction: Transaction,
  batch: PushBatch,
  { epoch, rejections }: ApiSchemas['ErrorResponse'],
): Promise<void> {
  if (epoch) return adoptEpoch(transaction, epoch);

  for (const { index, reason } of rejections ?? []) {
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
