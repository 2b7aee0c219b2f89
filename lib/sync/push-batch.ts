import type { PushRequest } from '@/lib/api/sync';
import type { Reader } from '@/lib/database/database';
import { getStoredRecords } from '@/lib/database/stored-records';
import { getSyncState } from '@/lib/database/sync-state';
import { listWaitingEntries, type QueueEntry } from '@/lib/database/upload-queue';
import type { RecordType, StoredRecord } from '@/lib/records';
import { RECORD_TYPES, type PushedChange } from '@/lib/sync/types';

const MAX_CHANGE_COUNT = 500;
const MAX_BYTE_COUNT = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export type PushBatch = {
  request: PushRequest;
  /** `entries[index]` produced `request.changes[index]`. */
  entries: QueueEntry[];
  /** An entry with a higher sequence was edited after the batch was read. */
  lastSequence: number;
  /** No entry followed the batch when it was read. */
  isLast: boolean;
};

/** Reads the oldest waiting changes that fit in one request. */
export async function readPushBatch(reader: Reader, afterPosition: number): Promise<PushBatch> {
  const { deviceId, epoch, cursor, lastSequence } = await getSyncState(reader);
  const entries = await listWaitingEntries(reader, MAX_CHANGE_COUNT, afterPosition);
  const recordsByType = new Map<string, Map<string, StoredRecord<RecordType>>>();
  for (const type of RECORD_TYPES) {
    const ids = entries.filter((entry) => entry.recordType === type).map((entry) => entry.recordId);
    recordsByType.set(type, await getStoredRecords(reader, type, ids));
  }

  const changes = limitByteCount(
    entries.map((entry) =>
      buildChange(entry, recordsByType.get(entry.recordType)?.get(entry.recordId)),
    ),
  );
  return {
    request: { deviceId, epoch, since: cursor, changes },
    entries: entries.slice(0, changes.length),
    lastSequence,
    isLast: changes.length === entries.length && entries.length < MAX_CHANGE_COUNT,
  };
}

function buildChange(entry: QueueEntry, record?: StoredRecord<RecordType>): PushedChange {
  const { recordType: type, recordId: id, sequence, baseChangedAt, seenUntil } = entry;
  if (type === 'conflict') return { type, record: { id, deleted: true }, sequence, baseChangedAt };
  if (!record) throw new Error(`The queue names ${type} id=${id}, which is not stored`);

  // The server ignores the fields that it sets itself and those that stay on the device.
  const isDelete = 'deleted' in record && record.deleted;
  return { type, record, sequence, baseChangedAt, ...(isDelete && { seenUntil }) } as PushedChange;
}

/** Always keeps the first change, so that the queue advances. */
function limitByteCount(changes: PushedChange[]): PushedChange[] {
  let byteCount = 0;
  const overflowIndex = changes.findIndex((change) => {
    byteCount += JSON.stringify(change).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    return byteCount > MAX_BYTE_COUNT;
  });
  return overflowIndex === -1 ? changes : changes.slice(0, Math.max(overflowIndex, 1));
}
