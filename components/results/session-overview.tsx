import { StyleSheet, View } from 'react-native';

import { CorrectionsPanel } from '@/components/results/corrections-panel';
import { GestureTable } from '@/components/results/gesture-table';
import { NotesPanel } from '@/components/results/notes-panel';
import { ReactiveSection } from '@/components/results/reactive-section';
import type { SessionDialogName } from '@/components/results/session-dialog';
import { SessionNotices } from '@/components/results/session-notices';
import { SessionStrip } from '@/components/results/session-strip';
import { SessionSyncBadge } from '@/components/sync/session-sync-badge';
import { Notice, SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { SessionDetail } from '@/lib/database/sessions';
import { groupTrials } from '@/lib/metrics/trials';

type SessionOverviewProps = {
  detail: SessionDetail;
  isOwner: boolean;
  isCorrectable: boolean;
  onOpenDialog: (name: SessionDialogName) => void;
};

export function SessionOverview({
  detail: { session, trials },
  isOwner,
  isCorrectable,
  onOpenDialog,
}: SessionOverviewProps) {
  const groups = groupTrials(trials);
  // Ending a session without trials deletes it, and its trials may not have synced yet.
  const canFinish = isOwner && trials.length > 0;

  return (
    <View style={styles.overview}>
      <SessionNotices
        session={session}
        trials={trials}
        onFinish={canFinish ? () => onOpenDialog('finish') : undefined}
      />
      <SessionStrip session={session} trials={trials} />
      {groups.length > 0 ? (
        <GestureTable groups={groups} />
      ) : (
        <Notice title="No trials" message="Jumps appear here once they are recorded and synced." />
      )}
      {groups.map((group) => (
        <ReactiveSection key={group.key} group={group} />
      ))}
      {isOwner && (
        <SectionHeader title="Session" trailing={<SessionSyncBadge sessionId={session.id} />} />
      )}
      <NotesPanel
        notes={session.notes}
        onEdit={isOwner ? () => onOpenDialog('notes') : undefined}
      />
      {isCorrectable && (
        <CorrectionsPanel
          onCorrectBodyMass={() => onOpenDialog('bodyMass')}
          onMove={() => onOpenDialog('move')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md } });
