import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TEAM_PROTOCOLS } from '@/lib/team/protocols';

export type Participant = {
  athleteId: string;
  massKg: number;
  /** Null until the athlete's turn, and again after a turn without a jump. */
  sessionId: string | null;
  isAbsent: boolean;
};

/** The progress of each team test of this device. It is never synced; the sessions are. */
export const teamTests = sqliteTable('team_tests', {
  id: text().primaryKey(),
  team: text(),
  protocol: text({ enum: TEAM_PROTOCOLS }).notNull(),
  status: text({ enum: ['in_progress', 'completed'] }).notNull(),
  startedAt: text().notNull(),
  stepIndex: integer().notNull(),
  participants: text({ mode: 'json' }).$type<Participant[]>().notNull(),
  /** The ids of the athletes who have yet to finish the step. The first is the current athlete. */
  queue: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export type TeamTest = typeof teamTests.$inferSelect;
