import type { SimulatedAthlete } from '@/dev/mat/simulated-athlete';
import { observePaints } from '@/dev/probe/paints';

const CONTACT_MS = 220;
const POLL_INTERVAL_MS = 100;
const LATE_LANDING_TIMEOUT_MS = 30_000;

export type LandingPlan = { firstJumpNumber: number; heightsCm: number[]; intervalMs: number };

/** Durations from the time at which the packet was due, so a blocked main thread counts. */
export type LandingSample = { commitMs: number; paintMs: number };

/** `commitTimesMs` receives an entry when the write of a trial ends. */
export async function measureLandings(
  athlete: SimulatedAthlete,
  commitTimesMs: readonly number[],
  { firstJumpNumber, heightsCm, intervalMs }: LandingPlan,
): Promise<LandingSample[]> {
  const firstCommitIndex = commitTimesMs.length;
  const paintTimesMs: number[] = [];
  const stopObserving = observePaints(readJumpNumber, (jumpNumber, paintTimeMs) => {
    while (firstJumpNumber + paintTimesMs.length <= jumpNumber) paintTimesMs.push(paintTimeMs);
  });

  const startTimeMs = performance.now();
  const getDueTimeMs = (index: number) => startTimeMs + (index + 1) * intervalMs;
  for (const [index, heightCm] of heightsCm.entries()) {
    await sleep(getDueTimeMs(index) - performance.now());
    athlete.jump({ heightCm, contactMs: CONTACT_MS });
  }
  do await sleep(POLL_INTERVAL_MS);
  while (
    Math.min(paintTimesMs.length, commitTimesMs.length - firstCommitIndex) < heightsCm.length &&
    performance.now() < getDueTimeMs(heightsCm.length) + LATE_LANDING_TIMEOUT_MS
  );
  stopObserving();

  return heightsCm.map((_, index) => ({
    commitMs: (commitTimesMs[firstCommitIndex + index] ?? Infinity) - getDueTimeMs(index),
    paintMs: (paintTimesMs[index] ?? Infinity) - getDueTimeMs(index),
  }));
}

/** The readout's heading is "Jump 12 · Height". */
function readJumpNumber(): number {
  const readout = document.querySelector('[data-testid="jump-readout"]')?.parentElement;
  return Number(/^Jump (\d+)/.exec(readout?.textContent ?? '')?.[1] ?? 0);
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
