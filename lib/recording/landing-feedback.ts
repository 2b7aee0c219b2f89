import type { Formatter } from '@/lib/format/formatter';
import { isValidFlight } from '@/lib/metrics/measures';
import { getHighlight, type Highlight } from '@/lib/recording/highlight';
import type { Landing, RecorderState } from '@/lib/recording/recorder';
import { isInTargetSet, isTargetComplete } from '@/lib/recording/target';
import type { HapticEvent } from '@/lib/services';

export type LandingFeedback = {
  haptic: HapticEvent;
  /** For the voice. It is short enough to end before the next hop. */
  speech: string | null;
  /** For screen readers. */
  announcement: string;
};

const HIGHLIGHT_SUFFIXES: Record<Highlight, string> = {
  suspect: ', check this jump',
  personalBest: ', personal best',
  bestOfSet: '',
};

export function getLandingFeedback(
  { trial, isSaved }: Landing,
  { target, trials, personalBests }: RecorderState,
  formatter: Formatter,
): LandingFeedback {
  if (!isSaved) return { haptic: 'error', speech: 'Not saved', announcement: 'Jump not saved' };
  if (!isValidFlight(trial.flightMs)) {
    return { haptic: 'warning', speech: 'Invalid', announcement: 'Invalid jump, not counted' };
  }
  if (trial.discarded) {
    // The voice stays on the height of the jump before it.
    return { haptic: 'warning', speech: null, announcement: 'Rebound, not counted' };
  }

  const highlight = getHighlight(trial, trials, personalBests);
  const suffix = highlight ? HIGHLIGHT_SUFFIXES[highlight] : '';
  const isStepComplete = isInTargetSet(trial, target) && isTargetComplete(trials, target);
  const announcement = `${formatter.formatHeightWithUnit(trial.heightCm)}${suffix}`;
  return {
    haptic: isStepComplete ? 'success' : 'landing',
    speech: `${formatter.formatHeight(trial.heightCm)}${suffix}`,
    announcement: isStepComplete ? `${announcement}. Step complete` : announcement,
  };
}
