import { TICK_MS } from '@/lib/metrics/measures';

/** Subtracts modulo 2³², because the mat's counter wraps every 6.2 days. */
function subtractTicks(laterTick: number, earlierTick: number): number {
  return (laterTick - earlierTick) >>> 0;
}

export function getElapsedMs(earlierTick: number, laterTick: number): number {
  return subtractTicks(laterTick, earlierTick) * TICK_MS;
}

/** A difference of 2³¹ or more is a step backwards, which only a restart of the mat causes. */
export function isClockRestart(previousTick: number, tick: number): boolean {
  return subtractTicks(tick, previousTick) >= 2 ** 31;
}
