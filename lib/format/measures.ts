import type { Formatter } from '@/lib/format/formatter';
import type { Measure, MeasureSummary } from '@/lib/metrics/summary';

const FORMAT_METHODS = {
  heightCm: 'formatHeight',
  flightMs: 'formatMs',
  contactMs: 'formatMs',
  energyJ: 'formatEnergy',
  q: 'formatRatio',
  rsi: 'formatRatio',
} as const satisfies Record<Measure, keyof Formatter>;

export function formatMeasure(
  measure: Measure,
  value: number | null,
  formatter: Formatter,
): string {
  return formatter[FORMAT_METHODS[measure]](value);
}

export function formatMeasureSummary(
  measure: Measure,
  summary: MeasureSummary | null,
  formatter: Formatter,
): [mean: string, best: string, cvPct: string] {
  return [
    formatMeasure(measure, summary?.mean ?? null, formatter),
    formatMeasure(measure, summary?.best ?? null, formatter),
    formatter.formatPercent(summary?.cvPct ?? null),
  ];
}
