import { formatCount } from '@/lib/format/text';
import {
  BEST_RSI_JUMP_COUNT,
  FAST_CONTACT_LIMIT_MS,
  MIN_JUMPS_FOR_HEIGHT_CHANGE,
  splitIntoSets,
  type SeriesSummary,
} from '@/lib/metrics/reactive';
import type { TrialGroup } from '@/lib/metrics/trials';

export const REACTIVE_MEASURES = [
  { measure: 'contactMs', name: 'Contact, ms' },
  { measure: 'q', name: 'Q index' },
  { measure: 'rsi', name: 'RSI' },
] as const;

const FAST_CONTACT = `contact under ${FAST_CONTACT_LIMIT_MS} ms`;

/** One series per set. Its name has the set's number when there are several. */
export function listReactiveSeries(group: TrialGroup): Pick<TrialGroup, 'name' | 'trials'>[] {
  const sets = splitIntoSets(group.trials);
  return sets.map((trials, index) => ({
    name: sets.length > 1 ? `${group.name} · set ${index + 1}` : group.name,
    trials,
  }));
}

/** Says which jumps the best-five RSI rests on. */
export function describeBestFiveRsi({ bestFiveRsi: { jumpCount } }: SeriesSummary): string {
  if (jumpCount === 0) return `No jump had ${FAST_CONTACT}`;
  if (jumpCount < BEST_RSI_JUMP_COUNT)
    return `Only ${formatCount(jumpCount, 'jump')} had ${FAST_CONTACT}`;
  return `Jumps with ${FAST_CONTACT}`;
}

export function describeHeightChange({ heightChangePct }: SeriesSummary): string {
  return heightChangePct === null
    ? `Needs ${MIN_JUMPS_FOR_HEIGHT_CHANGE} valid jumps`
    : 'From the first third to the last';
}
