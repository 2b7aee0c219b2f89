import { randomUUID } from 'node:crypto';

import { calculateEnergyJ, calculateHeightCm } from '@/lib/metrics/measures';
import type { Athlete, AthleteProfile, Session, Trial } from '@/lib/records';
import { normalizeSearchText } from '@/lib/search-text';

export const TEST_ASSESSOR_ID = '00000000-0000-4000-8000-000000000001';

const TIMESTAMP = '2027-01-11T09:20:00.000Z';
const MASS_KG = 70;

function buildSyncedFields() {
  return { id: randomUUID(), ownerId: TEST_ASSESSOR_ID, updatedAt: TIMESTAMP, changedAt: null };
}

export function buildAthleteProfile(overrides: Partial<AthleteProfile> = {}): AthleteProfile {
  return {
    name: 'Nora Vidal',
    massKg: MASS_KG,
    birthDate: null,
    sex: null,
    heightCm: null,
    sport: null,
    team: null,
    email: null,
    dominantLeg: null,
    notes: null,
    ...overrides,
  };
}

export function buildAthlete(overrides: Partial<Athlete> = {}): Athlete {
  const profile = buildAthleteProfile(overrides);
  return {
    ...buildSyncedFields(),
    searchName: normalizeSearchText(profile.name),
    ownerName: null,
    deleted: false,
    ...profile,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    ...buildSyncedFields(),
    athleteId: randomUUID(),
    protocol: 'manual',
    startedAt: TIMESTAMP,
    endedAt: overrides.startedAt ?? TIMESTAMP,
    status: 'completed',
    massKgAtTest: MASS_KG,
    matId: null,
    notes: null,
    skippedGestures: [],
    deleted: false,
    ...overrides,
  };
}

export function buildTrial(overrides: Partial<Trial> = {}): Trial {
  const flightMs = overrides.flightMs ?? 500;
  return {
    ...buildSyncedFields(),
    sessionId: randomUUID(),
    athleteId: randomUUID(),
    gesture: 'CMJ',
    label: null,
    order: 0,
    setIndex: 0,
    contactMs: null,
    flightMs,
    heightCm: calculateHeightCm(flightMs),
    energyJ: calculateEnergyJ(flightMs, MASS_KG),
    q: null,
    discarded: false,
    discardReason: null,
    ...overrides,
  };
}
