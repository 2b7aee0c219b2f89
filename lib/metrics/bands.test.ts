import { calculateScalePosition, getBand } from '@/lib/metrics/bands';

it.each([
  ['symmetry', 89.96, 'good'],
  ['symmetry', 89.94, 'watch'],
  ['symmetry', 84.95, 'watch'],
  ['symmetry', 84.9, 'attention'],
  ['elasticity', 9.95, 'good'],
  ['elasticity', 9.9, 'moderate'],
  ['elasticity', 5, 'moderate'],
  ['elasticity', 4.9, 'low'],
  ['elasticity', -6.3, 'low'],
  ['stability', 95, 'good'],
  ['stability', 94.9, 'watch'],
  ['stability', 90, 'watch'],
  ['stability', 89.9, 'attention'],
] as const)('bands %s %d as %s', (indicator, valuePct, expected) => {
  expect(getBand(indicator, valuePct).name).toBe(expected);
});

it('positions the marker linearly within its segment', () => {
  expect(calculateScalePosition('symmetry', 87.5)).toBeCloseTo(0.5);
});

it.each([
  [-6, 0],
  [35, 1],
])('clamps the marker of elasticity %d to %d', (valuePct, expected) => {
  expect(calculateScalePosition('elasticity', valuePct)).toBe(expected);
});
