import { roundPct } from '@/lib/metrics/rounding';

export const BANDED_INDICATORS = ['symmetry', 'elasticity', 'stability'] as const;

export type BandedIndicator = (typeof BANDED_INDICATORS)[number];

export const INDICATOR_NAMES: Record<BandedIndicator, string> = {
  symmetry: 'Symmetry',
  elasticity: 'Elasticity',
  stability: 'Stability',
};

export type Band = {
  name: 'good' | 'watch' | 'moderate' | 'attention' | 'low';
  label: string;
  tone: 'positive' | 'caution' | 'critical';
  /** The band's segment of the scale. The outer bands also hold the values beyond the scale. */
  fromPct: number;
  toPct: number;
};

const GOOD = { name: 'good', label: 'Good', tone: 'positive' } as const;
const WATCH = { name: 'watch', label: 'Watch', tone: 'caution' } as const;
const MODERATE = { name: 'moderate', label: 'Moderate', tone: 'caution' } as const;
const ATTENTION = { name: 'attention', label: 'Attention', tone: 'critical' } as const;
const LOW = { name: 'low', label: 'Low', tone: 'critical' } as const;

/** From the lowest band to the highest. */
export const BANDS: Record<BandedIndicator, readonly [Band, Band, Band]> = {
  symmetry: [
    { ...ATTENTION, fromPct: 70, toPct: 85 },
    { ...WATCH, fromPct: 85, toPct: 90 },
    { ...GOOD, fromPct: 90, toPct: 100 },
  ],
  elasticity: [
    { ...LOW, fromPct: 0, toPct: 5 },
    { ...MODERATE, fromPct: 5, toPct: 10 },
    { ...GOOD, fromPct: 10, toPct: 20 },
  ],
  stability: [
    { ...ATTENTION, fromPct: 80, toPct: 90 },
    { ...WATCH, fromPct: 90, toPct: 95 },
    { ...GOOD, fromPct: 95, toPct: 100 },
  ],
};

/** Bands the value as it is displayed, so that a number never contradicts its band. */
export function getBand(indicator: BandedIndicator, valuePct: number): Band {
  const [lowest, middle, highest] = BANDS[indicator];
  const displayedPct = roundPct(valuePct);
  if (displayedPct >= highest.fromPct) return highest;
  return displayedPct >= middle.fromPct ? middle : lowest;
}

/** The marker's position, from 0 to 1, on a scale of equal segments. */
export function calculateScalePosition(indicator: BandedIndicator, valuePct: number): number {
  const bands = BANDS[indicator];
  const band = getBand(indicator, valuePct);
  const fraction = (roundPct(valuePct) - band.fromPct) / (band.toPct - band.fromPct);
  return (bands.indexOf(band) + Math.min(Math.max(fraction, 0), 1)) / bands.length;
}
