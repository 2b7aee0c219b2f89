import type { Formatter } from '@/lib/format/formatter';
import { GESTURE_NAMES, type SmartGesture } from '@/lib/gestures';
import type { Band } from '@/lib/metrics/bands';
import { roundPct } from '@/lib/metrics/rounding';

// One fixed template per band: the numbers, what they mean, and one next step. A retest comes
// before any intervention, because an unchanged athlete near a limit often changes band.

/** Above this gain, a poorly executed SJ is a likelier cause than an exceptional CMJ. */
const UNUSUAL_ELASTICITY_PCT = 20;

const HEIGHT_NOTE =
  'Height is estimated from flight time, and a contact mat reads a few centimetres above a force plate.';
const BANDS_NOTE = 'The bands are not adjusted for age, sex or sport.';
const DISCLAIMER = 'This report supports professional judgement and is not a diagnosis.';

export const METHOD_NOTE = `${HEIGHT_NOTE} ${BANDS_NOTE} ${DISCLAIMER}`;
export const MANUAL_METHOD_NOTE = `${HEIGHT_NOTE} ${DISCLAIMER}`;

type SymmetryValues = { valuePct: number; leftCm: number; rightCm: number };

export function composeSymmetryParagraph(
  band: Band,
  { valuePct, leftCm, rightCm }: SymmetryValues,
  { formatHeightWithUnit, formatIndicator }: Formatter,
): string {
  const means =
    `Mean height was ${formatHeightWithUnit(leftCm)} on the left leg and ` +
    `${formatHeightWithUnit(rightCm)} on the right.`;
  if (band.name === 'good') {
    return `${means} The legs were within 10 % of each other in this test. Follow each leg’s own height over time too.`;
  }
  const weakerLeg = leftCm < rightCm ? 'left' : 'right';
  const differencePct = formatIndicator(100 - roundPct(valuePct));
  const finding = `The ${weakerLeg} leg was weaker in this test, by ${differencePct} %.`;
  if (band.name === 'watch') {
    return `${finding} ${means} Retest when rested and see whether the same side is lower again.`;
  }
  return `${finding} ${means} Confirm it with a retest; if it repeats, review one-leg strength and injury history.`;
}

type GainValues = { valuePct: number; heightCm: number; referenceCm: number };

export function composeElasticityParagraph(
  band: Band,
  { valuePct, heightCm, referenceCm }: GainValues,
  { formatHeightWithUnit, formatIndicator }: Formatter,
): string {
  const displayedPct = roundPct(valuePct);
  const comparison =
    displayedPct === 0
      ? 'matched'
      : `was ${formatIndicator(Math.abs(displayedPct))} % ${displayedPct > 0 ? 'above' : 'below'}`;
  const finding =
    `The best CMJ (${formatHeightWithUnit(heightCm)}) ${comparison} ` +
    `the best SJ (${formatHeightWithUnit(referenceCm)}).`;
  if (band.name === 'good') {
    const nextStep =
      displayedPct > UNUSUAL_ELASTICITY_PCT
        ? `With a gain above ${UNUSUAL_ELASTICITY_PCT} %, check the SJ technique before relying on it.`
        : 'Follow both heights at the next test.';
    return `${finding} The countermovement added clear height. ${nextStep}`;
  }
  if (band.name === 'moderate') {
    return `${finding} That is a modest gain, common in trained athletes. If a retest agrees, reactive work is an option.`;
  }
  const gain = displayedPct > 0 ? 'little' : 'no';
  return `${finding} The countermovement added ${gain} height in this test. Check for a dip before the SJ and for fatigue, then retest.`;
}

type StabilityValues = { valuePct: number; mostVariable: { gesture: SmartGesture; cvPct: number } };

export function composeStabilityParagraph(
  band: Band,
  { valuePct, mostVariable }: StabilityValues,
  { formatIndicator }: Formatter,
): string {
  const variation = `Heights varied by ${formatIndicator(100 - roundPct(valuePct))} % between trials on average`;
  if (band.name === 'good') {
    return `${variation}, so they were repeatable. Use this session as a reference for later tests.`;
  }
  const finding = `${variation}, most in ${GESTURE_NAMES[mostVariable.gesture]} (${formatIndicator(mostVariable.cvPct)} %).`;
  if (band.name === 'watch') {
    return `${finding} Ordinary variation can reach this band. Standardise rest and cues at the next test.`;
  }
  return `${finding} That is a wide spread, so the other indicators are provisional. Check for false trials and repeat the test.`;
}

export function composeArmParagraph(
  { valuePct, heightCm, referenceCm }: GainValues,
  { formatHeightWithUnit }: Formatter,
): string {
  const finding =
    `The best jump was ${formatHeightWithUnit(heightCm)} with arm swing (Abalakov) and ` +
    `${formatHeightWithUnit(referenceCm)} without (CMJ).`;
  if (roundPct(valuePct) > 0) return `${finding} The difference is what the arms added.`;
  return `${finding} The arms added no height, so check that the hands stayed on the hips in the CMJ.`;
}
