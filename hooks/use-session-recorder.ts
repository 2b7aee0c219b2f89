import { useRecorder } from '@/hooks/use-recorder';
import type { Recording } from '@/lib/database/recordings';
import type { Recorder } from '@/lib/recording/recorder';

/** The recorder of one Manual or Smart session, at the set where it was left. */
export function useSessionRecorder(recording: Recording): Recorder {
  const { session, currentSet, trials, personalBests } = recording;
  const target = { ...currentSet, session, isGuided: session.protocol === 'smart' };
  return useRecorder({ target, trials, personalBests });
}
