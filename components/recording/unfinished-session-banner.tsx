import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { UnfinishedNotice } from '@/components/recording/unfinished-notice';
import { spacing } from '@/constants/theme';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import {
  endSession,
  listUnfinishedSessions,
  type UnfinishedSession,
} from '@/lib/database/recordings';
import { formatRelativeDate, formatTime } from '@/lib/format/dates';
import { capitalize, formatCount } from '@/lib/format/text';
import { SESSION_ROUTES } from '@/lib/recording/session-routes';

type UnfinishedSessionBannerProps = {
  /** Limits the banner to one athlete's sessions. */
  athleteId?: string;
};

/** Offers Resume, Finish and Abandon for the sessions that this device left in progress. */
export function UnfinishedSessionBanner({ athleteId }: UnfinishedSessionBannerProps) {
  const { data = [] } = useDatabaseQuery(['unfinished-sessions'], listUnfinishedSessions);
  const sessions = data.filter(({ session }) => !athleteId || session.athleteId === athleteId);
  if (sessions.length === 0) return null;

  return (
    <View style={styles.notices}>
      {sessions.map((unfinished) => (
        <UnfinishedSessionNotice key={unfinished.session.id} {...unfinished} />
      ))}
    </View>
  );
}

function UnfinishedSessionNotice({ session, athleteName, trialCount }: UnfinishedSession) {
  const navigation = useNavigation();
  const routes = SESSION_ROUTES[session.protocol];
  const params = { sessionId: session.id };
  const startTime = `${formatRelativeDate(session.startedAt)}, ${formatTime(session.startedAt)}`;

  return (
    <UnfinishedNotice
      title={`Unfinished ${capitalize(session.protocol)} session`}
      message={`${athleteName} · ${formatCount(trialCount, 'jump')} saved · ${startTime}`}
      hasTrials={trialCount > 0}
      abandonTitle="Abandon this session?"
      abandonMessage={`It stays in ${athleteName}’s history, but not in trends, and cannot be resumed.`}
      endRecording={(transaction, status) => endSession(transaction, session.id, status)}
      onResume={() => navigation.navigate(routes.recording, params)}
      onFinished={() => navigation.navigate(routes.result, params)}
    />
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
