import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { GESTURES } from '@/lib/gestures';

/** The current set of each session that this device is recording. It is never synced. */
export const recordings = sqliteTable('recordings', {
  sessionId: text().primaryKey(),
  gesture: text({ enum: GESTURES }).notNull(),
  label: text(),
  setIndex: integer().notNull(),
});
