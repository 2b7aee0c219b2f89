import type { Jump } from '@/lib/mat/jump-detector';
import { calculateEnergyJ, calculateHeightCm } from '@/lib/metrics/measures';
import type { RecordedTrial, RecordingTarget } from '@/lib/recording/target';

/** In a guided set, an earlier takeoff after a valid landing is a balance hop. */
const REBOUND_WINDOW_MS = 1000;

export function buildTrialFromJump(
  jump: Jump,
  target: RecordingTarget,
  identity: Pick<RecordedTrial, 'id' | 'order'>,
): RecordedTrial {
  const { session, gesture, label, setIndex, isGuided } = target;
  const discarded = isGuided && isRebound(jump);
  return {
    ...identity,
    sessionId: session.id,
    athleteId: session.athleteId,
    gesture,
    label,
    setIndex,
    flightMs: jump.flightMs,
    contactMs: isGuided ? null : jump.contactMs,
    q: isGuided ? null : jump.q,
    heightCm: calculateHeightCm(jump.flightMs),
    energyJ: calculateEnergyJ(jump.flightMs, session.massKgAtTest),
    discarded,
    discardReason: discarded ? 'rebound' : null,
  };
}

function isRebound({ isValid, msSinceValidLanding }: Jump): boolean {
  return isValid && msSinceValidLanding !== null && msSinceValidLanding < REBOUND_WINDOW_MS;
}
