import { calculateHeightCm } from '@/lib/metrics/measures';

/** The inverse of `calculateHeightCm`, which is proportional to the square of the flight time. */
export function calculateFlightMs(heightCm: number): number {
  return Math.sqrt(heightCm / calculateHeightCm(1));
}
