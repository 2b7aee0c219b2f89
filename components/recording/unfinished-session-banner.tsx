import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ActionButton, ButtonRow, ConfirmDialog, Notice } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import {
  endSession,
  listUnfinishedSessions,
  type UnfinishedSession,
} from '@/lib/database/recordings';
import { formatRelativeDate, formatTime } from '@/lib/format/dates';
import { capitalize, formatCount } from '@/lib/format/text';
import { SESSION_ROUTES } from '@/lib/recording/session-routes';

const END_ERROR_MESSAGE = 'The session wasn’t ended. Try again.';

type UnfinishedSessionBannerProps = {
  /** Limits the banner to one athlete's sessions. */
  athleteId?: string;
  style?: StyleProp<ViewStyle>;
};

/** Offers Resume, Finish and Abandon for the sessions that this device left in progress. */
export function UnfinishedSessionBanner({ athleteId, style }: UnfinishedSessionBannerProps) {
  const { data = [] } = useDatabaseQuery(['unfinishedSessions'], listUnfinishedSessions);
  const sessions = data.filter(({ session }) => !athleteId || session.athleteId === athleteId);
  if (sessions.length === 0) return null;

  return (
    <View style={[styles.notices, style]}>
      {sessions.map((unfinished) => (
        <UnfinishedSessionNotice key={unfinished.session.id} {...unfinished} />
      ))}
    </View>
  );
}

function UnfinishedSessionNotice({ session, athleteName, trialCount }: UnfinishedSession) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const routes = SESSION_ROUTES[session.protocol];
  const params = { sessionId: session.id };
  const startTime = `${formatRelativeDate(session.startedAt)}, ${formatTime(session.startedAt)}`;
  const hasTrials = trialCount > 0;

  const finish = useDatabaseMutation(
    (transaction) => endSession(transaction, session.id, 'completed'),
    {
      errorMessage: END_ERROR_MESSAGE,
      onSuccess(isKept) {
        if (isKept) navigation.navigate(routes.result, params);
      },
    },
  );
  const abandon = useDatabaseMutation(
    (transaction) => endSession(transaction, session.id, 'abandoned'),
    { errorMessage: END_ERROR_MESSAGE },
  );

  return (
    <Notice
      tone="caution"
      icon="time"
      title={`Unfinished ${capitalize(session.protocol)} session`}
      message={`${athleteName} · ${formatCount(trialCount, 'jump')} saved · ${startTime}`}
    >
      <ButtonRow>
        <ActionButton
          isCompact
          label="Resume"
          onPress={() => navigation.navigate(routes.recording, params)}
        />
        {hasTrials && (
          <ActionButton isCompact variant="outlined" label="Finish" onPress={finish.run} />
        )}
        <ActionButton
          isCompact
          variant="outlined"
          label="Abandon"
          onPress={hasTrials ? () => setIsConfirming(true) : abandon.run}
        />
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Abandon this session?"
        message={`It stays in ${athleteName}’s history, but not in trends, and cannot be resumed.`}
        confirmLabel="Abandon session"
        isDestructive
        isBusy={abandon.isRunning}
        onConfirm={abandon.run}
        onCancel={() => setIsConfirming(false)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
