import type { Formatter } from '@/lib/format/formatter';
import { SMART_GESTURES, type SmartGesture } from '@/lib/gestures';
import { getBand, INDICATOR_NAMES, type Band, type BandedIndicator } from '@/lib/metrics/bands';
import type { StepHeights } from '@/lib/metrics/indicators';
import type { Indicators, Trial } from '@/lib/records';
import { composeMissingStepsNote, composeProvisionalNote } from '@/lib/report/caveats';
import {
  composeArmParagraph,
  composeElasticityParagraph,
  composeStabilityParagraph,
  composeSymmetryParagraph,
} from '@/lib/report/paragraphs';

export type SectionInput = {
  trials: readonly Trial[];
  skippedGestures: readonly SmartGesture[];
  heights: StepHeights;
  indicators: Indicators;
  formatter: Formatter;
};

export type HeightBar = { label: string; heightCm: number; tone: 'primary' | 'secondary' };

export type UnavailableSection = { isAvailable: false; name: string; reason: string };

export type MeasuredSection = {
  isAvailable: true;
  name: string;
  valuePct: number;
  /** The heights that the indicator compares, where the report draws them. */
  bars: HeightBar[];
  paragraph: string;
  provisionalNote: string | null;
};

export type BandedSection = MeasuredSection & { indicator: BandedIndicator; band: Band };

export function buildSymmetrySection(input: SectionInput): BandedSection | UnavailableSection {
  const steps = ['CMJ_L', 'CMJ_R'] as const;
  const { CMJ_L: left, CMJ_R: right } = input.heights;
  const valuePct = input.indicators.symmetryPct;
  if (valuePct === null || !left || !right) {
    return buildUnavailableSection(INDICATOR_NAMES.symmetry, steps, input);
  }
  const rating = rateIndicator('symmetry', valuePct);
  const values = { valuePct, leftCm: left.mean, rightCm: right.mean };
  return {
    ...rating,
    bars: [
      { label: 'Left', heightCm: left.mean, tone: 'primary' },
      { label: 'Right', heightCm: right.mean, tone: 'secondary' },
    ],
    paragraph: composeSymmetryParagraph(rating.band, values, input.formatter),
    provisionalNote: composeProvisionalNote(steps, input.trials),
  };
}

export function buildElasticitySection(input: SectionInput): BandedSection | UnavailableSection {
  const steps = ['SJ', 'CMJ'] as const;
  const { SJ: sj, CMJ: cmj } = input.heights;
  const valuePct = input.indicators.elasticityPct;
  if (valuePct === null || !sj || !cmj) {
    return buildUnavailableSection(INDICATOR_NAMES.elasticity, steps, input);
  }
  const rating = rateIndicator('elasticity', valuePct);
  const values = { valuePct, heightCm: cmj.best, referenceCm: sj.best };
  return {
    ...rating,
    bars: [],
    paragraph: composeElasticityParagraph(rating.band, values, input.formatter),
    provisionalNote: composeProvisionalNote(steps, input.trials),
  };
}

export function buildStabilitySection(input: SectionInput): BandedSection | UnavailableSection {
  const variations = SMART_GESTURES.flatMap((gesture) => {
    const cvPct = input.heights[gesture]?.cvPct ?? null;
    return cvPct === null ? [] : [{ gesture, cvPct }];
  });
  const [mostVariable] = [...variations].sort((first, second) => second.cvPct - first.cvPct);
  const valuePct = input.indicators.stabilityPct;
  if (valuePct === null || !mostVariable) {
    const reason = 'No step has two counted trials to compare.';
    return { isAvailable: false, name: INDICATOR_NAMES.stability, reason };
  }
  const rating = rateIndicator('stability', valuePct);
  const steps = variations.map(({ gesture }) => gesture);
  return {
    ...rating,
    bars: [],
    paragraph: composeStabilityParagraph(rating.band, { valuePct, mostVariable }, input.formatter),
    provisionalNote: composeProvisionalNote(steps, input.trials),
  };
}

export function buildArmSection(input: SectionInput): MeasuredSection | UnavailableSection {
  const name = 'Arm contribution';
  const steps = ['CMJ', 'ABK'] as const;
  const { CMJ: cmj, ABK: abalakov } = input.heights;
  const valuePct = input.indicators.armPct;
  if (valuePct === null || !cmj || !abalakov) return buildUnavailableSection(name, steps, input);
  const values = { valuePct, heightCm: abalakov.best, referenceCm: cmj.best };
  return {
    isAvailable: true,
    name,
    valuePct,
    bars: [
      { label: 'CMJ', heightCm: cmj.best, tone: 'secondary' },
      { label: 'Abalakov', heightCm: abalakov.best, tone: 'primary' },
    ],
    paragraph: composeArmParagraph(values, input.formatter),
    provisionalNote: composeProvisionalNote(steps, input.trials),
  };
}

function rateIndicator(indicator: BandedIndicator, valuePct: number) {
  const band = getBand(indicator, valuePct);
  return {
    isAvailable: true as const,
    indicator,
    name: INDICATOR_NAMES[indicator],
    valuePct,
    band,
  };
}

function buildUnavailableSection(
  name: string,
  steps: readonly SmartGesture[],
  { trials, skippedGestures }: SectionInput,
): UnavailableSection {
  return {
    isAvailable: false,
    name,
    reason: composeMissingStepsNote(steps, trials, skippedGestures),
  };
}
