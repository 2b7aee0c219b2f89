import type { Formatter } from '@/lib/format/formatter';
import { BANDED_INDICATORS, INDICATOR_NAMES } from '@/lib/metrics/bands';
import { calculateIndicators, summarizeStepHeights } from '@/lib/metrics/indicators';
import { MIN_BASELINE_RESULTS, type RangeComparison } from '@/lib/metrics/normal-range';
import { roundPct, roundToDecimals } from '@/lib/metrics/rounding';
import type { Trial } from '@/lib/records';

/** One measure in two sessions, formatted. `change` is the difference of the displayed values. */
export type ChangeRow = {
  name: string;
  unit: string;
  previous: string;
  current: string;
  change: string;
};

/** A row for each measure that both sessions have. */
export function compareSessions(
  previousTrials: readonly Trial[],
  currentTrials: readonly Trial[],
  formatter: Formatter,
): ChangeRow[] {
  const previous = calculateIndicators(previousTrials);
  const current = calculateIndicators(currentTrials);
  const indicatorRows = BANDED_INDICATORS.flatMap((indicator) => {
    const previousPct = previous[`${indicator}Pct`];
    const currentPct = current[`${indicator}Pct`];
    if (previousPct === null || currentPct === null) return [];
    return {
      name: INDICATOR_NAMES[indicator],
      unit: '%',
      previous: formatter.formatIndicator(previousPct),
      current: formatter.formatIndicator(currentPct),
      change: formatter.formatChange(roundPct(currentPct) - roundPct(previousPct)),
    };
  });
  return [...compareBestCmj(previousTrials, currentTrials, formatter), ...indicatorRows];
}

function compareBestCmj(
  previousTrials: readonly Trial[],
  currentTrials: readonly Trial[],
  formatter: Formatter,
): ChangeRow[] {
  const previous = summarizeStepHeights(previousTrials).CMJ;
  const current = summarizeStepHeights(currentTrials).CMJ;
  if (!previous || !current) return [];
  const changeCm = roundToDecimals(current.best, 1) - roundToDecimals(previous.best, 1);
  return [
    {
      name: 'Best CMJ',
      unit: formatter.heightUnit,
      previous: formatter.formatHeight(previous.best),
      current: formatter.formatHeight(current.best),
      change: formatter.formatHeightChange(changeCm),
    },
  ];
}

export function composeRangeSentence(range: RangeComparison | null, formatter: Formatter): string {
  if (!range) {
    return `No baseline yet: a normal range needs ${MIN_BASELINE_RESULTS} earlier sessions with a CMJ.`;
  }
  const changePct = roundPct(range.changePct);
  const change =
    changePct === 0
      ? 'at baseline'
      : `${formatter.formatIndicator(Math.abs(changePct))} % ${changePct > 0 ? 'over' : 'under'} baseline`;
  const limits = `${formatter.formatHeight(range.lower)}–${formatter.formatHeightWithUnit(range.upper)}`;
  return `The best CMJ is ${change} and ${range.status} the athlete’s normal range of ${limits}.`;
}
