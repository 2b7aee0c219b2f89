import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { GESTURES, type SmartGesture } from '@/lib/gestures';

// There are no foreign keys, because a pull can deliver a child one page before its parent.
// Times are UTC ISO 8601 with milliseconds, so they sort as text.

const syncedColumns = {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  /** Device time of the last edit. */
  updatedAt: text().notNull(),
  /** Server time and version of the record; null until the server has acknowledged it. */
  changedAt: text(),
};

export const athletes = sqliteTable(
  'athletes',
  {
    ...syncedColumns,
    name: text().notNull(),
    /** `normalizeSearchText(name)`. Stored on the device only. */
    searchName: text().notNull(),
    /** Set by the server; null for an athlete that was never pulled. */
    ownerName: text(),
    /** Calendar date, YYYY-MM-DD. */
    birthDate: text(),
    sex: text({ enum: ['F', 'M', 'other'] }),
    massKg: real().notNull(),
    heightCm: real(),
    sport: text(),
    team: text(),
    email: text(),
    dominantLeg: text({ enum: ['left', 'right'] }),
    notes: text(),
    deleted: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('athletes_search_name').on(table.searchName),
    index('athletes_team').on(table.team),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    ...syncedColumns,
    athleteId: text().notNull(),
    protocol: text({ enum: ['manual', 'smart'] }).notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    status: text({ enum: ['in_progress', 'completed', 'abandoned'] }).notNull(),
    massKgAtTest: real().notNull(),
    matId: text(),
    notes: text(),
    skippedGestures: text({ mode: 'json' }).$type<SmartGesture[]>().notNull(),
    deleted: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('sessions_athlete').on(table.athleteId, table.startedAt),
    index('sessions_started_at').on(table.startedAt),
  ],
);

export const trials = sqliteTable(
  'trials',
  {
    ...syncedColumns,
    sessionId: text().notNull(),
    athleteId: text().notNull(),
    gesture: text({ enum: GESTURES }).notNull(),
    label: text(),
    /** Zero-based index in the session. */
    order: integer().notNull(),
    setIndex: integer().notNull(),
    contactMs: real(),
    flightMs: real().notNull(),
    heightCm: real().notNull(),
    energyJ: real().notNull(),
    q: real(),
    discarded: integer({ mode: 'boolean' }).notNull(),
    discardReason: text({ enum: ['assessor', 'rebound'] }),
  },
  (table) => [
    index('trials_session').on(table.sessionId),
    index('trials_athlete').on(table.athleteId, table.gesture),
  ],
);

export type Indicators = {
  elasticityPct: number | null;
  armPct: number | null;
  symmetryPct: number | null;
  weakerLeg: 'left' | 'right' | null;
  stabilityPct: number | null;
};

/** A report's `id` equals its `sessionId`. */
export const reports = sqliteTable(
  'reports',
  {
    ...syncedColumns,
    sessionId: text().notNull(),
    athleteId: text().notNull(),
    indicators: text({ mode: 'json' }).$type<Indicators>().notNull(),
    text: text().notNull(),
    generatedAt: text().notNull(),
  },
  (table) => [index('reports_athlete').on(table.athleteId)],
);

export const shares = sqliteTable(
  'shares',
  {
    ...syncedColumns,
    athleteId: text().notNull(),
    colleagueEmail: text().notNull(),
    colleagueId: text(),
    status: text({ enum: ['pending', 'active', 'revoked'] }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('shares_athlete').on(table.athleteId)],
);

export const RECORD_TABLES = {
  athlete: athletes,
  session: sessions,
  trial: trials,
  report: reports,
  share: shares,
};
