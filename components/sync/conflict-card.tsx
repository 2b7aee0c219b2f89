import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { DifferenceTable } from '@/components/sync/difference-table';
import { ActionButton, AppText, ButtonRow, Panel, Separator } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { ConflictDetail } from '@/lib/database/conflicts';
import { formatSessionTitle } from '@/lib/format/session-title';
import { formatCount } from '@/lib/format/text';
import {
  describeConflictRecord,
  explainConflict,
  getConflictAthleteName,
} from '@/lib/sync/conflict-descriptions';
import { listDifferences } from '@/lib/sync/conflict-fields';

type ConflictCardProps = {
  conflict: ConflictDetail;
  onRestore(conflictId: string): void;
  onDismiss(conflict: ConflictDetail): void;
};

export function ConflictCard({ conflict, onRestore, onDismiss }: ConflictCardProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { reason, athleteId, sessionId, currentVersion, losingVersion } = conflict;
  const isEdit = reason === 'concurrent_edit' || reason === 'rejected_edit';
  const differences =
    isEdit && currentVersion ? listDifferences(currentVersion, losingVersion, formatter) : [];
  const canRestore = differences.length > 0 || reason === 'deleted_elsewhere';

  function openRecord() {
    if (sessionId) navigation.navigate('SessionResult', { sessionId });
    else navigation.navigate('AthleteDetail', { athleteId });
  }

  return (
    <Panel rail="caution" style={styles.card}>
      <View>
        <AppText variant="heading2" role="heading">
          {getConflictAthleteName(conflict)}
        </AppText>
        <AppText variant="smallBold" color="caution">
          {describeConflictRecord(conflict)}
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary">
        {explainConflict(conflict)}
      </AppText>
      {isEdit && <DifferenceTable differences={differences} />}
      {reason === 'deleted_elsewhere' && <KeptWork {...conflict} />}
      <ButtonRow>
        <ActionButton
          variant="outlined"
          isCompact
          label="Dismiss"
          onPress={() => onDismiss(conflict)}
        />
        {canRestore && (
          <ActionButton
            isCompact
            label="Restore"
            icon="arrow-undo-outline"
            onPress={() => onRestore(conflict.id)}
          />
        )}
        {reason === 'delete_refused' && (
          <ActionButton isCompact label={`Open ${conflict.recordType}`} onPress={openRecord} />
        )}
      </ButtonRow>
    </Panel>
  );
}

function KeptWork({ keptSessions }: ConflictDetail) {
  if (keptSessions.length === 0) return <AppText variant="smallBold">Edited profile</AppText>;

  return keptSessions.map(({ session, trials }) => (
    <View key={session.id} style={styles.keptSession}>
      <Separator />
      <View>
        <AppText variant="footnote" color="textTertiary">
          {formatSessionTitle(session)}
        </AppText>
        <AppText>{formatCount(trials.length, 'jump')}</AppText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md, paddingVertical: spacing.lg },
  keptSession: { gap: spacing.sm },
});
