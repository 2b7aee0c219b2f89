import { isSameDay } from 'date-fns';

import type { TrendPoint } from '@/lib/charts/trend';
import { calculateValueTicks } from '@/lib/charts/value-axis';
import { formatShortDate, formatTime } from '@/lib/format/dates';
import type { NormalRange } from '@/lib/metrics/normal-range';

export type Position = { x: number; y: number };

export type PlottedPoint = TrendPoint & Position;

/** The area inside the axes. `y` grows downwards, as in SVG. */
export type PlotArea = { left: number; top: number; right: number; bottom: number };

type DateTick = { label: string; x: number; anchor: 'start' | 'middle' | 'end' };

export type ChartGeometry = {
  /** One line per series, in the order of the input. */
  lines: PlottedPoint[][];
  valueTicks: { value: number; y: number }[];
  dateTicks: DateTick[];
  band: { top: number; bottom: number; baselineY: number } | null;
};

type ChartInput = {
  /** At least one series has a point. */
  series: readonly (readonly TrendPoint[])[];
  range: NormalRange | null;
  area: PlotArea;
  /** The smallest distance between grid lines, a power of ten. */
  minStep: number;
  /** The date against which the labels omit the year. */
  now?: Date;
};

/** Keeps the first and last dots inside the plot area. */
const DOT_INSET = 8;

/** Above this number of points, dots would merge and hide the line. */
export const MAX_DOT_COUNT = 60;

/** A touch aims at a date more than at a value, so vertical distance counts for less. */
const VERTICAL_DISTANCE_WEIGHT = 0.25;

export function calculateChartGeometry({
  series,
  range,
  area,
  minStep,
  now,
}: ChartInput): ChartGeometry {
  const points = series.flat();
  const values = [
    ...points.map(({ value }) => value),
    ...(range ? [range.lower, range.upper] : []),
  ];
  const times = points.map(({ startedAt }) => Date.parse(startedAt));
  const ticks = calculateValueTicks(Math.min(...values), Math.max(...values), minStep);
  const getX = createScale(times, area.left + DOT_INSET, area.right - DOT_INSET);
  const getY = createScale(ticks, area.bottom, area.top);

  return {
    lines: series.map((line) =>
      line.map((point) => ({
        ...point,
        x: getX(Date.parse(point.startedAt)),
        y: getY(point.value),
      })),
    ),
    valueTicks: ticks.map((value) => ({ value, y: getY(value) })),
    dateTicks: calculateDateTicks(Math.min(...times), Math.max(...times), area, now),
    band: range && {
      top: getY(range.upper),
      bottom: getY(range.lower),
      baselineY: getY(range.baseline),
    },
  };
}

/** Spaces `values` evenly. `minSpan` keeps small variations from filling the height. */
export function calculateSparkline(
  values: readonly number[],
  area: PlotArea,
  minSpan: number,
): Position[] {
  const middle = (Math.min(...values) + Math.max(...values)) / 2;
  const getX = createScale([0, values.length - 1], area.left, area.right);
  const getY = createScale(
    [...values, middle - minSpan / 2, middle + minSpan / 2],
    area.bottom,
    area.top,
  );
  return values.map((value, index) => ({ x: getX(index), y: getY(value) }));
}

/** The `points` attribute of an SVG polyline. */
export function formatPolylinePoints(positions: readonly Position[]): string {
  return positions.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** `points` must not be empty. */
export function findNearestPoint(points: readonly PlottedPoint[], touch: Position): PlottedPoint {
  const measureDistance = ({ x, y }: Position) =>
    Math.hypot(x - touch.x, (y - touch.y) * VERTICAL_DISTANCE_WEIGHT);
  return points.reduce((nearest, point) =>
    measureDistance(point) < measureDistance(nearest) ? point : nearest,
  );
}

/** Maps the extent of `domain` linearly onto `start`–`end`, and a single value onto the middle. */
function createScale(domain: readonly number[], start: number, end: number) {
  const min = Math.min(...domain);
  const span = Math.max(...domain) - min;
  return (value: number) => start + (span === 0 ? 0.5 : (value - min) / span) * (end - start);
}

function calculateDateTicks(
  firstTime: number,
  lastTime: number,
  { left, right }: PlotArea,
  now?: Date,
): DateTick[] {
  const showsTimes = firstTime !== lastTime && isSameDay(firstTime, lastTime);

  function formatLabel(time: number): string {
    const isoTime = new Date(time).toISOString();
    const date = formatShortDate(isoTime, now);
    return showsTimes ? `${date}, ${formatTime(isoTime)}` : date;
  }

  const first: DateTick = { label: formatLabel(firstTime), x: left, anchor: 'start' };
  const middle: DateTick = {
    label: formatLabel((firstTime + lastTime) / 2),
    x: (left + right) / 2,
    anchor: 'middle',
  };
  const last: DateTick = { label: formatLabel(lastTime), x: right, anchor: 'end' };

  if (first.label === last.label) return [middle];
  const hasMiddle = !showsTimes && middle.label !== first.label && middle.label !== last.label;
  return hasMiddle ? [first, middle, last] : [first, last];
}
