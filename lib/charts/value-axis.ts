import { roundToDecimals } from '@/lib/metrics/rounding';

const STEP_FACTORS = [1, 2, 3, 4, 5];
const MAX_INTERVAL_COUNT = 3;
const TICK_DECIMAL_COUNT = 6;

/** Three or four ascending round values that enclose `min` and `max`. `minStep` is a power of ten. */
export function calculateValueTicks(min: number, max: number, minStep: number): number[] {
  const step = findStep(min, max, minStep);
  let firstIndex = Math.floor(min / step);
  let lastIndex = Math.ceil(max / step);
  if (lastIndex - firstIndex < 2) firstIndex -= 1;
  if (lastIndex - firstIndex < 2) lastIndex += 1;

  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    roundToDecimals((firstIndex + index) * step, TICK_DECIMAL_COUNT),
  );
}

function findStep(min: number, max: number, magnitude: number): number {
  const step = STEP_FACTORS.map((factor) => factor * magnitude).find(
    (candidate) => Math.ceil(max / candidate) - Math.floor(min / candidate) <= MAX_INTERVAL_COUNT,
  );
  return step ?? findStep(min, max, magnitude * 10);
}
