import type { TrendPoint } from '@/lib/charts/trend';
import { formatShortDate } from '@/lib/format/dates';
import type { Formatter } from '@/lib/format/formatter';
import { formatCount } from '@/lib/format/text';
import type { Band } from '@/lib/metrics/bands';
import { RANGE_STATUS_LABELS, type RangeComparison } from '@/lib/metrics/normal-range';

type Quantity = 'height' | 'ratio' | 'percent';

export type ChartSeries = { name: string; tone: 'primary' | 'secondary'; points: TrendPoint[] };

/** What the latest point is judged against. `comparison` is null while there is no baseline. */
type ChartReference =
  | { kind: 'range'; comparison: RangeComparison | null }
  | { kind: 'band'; band: Band }
  | { kind: 'none' };

export type Chart = {
  key: string;
  title: string;
  subtitle?: string;
  quantity: Quantity;
  series: ChartSeries[];
  reference: ChartReference;
};

type QuantityFormat = {
  /** The smallest distance between grid lines, in the stored unit. */
  minStep: number;
  formatTick(value: number): string;
  formatValue(value: number): string;
  formatValueWithUnit(value: number): string;
};

export function getQuantityFormat(quantity: Quantity, formatter: Formatter): QuantityFormat {
  switch (quantity) {
    case 'height':
      return {
        minStep: 1,
        formatTick: (heightCm) =>
          formatter.heightUnit === 'cm'
            ? formatter.formatNumber(heightCm, 0)
            : formatter.formatHeight(heightCm),
        formatValue: formatter.formatHeight,
        formatValueWithUnit: formatter.formatHeightWithUnit,
      };
    case 'ratio':
      return {
        minStep: 0.1,
        formatTick: (ratio) => formatter.formatNumber(ratio, 1),
        formatValue: formatter.formatRatio,
        formatValueWithUnit: formatter.formatRatio,
      };
    case 'percent':
      return {
        minStep: 1,
        formatTick: formatter.formatIndicator,
        formatValue: formatter.formatIndicator,
        formatValueWithUnit: (valuePct) => `${formatter.formatIndicator(valuePct)} %`,
      };
  }
}

export function getRangeComparison({ reference }: Chart): RangeComparison | null {
  return reference.kind === 'range' ? reference.comparison : null;
}

/** One point per session that any series has, oldest first. */
export function listChartSessions({ series }: Chart): TrendPoint[] {
  const points = series.flatMap((line) => line.points);
  const pointsBySession = new Map(points.map((point) => [point.sessionId, point]));
  return [...pointsBySession.values()].sort(
    (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt),
  );
}

/** ["34.4 cm"], or ["Left 17.0 cm", "Right 14.7 cm"] for several series. */
export function formatSessionValues(
  chart: Chart,
  sessionId: string,
  formatter: Formatter,
): string[] {
  const { formatValueWithUnit } = getQuantityFormat(chart.quantity, formatter);
  return chart.series.flatMap(({ name, points }) => {
    const point = points.find((candidate) => candidate.sessionId === sessionId);
    if (!point) return [];
    const value = formatValueWithUnit(point.value);
    return chart.series.length > 1 ? `${name} ${value}` : value;
  });
}

/** The accessibility label: the latest value and its status. */
export function describeChart(chart: Chart, formatter: Formatter): string {
  const name = [chart.title, chart.subtitle].filter(Boolean).join(', ');
  const sessions = listChartSessions(chart);
  const latest = sessions.at(-1);
  if (!latest) return `${name} chart, no results`;

  return [
    `${name} chart`,
    formatCount(sessions.length, 'session'),
    `latest ${formatSessionValues(chart, latest.sessionId, formatter).join(' · ')} on ${formatShortDate(latest.startedAt)}`,
    getStatusLabel(chart.reference)?.toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
}

function getStatusLabel(reference: ChartReference): string | undefined {
  if (reference.kind === 'none') return undefined;
  if (reference.kind === 'band') return reference.band.label;
  return reference.comparison
    ? RANGE_STATUS_LABELS[reference.comparison.status]
    : 'No baseline yet';
}
