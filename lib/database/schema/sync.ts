import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/lib/records';

/** Holds exactly one row, created with the file. */
export const syncState = sqliteTable('sync_state', {
  deviceId: text().primaryKey(),
  lastSequence: integer().notNull(),
  /** The `nextSince` of the last applied pull page. */
  cursor: text(),
});

/** One entry per record with unsent changes, at the position of the first of them. */
export const uploadQueue = sqliteTable(
  'upload_queue',
  {
    position: integer().primaryKey({ autoIncrement: true }),
    recordType: text().$type<RecordType>().notNull(),
    recordId: text().notNull(),
    sequence: integer().notNull(),
    /** The version that the first unsent change started from; null for a new record. */
    baseChangedAt: text(),
    /** The pull cursor at the last change. A delete sends it. */
    seenUntil: text(),
  },
  (table) => [uniqueIndex('upload_queue_record').on(table.recordId, table.recordType)],
);
