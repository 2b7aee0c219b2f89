import { Notice } from '@/components/ui';
import type { SessionDetail } from '@/lib/database/sessions';
import { formatCount } from '@/lib/format/text';
import { findSuspectTrialIds } from '@/lib/metrics/trials';

type SessionNoticesProps = Pick<SessionDetail, 'session' | 'trials'> & { onFinish?: () => void };

export function SessionNotices({ session, trials, onFinish }: SessionNoticesProps) {
  const suspectCount = findSuspectTrialIds(trials).size;
  return (
    <>
      {session.status === 'in_progress' && (
        <Notice
          tone="secondary"
          icon="time"
          title="In progress"
          message="These are the trials so far. The session joins the trends once it is finished."
          action={onFinish && { label: 'Finish', onPress: onFinish }}
        />
      )}
      {session.status === 'abandoned' && (
        <Notice
          icon="close-circle"
          title="Abandoned"
          message="This session stays in the history and is left out of the trends."
        />
      )}
      {suspectCount > 0 && (
        <Notice
          tone="caution"
          title={`${formatCount(suspectCount, 'jump')} to check`}
          message="Stepping off the mat can read as a jump. A marked jump counts until it is discarded."
        />
      )}
    </>
  );
}
