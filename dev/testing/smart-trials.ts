import { calculateFlightMs } from '@/dev/mat/flight-time';
import { buildTrial } from '@/dev/testing/builders';
import { SMART_GESTURES, type SmartGesture } from '@/lib/gestures';
import type { Trial } from '@/lib/records';

export type HeightsByStep = Partial<Record<SmartGesture, number[]>>;

type JumpFields = Pick<Trial, 'gesture' | 'flightMs' | 'heightCm'>;

/** Symmetry 86.5 (watch), elasticity 12.8 (good), stability 97.5 (good), arms 15.7. */
export const FULL_SESSION_HEIGHTS: HeightsByStep = {
  SJ: [29.7, 30.5, 30],
  CMJ: [33.3, 34.4, 33.9],
  CMJ_L: [16.9, 17.6, 16.5],
  CMJ_R: [14.7, 14.1, 15.3],
  ABK: [39.3, 39.8, 38.6],
};

/** A height and the flight time that produces it. */
export function buildJump(heightCm: number): Pick<Trial, 'flightMs' | 'heightCm'> {
  return { heightCm, flightMs: calculateFlightMs(heightCm) };
}

/** Trial overrides in protocol order, for `storeSession`. */
export function buildSmartJumps(heights: HeightsByStep): JumpFields[] {
  return SMART_GESTURES.flatMap((gesture) =>
    (heights[gesture] ?? []).map((heightCm) => ({ gesture, ...buildJump(heightCm) })),
  );
}

export function buildSmartTrials(heights: HeightsByStep): Trial[] {
  return buildSmartJumps(heights).map((jump, order) => buildTrial({ ...jump, order }));
}
