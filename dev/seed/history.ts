import { addSeconds, subDays } from 'date-fns';

import { SIMULATED_MAT } from '@/dev/mat/simulated-radio';
import { generateJumpSets, type Ability, type SessionKind } from '@/dev/seed/jump-sets';
import { varyValue, type Random } from '@/dev/seed/random';
import type { Transaction } from '@/lib/database/database';
import { insertRecord, insertRecords } from '@/lib/database/record-writes';
import { regenerateReport } from '@/lib/database/reports';
import { calculateEnergyJ, calculateHeightCm, calculateQ } from '@/lib/metrics/measures';
import type { Athlete } from '@/lib/records';

// Newest first: a test every two weeks, and reactive work four days before each.
const DEFAULT_KINDS: SessionKind[] = ['smart', 'repeated_jumps', 'cmj_check', 'reactive'];
const TEST_INTERVAL_DAYS = 14;
const REACTIVE_LEAD_DAYS = 4;
const DAILY_SPREAD_PCT = 2.2;
const SECONDS_PER_TRIAL = { smart: 56, manual: 20 };

export type HistoryPlan = {
  ability: Ability;
  sessionCount: number;
  latestStartedAt: Date;
  /** The latest session's height against the athlete's typical height. */
  latestChangePct: number;
  latestNotes?: string;
  /** Repeats, newest first. */
  kinds?: SessionKind[];
};

/** Stores and queues an athlete's completed sessions, oldest first. */
export async function recordHistory(
  transaction: Transaction,
  athlete: Athlete,
  plan: HistoryPlan,
  random: Random,
): Promise<void> {
  const { ability, kinds = DEFAULT_KINDS } = plan;
  for (let index = plan.sessionCount - 1; index >= 0; index -= 1) {
    const isLatest = index === 0;
    const ageDays = Math.floor(index / 2) * TEST_INTERVAL_DAYS + (index % 2) * REACTIVE_LEAD_DAYS;
    const dailyAbility: Ability = {
      ...ability,
      cmjHeightCm: isLatest
        ? ability.cmjHeightCm * (1 + plan.latestChangePct / 100)
        : varyValue(random, ability.cmjHeightCm, DAILY_SPREAD_PCT),
      elasticityPct: varyValue(random, ability.elasticityPct, isLatest ? 0 : 15),
      rightLegRatio: varyValue(random, ability.rightLegRatio, isLatest ? 0 : 3),
      hopContactMs: varyValue(random, ability.hopContactMs, DAILY_SPREAD_PCT),
    };
    const session: SessionPlan = {
      kind: kinds[index % kinds.length] ?? 'smart',
      ability: dailyAbility,
      startedAt: subDays(plan.latestStartedAt, ageDays),
      notes: (isLatest && plan.latestNotes) || null,
    };
    await recordSession(transaction, athlete, session, random);
  }
}

type SessionPlan = { kind: SessionKind; ability: Ability; startedAt: Date; notes: string | null };

async function recordSession(
  transaction: Transaction,
  { id: athleteId, massKg }: Athlete,
  { kind, ability, startedAt, notes }: SessionPlan,
  random: Random,
): Promise<void> {
  const sessionId = transaction.createId();
  const protocol = kind === 'smart' ? 'smart' : 'manual';
  const jumps = generateJumpSets(kind, ability, random).flatMap(({ jumps, ...set }, setIndex) =>
    jumps.map((jump) => ({ ...set, ...jump, setIndex })),
  );

  await insertRecord(transaction, 'session', {
    id: sessionId,
    athleteId,
    protocol,
    startedAt: startedAt.toISOString(),
    endedAt: addSeconds(startedAt, jumps.length * SECONDS_PER_TRIAL[protocol]).toISOString(),
    status: 'completed',
    massKgAtTest: massKg,
    matId: SIMULATED_MAT.id,
    notes,
    skippedGestures: [],
    deleted: false,
  });
  const trials = jumps.map((jump, order) => ({
    ...jump,
    id: transaction.createId(),
    sessionId,
    athleteId,
    order,
    heightCm: calculateHeightCm(jump.flightMs),
    energyJ: calculateEnergyJ(jump.flightMs, massKg),
    q: jump.contactMs === null ? null : calculateQ(jump.flightMs, jump.contactMs),
    discarded: false,
    discardReason: null,
  }));
  await insertRecords(transaction, 'trial', trials);
  await regenerateReport(transaction, sessionId);
}
