import { buildTrial } from '@/dev/testing/builders';
import { summarizeMeasure } from '@/lib/metrics/summary';

it('averages the heights of the trials, not their flight times', () => {
  const trials = [buildTrial({ flightMs: 400 }), buildTrial({ flightMs: 600 })];

  expect(summarizeMeasure(trials, 'heightCm')?.mean).toBeCloseTo(31.8825);
});

it('excludes invalid and discarded trials', () => {
  const trials = [
    buildTrial({ flightMs: 500 }),
    buildTrial({ flightMs: 50 }),
    buildTrial({ flightMs: 600, discarded: true }),
  ];

  expect(summarizeMeasure(trials, 'flightMs')).toEqual({
    count: 1,
    mean: 500,
    best: 500,
    cvPct: null,
  });
});

it('excludes a standing start from the mean Q', () => {
  const trials = [null, 1.5, 2.5].map((q) => buildTrial({ q }));

  expect(summarizeMeasure(trials, 'q')?.mean).toBe(2);
});

it('takes the shortest contact as the best', () => {
  const trials = [220, 180, 200].map((contactMs) => buildTrial({ contactMs }));

  expect(summarizeMeasure(trials, 'contactMs')?.best).toBe(180);
});

it('has no summary when no trial has the measure', () => {
  expect(summarizeMeasure([buildTrial()], 'rsi')).toBeNull();
});
