import fc from 'fast-check';

import { calculateValueTicks } from '@/lib/charts/value-axis';

it.each([
  { min: 31.4, max: 34.4, minStep: 1, expected: [30, 32, 34, 36] },
  { min: 1.77, max: 2, minStep: 0.1, expected: [1.7, 1.8, 1.9, 2] },
  { min: 30, max: 30, minStep: 1, expected: [29, 30, 31] },
  { min: -4, max: 12, minStep: 1, expected: [-10, 0, 10, 20] },
])('covers $min to $max with $expected', ({ min, max, minStep, expected }) => {
  expect(calculateValueTicks(min, max, minStep)).toEqual(expected);
});

it('encloses any values with three or four ticks', () => {
  const value = fc.integer({ min: -10_000, max: 20_000 }).map((hundredths) => hundredths / 100);

  fc.assert(
    fc.property(value, value, fc.constantFrom(0.1, 1), (first, second, minStep) => {
      const [min, max] = [Math.min(first, second), Math.max(first, second)];

      const ticks = calculateValueTicks(min, max, minStep);

      expect([3, 4]).toContain(ticks.length);
      expect(ticks[0]).toBeLessThanOrEqual(min);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(max);
    }),
    { seed: 1 },
  );
});
