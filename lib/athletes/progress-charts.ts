import type { Chart } from '@/lib/charts/chart';
import { compareLatestPoint, type TrendPoint } from '@/lib/charts/trend';
import type { AthleteProgress } from '@/lib/database/athlete-progress';
import type { ReactiveTrend } from '@/lib/database/trends';
import { GESTURE_NAMES, type SmartGesture } from '@/lib/gestures';
import {
  BANDED_INDICATORS,
  getBand,
  INDICATOR_NAMES,
  type BandedIndicator,
} from '@/lib/metrics/bands';

type ProgressCharts = {
  cmj: Chart;
  /** Q for the most recently tested label. */
  q: Chart;
  /** The other charts that have a point, shown on request. */
  optional: Chart[];
};

const EMPTY_REACTIVE_TREND: ReactiveTrend = { key: '', name: '', points: [] };

export function buildProgressCharts(progress: AthleteProgress): ProgressCharts {
  const [latestQTrend = EMPTY_REACTIVE_TREND, ...otherQTrends] = progress.q;
  const optionalCharts = [
    buildHeightChart(progress, 'SJ'),
    buildHeightChart(progress, 'ABK'),
    buildLegChart(progress),
    ...otherQTrends.map((trend) => buildReactiveChart('Q index', trend)),
    ...progress.rsi.map((trend) => buildReactiveChart('RSI', trend)),
    ...BANDED_INDICATORS.map((indicator) => buildIndicatorChart(progress, indicator)),
  ];

  return {
    cmj: buildHeightChart(progress, 'CMJ'),
    q: buildReactiveChart('Q index', latestQTrend),
    optional: optionalCharts.filter((chart) =>
      chart.series.some(({ points }) => points.length > 0),
    ),
  };
}

export function listIndicatorValues(
  { indicators }: AthleteProgress,
  indicator: BandedIndicator,
): TrendPoint[] {
  return indicators.flatMap(({ sessionId, startedAt, indicators: values }) => {
    const value = values[`${indicator}Pct`];
    return value === null ? [] : { sessionId, startedAt, value };
  });
}

function buildHeightChart({ heights }: AthleteProgress, gesture: SmartGesture): Chart {
  const points = heights[gesture];
  return {
    key: gesture,
    title: `${GESTURE_NAMES[gesture]} height`,
    quantity: 'height',
    series: [{ name: GESTURE_NAMES[gesture], tone: 'primary', points }],
    reference: { kind: 'range', comparison: compareLatestPoint(points) },
  };
}

function buildLegChart({ heights }: AthleteProgress): Chart {
  return {
    key: 'legs',
    title: 'Left and right leg',
    quantity: 'height',
    series: [
      { name: 'Left', tone: 'primary', points: heights.CMJ_L },
      { name: 'Right', tone: 'secondary', points: heights.CMJ_R },
    ],
    reference: { kind: 'none' },
  };
}

function buildReactiveChart(title: string, { key, name, points }: ReactiveTrend): Chart {
  return {
    key: `${title}:${key}`,
    title,
    subtitle: name || undefined,
    quantity: 'ratio',
    series: [{ name, tone: 'secondary', points }],
    reference: { kind: 'range', comparison: compareLatestPoint(points) },
  };
}

function buildIndicatorChart(progress: AthleteProgress, indicator: BandedIndicator): Chart {
  const points = listIndicatorValues(progress, indicator);
  const latestPoint = points.at(-1);
  return {
    key: indicator,
    title: INDICATOR_NAMES[indicator],
    quantity: 'percent',
    series: [{ name: INDICATOR_NAMES[indicator], tone: 'primary', points }],
    reference: latestPoint
      ? { kind: 'band', band: getBand(indicator, latestPoint.value) }
      : { kind: 'none' },
  };
}
