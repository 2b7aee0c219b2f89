import { useRecorder } from '@/hooks/recording/use-recorder';
import { useSessionExit, type SessionExit } from '@/hooks/recording/use-session-exit';
import { useFormatter } from '@/hooks/use-formatter';
import { endSession, type Recording } from '@/lib/database/recordings';
import type { Recorder } from '@/lib/recording/recorder';
import { SESSION_ROUTES } from '@/lib/recording/session-routes';

type SessionRecorder = { recorder: Recorder; exit: SessionExit; subtitle: string };

/** Records one Manual or Smart session, from the set where it was left. */
export function useSessionRecorder(recording: Recording): SessionRecorder {
  const { session, athleteName, currentSet, trials, personalBests } = recording;
  const mass = useFormatter().formatBodyMeasure(session.massKgAtTest);
  const target = { ...currentSet, session, isGuided: session.protocol === 'smart' };
  const recorder = useRecorder({ target, trials, personalBests });
  const exit = useSessionExit(recorder, {
    endRecording: (transaction, status) => endSession(transaction, session.id, status),
    resultRoute: {
      name: SESSION_ROUTES[session.protocol].result,
      params: { sessionId: session.id },
    },
  });

  return { recorder, exit, subtitle: `${athleteName} · ${mass} kg` };
}
