import { calculateBackoffMs } from '@/lib/sync/backoff';

it('doubles with each failure', () => {
  expect([1, 2, 3].map((count) => calculateBackoffMs(count, 1))).toEqual([2000, 4000, 8000]);
});

it('never exceeds five minutes', () => {
  expect(calculateBackoffMs(5000, 1)).toBe(300_000);
});

it('is shortened by up to half at random', () => {
  expect(calculateBackoffMs(3, 0)).toBe(4000);
});
