import { splitIntoSets } from '@/lib/metrics/reactive';
import {
  findSuspectTrialIds,
  groupTrials,
  isCountedTrial,
  type TrialGroup,
} from '@/lib/metrics/trials';
import type { Trial } from '@/lib/records';

export type TrialListItem = { key: string } & (
  | { type: 'group'; name: string; countedCount: number; trialCount: number }
  | { type: 'set'; number: number }
  | { type: 'trial'; trial: Trial; number: number; isSuspect: boolean }
  | { type: 'statistics'; name: string; trials: Trial[] }
);

/** Flattens a session for a virtualized list: per group a heading, its trials and its statistics. */
export function listTrialItems(trials: readonly Trial[]): TrialListItem[] {
  const suspectIds = findSuspectTrialIds(trials);
  return groupTrials(trials).flatMap((group): TrialListItem[] => [
    {
      type: 'group',
      key: `group:${group.key}`,
      name: group.name,
      countedCount: group.trials.filter(isCountedTrial).length,
      trialCount: group.trials.length,
    },
    ...listSetItems(group, suspectIds),
    { type: 'statistics', key: `statistics:${group.key}`, name: group.name, trials: group.trials },
  ]);
}

/** Trials are numbered within their set, as they were while recording. */
function listSetItems(group: TrialGroup, suspectIds: Set<string>): TrialListItem[] {
  const sets = splitIntoSets(group.trials);
  return sets.flatMap((setTrials, index): TrialListItem[] => {
    const trialItems = setTrials.map((trial, trialIndex) => ({
      type: 'trial' as const,
      key: trial.id,
      trial,
      number: trialIndex + 1,
      isSuspect: suspectIds.has(trial.id),
    }));
    if (sets.length === 1) return trialItems;
    return [{ type: 'set', key: `set:${index}:${group.key}`, number: index + 1 }, ...trialItems];
  });
}
