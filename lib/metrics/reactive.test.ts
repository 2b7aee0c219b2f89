import { buildTrial } from '@/dev/testing/builders';
import { splitIntoSets, summarizeSeries } from '@/lib/metrics/reactive';

function buildSeries(heightsCm: number[], contactMs = 200) {
  return heightsCm.map((heightCm) => buildTrial({ gesture: 'RJ', heightCm, contactMs }));
}

it('splits trials by set index', () => {
  const trials = [0, 0, 2].map((setIndex) => buildTrial({ setIndex }));

  expect(splitIntoSets(trials).map((set) => set.length)).toEqual([2, 1]);
});

it('gives the mean and best RSI', () => {
  expect(summarizeSeries(buildSeries([20, 40])).rsi).toMatchObject({ mean: 1.5, best: 2 });
});

it('averages the five highest RSI values', () => {
  const { bestFiveRsi } = summarizeSeries(buildSeries([20, 30, 32, 34, 36, 38]));

  expect(bestFiveRsi).toEqual({ mean: expect.closeTo(1.7), jumpCount: 5 });
});

it('excludes contacts of 250 ms and more from the best five', () => {
  const trials = [...buildSeries([30, 34]), ...buildSeries([60], 250)];

  expect(summarizeSeries(trials).bestFiveRsi).toEqual({ mean: expect.closeTo(1.6), jumpCount: 2 });
});

it('compares the last third of the heights with the first', () => {
  const trials = buildSeries([41, 39, 10, 10, 10, 37, 35]);

  expect(summarizeSeries(trials).heightChangePct).toBeCloseTo(-10);
});

it('has no height change with five counted jumps', () => {
  const trials = [...buildSeries([40, 39, 38, 37, 36]), buildTrial({ discarded: true })];

  expect(summarizeSeries(trials).heightChangePct).toBeNull();
});
