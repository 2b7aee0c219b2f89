import { SMART_GESTURES, type SmartGesture } from '@/lib/gestures';
import { roundPct } from '@/lib/metrics/rounding';
import { calculateChangePct, calculateMean } from '@/lib/metrics/statistics';
import { summarizeValues, type MeasureSummary } from '@/lib/metrics/summary';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { Indicators, Trial } from '@/lib/records';

type SmartTrial = Pick<Trial, 'gesture' | 'flightMs' | 'heightCm' | 'discarded'>;

/** Height statistics per Smart step; null for a step without a counted trial. */
export type StepHeights = Record<SmartGesture, MeasureSummary | null>;

export function summarizeStepHeights(trials: readonly SmartTrial[]): StepHeights {
  const summarizeStep = (gesture: SmartGesture) =>
    summarizeValues(
      trials
        .filter((trial) => trial.gesture === gesture && isCountedTrial(trial))
        .map((trial) => trial.heightCm),
    );
  return {
    SJ: summarizeStep('SJ'),
    CMJ: summarizeStep('CMJ'),
    CMJ_L: summarizeStep('CMJ_L'),
    CMJ_R: summarizeStep('CMJ_R'),
    ABK: summarizeStep('ABK'),
  };
}

/** The indicators of a Smart session, unrounded. */
export function calculateIndicators(trials: readonly SmartTrial[]): Indicators {
  const heights = summarizeStepHeights(trials);
  return {
    elasticityPct: calculateGainPct(heights.CMJ, heights.SJ),
    armPct: calculateGainPct(heights.ABK, heights.CMJ),
    ...calculateSymmetry(heights),
    stabilityPct: calculateStabilityPct(heights),
  };
}

function calculateGainPct(
  step: MeasureSummary | null,
  referenceStep: MeasureSummary | null,
): number | null {
  return step && referenceStep ? calculateChangePct(step.best, referenceStep.best) : null;
}

function calculateSymmetry({
  CMJ_L: left,
  CMJ_R: right,
}: StepHeights): Pick<Indicators, 'symmetryPct' | 'weakerLeg'> {
  if (!left || !right) return { symmetryPct: null, weakerLeg: null };
  const differenceCm = Math.abs(left.mean - right.mean);
  const symmetryPct = 100 - (differenceCm / Math.max(left.mean, right.mean)) * 100;
  if (roundPct(symmetryPct) === 100) return { symmetryPct, weakerLeg: null };
  return { symmetryPct, weakerLeg: left.mean < right.mean ? 'left' : 'right' };
}

function calculateStabilityPct(heights: StepHeights): number | null {
  const meanCvPct = calculateMean(
    SMART_GESTURES.flatMap((gesture) => heights[gesture]?.cvPct ?? []),
  );
  return meanCvPct === null ? null : 100 - meanCvPct;
}
