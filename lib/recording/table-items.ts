import { findSuspectTrialIds, getGroupName } from '@/lib/metrics/trials';
import type { RecordedTrial } from '@/lib/recording/target';

export type TableItem =
  | { type: 'set'; key: string; name: string; trialCount: number }
  | { type: 'trial'; key: string; trial: RecordedTrial; number: number; isSuspect: boolean };

/** The rows of a live table, newest first. Every set except the current one has a heading. */
export function listTableItems(
  trials: readonly RecordedTrial[],
  currentSetIndex: number,
): TableItem[] {
  const suspectIds = findSuspectTrialIds(trials);
  const items: TableItem[] = [];
  let number = 0;

  for (const [index, trial] of trials.entries()) {
    number += 1;
    items.push({
      type: 'trial',
      key: trial.id,
      trial,
      number,
      isSuspect: suspectIds.has(trial.id),
    });

    const isLastOfSet = trials[index + 1]?.setIndex !== trial.setIndex;
    if (!isLastOfSet) continue;
    if (trial.setIndex !== currentSetIndex) {
      const key = `set-${trial.setIndex}`;
      items.push({ type: 'set', key, name: getGroupName(trial), trialCount: number });
    }
    number = 0;
  }
  return items.reverse();
}
