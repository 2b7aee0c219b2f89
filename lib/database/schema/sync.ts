import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import type { Athlete, RecordType, Session, Trial } from '@/lib/records';

/** A `conflict` entry is the dismissal of a conflict. */
export type QueuedType = RecordType | 'conflict';
export type RejectionReason = ApiSchemas['Rejection']['reason'];
export type KeptSession = { session: Session; trials: Trial[] };

/** Holds exactly one row, created with the file. */
export const syncState = sqliteTable('sync_state', {
  deviceId: text().primaryKey(),
  lastSequence: integer().notNull(),
  /** The `nextSince` of the last applied pull page or push response. */
  cursor: text(),
  /** Changes when the server is restored from a backup; null until the first response. */
  epoch: text(),
  /** Device time of the last sync that left nothing to pull. */
  lastSyncedAt: text(),
});

/** One entry per record with unsent changes, at the position of the first of them. */
export const uploadQueue = sqliteTable(
  'upload_queue',
  {
    position: integer().primaryKey({ autoIncrement: true }),
    recordType: text().$type<QueuedType>().notNull(),
    recordId: text().notNull(),
    sequence: integer().notNull(),
    /** The version that the first unsent change started from; null for a new record. */
    baseChangedAt: text(),
    /** The pull cursor at the last change. A delete sends it. */
    seenUntil: text(),
    /** While it is set, the entry is not sent. */
    rejectionReason: text().$type<RejectionReason>(),
    /** The parent of a rejected record. Its arrival from the server clears the rejection. */
    awaitedParentId: text(),
  },
  (table) => [
    uniqueIndex('upload_queue_record').on(table.recordId, table.recordType),
    index('upload_queue_rejected')
      .on(table.awaitedParentId)
      .where(sql`rejection_reason is not null`),
  ],
);

/** Versions that lost. `changedAt` tells the server's from those that only this device has. */
export const conflicts = sqliteTable(
  'conflicts',
  {
    id: text().primaryKey(),
    reason: text({
      enum: ['concurrent_edit', 'delete_refused', 'rejected_edit', 'deleted_elsewhere'],
    }).notNull(),
    recordType: text({ enum: ['athlete', 'session', 'trial'] }).notNull(),
    recordId: text().notNull(),
    athleteId: text().notNull(),
    sessionId: text(),
    losingVersion: text({ mode: 'json' }).$type<Athlete | Session | Trial>().notNull(),
    /** For `deleted_elsewhere`, whose `losingVersion` is the athlete of these sessions. */
    keptSessions: text({ mode: 'json' }).$type<KeptSession[]>().notNull(),
    createdAt: text().notNull(),
    /** Null when the conflict exists only on this device. */
    changedAt: text(),
  },
  (table) => [
    index('conflicts_athlete').on(table.athleteId),
    index('conflicts_session').on(table.sessionId),
  ],
);
