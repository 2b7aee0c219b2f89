import { ScrollView, StyleSheet, View } from 'react-native';

import type { SessionDialogName } from '@/components/results/session-dialog';
import { SessionOverview } from '@/components/results/session-overview';
import { TrialList } from '@/components/results/trial-list';
import { spacing } from '@/constants/theme';
import { useIsOwner } from '@/hooks/use-is-owner';
import { useLayout } from '@/hooks/use-layout';
import type { SessionDetail } from '@/lib/database/sessions';

type SessionContentProps = {
  detail: SessionDetail;
  onOpenDialog: (name: SessionDialogName) => void;
};

export function SessionContent({ detail, onOpenDialog }: SessionContentProps) {
  const isSplit = useLayout() === 'split';
  const isOwner = useIsOwner(detail.session);
  // The recorder of an unfinished session may be on another device, and it owns the trials.
  const isCorrectable = isOwner && detail.session.status !== 'in_progress';
  const overview = (
    <SessionOverview
      detail={detail}
      isOwner={isOwner}
      isCorrectable={isCorrectable}
      onOpenDialog={onOpenDialog}
    />
  );

  if (!isSplit)
    return <TrialList trials={detail.trials} isCorrectable={isCorrectable} header={overview} />;
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.column} contentContainerStyle={styles.overview}>
        {overview}
      </ScrollView>
      <View style={styles.column}>
        <TrialList trials={detail.trials} isCorrectable={isCorrectable} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  overview: { paddingBottom: spacing.lg },
});
