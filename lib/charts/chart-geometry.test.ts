import {
  calculateChartGeometry,
  calculateSparkline,
  findNearestPoint,
} from '@/lib/charts/chart-geometry';
import type { TrendPoint } from '@/lib/charts/trend';
import type { NormalRange } from '@/lib/metrics/normal-range';

/** Points are inset by 8, so they span x = 8 to 108. */
const AREA = { left: 0, top: 0, right: 116, bottom: 100 };

function buildPoint(day: number, value: number, hour = 9): TrendPoint {
  return {
    sessionId: `${day}-${hour}`,
    startedAt: new Date(2027, 0, day, hour).toISOString(),
    value,
  };
}

function plotPoints(points: TrendPoint[], range: NormalRange | null = null) {
  const geometry = calculateChartGeometry({
    series: [points],
    range,
    area: AREA,
    minStep: 1,
    now: new Date(2027, 0, 31),
  });
  return {
    ...geometry,
    line: geometry.lines.flat(),
    labels: geometry.dateTicks.map(({ label }) => label),
  };
}

it('centres a single point over its date', () => {
  const { line, labels } = plotPoints([buildPoint(11, 30)]);

  expect(line).toMatchObject([{ x: 58, y: 50 }]);
  expect(labels).toEqual(['11 Jan']);
});

it('puts two points at the ends, the higher one above', () => {
  const { line } = plotPoints([buildPoint(1, 30), buildPoint(11, 32)]);

  expect(line).toMatchObject([
    { x: 8, y: 100 },
    { x: 108, y: 0 },
  ]);
});

it('spaces points by time, not by index', () => {
  const { line } = plotPoints([buildPoint(1, 30), buildPoint(2, 31), buildPoint(11, 32)]);

  expect(line.map(({ x }) => x)).toEqual([8, 18, 108]);
});

it('draws equal values as a level line in the middle', () => {
  const { line } = plotPoints([buildPoint(1, 30), buildPoint(2, 30), buildPoint(3, 30)]);

  expect(line.map(({ y }) => y)).toEqual([50, 50, 50]);
});

it('labels the first, middle and last date', () => {
  expect(plotPoints([buildPoint(1, 30), buildPoint(11, 32)]).labels).toEqual([
    '1 Jan',
    '6 Jan',
    '11 Jan',
  ]);
});

it('never repeats a date label', () => {
  expect(plotPoints([buildPoint(1, 30), buildPoint(2, 32)]).labels).toEqual(['1 Jan', '2 Jan']);
});

it('labels sessions of one day with their times', () => {
  expect(plotPoints([buildPoint(11, 30, 9), buildPoint(11, 32, 17)]).labels).toEqual([
    '11 Jan, 9:00',
    '11 Jan, 17:00',
  ]);
});

it('keeps 500 points inside the plot area', () => {
  const points = Array.from({ length: 500 }, (_, index) => buildPoint(index, 25 + (index % 17)));

  const { line } = plotPoints(points);

  expect(line.filter(({ x, y }) => x >= 8 && x <= 108 && y >= 0 && y <= 100)).toHaveLength(500);
});

it('widens the value axis to hold the normal range', () => {
  const { band } = plotPoints([buildPoint(1, 30)], { lower: 28, baseline: 30, upper: 32 });

  expect(band).toEqual({ top: 0, baselineY: 50, bottom: 100 });
});

it('tells two sessions of one day apart by the height of the touch', () => {
  const { line } = plotPoints([buildPoint(1, 31), buildPoint(30, 30, 9), buildPoint(30, 32, 10)]);

  expect(findNearestPoint(line, { x: 110, y: 90 }).value).toBe(30);
});

it('keeps a small variation small in a sparkline', () => {
  expect(calculateSparkline([30, 31], AREA, 4)).toEqual([
    { x: 0, y: 62.5 },
    { x: 116, y: 37.5 },
  ]);
});
