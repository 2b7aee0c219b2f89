import { calculateFlightMs } from '@/dev/mat/flight-time';
import { varyValue, type Random } from '@/dev/seed/random';
import { SMART_GESTURES, TRIALS_PER_STEP, type SmartGesture } from '@/lib/gestures';
import { TICK_MS } from '@/lib/metrics/measures';
import type { Trial } from '@/lib/records';

const HOP_COUNT = 10;
const HOP_TEST_COUNT = 15;

export type SessionKind = 'smart' | 'cmj_check' | 'repeated_jumps' | 'hop_test' | 'reactive';

/** What an athlete achieves on a typical day. */
export type Ability = {
  cmjHeightCm: number;
  elasticityPct: number;
  /** The right leg's height over the left leg's. */
  rightLegRatio: number;
  trialSpreadPct: number;
  hopContactMs: number;
};

export type JumpSet = Pick<Trial, 'gesture' | 'label'> & {
  jumps: Pick<Trial, 'flightMs' | 'contactMs'>[];
};

export function generateJumpSets(kind: SessionKind, ability: Ability, random: Random): JumpSet[] {
  switch (kind) {
    case 'smart':
      return SMART_GESTURES.map((gesture) => generateStandingSet(gesture, ability, random));
    case 'cmj_check':
      return [generateStandingSet('CMJ', ability, random)];
    case 'repeated_jumps':
      return [generateHopSet(ability, random)];
    case 'hop_test':
      return [generateHopSet(ability, random, HOP_TEST_COUNT)];
    case 'reactive':
      return [generateHopSet(ability, random), generateDropSet(ability, random)];
  }
}

function generateStandingSet(gesture: SmartGesture, ability: Ability, random: Random): JumpSet {
  const cmjFractions: Record<SmartGesture, number> = {
    SJ: 1 / (1 + ability.elasticityPct / 100),
    CMJ: 1,
    CMJ_L: 0.5,
    CMJ_R: 0.5 * ability.rightLegRatio,
    ABK: varyValue(random, 1.15, 3),
  };
  const bestHeightCm = ability.cmjHeightCm * cmjFractions[gesture];
  const bestIndex = Math.floor(random() * TRIALS_PER_STEP);
  const jumps = Array.from({ length: TRIALS_PER_STEP }, (_, index) => {
    const deficitPct = index === bestIndex ? 0 : ability.trialSpreadPct * (0.3 + random());
    return {
      flightMs: calculateMeasuredFlightMs(bestHeightCm * (1 - deficitPct / 100)),
      contactMs: null,
    };
  });
  return { gesture, label: null, jumps };
}

/** The first hop is a standing start. */
function generateHopSet(ability: Ability, random: Random, hopCount = HOP_COUNT): JumpSet {
  const jumps = Array.from({ length: hopCount }, (_, index) => ({
    flightMs: calculateMeasuredFlightMs(varyValue(random, ability.cmjHeightCm * 0.78, 7)),
    contactMs: index === 0 ? null : roundToTick(varyValue(random, ability.hopContactMs, 7)),
  }));
  return { gesture: 'RJ', label: null, jumps };
}

function generateDropSet(ability: Ability, random: Random): JumpSet {
  const jumps = Array.from({ length: TRIALS_PER_STEP }, () => ({
    flightMs: calculateMeasuredFlightMs(varyValue(random, ability.cmjHeightCm * 0.92, 4)),
    contactMs: roundToTick(varyValue(random, ability.hopContactMs * 1.05, 5)),
  }));
  return { gesture: 'DJ', label: 'Drop jump 30 cm', jumps };
}

function calculateMeasuredFlightMs(heightCm: number): number {
  return roundToTick(calculateFlightMs(heightCm));
}

function roundToTick(durationMs: number): number {
  return Math.round(durationMs / TICK_MS) * TICK_MS;
}
