import type { TeamTurn } from '@/lib/database/team-turns';
import type { SmartGesture } from '@/lib/gestures';
import {
  calculateNormalRange,
  compareWithNormalRange,
  type RangeComparison,
} from '@/lib/metrics/normal-range';
import type { RecordedTrial } from '@/lib/recording/target';
import { getStepGesture } from '@/lib/team/protocols';
import { listStepTrials } from '@/lib/team/turns';

/** The results before a team test, oldest first, by gesture and athlete id. */
export type EarlierHeights = Partial<Record<SmartGesture, Map<string, number[]>>>;

/** One athlete's state in the current step of a team test. */
export type Standing = {
  athleteId: string;
  name: string;
  status: 'current' | 'waiting' | 'done' | 'absent';
  bestHeightCm: number | null;
  baselineCm: number | null;
  comparison: RangeComparison | null;
};

/** The queue in its order, then the athletes who are done, then those who are absent. */
export function listStandings(
  { test, athleteNames }: Pick<TeamTurn, 'test' | 'athleteNames'>,
  trials: readonly RecordedTrial[],
  earlierHeights: EarlierHeights,
): Standing[] {
  const stepHeights = earlierHeights[getStepGesture(test.protocol, test.stepIndex)];

  function buildStanding(athleteId: string, status: Standing['status']): Standing {
    const earlierResults = stepHeights?.get(athleteId) ?? [];
    const heightsCm = listStepTrials(test, athleteId, trials).map(({ heightCm }) => heightCm);
    const bestHeightCm = heightsCm.length > 0 ? Math.max(...heightsCm) : null;
    return {
      athleteId,
      name: athleteNames.get(athleteId) ?? '',
      status,
      bestHeightCm,
      baselineCm: calculateNormalRange(earlierResults)?.baseline ?? null,
      comparison:
        bestHeightCm === null ? null : compareWithNormalRange(bestHeightCm, earlierResults),
    };
  }

  const unqueued = test.participants.filter(({ athleteId }) => !test.queue.includes(athleteId));
  const done = unqueued.filter(({ isAbsent }) => !isAbsent);
  const absent = unqueued.filter(({ isAbsent }) => isAbsent);
  return [
    ...test.queue.map((id, index) => buildStanding(id, index === 0 ? 'current' : 'waiting')),
    ...done.map(({ athleteId }) => buildStanding(athleteId, 'done')),
    ...absent.map(({ athleteId }) => buildStanding(athleteId, 'absent')),
  ];
}
