import { sql } from 'drizzle-orm';

import type { Transaction } from '@/lib/database/database';
import { RECORD_TABLES } from '@/lib/database/schema/records';
import { syncState, uploadQueue } from '@/lib/database/schema/sync';
import type { RecordType } from '@/lib/records';

/** Queues stored records. An existing entry keeps its position and its `baseChangedAt`. */
export async function enqueueRecords(
  { db }: Transaction,
  type: RecordType,
  recordIds: string[],
): Promise<void> {
  await db.update(syncState).set({ lastSequence: sql`${syncState.lastSequence} + 1` });
  await db.run(sql`
    insert into ${uploadQueue} (record_type, record_id, sequence, base_changed_at, seen_until)
    select ${type}, record.id, state.last_sequence, record.changed_at, state.cursor
    from json_each(${JSON.stringify(recordIds)}) as requested
    cross join ${RECORD_TABLES[type]} as record on record.id = requested.value
    cross join ${syncState} as state
    order by requested.key
    on conflict (record_id, record_type) do update
    set sequence = excluded.sequence, seen_until = excluded.seen_until`);
}
