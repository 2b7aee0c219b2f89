import { and, eq, gt, isNotNull, isNull, lte, sql } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/database/database';
import { inIds } from '@/lib/database/in-ids';
import { RECORD_TABLES } from '@/lib/database/schema/records';
import {
  conflicts,
  syncState,
  uploadQueue,
  type QueuedType,
  type RejectionReason,
} from '@/lib/database/schema/sync';
import type { RecordType } from '@/lib/records';

export type QueueEntry = typeof uploadQueue.$inferSelect;

const QUEUED_TABLES = { ...RECORD_TABLES, conflict: conflicts };
const NOT_REJECTED = { rejectionReason: null, awaitedParentId: null };

/** Queues stored records. An existing entry keeps its position and its `baseChangedAt`. */
export async function enqueueRecords(
  transaction: Transaction,
  type: QueuedType,
  recordIds: string[],
): Promise<void> {
  await advanceSequence(transaction);
  await transaction.db.run(sql`
    insert into ${uploadQueue} (record_type, record_id, sequence, base_changed_at, seen_until)
    select ${type}, record.id, state.last_sequence, record.changed_at, state.cursor
    from json_each(${JSON.stringify(recordIds)}) as requested
    cross join ${QUEUED_TABLES[type]} as record on record.id = requested.value
    cross join ${syncState} as state
    order by requested.key
    on conflict (record_id, record_type) do update
    set sequence = excluded.sequence, seen_until = excluded.seen_until,
      rejection_reason = null, awaited_parent_id = null`);
}

/** Queues every stored record of `type` at the end of the queue, moving existing entries there. */
export async function enqueueAllRecords(transaction: Transaction, type: RecordType): Promise<void> {
  await advanceSequence(transaction);
  await transaction.db.run(sql`
    insert or replace into ${uploadQueue}
      (record_type, record_id, sequence, base_changed_at, seen_until)
    select ${type}, record.id, state.last_sequence, record.changed_at, entry.seen_until
    from ${RECORD_TABLES[type]} as record
    cross join ${syncState} as state
    left join ${uploadQueue} as entry
      on entry.record_id = record.id and entry.record_type = ${type}`);
}

/** The oldest entries that are not rejected. */
export function listWaitingEntries(
  { db }: Reader,
  limit: number,
  afterPosition = 0,
): Promise<QueueEntry[]> {
  return db
    .select()
    .from(uploadQueue)
    .where(and(gt(uploadQueue.position, afterPosition), isNull(uploadQueue.rejectionReason)))
    .orderBy(uploadQueue.position)
    .limit(limit);
}

export async function hasWaitingEntry({ driver }: Reader): Promise<boolean> {
  // Every step of a sync asks, and building the query with Drizzle takes longer than running it.
  const statement = 'select 1 from upload_queue where rejection_reason is null limit 1';
  return (await driver.query(statement, [])).length > 0;
}

/** A session and its report share an id, so the caller also compares `recordType`. */
export async function listEntriesByRecordId(
  { db, driver }: Reader,
  recordIds: string[],
): Promise<QueueEntry[]> {
  // During a restore the queue is empty, and SQLite would still sort the ids of each page.
  if ((await driver.query('select 1 from upload_queue limit 1', [])).length === 0) return [];
  return db.select().from(uploadQueue).where(inIds(uploadQueue.recordId, recordIds));
}

/** Deletes the entries that have no change after `lastSequence`, and returns their positions. */
export async function clearEntries(
  { db }: Transaction,
  positions: number[],
  lastSequence: number,
): Promise<Set<number>> {
  const clearedEntries = await db
    .delete(uploadQueue)
    .where(and(inIds(uploadQueue.position, positions), lte(uploadQueue.sequence, lastSequence)))
    .returning({ position: uploadQueue.position });
  return new Set(clearedEntries.map((entry) => entry.position));
}

/** Has no effect when the record was edited after `entry` was read. */
export async function rejectEntry(
  { db }: Transaction,
  entry: QueueEntry,
  rejection: { rejectionReason: RejectionReason; awaitedParentId: string | null },
): Promise<void> {
  await db
    .update(uploadQueue)
    .set(rejection)
    .where(and(eq(uploadQueue.position, entry.position), eq(uploadQueue.sequence, entry.sequence)));
}

/** Clears the rejections of the children of `parentIds`, or all rejections when it is omitted. */
export async function clearRejections({ db }: Transaction, parentIds?: string[]): Promise<void> {
  await db
    .update(uploadQueue)
    .set(NOT_REJECTED)
    .where(
      and(
        isNotNull(uploadQueue.rejectionReason),
        parentIds && inIds(uploadQueue.awaitedParentId, parentIds),
      ),
    );
}

async function advanceSequence({ db }: Transaction): Promise<void> {
  await db.update(syncState).set({ lastSequence: sql`${syncState.lastSequence} + 1` });
}
