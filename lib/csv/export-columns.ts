import type { CsvValue } from '@/lib/csv/csv-format';
import type { SessionDetail } from '@/lib/database/sessions';
import { SMART_GESTURES } from '@/lib/gestures';
import { calculateIndicators, summarizeStepHeights } from '@/lib/metrics/indicators';
import { calculateEnergyJ, calculateRsi, MIN_VALID_FLIGHT_MS } from '@/lib/metrics/measures';
import { findSuspectTrialIds, isCountedTrial } from '@/lib/metrics/trials';
import type { Athlete, Trial } from '@/lib/records';
import { hasReport } from '@/lib/report/smart-report';

/** Maps each header to its value, in column order. */
export type ExportColumns<Row> = Record<string, (row: Row) => CsvValue>;

type TrialRow = SessionDetail & { trial: Trial; isSuspect: boolean };

/** The import recognizes each of these headers. */
export const ROSTER_COLUMNS: ExportColumns<Athlete> = {
  Name: (athlete) => athlete.name,
  'Birth date': (athlete) => athlete.birthDate,
  Sex: (athlete) => athlete.sex,
  'Mass (kg)': (athlete) => athlete.massKg,
  'Height (cm)': (athlete) => athlete.heightCm,
  Sport: (athlete) => athlete.sport,
  Team: (athlete) => athlete.team,
  'Dominant leg': (athlete) => athlete.dominantLeg,
  'E-mail': (athlete) => athlete.email,
  Notes: (athlete) => athlete.notes,
};

const COMMON_COLUMNS: ExportColumns<SessionDetail> = {
  athlete: ({ athlete }) => athlete.name,
  team: ({ athlete }) => athlete.team,
  started_at: ({ session }) => session.startedAt,
  protocol: ({ session }) => session.protocol,
  status: ({ session }) => session.status,
  body_mass_kg: ({ session }) => session.massKgAtTest,
};

const ID_COLUMNS: ExportColumns<SessionDetail> = {
  athlete_id: ({ athlete }) => athlete.id,
  session_id: ({ session }) => session.id,
};

export const TRIAL_COLUMNS: ExportColumns<TrialRow> = {
  ...COMMON_COLUMNS,
  trial_number: ({ trial }) => trial.order + 1,
  set_number: ({ trial }) => trial.setIndex + 1,
  gesture: ({ trial }) => trial.gesture,
  label: ({ trial }) => trial.label,
  height_cm: ({ trial }) => trial.heightCm,
  flight_ms: ({ trial }) => trial.flightMs,
  contact_ms: ({ trial }) => trial.contactMs,
  energy_j: ({ trial, session }) => calculateEnergyJ(trial.flightMs, session.massKgAtTest),
  q_index: ({ trial }) => trial.q,
  rsi_m_per_s: ({ trial }) => calculateRsi(trial),
  counted: ({ trial }) => isCountedTrial(trial),
  not_counted_reason: ({ trial }) => getNotCountedReason(trial),
  suspect: ({ isSuspect }) => isSuspect,
  ...ID_COLUMNS,
};

type SessionRow = ReturnType<typeof buildSessionRow>;

export const SESSION_COLUMNS: ExportColumns<SessionRow> = {
  ...COMMON_COLUMNS,
  ended_at: ({ session }) => session.endedAt,
  trial_count: ({ trials }) => trials.length,
  counted_trial_count: ({ trials }) => trials.filter(isCountedTrial).length,
  ...buildHeightColumns(),
  elasticity_pct: ({ indicators }) => indicators?.elasticityPct ?? null,
  arm_contribution_pct: ({ indicators }) => indicators?.armPct ?? null,
  symmetry_pct: ({ indicators }) => indicators?.symmetryPct ?? null,
  weaker_leg: ({ indicators }) => indicators?.weakerLeg ?? null,
  stability_pct: ({ indicators }) => indicators?.stabilityPct ?? null,
  notes: ({ session }) => session.notes,
  mat_id: ({ session }) => session.matId,
  ...ID_COLUMNS,
};

export function buildTrialRows(detail: SessionDetail): TrialRow[] {
  const suspectIds = findSuspectTrialIds(detail.trials);
  return detail.trials.map((trial) => ({ ...detail, trial, isSuspect: suspectIds.has(trial.id) }));
}

export function buildSessionRow(detail: SessionDetail) {
  return {
    ...detail,
    heights: summarizeStepHeights(detail.trials),
    indicators: hasReport(detail.session) ? calculateIndicators(detail.trials) : null,
  };
}

function buildHeightColumns(): ExportColumns<SessionRow> {
  const columns: ExportColumns<SessionRow> = {};
  for (const gesture of SMART_GESTURES) {
    const prefix = gesture.toLowerCase();
    columns[`${prefix}_best_cm`] = ({ heights }) => heights[gesture]?.best ?? null;
    columns[`${prefix}_mean_cm`] = ({ heights }) => heights[gesture]?.mean ?? null;
  }
  return columns;
}

function getNotCountedReason(trial: Trial): string | null {
  if (isCountedTrial(trial)) return null;
  if (trial.discarded) return trial.discardReason === 'rebound' ? 'rebound' : 'discarded';
  return trial.flightMs < MIN_VALID_FLIGHT_MS ? 'flight_too_short' : 'flight_too_long';
}
